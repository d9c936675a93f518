import type { Weather } from "../schema";
import type { UnitFormatter } from "./formatter";
import { joinMetadata } from "./text";

export const DEGREES_PER_CLOCK_HOUR = 30;

/** Returns "3 o'clock", or "4:30" between the hours. */
export const formatClockDirection = (directionDeg: number): string => {
  const minuteCount = Math.round((directionDeg / DEGREES_PER_CLOCK_HOUR) * 60);
  const [hour, minute] = [Math.floor(minuteCount / 60) % 12 || 12, minuteCount % 60];
  return minute === 0 ? `${hour} o'clock` : `${hour}:${String(minute).padStart(2, "0")}`;
};

/** Returns the known fields of `weather` on one line, or "" when there are none. */
export const formatWeather = (weather: Weather | null | undefined, units: UnitFormatter): string => {
  const { tempF, pressureInHg, humidityPct, windMph, windDirDeg } = weather ?? {};
  const windParts = [
    windMph != null && units.formatQuantity("wind", windMph),
    windDirDeg != null && `from ${formatClockDirection(windDirDeg)}`,
  ].filter(Boolean);
  return joinMetadata([
    tempF != null && units.formatQuantity("temperature", tempF),
    pressureInHg != null && units.formatQuantity("pressure", pressureInHg),
    humidityPct != null && `${units.formatNumber(humidityPct)}% humidity`,
    windParts.length > 0 && `wind ${windParts.join(" ")}`,
  ]);
};
