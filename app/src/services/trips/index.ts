export * from "./photo-rounds";
export * from "./photo-strings";
export * from "./shot-strings";
export * from "./trip-edits";
export * from "./trips";
export * from "./unused-string";
