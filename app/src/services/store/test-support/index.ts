export * from "./test-store";
