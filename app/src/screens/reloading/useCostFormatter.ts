import { useCurrency, useUnits } from "../../hooks";
import { formatCost, type Cost } from "../../services/inventory";

/** Returns a formatter for a cost or a plain amount, in the chosen currency. */
export const useCostFormatter = (): ((cost: Cost | number | null | undefined) => string) => {
  const [currencyCode] = useCurrency();
  const units = useUnits();
  return (cost) =>
    formatCost(typeof cost === "number" ? { amount: cost, isPartial: false } : cost, currencyCode, units);
};
