export { createReplica } from "./replica";
export type * from "./sync-engine";
