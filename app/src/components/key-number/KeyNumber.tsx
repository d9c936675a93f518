import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { label: string; value: string; size?: "title" | "key"; className?: string };

export const KeyNumber = ({ label, value, size = "key", className = "" }: Props): ReactNode => (
  <View accessible role="group" aria-label={`${label}: ${value}`} className={className}>
    <AppText size={size}>{value}</AppText>
    <AppText size="help" tone="secondary" className="uppercase">
      {label}
    </AppText>
  </View>
);
