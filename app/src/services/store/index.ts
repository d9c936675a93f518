export { createInMemoryKeyValueStorage } from "./in-memory-storage";
export type * from "./logbook-store";
export { UnsupportedFormatError } from "./record-storage";
export { InvalidRowError } from "./transaction";
