import type { ReactNode } from "react";
import { EmptyMessage, MissingRecordScreen, RecordHeading, Screen, VirtualList } from "../../../components";
import { useUnits, type ScreenProps } from "../../../hooks";
import { formatStockLevel } from "../stock/stock-text";
import { StockHistoryRow } from "../stock/StockHistoryRow";
import { useStockLedger } from "../stock/useStockLedger";

export const StockHistoryScreen = ({ route }: ScreenProps<"StockHistory">): ReactNode => {
  const units = useUnits();
  const { item, ledger } = useStockLedger(route.params.itemId);
  if (!item) return <MissingRecordScreen noun="component" />;
  return (
    <Screen title="History" isScrollable={false}>
      <VirtualList
        data={[...(ledger?.lines ?? [])].reverse()}
        keyExtractor={(line) => line.event.id}
        renderItem={({ item: line }) => <StockHistoryRow item={item} line={line} />}
        ListHeaderComponent={
          <RecordHeading title={item.name} subtitle={formatStockLevel(item, ledger?.quantity, units)} />
        }
        ListHeaderComponentStyle={{ paddingBottom: 12 }}
        ListEmptyComponent={<EmptyMessage title="No history" message="Count it or add a purchase to start." />}
        contentContainerStyle={{ padding: 16 }}
      />
    </Screen>
  );
};
