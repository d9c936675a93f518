export { formatCost, type Cost } from "@cloverleaf/core/inventory";
export * from "./costs";
export * from "./inventory";
export * from "./stock-entries";
export * from "./stock-items";
