import { baseRowSchema, idSchema, notesSchema, shortTextSchema, timestampSchema } from "./fields";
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
  notes: notesSchema.nullish(),
});
