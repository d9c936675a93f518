import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { AppText } from "../app-text/AppText";
import { Icon, type IconName } from "../icon/Icon";

const VARIANT_CLASSES = {
  primary: "bg-foreground",
  secondary: "bg-background",
  destructive: "border-dashed bg-background",
} as const;

export type ButtonAction = { label: string; onPress(): void };

type Props = ButtonAction & {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Replaces `label` as the accessible name when the label alone is ambiguous. */
  accessibleName?: string;
  className?: string;
};

export const Button = ({
  label,
  onPress,
  variant = "secondary",
  icon,
  isDisabled = false,
  accessibleName,
  className = "",
}: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={accessibleName ?? label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={`min-h-12 min-w-12 flex-row items-center justify-center gap-2 border-2 border-foreground px-3 py-1 active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? "opacity-40" : ""} ${className}`}
  >
    {icon && <Icon name={icon} isInverse={variant === "primary"} />}
    <AppText tone={variant === "primary" ? "inverse" : "primary"} className="shrink text-center uppercase">
      {label}
    </AppText>
  </Pressable>
);
