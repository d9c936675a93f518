import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import { HelpText } from "../app-text/HelpText";
import { Icon } from "../icon/Icon";

type Props = { label: string; help?: string; isChecked: boolean; onChange(isChecked: boolean): void };

export const Checkbox = ({ label, help, isChecked, onChange }: Props): ReactNode => (
  <Pressable
    role="checkbox"
    aria-label={label}
    accessibilityHint={help}
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    className="min-h-12 flex-row items-center gap-3 py-1 active:bg-surface"
  >
    <View
      className={`h-7 w-7 items-center justify-center border-2 border-foreground ${isChecked ? "bg-foreground" : ""}`}
    >
      {isChecked && <Icon name="check" isInverse />}
    </View>
    <View className="flex-1">
      <AppText>{label}</AppText>
      {help ? <HelpText>{help}</HelpText> : null}
    </View>
  </Pressable>
);
