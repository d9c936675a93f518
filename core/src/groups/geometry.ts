import { polygonHull } from "d3-polygon";
import { computeDistance, type Point } from "../math";

/** Returns the z component of (`first` - `origin`) × (`second` - `origin`). */
export const computeCrossProduct = (origin: Point, first: Point, second: Point): number =>
  (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x);

/** Returns the two points that are farthest apart, which lie on the convex hull, or null for fewer than 2 points. */
export const findFarthestPair = (points: readonly Point[]): [Point, Point] | null => {
  if (points.length < 2) return null;
  const coordinates = points.map(({ x, y }): [number, number] => [x, y]);
  const vertices = (polygonHull(coordinates) ?? coordinates).map(([x, y]) => ({ x, y }));
  let pair: [Point, Point] = [vertices[0]!, vertices[0]!];
  let maxDistance = 0;
  vertices.forEach((start, startIndex) => {
    for (const end of vertices.slice(startIndex + 1)) {
      const distance = computeDistance(start, end);
      if (distance <= maxDistance) continue;
      maxDistance = distance;
      pair = [start, end];
    }
  });
  return pair;
};
