import type { SlicedTask } from "../../scheduling";
import { computeCentroid } from "../../statistics";
import type { PixelPoint } from "../image";

const CLUSTERING_ITERATIONS = 5;

const getSquaredDistance = (first: PixelPoint, second: PixelPoint): number =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2;

const getMean = (points: PixelPoint[], getValue: (point: PixelPoint) => number): number =>
  points.reduce((sum, point) => sum + getValue(point), 0) / points.length;

/** Returns the axes of the ellipse that has the second moments of `points`. */
export const measureAxes = (points: PixelPoint[]): { length: number; width: number } => {
  const center = computeCentroid(points);
  const xx = getMean(points, ({ x }) => (x - center.x) ** 2) + 1 / 12;
  const yy = getMean(points, ({ y }) => (y - center.y) ** 2) + 1 / 12;
  const xy = getMean(points, ({ x, y }) => (x - center.x) * (y - center.y));
  const anisotropy = Math.hypot(xx - yy, 2 * xy);
  return { length: Math.sqrt(8 * (xx + yy + anisotropy)), width: Math.sqrt(8 * (xx + yy - anisotropy)) };
};

/** Returns the disc whose diameter joins two points that are about the farthest apart. */
export const findSpanningDisc = (points: PixelPoint[]): { center: PixelPoint; diameter: number } => {
  const findFarthest = (origin: PixelPoint) =>
    points.reduce((best, next) => (getSquaredDistance(next, origin) > getSquaredDistance(best, origin) ? next : best));
  const start = findFarthest(computeCentroid(points));
  const end = findFarthest(start);
  return { center: computeCentroid([start, end]), diameter: Math.sqrt(getSquaredDistance(start, end)) + 0.5 };
};

/** Runs k-means with one more cluster than `clusters`, seeded at the point that is farthest from its centre. */
export function* reclusterWithNewCenter(clusters: PixelPoint[][]): SlicedTask<PixelPoint[][]> {
  const points = clusters.flat();
  let centers = clusters.map(computeCentroid);
  const distances = clusters.flatMap((cluster, index) =>
    cluster.map((point) => getSquaredDistance(point, centers[index]!)),
  );
  centers.push(points[distances.indexOf(Math.max(...distances))]!);
  let result = clusters;
  for (let iteration = 0; iteration < CLUSTERING_ITERATIONS; iteration++) {
    const groups = centers.map((): PixelPoint[] => []);
    for (const point of points) {
      const centerDistances = centers.map((center) => getSquaredDistance(point, center));
      groups[centerDistances.indexOf(Math.min(...centerDistances))]!.push(point);
    }
    result = groups.filter((group) => group.length > 0);
    centers = result.map(computeCentroid);
    yield;
  }
  return result;
}

export const listDiscPoints = (center: PixelPoint, radius: number): PixelPoint[] => {
  const points: PixelPoint[] = [];
  for (let y = Math.ceil(center.y - radius); y <= center.y + radius; y++) {
    const halfChord = Math.sqrt(radius ** 2 - (y - center.y) ** 2);
    for (let x = Math.ceil(center.x - halfChord); x <= center.x + halfChord; x++) points.push({ x, y });
  }
  return points;
};
