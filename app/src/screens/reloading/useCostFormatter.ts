import { useServices, useUnits } from "../../hooks";
import { formatCost, type Cost } from "../../services/inventory";

/** Returns a formatter for a cost or a plain amount, in the currency of the phone's region. */
export const useCostFormatter = (): ((cost: Cost | number | null | undefined) => string) => {
  const { currencyCode } = useServices().locale;
  const units = useUnits();
  return (cost) =>
    formatCost(typeof cost === "number" ? { amount: cost, isPartial: false } : cost, currencyCode, units);
};
