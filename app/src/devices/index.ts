import Constants from "expo-constants";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { fetch as fetchStream } from "expo/fetch";
import { createHttpCamera } from "../services/camera";
import type { PlatformServices } from "../services/platform";
import { barometer } from "./barometer";
import { biometrics } from "./biometrics";
import { createBleTransport } from "./ble-transport";
import { haptics, keepAwake, speech } from "./feedback";
import { temporaryFiles } from "./file-system";
import { deleteExchangedFiles, files } from "./files";
import * as imageDecoder from "./image-decoder";
import { createKeyValueDatabase } from "./key-value-database";
import { lifecycle, network } from "./lifecycle";
import { readDeviceLocale } from "./locale";
import { location } from "./location";
import { mediaFileSystem } from "./media-file-system";
import { createPhotoService } from "./photos";
import { printer } from "./printer";
import { secretStore } from "./secret-store";
import { SystemDatePicker } from "./SystemDatePicker";

/** Call once, before the first render. The splash screen then stays until `hideSplashScreen` is called. */
export const createDeviceServices = (): PlatformServices => {
  void preventAutoHideAsync();
  deleteExchangedFiles();
  return {
    keyValueDatabase: createKeyValueDatabase(),
    secretStore,
    mediaFileSystem,
    network,
    lifecycle,
    demoServerUrl: Constants.expoConfig?.extra?.demoServerUrl || null,
    locale: readDeviceLocale(),
    fontScale: 1,
    hideSplashScreen,
    DatePicker: SystemDatePicker,
    location,
    barometer,
    printer,
    files,
    photos: createPhotoService(temporaryFiles),
    haptics,
    speech,
    keepAwake,
    biometrics,
    createTargetCamera: (source) => createHttpCamera({ fetchStream, photos: imageDecoder }, source),
    bleTransport: createBleTransport(),
  };
};
