import type { AngularUnit, Row } from "@cloverleaf/core/schema";
import {
  centerPoints,
  estimateMeanRadius,
  poolStandardDeviations,
  type IntervalEstimate,
  type Point,
  type TemperatureObservation,
} from "@cloverleaf/core/statistics";
import { convertInchesToAngle } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";
import { groupValues } from "../store/maps";
import { getLoggedGroup, listStringGroups, type LoggedGroup } from "../targets";
import type { FiredLoad } from "./fired-loads";

export type RankedLoad = { load: FiredLoad; estimate: IntervalEstimate };
/** `estimate` is the pooled SD in fps. */
type VelocityResult = RankedLoad & { averageFps: number; velocityCount: number; stringCount: number };
/** `estimate` is the mean radius. It and `holes`, which lie about each group's centroid, are angles. */
export type DispersionResult = RankedLoad & { holes: Point[]; groupCount: number; distancesYd: number[] };

const compareEstimates = (first: RankedLoad, second: RankedLoad): number =>
  first.estimate.value - second.estimate.value;

const averageVelocities = (
  logbook: LogbookReader,
  shotStrings: readonly Row<"shotStrings">[],
): { averageFps: number; velocityCount: number } => {
  let [totalFps, velocityCount] = [0, 0];
  for (const { id } of shotStrings) {
    const summary = logbook.getShotSummary(id);
    totalFps += (summary.avgFps ?? 0) * summary.velocityCount;
    velocityCount += summary.velocityCount;
  }
  return { averageFps: totalFps / velocityCount, velocityCount };
};

/** Returns the `loads` that have a string of 2 or more velocities, lowest pooled SD first. */
export const rankByVelocitySpread = (logbook: LogbookReader, loads: readonly FiredLoad[]): VelocityResult[] =>
  loads
    .flatMap((load) => {
      const samples = load.shotStrings
        .map(({ id }) => logbook.getShotSummary(id))
        .filter(({ velocityCount }) => velocityCount > 0)
        .map(({ velocityCount, sdFps }) => ({ valueCount: velocityCount, standardDeviation: sdFps }));
      const estimate = poolStandardDeviations(samples);
      return estimate
        ? { load, estimate, stringCount: samples.length, ...averageVelocities(logbook, load.shotStrings) }
        : [];
    })
    .sort(compareEstimates);

/** A string's hits marked on the grid are the same shots as the holes on its photo, so the photo takes precedence. */
const listLoadGroups = (logbook: LogbookReader, { shotStrings, groupIds }: FiredLoad): LoggedGroup[] => [
  ...shotStrings.flatMap(({ id }) => {
    const groups = listStringGroups(logbook, id);
    return groups.length > 1 ? groups.filter(({ photoId }) => photoId !== null) : groups;
  }),
  ...groupIds.flatMap((groupId) => getLoggedGroup(logbook, groupId) ?? []),
];

/** The bulls of one sheet that have one shot each are overlaid by their aim points into one group. */
const mergeSingleShots = (groups: readonly LoggedGroup[]): Pick<LoggedGroup, "holes" | "distanceYd">[] => {
  const singleShots = groups.filter(({ holeCount, aimPoint }) => holeCount === 1 && aimPoint);
  const sheets = groupValues(singleShots, ({ id, photoId, distanceYd }) => `${photoId ?? id}/${distanceYd}`);
  const overlays = Array.from(sheets.values(), (bulls) => ({
    distanceYd: bulls[0]!.distanceYd,
    holes: bulls.map(({ offsetXIn, offsetYIn }) => ({ x: offsetXIn!, y: offsetYIn! })),
  }));
  return [...groups, ...overlays].filter(({ holes }) => holes.length > 1);
};

/** Returns the `loads` that have a group, smallest mean radius first, and the number of groups with no distance. */
export const rankByDispersion = (
  logbook: LogbookReader,
  loads: readonly FiredLoad[],
  unit: AngularUnit,
): { results: DispersionResult[]; unknownDistanceCount: number } => {
  let unknownDistanceCount = 0;
  const results = loads.flatMap((load) => {
    const allGroups = mergeSingleShots(listLoadGroups(logbook, load));
    const groups = allGroups.flatMap(({ holes, distanceYd }) => {
      if (distanceYd === null) return [];
      const anglePerInch = convertInchesToAngle(1, distanceYd, unit);
      return {
        distanceYd,
        holes: centerPoints(holes).map(({ x, y }) => ({ x: x * anglePerInch, y: y * anglePerInch })),
      };
    });
    unknownDistanceCount += allGroups.length - groups.length;
    const estimate = estimateMeanRadius(groups.map(({ holes }) => holes));
    if (!estimate) return [];
    const distancesYd = [...new Set(groups.map(({ distanceYd }) => distanceYd))].sort(
      (first, second) => first - second,
    );
    return { load, estimate, distancesYd, groupCount: groups.length, holes: groups.flatMap(({ holes }) => holes) };
  });
  return { results: results.sort(compareEstimates), unknownDistanceCount };
};

/** Returns one average for each trip of `load` that has a temperature and a velocity. */
export const listTemperatureObservations = (logbook: LogbookReader, load: FiredLoad): TemperatureObservation[] =>
  [...groupValues(load.shotStrings, ({ tripId }) => tripId)].flatMap(([tripId, shotStrings]) => {
    const tempF = logbook.getRow("trips", tripId)?.weather?.tempF;
    const { averageFps, velocityCount } = averageVelocities(logbook, shotStrings);
    return tempF == null || velocityCount === 0 ? [] : { tempF, velocityFps: averageFps };
  });
