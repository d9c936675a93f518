export * from "./cost-text";
export * from "./round-cost";
export * from "./stock-items";
export * from "./stock-ledger";
