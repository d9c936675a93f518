export { startDevelopmentServer, type DevelopmentServer } from "./development-server";
export { TEST_LOGINS } from "./test-logins";
