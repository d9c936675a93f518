import type { Row } from "@cloverleaf/core/schema";
import { countRounds } from "@cloverleaf/core/statistics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyNumber } from "../../../components";
import { useLogbookQuery, useUnits } from "../../../hooks";

type Props = { shotString: Row<"shotStrings"> };

export const StringStatistics = ({ shotString }: Props): ReactNode => {
  const units = useUnits();
  const summary = useLogbookQuery((logbook) => logbook.getShotSummary(shotString.id), [shotString.id]);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <KeyNumber size="title" label="Rounds" value={String(countRounds(shotString, summary))} />
      <KeyNumber size="title" label="Average" value={units.formatValue("velocity", summary.avgFps)} />
      <KeyNumber size="title" label="SD" value={units.formatValue("velocitySpread", summary.sdFps)} />
      <KeyNumber size="title" label="ES" value={units.formatValue("velocity", summary.esFps)} />
    </View>
  );
};
