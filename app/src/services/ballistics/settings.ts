import {
  inclineDegSchema,
  MAX_TARGET_DIAMETER_IN,
  MIN_TARGET_DIAMETER_IN,
  RETICLE_PATTERNS,
} from "@cloverleaf/core/ballistics";
import { DOPE_CARD_SIZES } from "@cloverleaf/core/reports";
import {
  angularUnitSchema,
  createRangeSchema,
  distanceYdSchema,
  idSchema,
  timestampSchema,
  weatherSchema,
} from "@cloverleaf/core/schema";
import { z } from "zod";
import { defineStoredValue } from "../stored-value";

/** In the user's distance unit, so that metric users get round metres. */
export const TABLE_STEPS = [1, 10, 25, 50, 100] as const;
export const CARD_STEPS = [10, 25, 50, 100] as const;
export const MAX_RANGES = [100, 200, 300, 500, 800, 1000, 1500, 2000] as const;

export const conditionsSchema = z.object({ weather: weatherSchema.nullish(), inclineDeg: inclineDegSchema.nullish() });
export const targetDiameterInSchema = createRangeSchema(MIN_TARGET_DIAMETER_IN, MAX_TARGET_DIAMETER_IN);

const loadChoiceSchema = z.object({ gunId: idSchema.nullable(), ammoId: idSchema.nullable() });
/** `weather` holds only the fields that replace the latest trip's. */
const enteredConditionsSchema = conditionsSchema.extend({
  enteredAt: timestampSchema,
  /** For each field of `weather`, the trip's value at the time of its entry. */
  replacedWeather: weatherSchema.optional(),
});
const tableOptionsSchema = z.object({
  step: z.literal(TABLE_STEPS),
  maxRange: z.literal(MAX_RANGES),
  measure: z.enum(["angle", "length"]),
});
const cardOptionsSchema = z.object({
  rowMode: z.enum(["steps", "custom"]),
  step: z.literal(CARD_STEPS),
  maxRange: z.literal(MAX_RANGES),
  distancesText: z.string(),
  /** Null until edited; the wind unit decides until then. */
  windSpeedsText: z.string().nullable(),
  /** The units of the two texts. When absent, they are in the user's units. */
  textUnits: z.object({ distance: z.enum(["yd", "m"]), wind: z.enum(["mph", "m/s", "km/h"]) }).optional(),
  size: z.enum(DOPE_CARD_SIZES),
});

export type Conditions = z.infer<typeof conditionsSchema>;
export type EnteredConditions = z.infer<typeof enteredConditionsSchema>;
export type LoadChoice = z.infer<typeof loadChoiceSchema>;
export type TableOptions = z.infer<typeof tableOptionsSchema>;
export type CardOptions = z.infer<typeof cardOptionsSchema>;

/** Null follows the latest trip. */
export const LOAD_CHOICE = defineStoredValue("ballistics/load", loadChoiceSchema.nullable(), null);
/** Null follows the latest trip. */
export const ENTERED_CONDITIONS = defineStoredValue("ballistics/conditions", enteredConditionsSchema.nullable(), null);
export const HOLD_DISTANCE_YD = defineStoredValue("ballistics/holdDistanceYd", distanceYdSchema.nullable(), null);
/** By `getSightId`. A sight without an entry takes the optic's unit. */
export const ANGLE_UNITS_BY_SIGHT = defineStoredValue(
  "ballistics/angleUnits",
  z.record(z.string(), angularUnitSchema),
  {},
);
/** By `getSightId`. A sight without an entry takes the pattern that the optic names. */
export const RETICLE_PATTERNS_BY_SIGHT = defineStoredValue(
  "ballistics/reticlePatterns",
  z.record(z.string(), z.enum(RETICLE_PATTERNS)),
  {},
);
export const TABLE_OPTIONS = defineStoredValue("ballistics/table", tableOptionsSchema, {
  step: 100,
  maxRange: 1000,
  measure: "angle",
});
export const CARD_OPTIONS = defineStoredValue("ballistics/card", cardOptionsSchema, {
  rowMode: "steps",
  step: 100,
  maxRange: 1000,
  distancesText: "",
  windSpeedsText: null,
  size: "page",
});
export const TARGET_DIAMETER_IN = defineStoredValue(
  "ballistics/targetDiameterIn",
  targetDiameterInSchema.nullable(),
  null,
);
