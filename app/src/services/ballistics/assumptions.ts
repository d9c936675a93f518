import { computeStabilityFactor, type MissingField, type WeatherField } from "@cloverleaf/core/ballistics";
import { formatWeather, type UnitFormatter } from "@cloverleaf/core/units";
import type { SolvableLoad } from "./setup";

export type GearField = MissingField | { table: "guns"; field: "opticId" };

/** `text` is user-facing. Filling in `gearFields` removes the assumption. */
export type Assumption = { text: string; gearFields?: readonly GearField[] };

export const GEAR_FIELD_NAMES: Record<GearField["field"], string> = {
  sightHeightIn: "sight height",
  zeroYd: "zero distance",
  twistInPerTurn: "twist",
  twistDir: "twist direction",
  opticId: "optic",
  bc: "BC",
  bcModel: "drag model",
  velocityFps: "velocity",
  bulletGr: "bullet weight",
  bulletDiameterIn: "bullet diameter",
  bulletLengthIn: "bullet length",
};

/** Returns everything that the holds of `load` rest on and that the user did not enter. */
export const listAssumptions = (load: SolvableLoad, units: UnitFormatter): Assumption[] => {
  const { inputs, assumedWeatherFields, missingSpinFields } = load;
  const weatherTexts: Record<WeatherField, string> = {
    tempF: units.formatQuantity("temperature", inputs.tempF),
    pressureInHg: `sea-level pressure (${units.formatQuantity("pressure", inputs.pressureInHg)})`,
    humidityPct: "dry air",
    windMph: "no wind",
    windDirDeg: "wind from 3 o'clock",
  };
  const { tempF, pressureInHg, humidityPct } = load.profile?.zeroWeather ?? {};
  const zeroWeatherText = formatWeather({ tempF, pressureInHg, humidityPct }, units);
  const stabilityFactor = computeStabilityFactor(inputs);

  const assumptions: (Assumption | false)[] = [
    load.velocity.source === "published" && { text: "The velocity is the published one, not measured in this gun." },
    load.velocity.source === "recipe" && {
      text: "The velocity is the recipe's. None is saved as measured for this gun.",
    },
    assumedWeatherFields.length > 0 && {
      text: `Not entered, so assumed: ${assumedWeatherFields.map((field) => weatherTexts[field]).join(", ")}.`,
    },
    { text: zeroWeatherText ? `Zeroed in ${zeroWeatherText}.` : "The gun is taken as zeroed in this weather." },
    missingSpinFields.length > 0 && {
      text: `No spin drift without: ${missingSpinFields.map(({ field }) => GEAR_FIELD_NAMES[field]).join(", ")}.`,
      gearFields: missingSpinFields,
    },
    stabilityFactor !== null &&
      load.isBulletLengthEstimated && {
        text: `Spin drift uses an estimated bullet length of ${units.formatQuantity("fineLength", inputs.bulletLengthIn)}.`,
        gearFields: [{ table: "ammo", field: "bulletLengthIn" }],
      },
    stabilityFactor !== null &&
      load.isTwistDirAssumed && {
        text: "Spin drift assumes a right-hand twist.",
        gearFields: [{ table: "guns", field: "twistDir" }],
      },
    stabilityFactor !== null &&
      stabilityFactor < 1 && {
        text: `This twist may not stabilise the bullet: the stability factor is ${units.formatNumber(stabilityFactor, 2)}.`,
      },
    !load.optic && {
      text: `No clicks, because ${load.gun.opticId ? "the gun's optic was deleted" : "the gun has no optic"}.`,
      gearFields: [{ table: "guns", field: "opticId" }],
    },
    { text: "Coriolis effect, aerodynamic jump and cant are left out." },
  ];
  return assumptions.filter((assumption) => assumption !== false);
};
