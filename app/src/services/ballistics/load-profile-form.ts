import { createRangeSchema, loadProfileSchema, type Row } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { LoadProfileFields } from "./load-profiles";

const offsetSizeInSchema = createRangeSchema(
  0,
  loadProfileSchema.shape.zeroOffsetYIn.unwrap().unwrap().maxValue!,
).nullish();

/** Each signed zero offset is entered as a size and a side. */
export const loadProfileFormSchema = loadProfileSchema
  .pick({ measuredVelocityFps: true, trueVelocityFps: true, zeroYd: true, zeroWeather: true })
  .extend({
    verticalOffsetIn: offsetSizeInSchema,
    verticalSide: z.enum(["High", "Low"]),
    horizontalOffsetIn: offsetSizeInSchema,
    horizontalSide: z.enum(["Left", "Right"]),
  });

export type LoadProfileValues = z.infer<typeof loadProfileFormSchema>;

export const getLoadProfileValues = (profile: Row<"loadProfiles"> | undefined): LoadProfileValues => {
  const { measuredVelocityFps, trueVelocityFps, zeroYd, zeroWeather, zeroOffsetXIn, zeroOffsetYIn } = profile ?? {};
  return {
    measuredVelocityFps,
    trueVelocityFps,
    zeroYd,
    zeroWeather,
    verticalOffsetIn: zeroOffsetYIn && Math.abs(zeroOffsetYIn),
    verticalSide: (zeroOffsetYIn ?? 0) < 0 ? "Low" : "High",
    horizontalOffsetIn: zeroOffsetXIn && Math.abs(zeroOffsetXIn),
    horizontalSide: (zeroOffsetXIn ?? 0) < 0 ? "Left" : "Right",
  };
};

/** Returns the row fields for `changedValues` alone. A changed velocity is dated `currentTime`. */
export const getChangedProfileFields = (
  values: LoadProfileValues,
  changedValues: Partial<LoadProfileValues>,
  currentTime: number,
): LoadProfileFields => {
  const { verticalOffsetIn, verticalSide, horizontalOffsetIn, horizontalSide, ...rowFields } = changedValues;
  const fields: LoadProfileFields = rowFields;
  const applySign = (sizeIn: number | null | undefined, isNegative: boolean): number | null =>
    sizeIn ? (isNegative ? -sizeIn : sizeIn) : null;
  if (verticalOffsetIn !== undefined || verticalSide)
    fields.zeroOffsetYIn = applySign(values.verticalOffsetIn, values.verticalSide === "Low");
  if (horizontalOffsetIn !== undefined || horizontalSide)
    fields.zeroOffsetXIn = applySign(values.horizontalOffsetIn, values.horizontalSide === "Left");
  if ("measuredVelocityFps" in fields) fields.measuredAt = fields.measuredVelocityFps == null ? null : currentTime;
  if ("trueVelocityFps" in fields) fields.truedAt = fields.trueVelocityFps == null ? null : currentTime;
  return fields;
};
