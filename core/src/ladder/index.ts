export * from "./charge-list";
export * from "./ladder-results";
