export * from "./AngleUnitInput";
export * from "./HoldReadout";
export * from "./LoadGuard";
export * from "./LoadHeading";
export * from "./LoadName";
export * from "./OutdatedVelocityBanner";
