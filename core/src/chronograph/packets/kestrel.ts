import { weatherSchema } from "../../schema";
import { convertFromUnit, createUnit, UNITS, type Unit } from "../../units";
import { createDataView } from "../data-view";

/** A field is null when the meter marks it missing or it is outside the range of `weatherSchema`. */
export type WeatherMeterReading = Record<"windMph" | "tempF" | "humidityPct" | "pressureInHg", number | null>;

const MIN_PACKET_LENGTH = 10;
const MISSING_VALUES = [0xffff, 0x8001];

/** Returns null for a packet with no usable field. */
export const decodeKestrelReading = (packet: Uint8Array): WeatherMeterReading | null => {
  if (packet.length < MIN_PACKET_LENGTH) return null;
  const view = createDataView(packet);
  // A characteristic can be zero-filled before its first sample, which would read as 0 °C and no wind.
  if (view.getUint16(8) === 0) return null;

  const readField = (field: keyof WeatherMeterReading, offset: number, divisor: number, unit: Unit): number | null => {
    const unsignedValue = view.getUint16(offset, true);
    if (MISSING_VALUES.includes(unsignedValue)) return null;
    const value = (field === "tempF" ? view.getInt16(offset, true) : unsignedValue) / divisor;
    return weatherSchema.shape[field].safeParse(convertFromUnit(value, unit)).data ?? null;
  };
  const reading = {
    windMph: readField("windMph", 0, 1000, UNITS.wind["m/s"]),
    tempF: readField("tempF", 2, 100, UNITS.temperature["°C"]),
    humidityPct: readField("humidityPct", 6, 100, createUnit("%")),
    pressureInHg: readField("pressureInHg", 8, 10, UNITS.pressure.hPa),
  };
  return Object.values(reading).some((value) => value !== null) ? reading : null;
};
