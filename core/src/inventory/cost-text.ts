import { MISSING_VALUE_TEXT, type UnitFormatter } from "../units";
import type { Cost } from "./round-cost";

/** Returns "0.85 USD", or "at least 0.40 USD" for a partial cost. */
export const formatCost = (cost: Cost | null | undefined, currencyCode: string, units: UnitFormatter): string =>
  cost
    ? `${cost.isPartial ? "at least " : ""}${units.formatNumber(cost.amount, 2)} ${currencyCode}`
    : MISSING_VALUE_TEXT;
