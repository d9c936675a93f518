import { resolveTrajectoryInputs, type MissingField, type ResolvedInputs } from "@cloverleaf/core/ballistics";
import { findCaliber } from "@cloverleaf/core/calibers";
import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listTripsNewestFirst } from "../trips";
import {
  getLoadProfile,
  getLoadVelocitySource,
  isVelocityOutdated,
  type LoadIds,
  type MuzzleVelocity,
} from "./load-profiles";
import type { EnteredConditions, LoadChoice } from "./settings";
import { findLatestLoad } from "./used-loads";

/** A gun and ammo that have every required input, in the current conditions. */
export type SolvableLoad = ResolvedInputs & {
  loadIds: LoadIds;
  gun: Row<"guns">;
  ammo: Row<"ammo">;
  optic: Row<"optics"> | undefined;
  profile: Row<"loadProfiles"> | undefined;
  velocity: MuzzleVelocity;
};

export type BallisticsSetup = {
  latestTrip: Row<"trips"> | undefined;
  gun: Row<"guns"> | undefined;
  ammo: Row<"ammo"> | undefined;
  /** `weather` is the latest trip's, with the entered fields over it. `enteredAt` is absent until an entry. */
  conditions: Partial<EnteredConditions>;
  missingFields: MissingField[];
  load: SolvableLoad | null;
};

/** Returns false only when the gun and the ammo name known cartridges with different bullet diameters. */
export const isAmmoCompatible = (gun: Row<"guns"> | undefined, ammo: Row<"ammo">): boolean => {
  const [gunCaliber, ammoCaliber] = [gun, ammo].map((row) => findCaliber(row?.caliber ?? ""));
  return !gunCaliber || !ammoCaliber || gunCaliber.bulletDiameterIn === ammoCaliber.bulletDiameterIn;
};

/** Returns the ammo for a newly chosen gun: the last that it used, else `currentAmmoId` if it can fit, else null. */
export const suggestAmmoId = (
  logbook: LogbookReader,
  gunId: string | null,
  currentAmmoId: string | undefined,
): string | null => {
  const usedLoad = gunId ? findLatestLoad(logbook, gunId) : undefined;
  const ammo = logbook.getRow("ammo", currentAmmoId);
  return usedLoad?.ammoId ?? (ammo && isAmmoCompatible(logbook.getRow("guns", gunId), ammo) ? ammo.id : null);
};

/**
 * Resolves the device's choices against the logbook. A null choice follows the latest trip. A blank gun or ammo is
 * the last one used, else the only one.
 */
export const resolveSetup = (
  logbook: LogbookReader,
  loadChoice: LoadChoice | null,
  enteredConditions: EnteredConditions | null,
): BallisticsSetup => {
  const [latestTrip] = listTripsNewestFirst(logbook);
  const findLiveRow = <Table extends "guns" | "ammo" | "optics">(
    table: Table,
    rowId: string | null | undefined,
    isCandidate: (row: Row<Table>) => boolean = () => true,
  ): Row<Table> | undefined => {
    if (rowId) return logbook.isDeleted(table, rowId) ? undefined : logbook.getRow(table, rowId);
    const rows = logbook.listRows(table);
    return rows.length === 1 ? rows.find(isCandidate) : undefined;
  };
  const { gunId, ammoId } = loadChoice ?? latestTrip ?? {};
  const gun = findLiveRow("guns", gunId ?? (ammoId ? null : findLatestLoad(logbook)?.gunId));
  const ammo = findLiveRow("ammo", ammoId ?? (gun && findLatestLoad(logbook, gun.id)?.ammoId), (row) =>
    isAmmoCompatible(gun, row),
  );
  const conditions = { ...enteredConditions, weather: { ...latestTrip?.weather, ...enteredConditions?.weather } };
  const setup: BallisticsSetup = { latestTrip, gun, ammo, conditions, missingFields: [], load: null };
  if (!gun || !ammo) return setup;

  const loadIds = { gunId: gun.id, ammoId: ammo.id };
  const profile = getLoadProfile(logbook, loadIds);
  const resolution = resolveTrajectoryInputs({ gun, ammo, loadProfile: profile, ...conditions });
  if (!resolution.isComplete) return { ...setup, missingFields: resolution.missingFields };

  const velocity = {
    velocityFps: resolution.inputs.muzzleVelocityFps,
    source: getLoadVelocitySource(resolution.velocitySource, ammo),
    isOutdated: isVelocityOutdated(logbook, profile, resolution.velocitySource),
  };
  const optic = gun.opticId ? findLiveRow("optics", gun.opticId) : undefined;
  return { ...setup, load: { ...resolution, loadIds, gun, ammo, optic, profile, velocity } };
};
