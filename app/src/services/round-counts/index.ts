export * from "./round-counts";
