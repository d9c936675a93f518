import { angularUnitSchema } from "@cloverleaf/core/schema";
import { UNITS, type UnitPreferences } from "@cloverleaf/core/units";
import { z } from "zod";
import { defineStoredValue } from "../services/stored-value";
import { THEME_NAMES } from "../theme";

const unitPreferencesSchema = z.object({
  ...Object.fromEntries(Object.entries(UNITS).map(([quantity, units]) => [quantity, z.enum(Object.keys(units))])),
  angle: angularUnitSchema,
}) as unknown as z.ZodType<UnitPreferences>;

/** Null until the user chooses; the device's region decides until then. */
export const UNITS_PREFERENCE = defineStoredValue("units", unitPreferencesSchema.nullable(), null);
export const THEME_PREFERENCE = defineStoredValue("theme", z.enum(THEME_NAMES), "phosphor");
export const SCANLINES_PREFERENCE = defineStoredValue("scanlines", z.boolean(), true);
export const SPEECH_PREFERENCE = defineStoredValue("speech", z.boolean(), false);
