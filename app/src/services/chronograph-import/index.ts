export * from "./candidates";
export * from "./ladder-proposal";
export * from "./write-strings";
