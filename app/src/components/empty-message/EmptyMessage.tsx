import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Button, type ButtonAction } from "../button/Button";

export type EmptyMessageProps = {
  title: string;
  message: string;
  artwork?: ReactNode;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export const EmptyMessage = ({ title, message, artwork, action, secondaryAction }: EmptyMessageProps): ReactNode => (
  <View className="grow items-center justify-center gap-2 p-6">
    {artwork}
    <AppText role="heading" aria-level={2} size="title" className="text-center">
      {title}
    </AppText>
    <AppText tone="secondary" className="max-w-80 text-center">
      {message}
    </AppText>
    <View className="mt-3 max-w-full gap-2">
      {action && <Button variant="primary" {...action} />}
      {secondaryAction && <Button {...secondaryAction} />}
    </View>
  </View>
);
