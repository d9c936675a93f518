import { selectMuzzleVelocity, type VelocitySource } from "@cloverleaf/core/ballistics";
import { deriveId, loadProfileSchema, type Row, type RowFields } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { LogbookReader, Transaction } from "../store";

export type LoadIds = { gunId: string; ammoId: string };
export type LoadProfileFields = Omit<RowFields<"loadProfiles">, keyof LoadIds>;

/** A handload has no published velocity. That of its recipe was typed in, or measured in any gun. */
export type LoadVelocitySource = VelocitySource | "recipe";

/** `isOutdated` marks a velocity that was measured or trued before the gun's latest barrel change. */
export type MuzzleVelocity = { velocityFps: number; source: LoadVelocitySource; isOutdated: boolean };

export const getLoadVelocitySource = (source: VelocitySource, ammo: Row<"ammo"> | undefined): LoadVelocitySource =>
  source === "published" && ammo?.recipeId ? "recipe" : source;

export const getLoadProfile = (logbook: LogbookReader, { gunId, ammoId }: LoadIds): Row<"loadProfiles"> | undefined =>
  logbook.getRow("loadProfiles", deriveId(gunId, ammoId));

/** The offsets and the weather describe one zero. A null `zeroYd` follows the gun's. */
export const BLANK_ZERO_FIELDS = { zeroYd: null, zeroOffsetXIn: null, zeroOffsetYIn: null, zeroWeather: null };
export const BLANK_TRUING_FIELDS = { trueVelocityFps: null, truedAt: null };
export const BLANK_VELOCITY_FIELDS = { measuredVelocityFps: null, measuredAt: null, ...BLANK_TRUING_FIELDS };
const BLANK_PROFILE_FIELDS = Object.fromEntries(Object.keys(loadProfileSchema.shape).map((field) => [field, null]));

export const hasProfileVelocity = ({ trueVelocityFps, measuredVelocityFps }: Row<"loadProfiles">): boolean =>
  (trueVelocityFps ?? measuredVelocityFps) != null;

/** Creates the profile, or merges `fields` into it. */
export const saveLoadProfile = (
  transaction: Transaction,
  logbook: LogbookReader,
  { gunId, ammoId }: LoadIds,
  fields: LoadProfileFields,
): Row<"loadProfiles"> => {
  const rowId = deriveId(gunId, ammoId);
  // Undoing the first save leaves a tombstone with the undone values, which `insertRow` would restore.
  const baseFields = logbook.isDeleted("loadProfiles", rowId) ? BLANK_PROFILE_FIELDS : {};
  return transaction.insertRow("loadProfiles", { ...baseFields, ...fields, gunId, ammoId }, rowId);
};

export const isVelocityOutdated = (
  logbook: LogbookReader,
  profile: Row<"loadProfiles"> | undefined,
  source: VelocitySource,
): boolean => {
  if (!profile || source === "published") return false;
  const recordedAt = (source === "trued" ? profile.truedAt : profile.measuredAt) ?? profile.updatedAt;
  return logbook
    .listRows("barrelChanges")
    .some((change) => change.gunId === profile.gunId && change.installedAt > recordedAt);
};

/** Returns the velocity that the solver uses for a gun and ammo with `profile`, or null without any. */
export const getMuzzleVelocity = (
  logbook: LogbookReader,
  loadIds: LoadIds,
  profile = getLoadProfile(logbook, loadIds),
): MuzzleVelocity | null => {
  const ammo = logbook.getRow("ammo", loadIds.ammoId);
  const velocity = selectMuzzleVelocity(ammo ?? {}, profile);
  return (
    velocity && {
      velocityFps: velocity.velocityFps,
      source: getLoadVelocitySource(velocity.source, ammo),
      isOutdated: isVelocityOutdated(logbook, profile, velocity.source),
    }
  );
};

/** Returns "2718 fps measured", followed by ", out of date" when it is. */
export const formatMuzzleVelocity = (
  { velocityFps, source, isOutdated }: MuzzleVelocity,
  units: UnitFormatter,
): string =>
  `${units.formatQuantity("velocity", velocityFps)} ${source === "recipe" ? "from the recipe" : source}${isOutdated ? ", out of date" : ""}`;

/** Returns the fields that put a string's average in use. The trued velocity is cleared, because it would outrank it. */
export const getMeasuredVelocityFields = (shotString: Row<"shotStrings">, averageFps: number): LoadProfileFields => ({
  measuredVelocityFps: averageFps,
  measuredAt: shotString.endedAt ?? shotString.startedAt,
  ...BLANK_TRUING_FIELDS,
});

/** Returns whether the string was fired with another charge than its recipe's, as in a ladder test. */
export const hasDifferentCharge = (logbook: LogbookReader, { ammoId, chargeGr }: Row<"shotStrings">): boolean => {
  const recipe = logbook.getRow("recipes", logbook.getRow("ammo", ammoId)?.recipeId);
  return chargeGr != null && recipe !== undefined && Math.abs(chargeGr - (recipe.chargeGr ?? 0)) > 0.005;
};
