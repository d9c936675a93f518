export * from "./load-profiles";
