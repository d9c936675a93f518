export * from "./shot-summary";
