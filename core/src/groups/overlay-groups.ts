import { measureGroup, type GroupInputs, type GroupMeasurement } from "./measure-group";

/**
 * Measures the holes of all `groups` as one group, each relative to its own aim point. Returns null unless there are
 * several groups, all with an aim point and with one distance and click size.
 */
export const overlayGroups = (groups: readonly GroupInputs[]): GroupMeasurement | null => {
  if (groups.length < 2) return null;
  const { distanceYd, clickValue, clickUnit } = groups[0]!;
  const isComparable = (group: GroupInputs): boolean =>
    group.distanceYd === distanceYd && group.clickValue === clickValue && group.clickUnit === clickUnit;
  if (!groups.every((group) => group.aimPoint && isComparable(group))) return null;
  const holes = groups.flatMap((group) =>
    group.holes.map(({ x, y }) => ({ x: x - group.aimPoint!.x, y: y - group.aimPoint!.y })),
  );
  return measureGroup({ holes, aimPoint: { x: 0, y: 0 }, distanceYd, clickValue, clickUnit });
};
