export * from "./stored-json";
export * from "./stored-value";
