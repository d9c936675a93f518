export type LocationResult =
  /** `altitudeM` is null when the fix has no altitude. */
  | { kind: "ok"; latitude: number; longitude: number; altitudeM: number | null }
  | { kind: "permission-denied" }
  /** Location is switched off, or no fix arrived before the timeout. */
  | { kind: "unavailable" };

export type LocationProvider = {
  /** Asks for the permission when necessary. Never rejects. */
  getCurrentLocation(): Promise<LocationResult>;
};

export type Barometer = {
  /** Returns station pressure, or null without a sensor, a permission or a sample. Never rejects. */
  readPressureHpa(): Promise<number | null>;
};
