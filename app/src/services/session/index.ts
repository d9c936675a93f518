export type * from "./session";
export * from "./session-manager";
