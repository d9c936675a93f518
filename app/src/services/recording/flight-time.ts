import { catchBallisticsFailure, computeTimeOfFlightS, resolveTrajectoryInputs } from "@cloverleaf/core/ballistics";
import { getLoadProfile } from "../ballistics/load-profiles";
import type { LogbookReader } from "../store";
import { getOrInsert } from "../store/maps";
import type { ShotString } from "./trip-rounds";

/** A rifle bullet's typical mean speed over a long flight, for a load that the solver cannot handle. */
const FALLBACK_SPEED_YD_PER_S = 600;

const flightTimesMs = new WeakMap<ShotString, number>();

const solveFlightTimeS = (logbook: LogbookReader, shotString: ShotString, distanceYd: number): number | null => {
  const [gun, ammo] = [logbook.getRow("guns", shotString.gunId), logbook.getRow("ammo", shotString.ammoId)];
  if (!gun || !ammo) return null;
  const loadProfile = getLoadProfile(logbook, { gunId: gun.id, ammoId: ammo.id });
  const weather = logbook.getRow("trips", shotString.tripId)?.weather;
  const resolution = resolveTrajectoryInputs({ gun, ammo, loadProfile, weather });
  return resolution.isComplete
    ? catchBallisticsFailure(() => computeTimeOfFlightS(resolution.inputs, distanceYd)).value
    : null;
};

/** Returns the time of flight to the string's distance, or 0 when it has none. */
export const getFlightTimeMs = (logbook: LogbookReader, shotString: ShotString): number => {
  const { distanceYd } = shotString;
  if (!distanceYd) return 0;
  return getOrInsert(
    flightTimesMs,
    shotString,
    () => 1000 * (solveFlightTimeS(logbook, shotString, distanceYd) ?? distanceYd / FALLBACK_SPEED_YD_PER_S),
  );
};
