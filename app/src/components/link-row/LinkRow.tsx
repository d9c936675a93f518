import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../app-text/AppText";
import type { ButtonAction } from "../button/Button";
import { Icon } from "../icon/Icon";

type Props = ButtonAction & { value?: string | null };

/** A row that opens another screen. */
export const LinkRow = ({ label, value, onPress }: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={value ? `${label}: ${value}` : label}
    onPress={() => onPress()}
    className="min-h-12 flex-row items-center gap-2 py-1 active:bg-surface"
  >
    {/* A value that does not fit beside the label wraps under it. */}
    <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
      <AppText className="max-w-full">{label}</AppText>
      {value ? (
        <AppText tone="secondary" numberOfLines={3} className="max-w-full">
          {value}
        </AppText>
      ) : null}
    </View>
    <Icon name="chevronRight" />
  </Pressable>
);
