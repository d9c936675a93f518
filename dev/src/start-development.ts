import { startFakeHttpCamera } from "./camera/fake-http-camera";
import { runExpo } from "./expo-cli";
import { APP_PORT, CAMERA_PORT, SERVER_PORT } from "./ports";
import { startDevelopmentServer, TEST_LOGINS } from "./server";

const startDevelopment = async (): Promise<void> => {
  const server = await startDevelopmentServer({ port: SERVER_PORT });
  const camera = await startFakeHttpCamera({ port: CAMERA_PORT });
  console.log(`
Cloverleaf
  App             http://localhost:${APP_PORT}
  Server address  ${server.url} (in memory: a restart empties it)
  Empty logbook   ${TEST_LOGINS.empty.email} / ${TEST_LOGINS.empty.password}
  Sample logbook  ${TEST_LOGINS.sample.email} / ${TEST_LOGINS.sample.password}
  Camera address  ${camera.snapshotUrl} (a 10-inch card, shot with a .308)
  Range controls  beside the app in a wide window, or at http://localhost:${APP_PORT}/?controls

The page stays blank until the first bundle is built, which can take a few minutes.
`);
  process.exit(await runExpo(["start", "--web", "--localhost", "--port", String(APP_PORT)]));
};

void startDevelopment();
