export * from "./angles";
export * from "./formatter";
export * from "./number-parser";
export * from "./text";
export * from "./units";
