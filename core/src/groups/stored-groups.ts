import type { Point } from "../math";
import type { Row } from "../schema";
import { measureGroup, type GroupMeasurement } from "./measure-group";
import { createTargetMapping, type PhotoGeometry } from "./target-mapping";

type StoredGroup = Pick<Row<"groups">, "id" | "index" | "aimPoint" | "clickValue" | "clickUnit">;

export type PhotoGroupSources<Group> = {
  photo: PhotoGeometry & Pick<Row<"targetPhotos">, "distanceYd">;
  /** The groups and impacts of `photo`. */
  groups: readonly Group[];
  impacts: readonly Pick<Row<"impacts">, "x" | "y" | "groupId">[];
  /** The distance of the string or trip, used when the photo has none. */
  defaultDistanceYd?: number | null;
};

/** Points are target inches. */
export type MeasuredGroup<Group = Row<"groups">> = GroupMeasurement & {
  group: Group;
  holes: Point[];
  aimPoint: Point | null;
  distanceYd: number | null;
};

/** Measures the stored groups of a photo in display order, omitting empty ones. A photo with no usable scale has none. */
export const measurePhotoGroups = <Group extends StoredGroup>(
  sources: PhotoGroupSources<Group>,
): MeasuredGroup<Group>[] => {
  const { photo, groups, impacts, defaultDistanceYd } = sources;
  const { mapping } = createTargetMapping(photo);
  if (mapping === null) return [];
  const distanceYd = photo.distanceYd ?? defaultDistanceYd ?? null;
  const holesByGroupId = new Map(groups.map((group): [string, Point[]] => [group.id, []]));
  for (const { x, y, groupId } of impacts) {
    if (x != null && y != null && groupId != null) holesByGroupId.get(groupId)?.push(mapping.convertToTarget({ x, y }));
  }

  return [...groups]
    .sort((first, second) => first.index - second.index)
    .flatMap((group) => {
      const holes = holesByGroupId.get(group.id)!;
      if (holes.length === 0) return [];
      const geometry = { holes, aimPoint: group.aimPoint ? mapping.convertToTarget(group.aimPoint) : null, distanceYd };
      const measurement = measureGroup({ ...geometry, clickValue: group.clickValue, clickUnit: group.clickUnit });
      return { ...measurement, ...geometry, group };
    });
};
