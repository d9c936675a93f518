export { createUser, findUser } from "./accounts/users";
export type { ServerConfig } from "./config";
export { copySampleLogbook, loadSampleLogbook } from "./demo/sample-logbook";
export { startHttpListener } from "./http-listener";
export { createServerApp } from "./server-app";
export { openPostgresStore } from "./store/postgres/postgres-store";
export * from "./store/server-store";
export { formatRowKey } from "./sync/conflict-resolution";
