import {
  catchBallisticsFailure,
  computeZeroCorrection,
  resolveTrajectoryInputs,
  type MissingField,
  type ZeroCorrection,
} from "@cloverleaf/core/ballistics";
import type { AngularUnit, Row } from "@cloverleaf/core/schema";
import { getLoadProfile } from "../ballistics";
import type { LogbookReader } from "../store";
import type { LoggedGroup } from "./logged-groups";
import { getGroupGear } from "./target-setup";

const SAME_DISTANCE_TOLERANCE_YD = 0.5;

export type ZeroAdvice = { zeroYd: number } & (
  | { kind: "correction"; correction: ZeroCorrection }
  | { kind: "no-ammo" }
  | { kind: "missing-fields"; missingFields: MissingField[] }
  | { kind: "unreachable" }
);

/** Returns how to zero the gun from `group`, or null when it was shot at the zero distance or either is unknown. */
export const getZeroAdvice = (
  logbook: LogbookReader,
  photo: Row<"targetPhotos">,
  group: LoggedGroup,
  unit: AngularUnit,
): ZeroAdvice | null => {
  const { distanceYd, offsetXIn, offsetYIn } = group;
  const { gun, ammo } = getGroupGear(logbook, photo, group.stringId);
  if (!gun || distanceYd === null || offsetXIn === null || offsetYIn === null) return null;
  const loadProfile = ammo && getLoadProfile(logbook, { gunId: gun.id, ammoId: ammo.id });
  const zeroYd = loadProfile?.zeroYd ?? gun.zeroYd;
  if (zeroYd == null || Math.abs(zeroYd - distanceYd) < SAME_DISTANCE_TOLERANCE_YD) return null;
  if (!ammo) return { zeroYd, kind: "no-ammo" };

  // The solver's default direction for a wind that has none would put a guess into the zero.
  const tripWeather = logbook.getRow("trips", photo.tripId)?.weather;
  const weather = tripWeather && tripWeather.windDirDeg == null ? { ...tripWeather, windMph: null } : tripWeather;
  const resolution = resolveTrajectoryInputs({ gun, ammo, loadProfile, weather });
  if (!resolution.isComplete) return { zeroYd, kind: "missing-fields", missingFields: resolution.missingFields };
  const { value: correction } = catchBallisticsFailure(() =>
    computeZeroCorrection(resolution.inputs, { distanceYd, offsetXIn, offsetYIn }, unit, group),
  );
  return correction ? { zeroYd, kind: "correction", correction } : { zeroYd, kind: "unreachable" };
};
