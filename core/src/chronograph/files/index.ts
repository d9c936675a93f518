export type * from "./chronograph-file";
export { checkChronographFileSize, ChronographFileError } from "./errors";
export * from "./parse-file";
