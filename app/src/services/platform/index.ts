import type { ComponentType } from "react";
import type { TargetCameraFactory } from "../camera/target-camera";
import type { Biometrics } from "./biometrics";
import type { BleTransport } from "./bluetooth";
import type { DatePickerProps } from "./date-picker";
import type { Haptics, KeepAwake, Speech } from "./feedback";
import type { FileExchange } from "./files";
import type { AppLifecycle, NetworkMonitor } from "./lifecycle";
import type { DeviceLocale } from "./locale";
import type { PhotoService } from "./photos";
import type { Printer } from "./printer";
import type { Barometer, LocationProvider } from "./sensors";
import type { KeyValueDatabase, MediaFileSystem, SecretStore } from "./storage";

export type * from "./biometrics";
export type * from "./bluetooth";
export type * from "./date-picker";
export type * from "./feedback";
export type * from "./fetch-stream";
export type * from "./files";
export type * from "./lifecycle";
export type * from "./locale";
export * from "./photos";
export type * from "./printer";
export type * from "./sensors";
export type * from "./storage";

/** Everything that touches the device. An entry point creates it and passes it to `App`. */
export type PlatformServices = {
  keyValueDatabase: KeyValueDatabase;
  secretStore: SecretStore;
  mediaFileSystem: MediaFileSystem;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** The server behind "Try as guest", or null when the build names none. */
  demoServerUrl: string | null;
  locale: DeviceLocale;
  /** A factor for the theme's font sizes. It is 1 on phones, where the operating system scales text. */
  fontScale: number;
  hideSplashScreen(): void;
  DatePicker: ComponentType<DatePickerProps>;
  location: LocationProvider;
  barometer: Barometer;
  printer: Printer;
  files: FileExchange;
  photos: PhotoService;
  haptics: Haptics;
  speech: Speech;
  keepAwake: KeepAwake;
  biometrics: Biometrics;
  createTargetCamera: TargetCameraFactory;
  bleTransport: BleTransport;
};
