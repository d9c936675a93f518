import { mean, median } from "simple-statistics";
import { computeDistance, type Point } from "../math";
import { computeCentroid, estimateAxisDeviation } from "../statistics";
import { buildSpanningTree, cutSpanningTree, type TreeEdge } from "./spanning-tree";

/** Aim points on one sheet are at least this far apart. */
const MIN_AIM_SPACING_IN = 0.9;
const MAX_CUT_COUNT = 50;
/** A cut is rejected when a larger share of the holes is left outside every cluster. */
const MAX_ISOLATED_FRACTION = 0.2;

type GroupProposal<Hole> = {
  layout: "single-group" | "multiple-groups" | "one-shot-per-bull";
  /** Every hole exactly once. Groups are in rows from the top left of the sheet. */
  groups: Hole[][];
};

/** Tests whether the holes are evenly spaced along two perpendicular directions, as the bulls of a card are. */
const isRegularGrid = (holes: readonly Point[], edges: readonly TreeEdge[]): boolean => {
  if (holes.length < 4) return false;
  const spacingIn = median(edges.map((edge) => edge.length));
  const regularEdges = edges.filter((edge) => Math.abs(Math.log(edge.length / spacingIn)) < 0.35);
  if (spacingIn < MIN_AIM_SPACING_IN || regularEdges.length < 0.8 * edges.length) return false;
  // Multiplying by 4 maps perpendicular and opposite directions onto one angle.
  const angles = regularEdges.map(({ parentIndex, childIndex }) => {
    const [start, end] = [holes[parentIndex]!, holes[childIndex]!];
    return 4 * Math.atan2(end.y - start.y, end.x - start.x);
  });
  const alignment = Math.hypot(mean(angles.map(Math.cos)), mean(angles.map(Math.sin)));
  // The Rayleigh test for uniformly distributed angles, at about the 10% level.
  return angles.length * alignment ** 2 > 2.3;
};

const computeMinSpacing = (points: readonly Point[]): number =>
  Math.min(...buildSpanningTree(points).map((edge) => edge.length));

/** Returns the centroids of the single-linkage partition with the most clusters that are too far apart to be chance. */
const findClusterCenters = (holes: readonly Point[], edges: readonly TreeEdge[]): Point[] => {
  const cutLengths = edges.map((edge) => edge.length).sort((first, second) => first - second);
  let bestCenters = [computeCentroid(holes)];
  for (const cutLength of cutLengths.slice(-MAX_CUT_COUNT)) {
    const components = cutSpanningTree(holes, edges, cutLength);
    // A pair of flyers beside a large group is not a group.
    const minHoleCount = Math.max(...components.map((component) => component.length)) > 5 ? 3 : 2;
    const clusters = components.filter((component) => component.length >= minHoleCount);
    if (clusters.length < Math.max(2, bestCenters.length)) continue;
    if (clusters.flat().length < (1 - MAX_ISOLATED_FRACTION) * holes.length) continue;
    const { value, degreesOfFreedom } = estimateAxisDeviation(clusters)!;
    const centers = clusters.map(computeCentroid);
    // A few holes often fall into tight subsets by chance, so fewer degrees of freedom need a wider gap.
    const requiredSpacingIn = Math.max(MIN_AIM_SPACING_IN, value * (4.5 + 36 / degreesOfFreedom));
    if (computeMinSpacing(centers) >= requiredSpacingIn) bestCenters = centers;
  }
  return bestCenters;
};

/** Sorts `points` into rows from the top, and each row from the left. */
const sortRowMajor = <Item extends Point>(points: readonly Item[], spacingIn: number): Item[] => {
  const rows: Item[][] = [];
  let previousY = Infinity;
  for (const point of [...points].sort((first, second) => second.y - first.y)) {
    if (previousY - point.y > spacingIn / 3) rows.push([]);
    rows[rows.length - 1]!.push(point);
    previousY = point.y;
  }
  return rows.flatMap((row) => row.sort((first, second) => first.x - second.x));
};

/** Proposes how `holes`, in target inches, divide into groups. An isolated hole joins the nearest group. */
export const proposeGroups = <Hole extends Point>(holes: readonly Hole[]): GroupProposal<Hole> => {
  if (holes.length === 0) return { layout: "single-group", groups: [] };
  const edges = buildSpanningTree(holes);
  if (isRegularGrid(holes, edges)) {
    const sortedHoles = sortRowMajor(holes, median(edges.map((edge) => edge.length)));
    return { layout: "one-shot-per-bull", groups: sortedHoles.map((hole) => [hole]) };
  }
  const centers = findClusterCenters(holes, edges);
  if (centers.length === 1) return { layout: "single-group", groups: [[...holes]] };

  const sortedCenters = sortRowMajor(centers, computeMinSpacing(centers));
  const groups = sortedCenters.map((): Hole[] => []);
  for (const hole of holes) {
    const distances = sortedCenters.map((center) => computeDistance(center, hole));
    groups[distances.indexOf(Math.min(...distances))]!.push(hole);
  }
  return { layout: "multiple-groups", groups: groups.filter((group) => group.length > 0) };
};
