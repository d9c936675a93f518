import type { PixelPoint } from "../image";
import type { Plane } from "./plane";

/** `right` and `bottom` are exclusive. */
export type Bounds = { left: number; top: number; right: number; bottom: number };

export const getCenter = ({ left, top, right, bottom }: Bounds): PixelPoint => ({
  x: (left + right - 1) / 2,
  y: (top + bottom - 1) / 2,
});

export const getExtent = ({ left, top, right, bottom }: Bounds): number => Math.max(right - left, bottom - top);

export const uniteBounds = (first: Bounds, second: Bounds): Bounds => ({
  left: Math.min(first.left, second.left),
  top: Math.min(first.top, second.top),
  right: Math.max(first.right, second.right),
  bottom: Math.max(first.bottom, second.bottom),
});

/** Returns `bounds` grown by `margin`, without the outermost cells of `plane`, which lack neighbours. */
export const expandBounds = (bounds: Bounds, margin: number, plane: Plane): Bounds => ({
  left: Math.max(1, bounds.left - margin),
  top: Math.max(1, bounds.top - margin),
  right: Math.min(plane.width - 1, bounds.right + margin),
  bottom: Math.min(plane.height - 1, bounds.bottom + margin),
});

export const listCells = ({ left, top, right, bottom }: Bounds, planeWidth: number): number[] => {
  const cells: number[] = [];
  for (let y = top; y < bottom; y++) for (let x = left; x < right; x++) cells.push(y * planeWidth + x);
  return cells;
};

/** Returns the cells that are more than `innerMargin` and at most `outerMargin` outside `bounds`. */
export const listRingCells = (bounds: Bounds, innerMargin: number, outerMargin: number, plane: Plane): number[] => {
  const inner = expandBounds(bounds, innerMargin, plane);
  const outer = expandBounds(bounds, outerMargin, plane);
  return [
    { ...outer, bottom: inner.top },
    { ...inner, left: outer.left, right: inner.left },
    { ...inner, left: inner.right, right: outer.right },
    { ...outer, top: inner.bottom },
  ].flatMap((side) => listCells(side, plane.width));
};
