export * from "./delay";
export * from "./time-slices";
