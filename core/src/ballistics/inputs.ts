import { z } from "zod";
import {
  ballisticCoefficientSchema,
  createRangeSchema,
  dragModelSchema,
  gunSchema,
  loadProfileSchema,
  velocityFpsSchema,
  weatherSchema,
} from "../schema";
import { BallisticsError } from "./errors";

export const MAX_RANGE_YD = 4_000;

const unwrapNullish = (schema: z.ZodOptional<z.ZodNullable<z.ZodNumber>>): z.ZodNumber => schema.unwrap().unwrap();
const optionalPositiveSchema = z.number().positive().nullish();

export const inclineDegSchema = createRangeSchema(-90, 90);

const atmosphereSchema = z.object({
  tempF: unwrapNullish(weatherSchema.shape.tempF),
  /** Station pressure. */
  pressureInHg: unwrapNullish(weatherSchema.shape.pressureInHg),
  /** From 0 to 100. */
  humidityPct: unwrapNullish(weatherSchema.shape.humidityPct),
});

const trajectoryInputsSchema = atmosphereSchema.extend({
  bc: ballisticCoefficientSchema,
  bcModel: dragModelSchema,
  muzzleVelocityFps: velocityFpsSchema,
  /** Spin drift needs the weight, diameter, length and twist; energy needs the weight. */
  bulletGr: optionalPositiveSchema,
  bulletDiameterIn: optionalPositiveSchema,
  bulletLengthIn: optionalPositiveSchema,
  twistInPerTurn: optionalPositiveSchema,
  twistDir: gunSchema.shape.twistDir,
  sightHeightIn: unwrapNullish(gunSchema.shape.sightHeightIn),
  /** 0 sets the bore parallel to the line of sight. */
  zeroYd: createRangeSchema(0, MAX_RANGE_YD),
  /** Point of impact at `zeroYd`, x right and y up. */
  zeroOffsetXIn: loadProfileSchema.shape.zeroOffsetXIn,
  zeroOffsetYIn: loadProfileSchema.shape.zeroOffsetYIn,
  /** The air in which the gun was zeroed; defaults to the air of the shot. */
  zeroAtmosphere: atmosphereSchema.nullish(),
  windMph: weatherSchema.shape.windMph,
  /** Origin of the wind, clockwise from the line of fire: 0 is a headwind, 90 is from the right. */
  windDirDeg: z.number().nullish(),
  /** Angle of the line of sight, positive uphill. */
  inclineDeg: inclineDegSchema.nullish(),
});

export type Atmosphere = z.infer<typeof atmosphereSchema>;
export type TrajectoryInputs = z.infer<typeof trajectoryInputsSchema>;

export const assertValidInputs = (inputs: TrajectoryInputs): void => {
  const issue = trajectoryInputsSchema.safeParse(inputs).error?.issues[0];
  if (issue === undefined) return;
  const field = issue.path.join(".");
  throw new BallisticsError({ code: "invalid-input", field }, `${field} is invalid: ${issue.message}`);
};

export const assertInRange = (field: string, value: number, minimum: number, maximum: number): void => {
  if (Number.isFinite(value) && value >= minimum && value <= maximum) return;
  const message = `${field} must be a finite number from ${minimum} to ${maximum}, received ${value}`;
  throw new BallisticsError({ code: "invalid-input", field }, message);
};
