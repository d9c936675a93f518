import type { SecretStore } from "../platform/storage";
import type { CameraSource } from "./target-camera";

/** The address is stored with the password, since some cameras take an access token in the query. */
const SECRET_KEY = "target-camera";

export const loadCameraSource = async (secretStore: SecretStore): Promise<CameraSource | null> => {
  const json = await secretStore.getSecret(SECRET_KEY);
  return json === null ? null : (JSON.parse(json) as CameraSource);
};

export const saveCameraSource = (secretStore: SecretStore, source: CameraSource): Promise<void> =>
  secretStore.setSecret(SECRET_KEY, JSON.stringify(source));

export const deleteCameraSource = (secretStore: SecretStore): Promise<void> => secretStore.deleteSecret(SECRET_KEY);
