import type { ReactNode } from "react";
import { Keyboard, Pressable } from "react-native";
import { AppText } from "../app-text/AppText";
import { Icon } from "../icon/Icon";

type Props = { label: string; text: string | undefined; placeholder?: string; onPress(): void };

/** Looks like `PromptInput`, and opens a picker. */
export const PromptButton = ({ label, text, placeholder = "Choose", onPress }: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={`${label}: ${text ?? placeholder}`}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
    className="min-h-[50px] shrink grow flex-row items-center gap-2 border-b-2 border-outline py-1 active:bg-surface"
  >
    <AppText size="input">{">"}</AppText>
    <AppText size="input" tone={text === undefined ? "placeholder" : "primary"} numberOfLines={2} className="flex-1">
      {text ?? placeholder}
    </AppText>
    <Icon name="chevronDown" />
  </Pressable>
);
