export * from "./angles";
export * from "./dates";
export * from "./formatter";
export * from "./number-parser";
export * from "./text";
export * from "./units";
export * from "./weather";
