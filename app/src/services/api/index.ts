export * from "./api-client";
export type * from "./api-result";
export { hasErrorCode } from "./classify-response";
export * from "./jpeg-signature";
export * from "./server-address";
