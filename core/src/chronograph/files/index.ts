export type * from "./chronograph-file";
export { checkChronographFileSize, ChronographFileError } from "./errors";
export { parseChronographFile, parseChronographText } from "./parse-file";
