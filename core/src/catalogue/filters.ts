import type { GunType } from "../schema";
import { listFactoryLoads, type FactoryLoad } from "./factory-loads";

/** `maker` and `caliber` are values from `listFilterOptions`. A nullish filter accepts every load. */
export type FactoryLoadFilters = { type?: GunType | null; maker?: string | null; caliber?: string | null };

type FilterOption<Value> = { value: Value; loadCount: number };

export const matchesFilters = (load: FactoryLoad, { type, maker, caliber }: FactoryLoadFilters): boolean =>
  (!type || load.type === type) && (!maker || load.maker === maker) && (!caliber || load.caliber === caliber);

/** Returns the values of `field` that have loads under the other `filters`: makers by name, the rest by load count. */
export const listFilterOptions = <Field extends keyof FactoryLoadFilters>(
  field: Field,
  filters: FactoryLoadFilters = {},
): FilterOption<FactoryLoad[Field]>[] => {
  const otherFilters = { ...filters, [field]: null };
  const loadCounts = new Map<FactoryLoad[Field], number>();
  for (const load of listFactoryLoads()) {
    if (matchesFilters(load, otherFilters)) loadCounts.set(load[field], (loadCounts.get(load[field]) ?? 0) + 1);
  }
  const options = Array.from(loadCounts, ([value, loadCount]) => ({ value, loadCount }));
  return field === "maker"
    ? options.sort((first, second) => (first.value.toLowerCase() < second.value.toLowerCase() ? -1 : 1))
    : options.sort((first, second) => second.loadCount - first.loadCount);
};
