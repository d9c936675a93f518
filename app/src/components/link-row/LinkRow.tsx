import type { ReactNode } from "react";
import { Pressable } from "react-native";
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
    <AppText className={value ? "max-w-[60%]" : "flex-1"}>{label}</AppText>
    {value ? (
      <AppText tone="secondary" className="flex-1 pl-2 text-right">
        {value}
      </AppText>
    ) : null}
    <Icon name="chevronRight" />
  </Pressable>
);
