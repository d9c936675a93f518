import { proposeGroups, selectInLasso, type TargetMapping } from "@cloverleaf/core/groups";
import { createId, type ImagePoint, type Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listGroupHoles, type AnalysisDraft, type DraftGroup } from "./analysis-draft";
import { proposeStringIds } from "./target-setup";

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

/** Clears the click snapshot too, because the new string may have another gun. */
export const linkGroupString = (draft: AnalysisDraft, groupId: string, stringId: string | null): AnalysisDraft =>
  updateGroup(draft, groupId, { stringId, clickValue: null, clickUnit: null });

/** Leaves the group's holes on the photo, outside every group. */
export const ungroupHoles = (draft: AnalysisDraft, groupId: string): AnalysisDraft =>
  assignHoles(draft, listGroupHoles(draft, groupId), null);

/** Clusters all holes into groups with their likely strings. A sole cluster reuses a sole group and its aim point. */
export const applyProposedGroups = (
  logbook: LogbookReader,
  photo: Row<"targetPhotos">,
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
  return clusters.reduce((nextDraft, holes, index) => appendGroup(nextDraft, holes, stringIds[index] ?? null), draft);
};

/**
 * Makes the holes inside `path` one group, or returns null when there are none. A group with most of its holes inside
 * keeps its id, aim point and string. Its other holes become a new group, except a single one, which is a flyer.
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
  if (!keptGroup) {
    const nextDraft = appendGroup(draft, holes, null);
    return { draft: nextDraft, groupId: nextDraft.groups.at(-1)!.id };
  }
  const outsideHoles = listGroupHoles(draft, keptGroup.id).filter((hole) => !holes.includes(hole));
  const nextDraft =
    outsideHoles.length > 1 ? appendGroup(draft, outsideHoles, null) : assignHoles(draft, outsideHoles, null);
  return { draft: assignHoles(nextDraft, holes, keptGroup.id), groupId: keptGroup.id };
};
