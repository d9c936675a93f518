export * from "./box-label";
export * from "./document";
export * from "./dope-card";
export * from "./dope-table";
export * from "./html";
export * from "./ladder-report";
export * from "./range-report/range-report";
export type * from "./range-report/report-data";
