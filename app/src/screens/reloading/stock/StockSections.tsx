import { formatStockQuantity, getPricingQuantity, getStockStatus, getUnitPrice } from "@cloverleaf/core/inventory";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, ButtonRow, KeyNumber, LinkRow, Section, Tag, ValueRow } from "../../../components";
import { useAppNavigation, useUnits } from "../../../hooks";
import { useCostFormatter } from "../useCostFormatter";
import { STOCK_STATUS_TAGS } from "./stock-text";
import { StockHistoryRow } from "./StockHistoryRow";
import { useStockLedger } from "./useStockLedger";

const RECENT_LINE_COUNT = 5;

type Props = { itemId: string };

/** The stock and recent history of a component or factory ammo. */
export const StockSections = ({ itemId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const formatCost = useCostFormatter();
  const { item, ledger } = useStockLedger(itemId);
  if (!item) return null;

  const unitPrice = getUnitPrice(ledger);
  const pricingQuantity = getPricingQuantity(item);
  const tag = STOCK_STATUS_TAGS[getStockStatus(item, ledger?.quantity)];
  return (
    <>
      <Section title="Stock">
        {ledger ? (
          <View className="gap-1">
            <View className="flex-row gap-2">
              <KeyNumber label="On hand" value={formatStockQuantity(item, ledger.quantity, units)} className="flex-1" />
              {tag ? <Tag label={tag} /> : null}
            </View>
            {unitPrice !== null && (
              <ValueRow
                label={`Price of ${formatStockQuantity(item, pricingQuantity, units)}`}
                value={formatCost(unitPrice * pricingQuantity)}
              />
            )}
            {item.lowStockQuantity != null && (
              <ValueRow label="Low stock at" value={formatStockQuantity(item, item.lowStockQuantity, units)} />
            )}
          </View>
        ) : (
          <AppText tone="secondary">Not tracked. Count it or add a purchase to start.</AppText>
        )}
        <ButtonRow>
          <Button
            label={ledger ? "Recount" : "Count"}
            onPress={() => navigation.navigate("StockEntryEditor", { itemId, kind: "count" })}
          />
          <Button
            label="Add purchase"
            onPress={() => navigation.navigate("StockEntryEditor", { itemId, kind: "purchase" })}
          />
        </ButtonRow>
      </Section>
      {ledger && (
        <Section title="Stock history" isCompact>
          {ledger.lines
            .slice(-RECENT_LINE_COUNT)
            .reverse()
            .map((line) => (
              <StockHistoryRow key={line.event.id} item={item} line={line} />
            ))}
          {ledger.lines.length > RECENT_LINE_COUNT && (
            <LinkRow
              label={`Show all ${ledger.lines.length}`}
              onPress={() => navigation.navigate("StockHistory", { itemId })}
            />
          )}
        </Section>
      )}
    </>
  );
};
