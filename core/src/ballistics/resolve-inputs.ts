import type { Row, Weather } from "../schema";
import { STANDARD_ATMOSPHERE } from "./atmosphere";
import type { Atmosphere, TrajectoryInputs } from "./inputs";
import { estimateBulletLengthIn } from "./spin";

/** A wind with no direction is taken as full value, from the right. */
export const DEFAULT_WEATHER = { ...STANDARD_ATMOSPHERE, windMph: 0, windDirDeg: 90 } as const;

export type WeatherField = keyof typeof DEFAULT_WEATHER;
export type VelocitySource = "trued" | "measured" | "published";
/** The row field that supplies a missing input. */
export type MissingField = { table: "guns"; field: keyof GunFields } | { table: "ammo"; field: keyof AmmoFields };

type GunFields = Pick<Row<"guns">, "sightHeightIn" | "zeroYd" | "twistInPerTurn" | "twistDir">;
type AmmoFields = Pick<
  Row<"ammo">,
  "bc" | "bcModel" | "velocityFps" | "bulletGr" | "bulletDiameterIn" | "bulletLengthIn"
>;

type TrajectorySources = {
  gun: GunFields;
  ammo: AmmoFields & Pick<Row<"ammo">, "type">;
  loadProfile?: Partial<Row<"loadProfiles">> | null;
  weather?: Weather | null;
  inclineDeg?: number | null;
};

export type ResolvedInputs = {
  isComplete: true;
  inputs: TrajectoryInputs;
  velocitySource: VelocitySource;
  isBulletLengthEstimated: boolean;
  /** The gun has a twist rate but no direction, so a right-hand twist is assumed. */
  isTwistDirAssumed: boolean;
  /** Fields taken from `DEFAULT_WEATHER`. The direction is listed only when there is wind. */
  assumedWeatherFields: WeatherField[];
  /** Fields without which there is no spin drift. */
  missingSpinFields: MissingField[];
};

type InputResolution = ResolvedInputs | { isComplete: false; missingFields: MissingField[] };

/** Returns the trued velocity, else the measured one, else the published one, or null without any. */
export const selectMuzzleVelocity = (
  ammo: Pick<AmmoFields, "velocityFps">,
  loadProfile: TrajectorySources["loadProfile"],
): { velocityFps: number; source: VelocitySource } | null => {
  const { trueVelocityFps, measuredVelocityFps } = loadProfile ?? {};
  if (trueVelocityFps != null) return { velocityFps: trueVelocityFps, source: "trued" };
  if (measuredVelocityFps != null) return { velocityFps: measuredVelocityFps, source: "measured" };
  return ammo.velocityFps == null ? null : { velocityFps: ammo.velocityFps, source: "published" };
};

const listNullKeys = <Values extends object>(values: Values): (keyof Values)[] =>
  (Object.keys(values) as (keyof Values)[]).filter((key) => values[key] == null);

const listMissingFields = (gunValues: GunFields, ammoValues: AmmoFields): MissingField[] => [
  ...listNullKeys(gunValues).map((field) => ({ table: "guns" as const, field })),
  ...listNullKeys(ammoValues).map((field) => ({ table: "ammo" as const, field })),
];

/** Returns the air of `weather`, with `defaults` for its blank fields. */
export const resolveAtmosphere = (
  weather: Weather | null | undefined,
  defaults: Atmosphere = STANDARD_ATMOSPHERE,
): Atmosphere => ({
  tempF: weather?.tempF ?? defaults.tempF,
  pressureInHg: weather?.pressureInHg ?? defaults.pressureInHg,
  humidityPct: weather?.humidityPct ?? defaults.humidityPct,
});

/** Turns stored rows into solver inputs and lists each assumption, or lists the required fields that are blank. */
export const resolveTrajectoryInputs = (sources: TrajectorySources): InputResolution => {
  const { gun, ammo, loadProfile, weather } = sources;
  const { sightHeightIn, twistInPerTurn } = gun;
  const { bc, bcModel, bulletGr, bulletDiameterIn } = ammo;
  const zeroYd = loadProfile?.zeroYd ?? gun.zeroYd;
  const velocity = selectMuzzleVelocity(ammo, loadProfile);
  if (sightHeightIn == null || zeroYd == null || bc == null || bcModel == null || velocity === null) {
    const ammoValues = { bc, bcModel, velocityFps: velocity?.velocityFps };
    return { isComplete: false, missingFields: listMissingFields({ sightHeightIn, zeroYd }, ammoValues) };
  }

  const isRifleBullet = ammo.type === "rifle";
  const isBulletLengthEstimated =
    ammo.bulletLengthIn == null && isRifleBullet && bulletGr != null && bulletDiameterIn != null;
  const bulletLengthIn = isBulletLengthEstimated
    ? estimateBulletLengthIn(bulletGr, bulletDiameterIn)
    : ammo.bulletLengthIn;
  const atmosphere = resolveAtmosphere(weather);
  const windMph = weather?.windMph ?? DEFAULT_WEATHER.windMph;

  return {
    isComplete: true,
    inputs: {
      bc,
      bcModel,
      muzzleVelocityFps: velocity.velocityFps,
      bulletGr,
      bulletDiameterIn,
      bulletLengthIn,
      twistInPerTurn,
      twistDir: gun.twistDir ?? "R",
      sightHeightIn,
      zeroYd,
      zeroOffsetXIn: loadProfile?.zeroOffsetXIn,
      zeroOffsetYIn: loadProfile?.zeroOffsetYIn,
      zeroAtmosphere: loadProfile?.zeroWeather ? resolveAtmosphere(loadProfile.zeroWeather, atmosphere) : null,
      ...atmosphere,
      windMph,
      windDirDeg: weather?.windDirDeg ?? DEFAULT_WEATHER.windDirDeg,
      inclineDeg: sources.inclineDeg ?? 0,
    },
    velocitySource: velocity.source,
    isBulletLengthEstimated,
    isTwistDirAssumed: twistInPerTurn != null && gun.twistDir == null,
    assumedWeatherFields: (Object.keys(DEFAULT_WEATHER) as WeatherField[]).filter(
      (field) => weather?.[field] == null && (field !== "windDirDeg" || windMph > 0),
    ),
    missingSpinFields: listMissingFields(
      { twistInPerTurn },
      { bulletGr, bulletDiameterIn, ...(isRifleBullet ? {} : { bulletLengthIn }) },
    ),
  };
};
