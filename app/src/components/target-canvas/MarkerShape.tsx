import type { Point } from "@cloverleaf/core/groups";
import {
  Circle,
  Group,
  Points,
  Rect,
  Text,
  type AnimatedProp,
  type SkFont,
  type Transforms3d,
} from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { GLYPH_WIDTH_RATIO, PHOTO_MARKER_COLORS } from "../../theme";
import type { CanvasMarker } from "./canvas-content";
import { getMarkerColor, OutlinedStroke, type StrokeWidths } from "./OutlinedStroke";

export const LABEL_FONT_SIZE = 18;
const LABEL_PADDING = 3;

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
const GLYPHS: Record<CanvasMarker["kind"], { ringRadius?: number; arms?: Point[] }> = {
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
  font: SkFont | null;
};

/** Draws `marker` at the origin. */
export const MarkerShape = ({ marker, contentWidth, strokeWidths, inverseZoom, font }: Props): ReactNode => {
  const { kind, label, isSelected } = marker;
  const holeRadius = ((marker.diameter ?? 0) * contentWidth) / 2;
  const { ringRadius = 0, arms } = holeRadius > 0 ? GLYPHS.caption : GLYPHS[kind];
  const labelWidth = (label?.length ?? 0) * LABEL_FONT_SIZE * GLYPH_WIDTH_RATIO + 2 * LABEL_PADDING;
  const labelLeft = kind === "caption" ? -labelWidth / 2 : ringRadius * Math.SQRT1_2;
  const labelBottom = -ringRadius * Math.SQRT1_2 - 1;
  return (
    <>
      {holeRadius > 0 ? (
        <OutlinedStroke widths={strokeWidths} isSelected={isSelected}>
          <Circle cx={0} cy={0} r={holeRadius} />
        </OutlinedStroke>
      ) : (
        <Group transform={inverseZoom}>
          <OutlinedStroke isSelected={isSelected}>
            {ringRadius > 0 && <Circle cx={0} cy={0} r={ringRadius} />}
            {arms && <Points mode="lines" points={arms} />}
          </OutlinedStroke>
        </Group>
      )}
      {label && font ? (
        <Group transform={[{ translateX: holeRadius * Math.SQRT1_2 }, { translateY: -holeRadius * Math.SQRT1_2 }]}>
          <Group transform={inverseZoom}>
            <Rect
              x={labelLeft}
              y={labelBottom - LABEL_FONT_SIZE}
              width={labelWidth}
              height={LABEL_FONT_SIZE}
              color={PHOTO_MARKER_COLORS.outline}
            />
            <Text
              x={labelLeft + LABEL_PADDING}
              y={labelBottom - 4}
              text={label}
              font={font}
              color={getMarkerColor(isSelected)}
            />
          </Group>
        </Group>
      ) : null}
    </>
  );
};
