import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = PropsWithChildren<{
  title: string;
  /** Tight spacing, for `ValueRow`s and `LinkRow`s. The default suits fields and cards. */
  isCompact?: boolean;
}>;

export const Section = ({ title, isCompact = false, children }: Props): ReactNode => (
  <View className="gap-3">
    <AppText role="heading" aria-level={2} className="border-b-2 border-foreground pb-1 uppercase">
      {title}
    </AppText>
    <View className={isCompact ? "gap-1" : "gap-4"}>{children}</View>
  </View>
);
