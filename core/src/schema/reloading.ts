import { z } from "zod";
import {
  ballisticCoefficientSchema,
  baseRowSchema,
  bulletDiameterInSchema,
  bulletGrSchema,
  bulletLengthInSchema,
  chargeGrSchema,
  createRangeSchema,
  distanceYdSchema,
  dragModelSchema,
  gunTypeSchema,
  idSchema,
  nameSchema,
  notesSchema,
  priceSchema,
  shortTextSchema,
  timestampSchema,
  velocityFpsSchema,
} from "./fields";
import { deriveId } from "./ids";

/** Grains for powder, otherwise a count. */
const stockQuantitySchema = createRangeSchema(0, 5_000_000);
const cartridgeLengthInSchema = createRangeSchema(0.3, 8);

export const componentSchema = baseRowSchema.extend({
  kind: z.enum(["powder", "primer", "brass", "bullet"]),
  name: nameSchema,
  /** Unit of display and input. Powder quantities are stored in grains. */
  unit: z.enum(["gr", "lb", "g", "kg", "count"]),
  lot: shortTextSchema.nullish(),
  lowStockQuantity: stockQuantitySchema.nullish(),
  /** Brass only: the number of firings over which the price of a case is spread. */
  caseLifeFiringCount: createRangeSchema(1, 100).int().nullish(),
  notes: notesSchema.nullish(),
});

/** A count sets the quantity and a purchase adds to it. `itemId` is a component or factory ammo. */
export const stockEntrySchema = baseRowSchema.extend({
  itemId: idSchema,
  kind: z.enum(["count", "purchase"]),
  quantity: stockQuantitySchema,
  totalPrice: priceSchema.nullish(),
  lot: shortTextSchema.nullish(),
  recordedAt: timestampSchema,
  /** A count already reflects the strings that ended before this time. Defaults to `recordedAt`. */
  usageCutoffAt: timestampSchema.nullish(),
});

/** Holds every field of the recipe's ammo row, which is a copy for pickers and Ballistics. */
export const recipeSchema = baseRowSchema.extend({
  name: nameSchema,
  type: gunTypeSchema.nullish(),
  caliber: shortTextSchema.nullish(),
  powderId: idSchema.nullish(),
  primerId: idSchema.nullish(),
  brassId: idSchema.nullish(),
  bulletId: idSchema.nullish(),
  bulletGr: bulletGrSchema.nullish(),
  chargeGr: chargeGrSchema.nullish(),
  coalIn: cartridgeLengthInSchema.nullish(),
  baseToOgiveIn: cartridgeLengthInSchema.nullish(),
  bc: ballisticCoefficientSchema.nullish(),
  bcModel: dragModelSchema.nullish(),
  velocityFps: velocityFpsSchema.nullish(),
  bulletDiameterIn: bulletDiameterInSchema.nullish(),
  bulletLengthIn: bulletLengthInSchema.nullish(),
  notes: notesSchema.nullish(),
});

export const deriveRecipeAmmoId = (recipeId: string): string => deriveId(recipeId, "ammo");

export const ladderTestSchema = baseRowSchema.extend({
  name: nameSchema,
  recipeId: idSchema,
  gunId: idSchema.nullish(),
  distanceYd: distanceYdSchema.nullish(),
  notes: notesSchema.nullish(),
});

export const ladderStepSchema = baseRowSchema.extend({
  ladderTestId: idSchema,
  chargeGr: chargeGrSchema,
  stringId: idSchema.nullish(),
  groupId: idSchema.nullish(),
});
