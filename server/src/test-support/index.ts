export * from "./changes";
export * from "./server-process";
export * from "./test-database";
