import { Group, type AnimatedProp } from "@shopify/react-native-skia";
import type { PropsWithChildren, ReactNode } from "react";
import { PHOTO_MARKER_COLORS } from "../../theme";

export type StrokeWidths = { stroke: AnimatedProp<number>; outline: AnimatedProp<number> };

/** In screen points. */
export const STROKE_WIDTHS = { stroke: 1.5, outline: 3.5 };

type Props = PropsWithChildren<{ widths?: StrokeWidths; isSelected?: boolean }>;

export const getMarkerColor = (isSelected = false): string =>
  isSelected ? PHOTO_MARKER_COLORS.selected : PHOTO_MARKER_COLORS.stroke;

/** Strokes its shapes over a dark outline, which shows on any paper. Round caps would need several more GPU shaders. */
export const OutlinedStroke = ({ widths = STROKE_WIDTHS, isSelected, children }: Props): ReactNode => (
  <>
    <Group style="stroke" strokeCap="square" strokeWidth={widths.outline} color={PHOTO_MARKER_COLORS.outline}>
      {children}
    </Group>
    <Group style="stroke" strokeCap="square" strokeWidth={widths.stroke} color={getMarkerColor(isSelected)}>
      {children}
    </Group>
  </>
);
