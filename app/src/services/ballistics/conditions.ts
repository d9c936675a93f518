import { DEFAULT_WEATHER, type WeatherField } from "@cloverleaf/core/ballistics";
import type { Weather } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { pickChangedValues } from "../changed-values";
import type { Conditions, EnteredConditions } from "./settings";
import type { BallisticsSetup } from "./setup";

type ConditionSources = Pick<BallisticsSetup, "latestTrip" | "conditions">;

const WEATHER_FIELDS = Object.keys(DEFAULT_WEATHER) as WeatherField[];

/** Returns the stored form of `values`, an edit of `conditions`. Fields equal to the trip's keep following it. */
export const getEnteredConditions = (
  { latestTrip, conditions }: ConditionSources,
  values: Conditions,
  enteredAt: number,
): EnteredConditions => {
  const tripWeather = latestTrip?.weather ?? {};
  const editedWeather = pickChangedValues(values.weather ?? {}, conditions.weather ?? {});
  const weather = pickChangedValues(values.weather ?? {}, tripWeather);
  const replacedWeather: Weather = { ...(conditions.replacedWeather ?? tripWeather) };
  // An entered speed keeps the direction shown beside it, which another trip could otherwise reverse.
  if (weather.windMph && values.weather?.windDirDeg != null) weather.windDirDeg = values.weather.windDirDeg;
  for (const field of WEATHER_FIELDS) if (field in editedWeather) replacedWeather[field] = tripWeather[field];
  return { ...values, weather, replacedWeather, enteredAt };
};

/** Returns whether the latest trip has a reading from after the last entry, or from after the entry that replaces it. */
export const hasNewerTripWeather = ({ latestTrip, conditions }: ConditionSources): boolean => {
  // Releases before 1.2 stored no `replacedWeather`.
  const { enteredAt, weather, replacedWeather = latestTrip?.weather } = conditions;
  if (enteredAt === undefined || !latestTrip) return false;
  const enteredDate = getCalendarDate(enteredAt);
  const isTripNewer =
    latestTrip.date === enteredDate ? (latestTrip.createdAt ?? 0) > enteredAt : latestTrip.date > enteredDate;
  return WEATHER_FIELDS.some((field) => {
    const reading = latestTrip.weather?.[field];
    return reading != null && (isTripNewer || (reading !== weather?.[field] && reading !== replacedWeather?.[field]));
  });
};
