import { z } from "zod";

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;

/** Latest instant that `Date` represents, in epoch milliseconds. */
const MAX_TIMESTAMP = 8.64e15;

export const createRangeSchema = (minimum: number, maximum: number): z.ZodNumber =>
  z.number().min(minimum).max(maximum);

export const idSchema = z.guid();
export const timestampSchema = createRangeSchema(0, MAX_TIMESTAMP).int();
/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();
export const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);

export const angularUnitSchema = z.enum(["MOA", "MIL"]);
export const dragModelSchema = z.enum(["G1", "G7"]);
export const gunTypeSchema = z.enum(["rifle", "pistol", "shotgun"]);

export const ballisticCoefficientSchema = createRangeSchema(0.005, 2);
export const bulletDiameterInSchema = createRangeSchema(0.1, 1.1);
export const bulletGrSchema = createRangeSchema(3, 2_000);
export const bulletLengthInSchema = createRangeSchema(0.1, 4);
export const chargeGrSchema = createRangeSchema(0.1, 400);
export const clickValueSchema = createRangeSchema(0.01, 5);
export const distanceYdSchema = createRangeSchema(1, 4_000);
/** An amount in the currency chosen in Settings. */
export const priceSchema = createRangeSchema(0, 100_000_000);
export const roundCountSchema = createRangeSchema(0, 10_000_000).int();
export const velocityFpsSchema = createRangeSchema(30, 10_000);

/** Fields of every row. `updatedAt` is epoch milliseconds. */
export const baseRowSchema = z.object({ id: idSchema, updatedAt: timestampSchema });

export type AngularUnit = z.infer<typeof angularUnitSchema>;
export type DragModel = z.infer<typeof dragModelSchema>;
export type GunType = z.infer<typeof gunTypeSchema>;
