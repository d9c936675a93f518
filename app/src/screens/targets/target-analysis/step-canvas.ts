import { computeGroupLayout, type TargetMapping } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { ComponentProps } from "react";
import type { CanvasMarker, TargetCanvas } from "../../../components";
import {
  addHole,
  applyLasso,
  listReferenceMarks,
  moveHole,
  moveReferenceMark,
  updateGroup,
} from "../../../services/targets";
import { createGroupOverlay, createHoleMarkers } from "./canvas-markers";
import type { AnalysisEditor } from "./useAnalysisEditor";

/** What the canvas shows in one step, what its gestures do, and an instruction that fits one line. */
type StepCanvas = Omit<ComponentProps<typeof TargetCanvas>, "label" | "background"> & { instruction: string | null };

/** The labels name sides of the target as it hung, which tell the mapping which way is up. */
const SCALE_PROMPTS = {
  marks: { instruction: "Drag marks to a known length", labels: [] },
  "level-marks": { instruction: "Mark a line that hung level", labels: ["left", "right"] },
  corners: {
    instruction: "Drag marks to the sheet corners",
    labels: ["top left", "top right", "bottom right", "bottom left"],
  },
};

const createScaleCanvas = ({ draft, editDraft }: AnalysisEditor): StepCanvas => {
  const isSheetMode = draft.scaleMethod === "corners";
  const { instruction, labels } = SCALE_PROMPTS[draft.scaleMethod];
  const markers = listReferenceMarks(draft).map((point, index): CanvasMarker => ({
    ...point,
    id: String(index),
    kind: isSheetMode ? "corner" : "scale",
    label: labels[index],
    isDraggable: true,
  }));
  return {
    instruction,
    markers,
    lines: [{ points: markers, isClosed: isSheetMode }],
    onMoveMarker: (markerId, point) =>
      editDraft((latestDraft) => moveReferenceMark(latestDraft, Number(markerId), point)),
  };
};

const createHolesCanvas = (editor: AnalysisEditor, mapping: TargetMapping): StepCanvas => {
  const { photo, selectedHole, editDraft, setSelectedId } = editor;
  return {
    instruction: "Tap to add or pick, drag to move",
    markers: createHoleMarkers(editor, mapping, (hole) => hole === selectedHole),
    onTap: (point, marker) => {
      setSelectedId(marker && !marker.isSelected ? marker.id : null);
      if (!marker) editDraft((draft) => addHole(photo, draft, point));
    },
    onMoveMarker: (holeId, point) => {
      setSelectedId(holeId);
      editDraft((draft) => moveHole(draft, holeId, point));
    },
  };
};

const findMarkerGroupId = ({ draft, groups }: AnalysisEditor, marker: CanvasMarker | null): string | undefined => {
  const groupId = draft.holes.find((hole) => hole.id === marker?.id)?.groupId ?? marker?.id;
  return groups.find((group) => group.id === groupId)?.id;
};

const getGroupsInstruction = ({ groups, selectedGroup, isLassoActive }: AnalysisEditor): string => {
  if (isLassoActive) return "Draw a loop around one group";
  if (!selectedGroup) return "No groups yet";
  if (selectedGroup.aimPoint) return "Drag an aim point to adjust it";
  return groups.length > 1 ? `Tap the aim point of group ${groups.indexOf(selectedGroup) + 1}` : "Tap the aim point";
};

const createGroupsCanvas = (editor: AnalysisEditor, mapping: TargetMapping, units: UnitFormatter): StepCanvas => {
  const { groups, selectedGroup, editDraft, setSelectedId } = editor;
  const setAimPoint = (groupId: string, aimPoint: ImagePoint): void =>
    editDraft((draft) => updateGroup(draft, groupId, { aimPoint }));
  const groupHoles = (path: readonly ImagePoint[]): void => {
    const result = applyLasso(editor.draft, path);
    if (!result) return;
    editDraft(() => result.draft);
    setSelectedId(result.groupId);
    editor.setIsLassoActive(false);
  };
  const overlay = { ...createGroupOverlay(editor, mapping, units), instruction: getGroupsInstruction(editor) };
  if (editor.isLassoActive) return { ...overlay, onLasso: groupHoles };
  return {
    ...overlay,
    onMoveMarker: setAimPoint,
    onTap: (point, marker) => {
      const tappedGroupId = findMarkerGroupId(editor, marker);
      if (tappedGroupId && tappedGroupId !== selectedGroup?.id) return setSelectedId(tappedGroupId);
      if (!selectedGroup) return;
      setAimPoint(selectedGroup.id, point);
      // One tap for each bull sets every aim point of a sheet.
      const nextGroup = groups.find((group) => group !== selectedGroup && !group.aimPoint) ?? groups[0]!;
      if (!selectedGroup.aimPoint) setSelectedId(nextGroup.id);
    },
  };
};

const createResultCanvas = (editor: AnalysisEditor, mapping: TargetMapping, units: UnitFormatter): StepCanvas => ({
  ...createGroupOverlay(editor, mapping, units),
  instruction: null,
  focusPoints: editor.selectedGroup && computeGroupLayout(editor.selectedGroup, mapping).closeUpCorners,
  onMoveMarker: (groupId, aimPoint) => editor.editDraft((draft) => updateGroup(draft, groupId, { aimPoint })),
  onTap: (_point, marker) => {
    const groupId = findMarkerGroupId(editor, marker);
    if (groupId) editor.setSelectedId(groupId);
  },
});

const CANVAS_FACTORIES = {
  Scale: createScaleCanvas,
  Holes: createHolesCanvas,
  Groups: createGroupsCanvas,
  Result: createResultCanvas,
};

export const createStepCanvas = (editor: AnalysisEditor, units: UnitFormatter): StepCanvas =>
  editor.mapping ? CANVAS_FACTORIES[editor.step](editor, editor.mapping, units) : createScaleCanvas(editor);
