import { formatStockQuantity, type StockItem, type StockStatus } from "@cloverleaf/core/inventory";
import type { UnitFormatter } from "@cloverleaf/core/units";
import { showAlert, showToast } from "../../../hooks";
import type { StockWarnings } from "../../../services/inventory";

export const STOCK_STATUS_TAGS: Partial<Record<StockStatus, string>> = { low: "Low", depleted: "Depleted" };

export const formatStockLevel = (item: StockItem, quantity: number | undefined, units: UnitFormatter): string =>
  quantity === undefined ? "Not tracked" : formatStockQuantity(item, quantity, units);

/** A shortfall is a dialog. Low stock is a toast, so a caller whose own toast must stay passes `showLowStock`. */
export const showStockWarnings = (
  { shortfalls, lowItems }: StockWarnings,
  units: UnitFormatter,
  showLowStock: (message: string) => void = showToast,
): void => {
  if (shortfalls.length > 0) {
    const lines = shortfalls.map(
      ({ item, quantity }) => `${item.name}: ${formatStockQuantity(item, quantity, units)} short`,
    );
    showAlert(
      "Not enough stock",
      `${lines.join("\n")}\n\nYour rounds are saved, and the stock stays at 0. Add a purchase or a recount under Reloading › Inventory.`,
    );
  } else if (lowItems.length > 0) {
    showLowStock(
      `Low stock: ${lowItems.map((item) => `${item.name} (${formatStockLevel(item, item.quantity, units)})`).join(", ")}`,
    );
  }
};
