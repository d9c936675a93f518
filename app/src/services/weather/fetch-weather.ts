import { estimateStationPressureInHg } from "@cloverleaf/core/ballistics";
import type { Weather } from "@cloverleaf/core/schema";
import { HECTOPASCALS_PER_INHG, METERS_PER_FOOT } from "@cloverleaf/core/units";
import type { PlatformServices } from "../platform";

/** `weather` holds only the measured fields. `explanation` is user-facing text. */
export type FetchedWeather = { weather: Weather; explanation: string };

const describePressure = (pressureInHg: number, explanation: string): FetchedWeather => ({
  weather: { pressureInHg: Number(pressureInHg.toFixed(2)), source: "location" },
  explanation,
});

/** Reads what the phone's sensors can supply. No request leaves the device. */
export const fetchWeather = async ({
  location,
  barometer,
}: Pick<PlatformServices, "location" | "barometer">): Promise<FetchedWeather> => {
  const fix = await location.getCurrentLocation();
  if (fix.kind === "permission-denied") {
    return { weather: {}, explanation: "Location permission is denied, so enter the weather by hand." };
  }
  const pressureHpa = await barometer.readPressureHpa();
  if (pressureHpa !== null)
    return describePressure(pressureHpa / HECTOPASCALS_PER_INHG, "Pressure is from the phone's barometer.");
  if (fix.kind === "ok" && fix.altitudeM !== null) {
    return describePressure(
      estimateStationPressureInHg(fix.altitudeM / METERS_PER_FOOT),
      "No barometer answered, so pressure is estimated from your altitude.",
    );
  }
  return { weather: {}, explanation: "The phone has no pressure or altitude to give, so enter the weather by hand." };
};
