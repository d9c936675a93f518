import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon, type IconName } from "../icon/Icon";
import type { ButtonAction } from "./Button";

type Props = ButtonAction & { icon: IconName; hasBorder?: boolean; isDisabled?: boolean };

export const IconButton = ({ label, onPress, icon, hasBorder = false, isDisabled = false }: Props): ReactNode => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={`h-12 w-12 items-center justify-center active:bg-surface ${hasBorder ? "border-2 border-foreground" : ""} ${isDisabled ? "opacity-40" : ""}`}
  >
    <Icon name={icon} size={24} />
  </Pressable>
);
