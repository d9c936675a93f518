export * from "./document";
export * from "./html";
