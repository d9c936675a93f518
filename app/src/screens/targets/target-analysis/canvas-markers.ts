import { computeGroupLayout, type TargetMapping } from "@cloverleaf/core/groups";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { CanvasLine, CanvasMarker } from "../../../components";
import { groupValues } from "../../../services/store/maps";
import type { DraftHole } from "../../../services/targets";
import type { AnalysisEditor } from "./useAnalysisEditor";

/** Returns one marker for each position, labelled with the count when several shots share it. */
export const createHoleMarkers = (
  { photo, draft, step, bulletDiameterIn }: AnalysisEditor,
  mapping: TargetMapping,
  isSelected: (hole: DraftHole) => boolean,
): CanvasMarker[] =>
  [...groupValues(draft.holes, ({ x, y }) => `${x},${y}`).values()].map((stack) => {
    const { id, x, y } = stack[0]!;
    return {
      kind: "hole",
      id,
      x,
      y,
      diameter: bulletDiameterIn
        ? mapping.computeHoleDiameterPx(bulletDiameterIn, { x, y }) / photo.widthPx
        : undefined,
      label: stack.length > 1 && step !== "Groups" ? `×${stack.length}` : undefined,
      isSelected: stack.some(isSelected),
      isDraggable: step === "Holes",
    };
  });

/** Returns the holes with each group's aim point, centre and caption. An aim marker has the id of its group. */
export const createGroupOverlay = (
  editor: AnalysisEditor,
  mapping: TargetMapping,
  units: UnitFormatter,
): { markers: CanvasMarker[]; lines: CanvasLine[] } => {
  const { step, groups, selectedGroup } = editor;
  const highlightedId = step === "Groups" && groups.length > 1 ? selectedGroup?.id : undefined;
  const markers = createHoleMarkers(editor, mapping, (hole) => hole.groupId === highlightedId);
  const lines: CanvasLine[] = [];
  groups.forEach((group, index) => {
    const { center, aimPoint, sizeLine, captionPoint } = computeGroupLayout(group, mapping);
    const isSelected = group.id === highlightedId;
    const label = [
      groups.length > 1 && index + 1,
      step === "Result" && group.sizeIn !== null && units.formatQuantity("length", group.sizeIn),
    ]
      .filter(Boolean)
      .join(": ");
    if (step === "Result") {
      lines.push({ points: sizeLine, isSelected });
      markers.push({ ...center, kind: "center", id: `${group.id}/center` });
    } else if (aimPoint) lines.push({ points: [center, { ...aimPoint, id: group.id }], isSelected });
    if (aimPoint) markers.push({ ...aimPoint, kind: "aim", id: group.id, isDraggable: true });
    markers.push({ ...captionPoint, kind: "caption", id: `${group.id}/caption`, label, isSelected });
  });
  return { markers, lines };
};
