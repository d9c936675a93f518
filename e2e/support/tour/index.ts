export * from "./empty-steps";
export * from "./screen-checks";
export * from "./state-steps";
export * from "./tour-logbook";
export * from "./tour-runner";
export * from "./tour-steps";
export * from "./tour-variants";
