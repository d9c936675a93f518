export { expect } from "@playwright/test";
export * from "./account";
export * from "./actions";
export * from "./fixtures";
export * from "./trips";
