import { componentSchema, type Row } from "../schema";
import { convertToUnit, createUnit, formatCount, GRAMS_PER_GRAIN, type Unit, type UnitFormatter } from "../units";

const GRAINS_PER_POUND = 7_000;

export const COMPONENT_KINDS = componentSchema.shape.kind.options;

export type ComponentKind = Row<"components">["kind"];
export type StockUnitName = Row<"components">["unit"];

/** A component or factory ammo. */
export type StockItem = Pick<Row<"components">, "id" | "name" | "unit" | "lot" | "lowStockQuantity"> & {
  kind: ComponentKind | "ammo";
};

export type StockStatus = "untracked" | "depleted" | "low" | "available";

export const STOCK_UNITS: Record<StockUnitName, Unit> = {
  gr: createUnit("gr"),
  lb: createUnit("lb", 3, 1 / GRAINS_PER_POUND),
  g: createUnit("g", 1, GRAMS_PER_GRAIN),
  kg: createUnit("kg", 3, GRAMS_PER_GRAIN / 1_000),
  count: createUnit(""),
};

export const STOCK_KIND_TEXTS: Record<StockItem["kind"], { label: string; unitNoun: string }> = {
  powder: { label: "Powder", unitNoun: "grain" },
  primer: { label: "Primer", unitNoun: "primer" },
  brass: { label: "Brass", unitNoun: "case" },
  bullet: { label: "Bullet", unitNoun: "bullet" },
  ammo: { label: "Factory ammo", unitNoun: "round" },
};

/** `quantity` is undefined for an item with no stock entries. */
export const getStockStatus = ({ lowStockQuantity }: StockItem, quantity: number | undefined): StockStatus => {
  if (quantity === undefined) return "untracked";
  if (quantity === 0) return "depleted";
  return quantity <= (lowStockQuantity ?? 0) ? "low" : "available";
};

/** Returns "5 primers" or "0.97 lb". Under a tenth of a pound or kilogram, powder is given in grains or grams. */
export const formatStockQuantity = (
  { kind, unit }: Pick<StockItem, "kind" | "unit">,
  quantity: number,
  units: UnitFormatter,
): string => {
  if (unit === "count") return formatCount(quantity, STOCK_KIND_TEXTS[kind].unitNoun);
  const value = convertToUnit(quantity, STOCK_UNITS[unit]);
  const isLargeUnit = unit === "lb" || unit === "kg";
  if (isLargeUnit && value > 0 && value < 0.1)
    return formatStockQuantity({ kind, unit: unit === "lb" ? "gr" : "g" }, quantity, units);
  return `${units.formatTrimmedNumber(value, isLargeUnit || value < 1 ? 3 : 1)} ${unit}`;
};

/** Returns the quantity for which shops quote a price: a pound or kilogram, one round, or 100 pieces. */
export const getPricingQuantity = ({ kind, unit }: StockItem): number => {
  if (unit === "count") return kind === "ammo" ? 1 : 100;
  return unit === "gr" || unit === "lb" ? GRAINS_PER_POUND : 1_000 / GRAMS_PER_GRAIN;
};
