import type { Change, Weather } from "@cloverleaf/core/schema";
import {
  formatCalendarDate,
  formatDateTime,
  formatWeather,
  MISSING_VALUE_TEXT,
  type Quantity,
  type UnitFormatter,
} from "@cloverleaf/core/units";
import type { LogbookReader } from "../../../services/store";

export type Fields = Change["payload"];

const NAMED_TABLES = [
  "guns",
  "optics",
  "ammo",
  "suppressors",
  "ranges",
  "components",
  "recipes",
  "ladderTests",
  "trips",
  "shotStrings",
  "targetPhotos",
] as const;
const IDENTIFYING_FIELDS = [
  "name",
  "title",
  "date",
  "velocityFps",
  "tripId",
  "photoId",
  "ladderTestId",
  "stringId",
  "itemId",
  "gunId",
  "startedAt",
  "firedAt",
];
const UNKNOWN_RECORD_TEXT = "another record";
const QUANTITIES_BY_SUFFIX: Record<string, Quantity> = {
  Fps: "velocity",
  Yd: "distance",
  In: "fineLength",
  Gr: "weight",
};
/** The labels of the forms, where a field's name does not produce them. */
const FIELD_LABELS: Record<string, string> = {
  barrelLifeRoundCount: "expected barrel life",
  bcModel: "drag model",
  body: "text",
  bulletGr: "bullet weight",
  cleaningIntervalRoundCount: "clean every",
  coalIn: "overall length",
  initialRoundCount: "rounds outside trips",
  isClosed: "closed",
  isExcluded: "excluded",
  lat: "latitude",
  lon: "longitude",
  measuredAt: "measured on",
  trueVelocityFps: "trued velocity",
  truedAt: "trued on",
  twistDir: "twist direction",
  twistInPerTurn: "twist",
  unmeasuredRoundCount: "extra rounds",
  zeroOffsetXIn: "side offset, to the right",
  zeroOffsetYIn: "height offset",
  zeroYd: "zero distance",
};
const SUFFIX_PATTERN = /(Fps|Yd|In|Gr|Id|At)$/;

export const getRowName = (fields: Fields, logbook: LogbookReader, units: UnitFormatter): string | undefined => {
  for (const field of IDENTIFYING_FIELDS.filter((name) => fields[name] != null)) {
    const text = formatField(field, fields[field], logbook, units);
    if (text !== UNKNOWN_RECORD_TEXT) return text;
  }
  return undefined;
};

/** A field's name ends in its stored unit or kind, which selects the format. */
export const formatField = (field: string, value: unknown, logbook: LogbookReader, units: UnitFormatter): string => {
  const suffix = SUFFIX_PATTERN.exec(field)?.[0] ?? "";
  const quantity = QUANTITIES_BY_SUFFIX[suffix];
  if (value == null) return MISSING_VALUE_TEXT;
  if (field === "weather" || field === "zeroWeather")
    return formatWeather(value as Weather, units) || MISSING_VALUE_TEXT;
  if (typeof value === "object") return "set";
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (typeof value === "number") {
    if (suffix === "At") return formatDateTime(value);
    return quantity ? units.formatQuantity(quantity, value) : units.formatTrimmedNumber(value, 4);
  }
  if (field === "date") return formatCalendarDate(String(value));
  if (suffix !== "Id") return String(value);
  const row = NAMED_TABLES.map((table) => logbook.getRow(table, String(value))).find(Boolean);
  return (row && getRowName(row, logbook, units)) ?? UNKNOWN_RECORD_TEXT;
};

export const formatFieldLabel = (field: string): string =>
  FIELD_LABELS[field] ?? field.replace(SUFFIX_PATTERN, "").replace(/[A-Z]/g, " $&").toLowerCase();
