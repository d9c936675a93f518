export * from "./comparison-text";
export * from "./fired-loads";
export * from "./load-results";
