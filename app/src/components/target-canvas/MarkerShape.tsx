import type { Point } from "@cloverleaf/core/groups";
import { Circle, Group, Points, type AnimatedProp, type Transforms3d } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import type { CanvasMarker } from "./canvas-content";
import { OutlinedStroke, type StrokeWidths } from "./OutlinedStroke";

/** Returns the end points of four arms around the origin, the first along (`x`, `y`). */
const createArms = (innerRadius: number, outerRadius: number, x: number, y: number): Point[] =>
  [
    { x, y },
    { x: -y, y: x },
    { x: -x, y: -y },
    { x: y, y: -x },
  ].flatMap((direction) =>
    [innerRadius, outerRadius].map((radius) => ({ x: direction.x * radius, y: direction.y * radius })),
  );

/** In screen points. The arms of a draggable marker leave its centre open, so that the paper shows. */
export const MARKER_GLYPHS: Record<CanvasMarker["kind"], { ringRadius?: number; arms?: Point[] }> = {
  hole: { ringRadius: 6 },
  scale: { ringRadius: 18, arms: createArms(4, 18, 1, 0) },
  corner: { ringRadius: 18, arms: createArms(4, 18, Math.SQRT1_2, Math.SQRT1_2) },
  aim: { ringRadius: 9, arms: createArms(4, 18, 1, 0) },
  center: { arms: createArms(0, 5, Math.SQRT1_2, Math.SQRT1_2) },
  caption: {},
};

type Props = {
  marker: CanvasMarker;
  contentWidth: number;
  /** These two cancel the zoom. */
  strokeWidths: StrokeWidths;
  inverseZoom: AnimatedProp<Transforms3d>;
};

/** Draws `marker` at the origin. */
export const MarkerShape = ({ marker, contentWidth, strokeWidths, inverseZoom }: Props): ReactNode => {
  const { kind, diameter, isSelected } = marker;
  const { ringRadius, arms } = MARKER_GLYPHS[kind];
  return diameter ? (
    <OutlinedStroke widths={strokeWidths} isSelected={isSelected}>
      <Circle cx={0} cy={0} r={(diameter * contentWidth) / 2} />
    </OutlinedStroke>
  ) : (
    <Group transform={inverseZoom}>
      <OutlinedStroke isSelected={isSelected}>
        {ringRadius !== undefined && <Circle cx={0} cy={0} r={ringRadius} />}
        {arms && <Points mode="lines" points={arms} />}
      </OutlinedStroke>
    </Group>
  );
};
