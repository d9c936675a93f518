import { estimateStationPressureInHg } from "@cloverleaf/core/ballistics";
import type { Weather } from "@cloverleaf/core/schema";
import { HECTOPASCALS_PER_INHG, METERS_PER_FOOT } from "@cloverleaf/core/units";
import type { PlatformServices } from "../platform";
import type { WeatherMeter } from "../weather-meter";

type PhoneSensors = Pick<PlatformServices, "location" | "barometer">;

const METER_FAILURE_MESSAGES = {
  unreachable: "The Kestrel did not answer.",
  "powered-off": "Bluetooth is off, so the Kestrel was not read.",
  "permission-denied": "Bluetooth permission is denied, so the Kestrel was not read.",
  unsupported: "This phone cannot reach the Kestrel.",
};

/** `weather` holds only the measured fields. `explanation` is user-facing text. */
type FetchedWeather = { weather: Weather; explanation: string };

const describePressure = (pressureInHg: number, explanation: string): FetchedWeather => ({
  weather: { pressureInHg: Number(pressureInHg.toFixed(2)), source: "location" },
  explanation,
});

const readPhoneSensors = async ({ location, barometer }: PhoneSensors): Promise<FetchedWeather> => {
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

/** Reads the paired weather meter, or else the phone's sensors. No network request is made. */
export const fetchWeather = async (
  sensors: PhoneSensors,
  weatherMeter: Pick<WeatherMeter, "readWeather">,
): Promise<FetchedWeather> => {
  const result = await weatherMeter.readWeather();
  if (result.kind === "ok") {
    const measuredEntries = Object.entries(result.reading).flatMap(([field, value]) =>
      value === null ? [] : [[field, Number(value.toFixed(field === "pressureInHg" ? 2 : 1))]],
    );
    return {
      weather: { ...Object.fromEntries(measuredEntries), source: "meter" },
      explanation: "Read from the Kestrel.",
    };
  }
  const fetched = await readPhoneSensors(sensors);
  if (result.kind === "not-paired") return fetched;
  return { ...fetched, explanation: `${METER_FAILURE_MESSAGES[result.kind]} ${fetched.explanation}` };
};
