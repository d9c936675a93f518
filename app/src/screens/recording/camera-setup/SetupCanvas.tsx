import type { ImagePoint } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { TargetCanvas, type CanvasLine, type CanvasMarker } from "../../../components";
import type { CameraFrame } from "../../../services/camera";
import type { MarkId, SetupDraft, SetupStep } from "./setup-draft";

const STEP_MARKS: Record<SetupStep, { kind: CanvasMarker["kind"]; markIds: MarkId[] }> = {
  Scale: { kind: "scale", markIds: ["scaleStart", "scaleEnd"] },
  Aim: { kind: "aim", markIds: ["aimPoint"] },
  Region: { kind: "corner", markIds: ["regionStart", "regionEnd"] },
};

type Props = {
  frame: CameraFrame;
  step: SetupStep;
  draft: SetupDraft;
  onMoveMark(markId: string, point: ImagePoint): void;
};

export const SetupCanvas = ({ frame, step, draft, onMoveMark }: Props): ReactNode => {
  const { kind, markIds } = STEP_MARKS[step];
  const markers = markIds.map((id) => ({ ...draft[id], id, kind, isDraggable: true }));
  const { regionStart: start, regionEnd: end } = draft;
  const line: CanvasLine =
    step === "Region"
      ? { isClosed: true, points: [start, { x: end.x, y: start.y }, end, { x: start.x, y: end.y }] }
      : { points: markers };
  return (
    <TargetCanvas
      label="Camera picture with its marks"
      background={{ kind: "frame", jpegBytes: frame.bytes, widthPx: frame.width, heightPx: frame.height }}
      markers={markers}
      lines={[line]}
      onMoveMarker={onMoveMark}
      onTap={step === "Aim" ? (point) => onMoveMark("aimPoint", point) : undefined}
    />
  );
};
