import { createReplica, type Replica, type ReplicaOptions } from "../../sync";
import { createInMemoryKeyValueStorage } from "../in-memory-storage";
import type { LogbookStore } from "../logbook-store";

/** Returns a member's real replica on in-memory storage, with an unreachable server and an engine not yet started. */
export const createTestReplica = (options: Partial<ReplicaOptions> = {}): Replica =>
  createReplica({
    storage: createInMemoryKeyValueStorage(),
    api: { pullChanges: async () => ({ kind: "unreachable" }), pushChanges: async () => ({ kind: "unreachable" }) },
    isGuest: false,
    network: { onConnectionChange: () => () => {} },
    lifecycle: { onStateChange: () => () => {} },
    onUnauthorized: () => {},
    onServerRestored: async () => {},
    ...options,
  });

export const createTestStore = (options: Partial<ReplicaOptions> = {}): LogbookStore =>
  createTestReplica(options).store;
