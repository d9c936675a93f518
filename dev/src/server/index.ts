export { startDevelopmentServer, type DevelopmentServer, type DevelopmentServerOptions } from "./development-server";
export type { Faults } from "./faults";
export { createInMemoryStore } from "./in-memory-store";
export { TEST_LOGINS } from "./test-logins";
