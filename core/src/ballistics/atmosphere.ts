import { HECTOPASCALS_PER_INHG } from "../units";
import type { Atmosphere } from "./inputs";

/** ICAO sea-level air, to which ballistic coefficients refer. */
export const STANDARD_ATMOSPHERE: Readonly<Atmosphere> = { tempF: 59, pressureInHg: 29.92, humidityPct: 0 };

const STANDARD_DENSITY_KG_PER_M3 = 1.225;
const RANKINE_OFFSET = 459.67;
/** 6.5 K/km. */
const LAPSE_RATE_F_PER_FT = 0.00356616;
/** In the troposphere, pressure is proportional to absolute temperature raised to this power. */
const PRESSURE_EXPONENT = 5.255876;
export const DENSITY_EXPONENT = PRESSURE_EXPONENT - 1;

/** Returns air density as a fraction of the ICAO density, by the CIPM-2007 formula for moist air. */
export const computeDensityRatio = ({ tempF, pressureInHg, humidityPct }: Atmosphere): number => {
  const kelvin = (tempF + RANKINE_OFFSET) / 1.8;
  const celsius = kelvin - 273.15;
  const pressurePa = pressureInHg * HECTOPASCALS_PER_INHG * 100;
  const saturationPa = Math.exp(1.2378847e-5 * kelvin ** 2 - 1.9121316e-2 * kelvin + 33.93711047 - 6343.1645 / kelvin);
  const enhancementFactor = 1.00062 + 3.14e-8 * pressurePa + 5.6e-7 * celsius ** 2;
  const vaporFraction = ((humidityPct / 100) * enhancementFactor * saturationPa) / pressurePa;
  const dryVirial = 1.58123e-6 - 2.9331e-8 * celsius + 1.1043e-10 * celsius ** 2;
  const vaporVirial = 5.707e-6 - 2.051e-8 * celsius + (1.9898e-4 - 2.376e-6 * celsius) * vaporFraction;
  const pascalsPerKelvin = pressurePa / kelvin;
  const compressibility =
    1 -
    pascalsPerKelvin * (dryVirial + vaporVirial * vaporFraction) +
    pascalsPerKelvin ** 2 * (1.83e-11 - 0.765e-8 * vaporFraction ** 2);
  const molarMassKg = 0.02896546 * (1 - vaporFraction) + 0.01801528 * vaporFraction;
  return (pascalsPerKelvin * molarMassKg) / (compressibility * 8.314472) / STANDARD_DENSITY_KG_PER_M3;
};

export const computeSpeedOfSoundFps = (tempF: number): number => 49.0223 * Math.sqrt(tempF + RANKINE_OFFSET);

/** Returns the absolute temperature `heightFt` above a station at `tempF`, as a fraction of the station's. */
export const computeTemperatureRatio = (tempF: number, heightFt: number): number =>
  1 - (LAPSE_RATE_F_PER_FT * heightFt) / (tempF + RANKINE_OFFSET);

/** Returns the altitude at which the standard atmosphere has the density of `atmosphere`. */
export const computeDensityAltitudeFt = (atmosphere: Atmosphere): number => {
  const densityRatio = computeDensityRatio(atmosphere) / computeDensityRatio(STANDARD_ATMOSPHERE);
  const temperatureRatio = densityRatio ** (1 / DENSITY_EXPONENT);
  return ((1 - temperatureRatio) * (STANDARD_ATMOSPHERE.tempF + RANKINE_OFFSET)) / LAPSE_RATE_F_PER_FT;
};

/** Returns the pressure of the standard atmosphere at `altitudeFt` above sea level. */
export const estimateStationPressureInHg = (altitudeFt: number): number =>
  STANDARD_ATMOSPHERE.pressureInHg *
  computeTemperatureRatio(STANDARD_ATMOSPHERE.tempF, altitudeFt) ** PRESSURE_EXPONENT;
