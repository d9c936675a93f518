export * from "./clamp";
export * from "./nearest-matching";
