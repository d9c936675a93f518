import type { LedgerLine, StockItem } from "@cloverleaf/core/inventory";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, HelpText, Icon } from "../../../components";
import { useStockHistory } from "./useStockHistory";

type Props = { item: StockItem; line: LedgerLine };

export const StockHistoryRow = ({ item, line }: Props): ReactNode => {
  const { describeLine, openLine } = useStockHistory();
  const { title, date, metadata } = describeLine(item, line);

  return (
    <Pressable
      role="button"
      aria-label={[title, date, metadata].filter(Boolean).join(", ")}
      onPress={() => openLine(item, line)}
      className="min-h-12 flex-row items-center gap-2 border-b border-surface py-2 active:bg-surface"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText>{title}</AppText>
          <HelpText>{date}</HelpText>
        </View>
        {metadata ? (
          <AppText size="help" tone="secondary" numberOfLines={2}>
            {metadata}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevronRight" />
    </Pressable>
  );
};
