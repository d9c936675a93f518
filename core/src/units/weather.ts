import type { Weather } from "../schema";
import type { UnitFormatter } from "./formatter";
import { joinMetadata } from "./text";

export const DEGREES_PER_CLOCK_HOUR = 30;

/** Returns the hour from 1 to 12 nearest to `windDirDeg`. */
export const getClockHour = (windDirDeg: number): number => Math.round(windDirDeg / DEGREES_PER_CLOCK_HOUR) % 12 || 12;

/** Returns the known fields of `weather` on one line, or "" when there are none. */
export const formatWeather = (weather: Weather | null | undefined, units: UnitFormatter): string => {
  const { tempF, pressureInHg, humidityPct, windMph, windDirDeg } = weather ?? {};
  const windParts = [
    windMph != null && units.formatQuantity("wind", windMph),
    windDirDeg != null && `from ${getClockHour(windDirDeg)} o'clock`,
  ].filter(Boolean);
  return joinMetadata([
    tempF != null && units.formatQuantity("temperature", tempF),
    pressureInHg != null && units.formatQuantity("pressure", pressureInHg),
    humidityPct != null && `${units.formatNumber(humidityPct)}% humidity`,
    windParts.length > 0 && `wind ${windParts.join(" ")}`,
  ]);
};
