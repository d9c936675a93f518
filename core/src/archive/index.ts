export * from "./archive-format";
export * from "./archive-reader";
export * from "./archive-writer";
export { ArchiveError } from "./errors";
export type { ByteSource } from "./zip-directory";
export * from "./zip-writer";
export * from "./progress";
