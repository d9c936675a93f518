export * from "./create-media-service";
export * from "./in-memory-media-directory";
export * from "./media-service";
