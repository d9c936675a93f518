import { lifecycle, network } from "@cloverleaf/app/devices/lifecycle";
import { readDeviceLocale } from "@cloverleaf/app/devices/locale";
import { location } from "@cloverleaf/app/devices/location";
import type { PlatformServices } from "@cloverleaf/app/services/platform";
import { createDevelopmentCamera } from "../camera/development-camera";
import { createFakeBluetooth } from "../bluetooth";
import { browserFiles } from "./browser-files";
import { browserMediaFileSystem } from "./browser-media";
import { browserPhotos } from "./browser-photos";
import { browserPrinter } from "./browser-printer";
import { browserSecretStore, createBrowserDatabase } from "./browser-storage";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { installControls } from "./controls";
import { createFakeHardware } from "./fake-hardware";

/** This module imports Skia, so it must be loaded after `LoadSkiaWeb` has resolved. */
export const createDevelopmentServices = (): PlatformServices => {
  const controls = installControls();
  const bluetooth = createFakeBluetooth(controls.bluetooth);
  controls.bluetooth = bluetooth.controls;
  return {
    ...createFakeHardware(controls),
    keyValueDatabase: createBrowserDatabase(),
    secretStore: browserSecretStore,
    mediaFileSystem: browserMediaFileSystem,
    network,
    lifecycle,
    demoServerUrl: controls.demoServerUrl,
    locale: readDeviceLocale(),
    fontScale: Number(new URLSearchParams(window.location.search).get("fontScale")) || 1,
    hideSplashScreen: () => {},
    DatePicker: BrowserDatePicker,
    location,
    printer: browserPrinter,
    files: browserFiles,
    photos: browserPhotos,
    createTargetCamera: createDevelopmentCamera,
    bleTransport: bluetooth.transport,
  };
};
