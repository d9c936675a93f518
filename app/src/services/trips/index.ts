export * from "./shot-strings";
export * from "./trips";
