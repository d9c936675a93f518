import { runExpo } from "./expo-cli";
import { startDevelopmentServer, TEST_LOGINS } from "./server";

const SERVER_PORT = 4000;
const APP_PORT = 8081;

const startDevelopment = async (): Promise<void> => {
  const server = await startDevelopmentServer({ port: SERVER_PORT });
  console.log(`
Cloverleaf
  App             http://localhost:${APP_PORT}
  Server address  ${server.url} (in memory: a restart empties it)
  Empty logbook   ${TEST_LOGINS.empty.email} / ${TEST_LOGINS.empty.password}
  Sample logbook  ${TEST_LOGINS.sample.email} / ${TEST_LOGINS.sample.password}
`);
  process.exit(await runExpo(["start", "--web", "--localhost", "--port", String(APP_PORT)]));
};

void startDevelopment();
