import { DEFAULT_WEATHER, type WeatherField } from "@cloverleaf/core/ballistics";
import type { Weather } from "@cloverleaf/core/schema";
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
  const replacedWeather: Weather = { ...conditions.replacedWeather };
  for (const field of WEATHER_FIELDS) if (field in editedWeather) replacedWeather[field] = tripWeather[field];
  return { ...values, weather: pickChangedValues(values.weather ?? {}, tripWeather), replacedWeather, enteredAt };
};

/** Returns whether an entered field hides a reading that the latest trip did not have at the time of its entry. */
export const hasNewerTripWeather = ({ latestTrip, conditions }: ConditionSources): boolean =>
  WEATHER_FIELDS.some((field) => {
    const reading = latestTrip?.weather?.[field];
    return (
      reading != null && reading !== conditions.weather?.[field] && reading !== conditions.replacedWeather?.[field]
    );
  });
