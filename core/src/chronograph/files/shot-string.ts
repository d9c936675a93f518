import { deriveId, MAX_NAME_LENGTH, velocityFpsSchema } from "../../schema";
import { convertFromUnit, UNITS } from "../../units";
import type { ChronographFileOptions, ImportedShotString } from "./chronograph-file";
import { parseDate, SECONDS_PER_DAY, type CalendarDate } from "./dates";
import type { Series } from "./readings";

/** Every time zone's offset is a multiple of this. */
const TIME_ZONE_STEP_SECONDS = 900;
const [MIN_VELOCITY_FPS, MAX_VELOCITY_FPS] = [velocityFpsSchema.minValue!, velocityFpsSchema.maxValue!];

/** Reads times of day in the phone's time zone. A step back of over 12 hours is the next day. */
const listTimestamps = ({ readings, startSecondOfDay }: Series, date: CalendarDate | null): (number | undefined)[] => {
  let previousSecond = startSecondOfDay ?? 0;
  let dayOffset = 0;
  return readings.map(({ secondOfDay, timestamp }) => {
    if (!date || secondOfDay == null) return timestamp;
    if (secondOfDay < previousSecond - SECONDS_PER_DAY / 2) dayOffset++;
    previousSecond = secondOfDay;
    return new Date(date.year, date.month - 1, date.day + dayOffset, 0, 0, secondOfDay).getTime();
  });
};

/** Part of the stored format: a change would let strings that are already imported be imported again. */
const computeFingerprint = ({ brand, name = "", readings }: Series, velocitiesFps: readonly number[]): string => {
  const { secondOfDay, timestamp } = readings[0]!;
  const firstSecond = timestamp === undefined ? secondOfDay : timestamp / 1000;
  // Short strings can have equal velocities, and then differ only by their time or their name.
  const fallbackQualifier = brand === "MagnetoSpeed" || readings.length < 3 ? name : "";
  const qualifier = firstSecond == null ? fallbackQualifier : `${firstSecond % TIME_ZONE_STEP_SECONDS}`;
  return deriveId(
    "imported-string",
    qualifier,
    velocitiesFps.map((velocityFps) => Math.round(velocityFps * 10)).join(),
  );
};

/** `series` has at least one reading. */
export const createShotString = (
  series: Series,
  defaultName: string,
  { assumedUnit = "fps", assumedDate }: ChronographFileOptions,
): ImportedShotString => {
  const unit = UNITS.velocity[series.unit ?? assumedUnit];
  const velocitiesFps = series.readings.map(({ velocity }) => convertFromUnit(velocity, unit));
  const timestamps = listTimestamps(series, series.date ?? parseDate(assumedDate));
  const startedAt = timestamps.find((timestamp) => timestamp !== undefined) ?? null;

  // Shots are ordered by `firedAt`, and Athlon's times have no seconds, so equal times are spread by 1 ms.
  let firedAt = startedAt === null ? null : startedAt - 1;
  const shots = velocitiesFps.map((velocityFps, index) => {
    if (firedAt !== null) firedAt = Math.max(firedAt + 1, timestamps[index] ?? 0);
    const isValid = velocityFps >= MIN_VELOCITY_FPS && velocityFps <= MAX_VELOCITY_FPS;
    return { velocityFps: isValid ? Math.round(velocityFps * 100) / 100 : null, firedAt };
  });
  return {
    name: (series.name?.replace(/\s+/g, " ").trim() || defaultName).slice(0, MAX_NAME_LENGTH),
    fingerprint: computeFingerprint(series, velocitiesFps),
    startedAt,
    endedAt: firedAt,
    isDateAssumed: startedAt !== null && !series.date && series.readings[0]!.timestamp === undefined,
    shots,
  };
};
