import { listNumberReadings } from "../../units";
import type { ChronographBrand, VelocityUnit } from "./chronograph-file";
import type { CalendarDate } from "./dates";

/** `velocity` is in the unit of its series, and 0 for a failed reading. `timestamp` is an absolute time. */
export type Reading = { velocity: number; secondOfDay?: number | null; timestamp?: number };

/** A string as its file states it. */
export type Series = {
  brand?: ChronographBrand;
  name?: string;
  unit: VelocityUnit | null;
  date?: CalendarDate | null;
  startSecondOfDay?: number | null;
  readings: Reading[];
};

export type FileContent = { seriesList: Series[]; skippedSheetNames?: string[] };

export const UNIT_PATTERN = /(?<![a-z])(?:fps|mps|(?:ft?|m)\/s(?:ec)?)(?![a-z])/gi;

const MIN_VELOCITY = 30;
const MAX_VELOCITY = 10_000;

export const findUnit = (text = ""): VelocityUnit | null => {
  const symbol = text.match(UNIT_PATTERN)?.[0];
  if (symbol === undefined) return null;
  return /^f/i.test(symbol) ? "fps" : "m/s";
};

/** Returns 0 or the one reading of `text` that is a plausible velocity in either unit: "2,700" is 2700. */
export const parseVelocity = (text: string): number | undefined => {
  const velocity = listNumberReadings(text).find(
    (value) => value === 0 || (value >= MIN_VELOCITY && value <= MAX_VELOCITY),
  );
  // LabRadar writes one string both unrounded and with two decimals.
  return velocity === undefined ? undefined : Math.round(velocity * 100) / 100;
};
