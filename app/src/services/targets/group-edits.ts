import { proposeGroups, selectInLasso, type TargetMapping } from "@cloverleaf/core/groups";
import { createId, type ImagePoint, type Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listLinkedStrings } from "../trips";
import { listGroupHoles, listRetainedGroups, type AnalysisDraft, type DraftGroup } from "./analysis-draft";
import { proposeStringIds } from "./target-setup";

type Photo = Row<"targetPhotos">;

const assignHoles = (draft: AnalysisDraft, holes: readonly { id: string }[], groupId: string | null): AnalysisDraft => {
  const holeIds = new Set(holes.map((hole) => hole.id));
  return { ...draft, holes: draft.holes.map((hole) => (holeIds.has(hole.id) ? { ...hole, groupId } : hole)) };
};

const appendGroup = (
  draft: AnalysisDraft,
  holes: readonly { id: string }[],
  stringId: string | null,
): AnalysisDraft => {
  const group = { id: createId(), aimPoint: null, stringId };
  return assignHoles({ ...draft, groups: [...draft.groups, group] }, holes, group.id);
};

export const updateGroup = (draft: AnalysisDraft, groupId: string, fields: Partial<DraftGroup>): AnalysisDraft => ({
  ...draft,
  groups: draft.groups.map((group) => (group.id === groupId ? { ...group, ...fields } : group)),
});

/** Before its first analysis, `photo` has a distance only from `preservePhotoSetups`. A string's distance replaces it. */
const resolvePreservedDistance = (logbook: LogbookReader, photo: Photo, draft: AnalysisDraft): AnalysisDraft => {
  const isTyped = draft.distanceYd !== null && draft.distanceYd !== photo.distanceYd;
  if (isTyped || logbook.listChildRows("groups", photo.id).length > 0) return draft;
  const shotStrings = listLinkedStrings(logbook, listRetainedGroups(logbook, photo, draft));
  const hasStringDistance = shotStrings.some(({ distanceYd }) => distanceYd != null);
  return { ...draft, distanceYd: hasStringDistance ? null : (photo.distanceYd ?? null) };
};

/** Clears the click snapshot too, because the new string may have another gun. */
export const linkGroupString = (
  logbook: LogbookReader,
  photo: Photo,
  draft: AnalysisDraft,
  { id, stringId }: Pick<DraftGroup, "id" | "stringId">,
): AnalysisDraft =>
  resolvePreservedDistance(
    logbook,
    photo,
    updateGroup(draft, id, { stringId, distanceYd: null, clickValue: null, clickUnit: null }),
  );

/** Leaves the group's holes on the photo, outside every group. */
export const ungroupHoles = (draft: AnalysisDraft, groupId: string): AnalysisDraft =>
  assignHoles(draft, listGroupHoles(draft, groupId), null);

/** Clusters all holes into groups with their likely strings. A sole cluster reuses a sole group and its aim point. */
export const applyProposedGroups = (
  logbook: LogbookReader,
  photo: Photo,
  draft: AnalysisDraft,
  mapping: TargetMapping,
): AnalysisDraft => {
  const clusters = proposeGroups(draft.holes.map((hole) => ({ id: hole.id, ...mapping.convertToTarget(hole) }))).groups;
  if (clusters.length === 1 && draft.groups.length === 1) return assignHoles(draft, draft.holes, draft.groups[0]!.id);
  const stringIds = proposeStringIds(
    logbook,
    photo,
    clusters.map((holes) => holes.length),
  );
  const groupedDraft = clusters.reduce(
    (nextDraft, holes, index) => appendGroup(nextDraft, holes, stringIds[index] ?? null),
    draft,
  );
  return resolvePreservedDistance(logbook, photo, groupedDraft);
};

/**
 * Makes the holes inside `path` one group, or returns null when there are none. A group with most of its holes inside
 * keeps its id, aim point and string. Its other holes become a new group, except a single one, which is a flyer.
 * A new group takes the string that all others have.
 */
export const applyLasso = (
  draft: AnalysisDraft,
  path: readonly ImagePoint[],
): { draft: AnalysisDraft; groupId: string } | null => {
  const holes = selectInLasso(draft.holes, path);
  if (holes.length === 0) return null;
  const keptGroup = draft.groups.find(
    ({ id }) => 2 * holes.filter((hole) => hole.groupId === id).length > listGroupHoles(draft, id).length,
  );
  const [firstStringId = null, ...otherStringIds] = new Set(draft.groups.map((group) => group.stringId));
  const stringId = otherStringIds.length === 0 ? firstStringId : null;
  if (!keptGroup) {
    const nextDraft = appendGroup(draft, holes, stringId);
    return { draft: nextDraft, groupId: nextDraft.groups.at(-1)!.id };
  }
  const outsideHoles = listGroupHoles(draft, keptGroup.id).filter((hole) => !holes.includes(hole));
  const nextDraft =
    outsideHoles.length > 1 ? appendGroup(draft, outsideHoles, stringId) : assignHoles(draft, outsideHoles, null);
  return { draft: assignHoles(nextDraft, holes, keptGroup.id), groupId: keptGroup.id };
};
