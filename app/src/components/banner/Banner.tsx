import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button, type ButtonAction } from "../button/Button";
import { Icon } from "../icon/Icon";

type Props = { message: string; isWarning?: boolean; action?: ButtonAction };

/** A message that stays for as long as its condition holds. */
export const Banner = ({ message, isWarning = false, action }: Props): ReactNode => (
  <View
    role={isWarning ? "alert" : "status"}
    aria-live="polite"
    className="gap-2 border-2 border-foreground bg-surface p-3"
  >
    <View className="flex-row items-center gap-3">
      {isWarning && <Icon name="warning" size={24} />}
      <AppText className="flex-1">{message}</AppText>
    </View>
    {action && <Button {...action} />}
  </View>
);
