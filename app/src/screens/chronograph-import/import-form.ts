import { idSchema, shotStringSchema } from "@cloverleaf/core/schema";
import { z } from "zod";

export const importFormSchema = shotStringSchema.pick({ gunId: true, ammoId: true, distanceYd: true }).extend({
  ladderTestId: idSchema.nullish(),
  /** A form value, so that leaving asks before it is discarded. */
  pastedText: z.string().nullish(),
});

export type ImportValues = z.infer<typeof importFormSchema>;
