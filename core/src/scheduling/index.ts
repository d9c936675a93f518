export * from "./time-slices";
