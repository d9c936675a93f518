import type { Point } from "../math";
import { computeCrossProduct } from "./geometry";

const computeWindingNumber = (path: readonly Point[], point: Point): number => {
  let windingNumber = 0;
  let start = path[path.length - 1]!;
  for (const end of path) {
    if (start.y <= point.y !== end.y <= point.y) {
      const direction = end.y > start.y ? 1 : -1;
      if (direction * computeCrossProduct(start, end, point) > 0) windingNumber += direction;
    }
    start = end;
  }
  return windingNumber;
};

/**
 * Returns the `holes` inside `path`, which is closed automatically and shares their coordinates. The nonzero winding
 * rule keeps a hole that the finger circled twice, which the even-odd rule would drop.
 */
export const selectInLasso = <Hole extends Point>(holes: readonly Hole[], path: readonly Point[]): Hole[] =>
  holes.filter((hole) => computeWindingNumber(path, hole) !== 0);
