import { Barometer as BarometerSensor, Pedometer } from "expo-sensors";
import { Platform } from "react-native";
import type { Barometer } from "../services/platform";
import { awaitWithTimeout } from "./timeout";

/** iOS samples about once a second, and reports a refused permission only by sending nothing. */
const SAMPLE_TIMEOUT_MS = 4000;

export const barometer: Barometer = {
  readPressureHpa: async () => {
    let subscription: { remove(): void } | undefined;
    try {
      if (!(await BarometerSensor.isAvailableAsync())) return null;
      // The sensors share one iOS permission, and only the pedometer's request waits for the user's answer.
      if (Platform.OS === "ios") await Pedometer.requestPermissionsAsync();
      const sample = new Promise<number>((resolve) => {
        subscription = BarometerSensor.addListener(({ pressure }) => resolve(pressure));
      });
      return await awaitWithTimeout(sample, SAMPLE_TIMEOUT_MS);
    } catch {
      return null;
    } finally {
      subscription?.remove();
    }
  },
};
