export * from "./screen-checks";
export * from "./tour-logbook";
export * from "./tour-runner";
export * from "./tour-steps";
export * from "./tour-variants";
