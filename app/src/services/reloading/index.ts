export * from "./ladder-edits";
export * from "./ladder-links";
export * from "./ladder-report";
export * from "./ladder-steps";
export * from "./ladder-strings";
export * from "./recipe-ammo";
export * from "./recipe-charge";
export * from "./recipe-history";
