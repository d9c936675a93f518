import { computeDistancePx, type PhotoSize } from "@cloverleaf/core/groups";
import { createId, type ImagePoint } from "@cloverleaf/core/schema";
import type { AnalysisDraft, DraftHole } from "./analysis-draft";

/** Several shots through one hole are holes with identical coordinates. */
export const isSamePosition = (first: ImagePoint, second: ImagePoint): boolean =>
  first.x === second.x && first.y === second.y;

/** An edited hole is no longer the detector's, so another detection keeps it. A camera hit keeps its source. */
const editHoleStack = (draft: AnalysisDraft, position: ImagePoint, { x, y }: ImagePoint): DraftHole[] =>
  draft.holes.map((hole) =>
    isSamePosition(hole, position) ? { ...hole, x, y, source: hole.source === "photo" ? "manual" : hole.source } : hole,
  );

/** A new hole joins the group of the nearest grouped hole. */
const createHole = (
  photo: PhotoSize,
  draft: AnalysisDraft,
  point: ImagePoint,
  source: DraftHole["source"],
): DraftHole => {
  const groupedHoles = draft.holes.filter((hole) => hole.groupId !== null);
  const distancesPx = groupedHoles.map((hole) => computeDistancePx(photo, hole, point));
  const groupId = groupedHoles[distancesPx.indexOf(Math.min(...distancesPx))]?.groupId ?? null;
  return { id: createId(), x: point.x, y: point.y, source, groupId };
};

export const addHole = (photo: PhotoSize, draft: AnalysisDraft, point: ImagePoint): AnalysisDraft => ({
  ...draft,
  holes: [...draft.holes, createHole(photo, draft, point, "manual")],
});

/** Moves the hole with every other shot through it. */
export const moveHole = (draft: AnalysisDraft, holeId: string, point: ImagePoint): AnalysisDraft => {
  const hole = draft.holes.find(({ id }) => id === holeId);
  return hole ? { ...draft, holes: editHoleStack(draft, hole, point) } : draft;
};

/** Adds another shot through `hole`. */
export const duplicateHole = (draft: AnalysisDraft, hole: DraftHole): AnalysisDraft => ({
  ...draft,
  holes: [...editHoleStack(draft, hole, hole), { ...hole, id: createId(), source: "manual" }],
});

/** Deletes one shot at `position`. A camera hit goes last, because it carries the link to its velocity. */
export const deleteHole = (draft: AnalysisDraft, position: ImagePoint): AnalysisDraft => {
  const stack = draft.holes.filter((hole) => isSamePosition(hole, position));
  const deletedHole = stack.filter((hole) => hole.source !== "camera").at(-1) ?? stack.at(-1);
  return { ...draft, holes: draft.holes.filter((hole) => hole !== deletedHole) };
};

/** Replaces the unedited results of an earlier detection with `points`. A hole found again keeps its row. */
export const mergeDetectedHoles = (
  photo: PhotoSize,
  draft: AnalysisDraft,
  points: readonly ImagePoint[],
  holeDiameterPx: number,
): AnalysisDraft => {
  const hasMatch = (candidates: readonly ImagePoint[], point: ImagePoint): boolean =>
    candidates.some((candidate) => computeDistancePx(photo, candidate, point) < holeDiameterPx / 2);
  const keptHoles = draft.holes.filter((hole) => hole.source !== "photo" || hasMatch(points, hole));
  const newPoints = points.filter((point) => !hasMatch(keptHoles, point));
  return { ...draft, holes: [...keptHoles, ...newPoints.map((point) => createHole(photo, draft, point, "photo"))] };
};
