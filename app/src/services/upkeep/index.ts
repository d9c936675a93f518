export * from "./event-times";
export * from "./firing-timeline";
export * from "./gun-photos";
export * from "./upkeep-history";
