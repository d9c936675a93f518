export type { Point } from "../statistics";
export { computeDistance } from "./geometry";
export * from "./group-layout";
export * from "./group-text";
export * from "./lasso";
export * from "./measure-group";
export * from "./propose-groups";
export * from "./stored-groups";
export * from "./target-mapping";
