import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import type { LocationProvider } from "../services/platform";
import { awaitWithTimeout } from "./timeout";

const FIX_TIMEOUT_MS = 15_000;

export const location: LocationProvider = {
  getCurrentLocation: async () => {
    try {
      if (!(await requestForegroundPermissionsAsync()).granted) return { kind: "permission-denied" };
      // Lower accuracies rely on cell towers and Wi-Fi, which many ranges lack and which give no altitude.
      const position = await awaitWithTimeout(getCurrentPositionAsync({ accuracy: Accuracy.High }), FIX_TIMEOUT_MS);
      if (!position) return { kind: "unavailable" };
      const { latitude, longitude, altitude, altitudeAccuracy } = position.coords;
      // A fix without altitude reports 0 m, with an accuracy that is negative on iOS and 0 on Android.
      const hasAltitude = altitudeAccuracy == null ? Boolean(altitude) : altitudeAccuracy > 0;
      return { kind: "ok", latitude, longitude, altitudeM: hasAltitude ? altitude : null };
    } catch {
      return { kind: "unavailable" };
    }
  },
};
