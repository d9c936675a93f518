import { z } from "zod";
import {
  baseRowSchema,
  calendarDateSchema,
  chargeGrSchema,
  distanceYdSchema,
  idSchema,
  notesSchema,
  roundCountSchema,
  shortTextSchema,
  timestampSchema,
  velocityFpsSchema,
} from "./fields";
import { weatherSchema } from "./weather";

/** `gunId`, `ammoId` and `distanceYd` are the defaults for new strings. */
export const tripSchema = baseRowSchema.extend({
  date: calendarDateSchema,
  /** Orders the trips of one date. */
  createdAt: timestampSchema.nullish(),
  rangeId: idSchema.nullish(),
  distanceYd: distanceYdSchema.nullish(),
  gunId: idSchema.nullish(),
  ammoId: idSchema.nullish(),
  weather: weatherSchema.nullish(),
  notes: notesSchema.nullish(),
  isClosed: z.boolean().nullish(),
});

export const shotStringSchema = baseRowSchema.extend({
  tripId: idSchema,
  name: shortTextSchema.nullish(),
  gunId: idSchema.nullish(),
  ammoId: idSchema.nullish(),
  suppressorId: idSchema.nullish(),
  distanceYd: distanceYdSchema.nullish(),
  state: z.enum(["recording", "ended"]),
  startedAt: timestampSchema,
  /** Set when the string first ends, and kept when it is reopened. */
  endedAt: timestampSchema.nullish(),
  /** Rounds fired that have no `shots` row. */
  unmeasuredRoundCount: roundCountSchema.max(100_000).nullish(),
  /** The charge and the component ids are a snapshot, so that editing a recipe leaves history unchanged. */
  chargeGr: chargeGrSchema.nullish(),
  powderId: idSchema.nullish(),
  primerId: idSchema.nullish(),
  brassId: idSchema.nullish(),
  bulletId: idSchema.nullish(),
  notes: notesSchema.nullish(),
});

/** One round fired. A null `stringId` marks an unassigned shot. */
export const shotSchema = baseRowSchema.extend({
  stringId: idSchema.nullable(),
  firedAt: timestampSchema,
  velocityFps: velocityFpsSchema.nullable(),
  /** Out of the statistics, but still a round fired. */
  isExcluded: z.boolean().nullish(),
  source: z.enum(["chrono", "manual", "camera", "photo"]),
  /** The round is known only from its hit. Its reading replaces this row, and deleting the hit deletes it. */
  isHitOnly: z.boolean().nullish(),
  /** `firedAt` preserves only the firing order, so the shot is never paired automatically. */
  isTimeEstimated: z.boolean().nullish(),
});
