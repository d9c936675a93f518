import type { ReactNode } from "react";
import { View } from "react-native";
import { CardList, MissingRecordScreen, RecordHeading, Screen } from "../../../components";
import { useUnits, type ScreenProps } from "../../../hooks";
import { formatStockLevel } from "../stock/stock-text";
import { useStockHistory } from "../stock/useStockHistory";
import { useStockLedger } from "../stock/useStockLedger";

export const StockHistoryScreen = ({ route }: ScreenProps<"StockHistory">): ReactNode => {
  const units = useUnits();
  const { describeLine, openLine } = useStockHistory();
  const { item, ledger } = useStockLedger(route.params.itemId);
  if (!item) return <MissingRecordScreen noun="component" />;
  return (
    <Screen title="History" isScrollable={false}>
      <CardList
        items={(ledger?.lines ?? []).map((line) => ({ id: line.event.id, line })).reverse()}
        describeItem={({ line }) => {
          const { title, date, metadata } = describeLine(item, line);
          return { title, metadata: [date, metadata] };
        }}
        onPressItem={({ line }) => openLine(item, line)}
        searchLabel="Search history"
        header={
          <View className="px-4 pt-4">
            <RecordHeading title={item.name} subtitle={formatStockLevel(item, ledger?.quantity, units)} />
          </View>
        }
        empty={{ title: "No history", message: "Count it or add a purchase to start." }}
      />
    </Screen>
  );
};
