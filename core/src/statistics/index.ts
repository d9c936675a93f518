export type { Point } from "../math";
export * from "./dispersion";
export * from "./intervals";
export * from "./outliers";
export * from "./shot-summary";
export * from "./temperature-regression";
