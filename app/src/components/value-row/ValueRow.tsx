import { MISSING_VALUE_TEXT } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";

type Props = { label: string; value: string | null | undefined };

export const ValueRow = ({ label, value }: Props): ReactNode => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${value || MISSING_VALUE_TEXT}`}
    className="flex-row flex-wrap justify-between gap-x-4 py-0.5"
  >
    <AppText tone="secondary" className="max-w-full">
      {label}
    </AppText>
    <AppText className="max-w-full">{value || MISSING_VALUE_TEXT}</AppText>
  </View>
);
