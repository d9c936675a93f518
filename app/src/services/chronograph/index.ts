export type * from "./chronograph";
export { createChronograph } from "./create-chronograph";
