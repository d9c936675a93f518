import { clampValue } from "@cloverleaf/core/math";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { label: string; fraction: number };

export const ProgressBar = ({ label, fraction }: Props): ReactNode => {
  const percent = Math.round(clampValue(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1"
    >
      <AppText>{`${label} ${percent}%`}</AppText>
      <View className="h-4 border-2 border-foreground p-0.5">
        <View className="h-full bg-foreground" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
};
