import { baseRowSchema, idSchema, notesSchema, roundCountSchema, shortTextSchema, timestampSchema } from "./fields";
import { imageRowSchema } from "./targets";

export const gunPhotoSchema = imageRowSchema.extend({ gunId: idSchema, takenAt: timestampSchema });

export const gunCleaningSchema = baseRowSchema.extend({
  gunId: idSchema,
  cleanedAt: timestampSchema,
  notes: notesSchema.nullish(),
});

export const barrelChangeSchema = baseRowSchema.extend({
  gunId: idSchema,
  installedAt: timestampSchema,
  name: shortTextSchema.nullish(),
  /** The part of the gun's `initialRoundCount` that went through this barrel. */
  unloggedRoundCount: roundCountSchema.nullish(),
  notes: notesSchema.nullish(),
});
