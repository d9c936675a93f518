export * from "./clamp";
export * from "./nearest-matching";
export * from "./points";
