export { findFactoryLoad, formatFactoryLoadName, type FactoryLoad } from "./factory-loads";
export { listFilterOptions, type FactoryLoadFilters } from "./filters";
export { searchFactoryLoads } from "./search";
