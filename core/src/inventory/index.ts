export * from "./cost-text";
export * from "./round-cost";
export * from "./stock-ledger";
