import { z } from "zod";
import {
  angularUnitSchema,
  ballisticCoefficientSchema,
  baseRowSchema,
  bulletDiameterInSchema,
  bulletGrSchema,
  bulletLengthInSchema,
  clickValueSchema,
  createRangeSchema,
  distanceYdSchema,
  dragModelSchema,
  gunTypeSchema,
  idSchema,
  nameSchema,
  notesSchema,
  roundCountSchema,
  shortTextSchema,
  velocityFpsSchema,
} from "./fields";

export const gunSchema = baseRowSchema.extend({
  name: nameSchema,
  type: gunTypeSchema,
  caliber: shortTextSchema.nullish(),
  barrelLengthIn: createRangeSchema(1, 60).nullish(),
  twistInPerTurn: createRangeSchema(1, 100).nullish(),
  twistDir: z.enum(["R", "L"]).nullish(),
  sightHeightIn: createRangeSchema(0, 8).nullish(),
  opticId: idSchema.nullish(),
  zeroYd: distanceYdSchema.nullish(),
  /** Displayed round count minus the rounds of ended strings; negative after a downward correction. */
  initialRoundCount: createRangeSchema(-10_000_000, 10_000_000).int().nullish(),
  cleaningIntervalRoundCount: roundCountSchema.min(1).nullish(),
  barrelLifeRoundCount: roundCountSchema.min(1).nullish(),
  notes: notesSchema.nullish(),
});

export const opticSchema = baseRowSchema.extend({
  name: nameSchema,
  clickValue: clickValueSchema,
  clickUnit: angularUnitSchema,
  reticle: shortTextSchema.nullish(),
  focalPlane: z.enum(["first", "second"]).nullish(),
  reticleUnit: angularUnitSchema.nullish(),
  calibrationMagnification: createRangeSchema(1, 100).nullish(),
});

export const ammoSchema = baseRowSchema.extend({
  name: nameSchema,
  type: gunTypeSchema,
  factoryLoadId: shortTextSchema.nullish(),
  recipeId: idSchema.nullish(),
  caliber: shortTextSchema.nullish(),
  bulletGr: bulletGrSchema.nullish(),
  bulletDiameterIn: bulletDiameterInSchema.nullish(),
  bulletLengthIn: bulletLengthInSchema.nullish(),
  bc: ballisticCoefficientSchema.nullish(),
  bcModel: dragModelSchema.nullish(),
  velocityFps: velocityFpsSchema.nullish(),
  lot: shortTextSchema.nullish(),
  lowStockQuantity: roundCountSchema.nullish(),
});

export const magazineSchema = baseRowSchema.extend({
  name: nameSchema,
  gunId: idSchema.nullish(),
  notes: notesSchema.nullish(),
});

export const suppressorSchema = magazineSchema.extend({ initialRoundCount: gunSchema.shape.initialRoundCount });

export const rangeSchema = baseRowSchema.extend({
  name: nameSchema,
  lat: createRangeSchema(-90, 90).nullish(),
  lon: createRangeSchema(-180, 180).nullish(),
  notes: notesSchema.nullish(),
});

export const noteSchema = baseRowSchema.extend({ title: nameSchema, body: notesSchema.nullish() });
