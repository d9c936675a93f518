import type { SlicedTask } from "../../scheduling";
import { getExtent } from "./bounds";
import { getDiscArea, getMaxHoleExtent, getStrength } from "./marks";
import { type Blob, createBlob, findBlobs, mergeFragments } from "./blobs";
import type { ChangeMap } from "./change-map";
import { type HoleModel, ignoreBackerChanges } from "./known-holes";
import { getQuantile } from "./quantile";
import { refineBlob } from "./refine-blob";

/** `blobs` are small enough to be holes, and the strongest is first. */
type Changes = { blobs: Blob[]; obstructions: Blob[] };

const MAX_EXTENT_IN_HOLES = 5;
const MAX_AREA_IN_HOLES = 7;
/** A large blob with less excess for each cell is a displaced edge or uneven light. */
const MIN_OBSTRUCTION_EXCESS = 0.7;
/** Bounds the time for each frame. */
const MAX_FIT_COST = 5_000;
const MAX_FRAGMENT_COUNT = 150;
/** One more than the holes of a ten-shot string that was fired while the link was down. */
const MIN_TEXTURE_BLOB_COUNT = 11;
const MIN_TEXTURE_STRENGTH = 0.1;
const MAX_TEXTURE_GAP_IN_HOLES = 1.5;
const MAX_TRIMMED_CELLS = 2_000;
const MAX_SIGNIFICANCE_RATIO = 8;

const isOversized = (blob: Blob, holeDiameter: number): boolean =>
  getExtent(blob) > MAX_EXTENT_IN_HOLES * holeDiameter + 2 ||
  blob.cells.length > MAX_AREA_IN_HOLES * getDiscArea(holeDiameter + 2);

/** Drops the faintest cells of a strong blob, such as a displaced line that touches a hole. */
const trimBlob = (blob: Blob, map: ChangeMap): Blob => {
  if (blob.excess < MAX_SIGNIFICANCE_RATIO || blob.cells.length > MAX_TRIMMED_CELLS) return blob;
  const getSignificance = (cell: number) => map.significance[cell]!;
  const threshold = getQuantile(blob.cells.map(getSignificance), 0.9)! / MAX_SIGNIFICANCE_RATIO;
  return createBlob(
    blob.cells.filter((cell) => getSignificance(cell) > threshold),
    map,
  );
};

/** Returns the blobs that are parts of one moving texture, such as grass or a patterned coat. */
const findTextureBlobs = (blobs: Blob[], holeDiameter: number): Set<Blob> => {
  const strongBlobs = blobs.filter((blob) => getStrength(blob, holeDiameter) > MIN_TEXTURE_STRENGTH);
  if (strongBlobs.length < MIN_TEXTURE_BLOB_COUNT) return new Set();
  const maxGap = MAX_TEXTURE_GAP_IN_HOLES * holeDiameter;
  const hasStrongNeighbors = ({ left, top, right, bottom }: Blob) =>
    strongBlobs.filter(
      (other) =>
        other.left - right < maxGap &&
        left - other.right < maxGap &&
        other.top - bottom < maxGap &&
        top - other.bottom < maxGap,
    ).length > 1;
  return new Set(blobs.filter(hasStrongNeighbors));
};

/** Groups the changed cells of `map`, and keeps what a local fit of the reference does not explain. */
export function* findChanges(map: ChangeMap, { holeDiameter, knownHoles }: HoleModel): SlicedTask<Changes> {
  const compareExcess = (first: Blob, second: Blob) => second.excess - first.excess;
  const groupCells = function* (cells: number[]): SlicedTask<Blob[]> {
    const fragments: Blob[] = [];
    for (const blob of (yield* findBlobs(cells, map)).sort(compareExcess).slice(0, MAX_FRAGMENT_COUNT)) {
      fragments.push(trimBlob(blob, map));
      yield;
    }
    return (yield* mergeFragments(fragments, getMaxHoleExtent(holeDiameter))).sort(compareExcess);
  };
  const obstructions: Blob[] = [];
  const refinedCells = new Set<number>();
  // Finding an obstruction has already taken time, and only a distinct hole counts beside one.
  let fitCost = map.coveredTiles.size > 0 ? 0.75 * MAX_FIT_COST : 0;
  for (const blob of yield* groupCells(map.changedCells)) {
    const { cells, excess } = blob;
    if (isOversized(blob, holeDiameter)) {
      if (excess > MIN_OBSTRUCTION_EXCESS * cells.length) obstructions.push(blob);
    } else if (fitCost >= MAX_FIT_COST) {
      if (excess > cells.length) for (const cell of cells) refinedCells.add(cell);
    } else if (cells.filter((cell) => !refinedCells.has(cell)).length > 1) {
      fitCost += yield* refineBlob(blob, map, holeDiameter, refinedCells);
    }
  }
  ignoreBackerChanges(knownHoles, map);
  const blobs = yield* groupCells([...refinedCells].filter((cell) => map.significance[cell]));
  const textureBlobs = findTextureBlobs(blobs, holeDiameter);
  const isObstruction = (blob: Blob) => textureBlobs.has(blob) || isOversized(blob, holeDiameter);
  return {
    blobs: blobs.filter((blob) => !isObstruction(blob)),
    obstructions: [...obstructions, ...blobs.filter(isObstruction)],
  };
}
