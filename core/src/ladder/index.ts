export * from "./charge-list";
export * from "./ladder-plot";
export { computeChargeResult, INTERVAL_EXPLANATION, type ChargeResult } from "./ladder-results";
export * from "./ladder-table";
