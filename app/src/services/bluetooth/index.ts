export * from "./device-scan";
export * from "./stored-value";
