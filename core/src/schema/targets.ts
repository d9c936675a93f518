import { z } from "zod";
import {
  angularUnitSchema,
  baseRowSchema,
  bulletDiameterInSchema,
  clickValueSchema,
  createRangeSchema,
  distanceYdSchema,
  idSchema,
  timestampSchema,
} from "./fields";

/** Fraction of the image's width or height from its top-left corner. A point may lie outside the image. */
const imageFractionSchema = createRangeSchema(-10, 10);
const imagePointSchema = z.object({ x: imageFractionSchema, y: imageFractionSchema });
const pixelCountSchema = createRangeSchema(1, 20_000).int();
const targetLengthInSchema = createRangeSchema(0.1, 240);
const targetCoordinateInSchema = createRangeSchema(-500, 500);

/** Fields of a row that displays an image. `fileRef` is the media id, a UUID made by the client. */
export const imageRowSchema = baseRowSchema.extend({
  fileRef: idSchema,
  widthPx: pixelCountSchema,
  heightPx: pixelCountSchema,
});

export const targetPhotoSchema = imageRowSchema.extend({
  tripId: idSchema,
  takenAt: timestampSchema,
  /** Set when the trip moves on to other gear. Until then, groups without a string take the trip's. */
  gunId: idSchema.nullish(),
  ammoId: idSchema.nullish(),
  distanceYd: distanceYdSchema.nullish(),
  bulletDiameterIn: bulletDiameterInSchema.nullish(),
  scale: z
    .object({
      start: imagePointSchema,
      end: imagePointSchema,
      lengthIn: targetLengthInSchema,
      /** `start` to `end` is left to right on the target. Otherwise the image is upright. */
      isLevel: z.boolean().nullish(),
    })
    .nullish(),
  /** Corners of a sheet of known size, clockwise from the top left. Takes precedence over `scale`. */
  sheet: z
    .object({
      corners: z.tuple([imagePointSchema, imagePointSchema, imagePointSchema, imagePointSchema]),
      widthIn: targetLengthInSchema,
      heightIn: targetLengthInSchema,
    })
    .nullish(),
});

export const groupSchema = baseRowSchema.extend({
  photoId: idSchema,
  /** Display order within the photo. */
  index: createRangeSchema(0, 10_000).int(),
  aimPoint: imagePointSchema.nullish(),
  stringId: idSchema.nullish(),
  /** Set when the string is deleted from a sheet that it shares with other strings. */
  distanceYd: distanceYdSchema.nullish(),
  /** Snapshot of the optic's adjustment. */
  clickValue: clickValueSchema.nullish(),
  clickUnit: angularUnitSchema.nullish(),
});

/** A hole or camera hit: `photoId`, `x` and `y` on a photo, or `stringId`, `xIn` and `yIn` without one. */
export const impactSchema = baseRowSchema.extend({
  photoId: idSchema.nullish(),
  x: imageFractionSchema.nullish(),
  y: imageFractionSchema.nullish(),
  stringId: idSchema.nullish(),
  xIn: targetCoordinateInSchema.nullish(),
  yIn: targetCoordinateInSchema.nullish(),
  source: z.enum(["manual", "camera", "photo"]),
  groupId: idSchema.nullish(),
  shotId: idSchema.nullish(),
  /** For an unpaired hit, a shot of unknown time that already counts its round. It need not have made this hole. */
  countedShotId: idSchema.nullish(),
  detectedAt: timestampSchema.nullish(),
  /** Arrival time of the last camera frame without this hole. */
  previousFrameAt: timestampSchema.nullish(),
  /** `shotId` is one of several shots that could have made this hole. */
  isPairingUncertain: z.boolean().nullish(),
});

export type ImagePoint = z.infer<typeof imagePointSchema>;
