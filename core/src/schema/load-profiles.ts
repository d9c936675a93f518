import {
  baseRowSchema,
  createRangeSchema,
  distanceYdSchema,
  idSchema,
  timestampSchema,
  velocityFpsSchema,
} from "./fields";
import { weatherSchema } from "./weather";

/** The id is `deriveId(gunId, ammoId)`, so that two devices create the same row. */
export const loadProfileSchema = baseRowSchema.extend({
  gunId: idSchema,
  ammoId: idSchema,
  measuredVelocityFps: velocityFpsSchema.nullish(),
  /** Time of the measurement, for comparison with barrel replacements. */
  measuredAt: timestampSchema.nullish(),
  trueVelocityFps: velocityFpsSchema.nullish(),
  truedAt: timestampSchema.nullish(),
  zeroYd: distanceYdSchema.nullish(),
  /** Point of impact at the zero distance, x right and y up. */
  zeroOffsetXIn: createRangeSchema(-100, 100).nullish(),
  zeroOffsetYIn: createRangeSchema(-100, 100).nullish(),
  zeroWeather: weatherSchema.nullish(),
});
