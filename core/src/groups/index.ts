export type { Point } from "../math";
export * from "./group-layout";
export * from "./group-text";
export * from "./lasso";
export * from "./measure-group";
export * from "./overlay-groups";
export * from "./propose-groups";
export * from "./stored-groups";
export * from "./target-mapping";
