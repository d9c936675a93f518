import type { Row } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyNumber, LinkRow, ProgressBar, RecordHeading } from "../../components";
import { useAppNavigation } from "../../hooks";

type Props = PropsWithChildren<{
  gun: Row<"guns">;
  roundCount: number;
  countLabel: string;
  limitField: "cleaningIntervalRoundCount" | "barrelLifeRoundCount";
  limitLabel: string;
}>;

export const UpkeepHeader = ({ gun, roundCount, countLabel, limitField, limitLabel, children }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const limit = gun[limitField];
  return (
    <View className="gap-3 px-4 pt-4">
      <RecordHeading title={gun.name} tag={limit != null && roundCount >= limit ? "Due" : undefined} />
      <KeyNumber label={countLabel} value={String(roundCount)} />
      {limit != null && (
        <ProgressBar
          label={`${formatCount(Math.abs(limit - roundCount), "round")} ${roundCount > limit ? "over" : "left"} • Used`}
          fraction={roundCount / limit}
        />
      )}
      <LinkRow
        label={limitLabel}
        value={limit == null ? "Not set" : formatCount(limit, "round")}
        onPress={() => navigation.navigate("GearEditor", { table: "guns", rowId: gun.id, focusedField: limitField })}
      />
      {children}
    </View>
  );
};
