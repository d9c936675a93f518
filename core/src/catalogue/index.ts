export { findFactoryLoad, formatFactoryLoadName, type FactoryLoad } from "./factory-loads";
export { listFilterOptions, type FactoryLoadFilters, type FilterOption } from "./filters";
export { searchFactoryLoads } from "./search";
