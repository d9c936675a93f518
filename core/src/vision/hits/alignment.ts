import type { SlicedTask } from "../../scheduling";
import type { PixelPoint } from "../image";
import { GRAY_LEVEL, halvePlane, type Plane } from "./plane";
import { getQuantile } from "./quantile";

/** A similarity transform about the plane's centre, from keyframe to frame. All zeros is the identity. */
export type Motion = PixelPoint & { zoom: number; rotation: number };

/** `score` is 1 when every edge of the keyframe is found, and near 0 for an unrelated frame. */
export type Alignment = { motion: Motion; score: number };

type Edge = PixelPoint & { gradientX: number; gradientY: number; energy: number };

/** The strongest edges of each pyramid level, finest first. */
export type Keyframe = Edge[][];

export const NO_MOTION: Motion = { x: 0, y: 0, zoom: 0, rotation: 0 };

const MAX_COARSEST_CELLS = 3_000;
const BLOCK_COUNT = 200;
const MIN_EDGE_ENERGY = (10 * GRAY_LEVEL) ** 2;
const MIN_EDGE_COUNT = 4;
const SEARCH_RADIUS = 6;
const CONFIDENT_SCORE = 0.6;
/** Keeps a parameter that the scene does not constrain, such as a shift along parallel lines, at its last value. */
const MIN_SCORE_GAIN = 0.004;
/** A change of zoom or rotation must match this many more edges, since concentric rings constrain no rotation. */
const MIN_ANGLE_EDGE_GAIN = 2;

export const getDisplacement = (motion: Motion, point: PixelPoint, plane: Plane): PixelPoint => {
  const x = point.x - plane.width / 2;
  const y = point.y - plane.height / 2;
  return { x: motion.x + motion.zoom * x - motion.rotation * y, y: motion.y + motion.zoom * y + motion.rotation * x };
};

export function* buildPyramid(plane: Plane): SlicedTask<Plane[]> {
  yield;
  return plane.data.length > MAX_COARSEST_CELLS ? [plane, ...(yield* buildPyramid(halvePlane(plane)))] : [plane];
}

const findStrongestEdge = ({ data, width, height }: Plane, left: number, top: number, blockSize: number): Edge => {
  const step = Math.ceil(blockSize / 7);
  const right = Math.min(left + blockSize, width - 1);
  const bottom = Math.min(top + blockSize, height - 1);
  let edge: Edge = { x: left, y: top, gradientX: 0, gradientY: 0, energy: 0 };
  for (let y = top; y < bottom; y += step) {
    for (let x = left, cell = y * width + left; x < right; x += step, cell += step) {
      const gradientX = data[cell + 1]! - data[cell - 1]!;
      const gradientY = data[cell + width]! - data[cell - width]!;
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy > edge.energy) edge = { x, y, gradientX, gradientY, energy };
    }
  }
  return edge;
};

export function* createKeyframe(source: Plane): SlicedTask<Keyframe> {
  const keyframe: Keyframe = [];
  for (const plane of yield* buildPyramid(source)) {
    const blockSize = Math.max(4, Math.ceil(Math.sqrt(plane.data.length / BLOCK_COUNT)));
    const edges: Edge[] = [];
    for (let top = 1; top < plane.height - 1; top += blockSize) {
      for (let left = 1; left < plane.width - 1; left += blockSize) {
        edges.push(findStrongestEdge(plane, left, top, blockSize));
      }
      yield;
    }
    const energies = edges.map((edge) => edge.energy);
    const minEnergy = Math.max(MIN_EDGE_ENERGY, (getQuantile(energies, 0.98) ?? 0) / 64);
    keyframe.push(edges.filter((edge) => edge.energy >= minEnergy));
  }
  return keyframe;
}

export const hasEdges = (keyframe: Keyframe): boolean => keyframe[0]!.length >= MIN_EDGE_COUNT;

/** Each edge adds at most 1, so neither an occluder nor an exposure change can outweigh the visible edges. */
const scoreMotion = (edges: Edge[], plane: Plane, motion: Motion, cellSize: number): Alignment => {
  const { data, width, height } = plane;
  const origin = getDisplacement({ ...motion, x: motion.x / cellSize, y: motion.y / cellSize }, NO_MOTION, plane);
  const [originX, originY, scale, rotation] = [origin.x + 0.5, origin.y + 0.5, 1 + motion.zoom, motion.rotation];
  let sum = 0;
  for (let index = 0; index < edges.length; index++) {
    const edge = edges[index]!;
    const x = (originX + scale * edge.x - rotation * edge.y) | 0;
    const y = (originY + scale * edge.y + rotation * edge.x) | 0;
    if (x < 1 || y < 1 || x >= width - 1 || y >= height - 1) continue;
    const cell = y * width + x;
    const gradientX = data[cell + 1]! - data[cell - 1]!;
    const gradientY = data[cell + width]! - data[cell - width]!;
    const energy = gradientX * gradientX + gradientY * gradientY;
    sum += (gradientX * edge.gradientX + gradientY * edge.gradientY) / (energy + edge.energy);
  }
  return { motion, score: (2 * sum) / Math.max(1, edges.length) };
};

/** Coordinate ascent on each level of `pyramid`, coarsest first. */
function* refineMotion(keyframe: Keyframe, pyramid: Plane[], motion: Motion): SlicedTask<Alignment> {
  let best = { motion, score: 0 };
  let coarserScore = 0;
  for (let level = pyramid.length - 1; level >= 0; level--) {
    const [edges, plane, cellSize] = [keyframe[level]!, pyramid[level]!, 2 ** level];
    const angleStep = 2 / Math.max(plane.width, plane.height);
    const steps = { x: cellSize, y: cellSize, zoom: angleStep, rotation: angleStep };
    coarserScore = best.score;
    best = scoreMotion(edges, plane, best.motion, cellSize);
    for (let start: Alignment | null = null; start !== best;) {
      start = best;
      for (const key of ["x", "y", "zoom", "rotation"] as const) {
        const minGain = key === "x" || key === "y" ? MIN_SCORE_GAIN : MIN_ANGLE_EDGE_GAIN / edges.length;
        for (const step of [-steps[key], steps[key]]) {
          const next = scoreMotion(edges, plane, { ...start.motion, [key]: start.motion[key] + step }, cellSize);
          if (next.score > Math.max(best.score, start.score + minGain)) best = next;
        }
        yield;
      }
    }
  }
  // Mirage moves thin lines off their cells on the finest level.
  return { ...best, score: Math.max(best.score, (best.score + coarserScore) / 2) };
}

function* searchTranslation(keyframe: Keyframe, pyramid: Plane[]): SlicedTask<Motion> {
  const level = pyramid.length - 1;
  const cellSize = 2 ** level;
  let best = { motion: NO_MOTION, score: 0 };
  for (let y = -SEARCH_RADIUS; y <= SEARCH_RADIUS; y++) {
    for (let x = -SEARCH_RADIUS; x <= SEARCH_RADIUS; x++) {
      const motion = { ...NO_MOTION, x: x * cellSize, y: y * cellSize };
      const next = scoreMotion(keyframe[level]!, pyramid[level]!, motion, cellSize);
      if (next.score > best.score) best = next;
    }
    yield;
  }
  return best.motion;
}

/** Finds the camera's motion to about half a cell. */
export function* alignFrame(keyframe: Keyframe, pyramid: Plane[], lastMotion: Motion): SlicedTask<Alignment> {
  if (!hasEdges(keyframe)) return { motion: lastMotion, score: 1 };
  const tracked = yield* refineMotion(keyframe, pyramid, lastMotion);
  if (tracked.score >= CONFIDENT_SCORE) return tracked;
  // An occluder misleads the coarse levels, and a knock moves the view beyond their reach.
  const nearby = yield* refineMotion(keyframe, pyramid.slice(0, 1), lastMotion);
  const searched = yield* refineMotion(keyframe, pyramid, yield* searchTranslation(keyframe, pyramid));
  return [tracked, nearby, searched].reduce((best, next) => (next.score > best.score ? next : best));
}
