import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { type Blob, getExtent } from "./blobs";
import type { ChangeMap } from "./change-map";
import { getDifferences, getDiscArea } from "./classify-blob";
import { getQuantile } from "./quantile";

/** The length of a hole's visible part, as a fraction of its diameter, below which a blob is a speck or a paper fibre. */
const MIN_LENGTH_FRACTION = 0.5;
const MIN_CRESCENT_WIDTH_FRACTION = 0.36;
/** A chain of holes is at least this fraction of a diameter wide. */
const MIN_WIDTH_FRACTION = 0.7;
const MAX_SINGLE_LENGTH_FRACTION = 1.35;
const MIN_CHAIN_SOLIDITY = 0.6;
const MAX_HOLE_COUNT = 6;
const CLUSTERING_ITERATIONS = 5;

const getSquaredDistance = (first: PixelPoint, second: PixelPoint): number =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2;

const getMean = (points: PixelPoint[], getValue: (point: PixelPoint) => number): number =>
  points.reduce((sum, point) => sum + getValue(point), 0) / points.length;

const getCentroid = (points: PixelPoint[]): PixelPoint => ({
  x: getMean(points, (point) => point.x),
  y: getMean(points, (point) => point.y),
});

/** Returns the axes of the ellipse that has the second moments of `points`. */
const measureAxes = (points: PixelPoint[]): { length: number; width: number } => {
  const center = getCentroid(points);
  const xx = getMean(points, ({ x }) => (x - center.x) ** 2) + 1 / 12;
  const yy = getMean(points, ({ y }) => (y - center.y) ** 2) + 1 / 12;
  const xy = getMean(points, ({ x, y }) => (x - center.x) * (y - center.y));
  const anisotropy = Math.hypot(xx - yy, 2 * xy);
  return { length: Math.sqrt(8 * (xx + yy + anisotropy)), width: Math.sqrt(8 * (xx + yy - anisotropy)) };
};

/** One step of k-means with k + 1 clusters, seeded at the point that is farthest from its centre. */
const addCluster = function* (clusters: PixelPoint[][]): SlicedTask<PixelPoint[][]> {
  const points = clusters.flat();
  let centers = clusters.map(getCentroid);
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
    centers = result.map(getCentroid);
    yield;
  }
  return result;
};

/** Returns the centre of each hole in `blob`, in cells: none for a speck, and null for a shape that holes do not make. */
export const locateHoles = function* (
  blob: Blob,
  map: ChangeMap,
  holeDiameter: number,
): SlicedTask<PixelPoint[] | null> {
  const planeWidth = map.frame.width;
  const differences = getDifferences(blob, map).map(Math.abs);
  // The outline at half of the typical contrast does not grow with the blur.
  const threshold = getQuantile(differences, 0.6)! / 2;
  const points = blob.cells
    .filter((_, index) => differences[index]! >= threshold)
    .map((cell) => ({ x: cell % planeWidth, y: Math.floor(cell / planeWidth) }));
  const { length, width } = measureAxes(points);
  const blurredDiameter = Math.hypot(holeDiameter, 2);
  const maxSingleLength = MAX_SINGLE_LENGTH_FRACTION * blurredDiameter;
  if (length < MIN_LENGTH_FRACTION * blurredDiameter) return [];
  const solidity = points.length / ((Math.PI / 4) * length * width);
  const isStreak = width < MIN_WIDTH_FRACTION * holeDiameter || solidity < MIN_CHAIN_SOLIDITY;
  if (length > maxSingleLength && isStreak && getExtent(blob) > maxSingleLength) return null;
  if (width < MIN_CRESCENT_WIDTH_FRACTION * blurredDiameter) return [];
  // A solid disc of any size is one hit: a splatter target's halo, or a larger bullet than declared.
  if (length < 1.25 * width && solidity > 0.96) return [getCentroid(points)];

  let clusters = [points];
  const maxCount = Math.min(MAX_HOLE_COUNT, points.length / (0.65 * getDiscArea(blurredDiameter)));
  for (let count = 2; count <= maxCount; count++) {
    if (clusters.every((cluster) => measureAxes(cluster).length <= maxSingleLength)) break;
    clusters = yield* addCluster(clusters);
  }
  return clusters.map(getCentroid);
};
