export type * from "./chronograph";
export { createChronograph } from "./create-chronograph";
export { CHRONOGRAPH_MODELS, getModelName, type ChronographModel } from "./drivers";
