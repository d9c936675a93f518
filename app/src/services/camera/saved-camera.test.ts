import { deleteCameraSource, loadCameraSource, saveCameraSource } from "./saved-camera";

test("keeps the camera in the secret store until it is deleted", async () => {
  const secrets = new Map();
  const secretStore = {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
  const source = { url: "http://127.0.0.1/snapshot", credentials: { username: "range", password: "secret" } };
  await saveCameraSource(secretStore, source);
  expect(await loadCameraSource(secretStore)).toEqual(source);
  await deleteCameraSource(secretStore);
  expect(await loadCameraSource(secretStore)).toBeNull();
});
