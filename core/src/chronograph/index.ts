export * from "./files";
export * from "./packets";
export * from "./pairing";
