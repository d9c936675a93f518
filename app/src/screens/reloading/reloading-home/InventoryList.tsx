import { STOCK_KIND_TEXTS, type StockStatus } from "@cloverleaf/core/inventory";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Artwork, CardList, RadioInput, sortByName, type EmptyMessageProps } from "../../../components";
import { useAppNavigation, useLogbookQuery, useUnits } from "../../../hooks";
import { listStockLevels } from "../../../services/inventory";
import { formatStockLevel, STOCK_STATUS_TAGS } from "../stock/stock-text";

const FILTER_LABELS = ["In stock", "Depleted", "All"] as const;
type FilterLabel = (typeof FILTER_LABELS)[number];

const FILTERS_BY_STATUS: Partial<Record<StockStatus, FilterLabel>> = {
  available: "In stock",
  low: "In stock",
  depleted: "Depleted",
};

export const InventoryList = (): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const [filter, setFilter] = useState<FilterLabel>("All");
  const levels = useLogbookQuery((logbook) => {
    const sortedLevels = sortByName(listStockLevels(logbook));
    return Object.keys(STOCK_KIND_TEXTS).flatMap((kind) => sortedLevels.filter((level) => level.kind === kind));
  }, []);

  const empty: EmptyMessageProps =
    levels.length === 0
      ? {
          title: "No components yet",
          message: "Add powder, primers, brass and bullets. Ending a string takes what it used.",
          artwork: <Artwork name="powder" size="large" />,
        }
      : {
          title: filter === "Depleted" ? "Nothing has run out" : "Nothing in stock",
          message: "The rest of your inventory is under All.",
          secondaryAction: { label: "Show all", onPress: () => setFilter("All") },
        };

  return (
    <>
      {levels.length > 0 && (
        <View className="px-4 pt-3">
          <RadioInput isLabelHidden label="Stock filter" options={FILTER_LABELS} value={filter} onChange={setFilter} />
        </View>
      )}
      <CardList
        items={levels.filter(({ status }) => filter === "All" || FILTERS_BY_STATUS[status] === filter)}
        describeItem={(level) => ({
          title: level.name,
          artwork: <Artwork name={level.kind} />,
          metadata: [STOCK_KIND_TEXTS[level.kind].label, level.lot && `Lot ${level.lot}`],
          quantity: formatStockLevel(level, level.quantity, units),
          tag: STOCK_STATUS_TAGS[level.status],
        })}
        onPressItem={({ id, kind }) =>
          kind === "ammo"
            ? navigation.navigate("AmmoDetail", { ammoId: id })
            : navigation.navigate("ComponentDetail", { componentId: id })
        }
        searchLabel="Search inventory"
        scrollResetKey={filter}
        empty={empty}
        addAction={{ label: "Add component", onPress: () => navigation.navigate("ComponentEditor", {}) }}
      />
    </>
  );
};
