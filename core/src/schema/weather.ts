import { z } from "zod";
import { createRangeSchema } from "./fields";

export const weatherSchema = z.object({
  tempF: createRangeSchema(-60, 140).nullish(),
  /** Station pressure, not corrected to sea level. */
  pressureInHg: createRangeSchema(12, 33).nullish(),
  humidityPct: createRangeSchema(0, 100).nullish(),
  windMph: createRangeSchema(0, 100).nullish(),
  /** Origin of the wind, clockwise from the line of fire: 0 is a headwind, 90 is from the right. */
  windDirDeg: createRangeSchema(0, 360).nullish(),
  source: z.enum(["manual", "location", "meter"]).nullish(),
});

export type Weather = z.infer<typeof weatherSchema>;
