export * from "./stored-value";
