import { expandBounds, listCells, listRingCells } from "./bounds";
import type { ChangeMap } from "./change-map";
import type { Mark } from "./marks";
import { GRAY_LEVEL } from "./plane";
import { getMedian } from "./quantile";
import { isClippedChange } from "./reference";
import { matchTexture } from "./texture-match";
import { BLACK_OFFSET } from "./tone-curve";
import { createTemplate } from "./track-tile";
import { clipToView } from "./warp";

/** The cells within this fraction of a mark's contrast from its peak count as the same shape. */
const SHAPE_CONTRAST_FRACTION = 0.6;
const MAX_SHAPE_MARGIN_IN_HOLES = 0.7;
const RING_ANGLES = Array.from({ length: 17 }, (_, index) => (2 * Math.PI * index) / 17);
const MIN_OLD_HOLE_CONTRAST_RATIO = 2.5;
/** Noise clips some pixels of a cell that is this bright. */
const MIN_PARTLY_CLIPPED_VALUE = 238 * GRAY_LEVEL;
const MIN_CLIPPING_ERROR = 15 * GRAY_LEVEL;
const MAX_CLIPPING_ERROR = 50 * GRAY_LEVEL;
const CLIPPING_ERROR_PER_LOG_GAIN = 55 * GRAY_LEVEL;

/** A mark on the frame's border may be the tip of something large outside it. */
export const touchesBorder = (mark: Mark, { frame, grid }: ChangeMap): boolean => {
  const wholeFrame = { left: 0, top: 0, right: frame.width, bottom: frame.height };
  const view = clipToView(wholeFrame, grid.getTileAt(mark.center), frame);
  return mark.left <= view.left || mark.top <= view.top || mark.right >= view.right || mark.bottom >= view.bottom;
};

/** True when the cells that are dimmed or lit as much as `mark` run on past it. */
export const isShadowCorner = (mark: Mark, map: ChangeMap, holeDiameter: number): boolean => {
  const { frame, reference, illumination, differences } = map;
  const getExpected = (cell: number) => illumination.exposureTable[reference.data[cell]!]!;
  const getRatio = (cell: number) => (frame.data[cell]! + BLACK_OFFSET) / getExpected(cell);
  const peakRatio = getRatio(mark.peakCell);
  const peakChange = differences[mark.peakCell]! / getExpected(mark.peakCell);
  const margin = Math.ceil(MAX_SHAPE_MARGIN_IN_HOLES * holeDiameter);
  const nearbyCells = new Set(listCells(expandBounds(mark, margin, frame), frame.width));
  const shapeCells = new Set([mark.peakCell]);
  for (const cell of shapeCells) {
    if (!nearbyCells.has(cell)) return true;
    for (const neighbor of [cell - 1, cell + 1, cell - frame.width, cell + frame.width]) {
      if ((peakRatio - getRatio(neighbor)) / peakChange < SHAPE_CONTRAST_FRACTION) shapeCells.add(neighbor);
    }
  }
  return false;
};

/** True when the print around `mark` is gone, so that the mark is on something in front of the target. */
export const hidesPrint = (mark: Mark, { frame, reference, grid }: ChangeMap, holeDiameter: number): boolean => {
  const samples = listRingCells(mark, 3, 3 + Math.ceil(holeDiameter), frame);
  const template = createTemplate({ ...grid.getTileAt(mark.center), samples }, reference);
  // Mirage can move a single line off its cells.
  const minEdgeCount = 3 * holeDiameter * (1 + 10 * frame.turbulence ** 2);
  return template !== null && template.edges.length > minEdgeCount && matchTexture(template, frame) === "changed";
};

/** True for a faint change that a much stronger outline encloses: the light or the backer behind an old hole. */
export const isInsideOldHole = ({ center, before, after }: Mark, map: ChangeMap, holeDiameter: number): boolean => {
  const { data, width } = map.reference;
  const radius = 0.6 * holeDiameter + 1;
  const contrasts = RING_ANGLES.map((angle) => {
    const cell =
      Math.round(center.y + radius * Math.sin(angle)) * width + Math.round(center.x + radius * Math.cos(angle));
    return Math.abs((data[cell] ?? before) - before);
  });
  return getMedian(contrasts)! > MIN_OLD_HOLE_CONTRAST_RATIO * Math.abs(after - before);
};

/** True for the blurred outline of a highlight that the reference's exposure had clipped. */
export const isClippedHighlight = ({ center, peakCell }: Mark, { reference, differences }: ChangeMap): boolean => {
  const cell = Math.round(center.y) * reference.width + Math.round(center.x);
  return isClippedChange(reference, cell, differences[peakCell]!) && differences[cell]! / differences[peakCell]! > 0.5;
};

/** Returns the error of the tone curve at `mark`, which cells that average clipped and other pixels do not follow. */
export const getClippingError = (mark: Mark, { frame, reference, illumination }: ChangeMap): number => {
  const isClipped = (cell: number) =>
    Math.max(frame.data[cell]!, reference.observations[cell]!) > MIN_PARTLY_CLIPPED_VALUE;
  if (!listRingCells(mark, 2, 3, frame).some(isClipped)) return 0;
  return Math.min(
    MAX_CLIPPING_ERROR,
    MIN_CLIPPING_ERROR + CLIPPING_ERROR_PER_LOG_GAIN * Math.abs(Math.log(illumination.exposureGain)),
  );
};
