export * from "./export-archive";
export * from "./import-archive";
