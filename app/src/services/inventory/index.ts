export { formatCost, type Cost } from "@cloverleaf/core/inventory";
export * from "./costs";
export * from "./inventory";
