import { clampValue } from "../../math";
import { runInTimeSlices, type SlicedTask } from "../../scheduling";
import type { PixelPoint, RgbaImage } from "../image";
import { createHitConfirmer, type HitConfirmer } from "./hit-confirmer";
import { samplePlane, type Sampling } from "./sample-plane";
import { createSceneTracker, type SceneTracker } from "./scene-tracker";

export type HitDetectorOptions = {
  holeDiameterPx: number;
  /** The part of the first frame in which hits count, in pixels. Defaults to the whole frame. */
  region?: (PixelPoint & { width: number; height: number }) | null;
  /** For video: reports a hole only once a second frame shows it. Stills, one for each shot, cannot wait for that. */
  isVideo?: boolean;
};

/** A position in the processed frame. `referencePoint` is the same position on the first frame. */
export type DetectedHit = PixelPoint & { referencePoint: PixelPoint };

export type HitDetector = {
  /**
   * Returns the holes that `image` is the first to show, or to confirm. The first frame is the reference, and a frame of
   * another size is rejected with a `RangeError`. Concurrent calls run in order.
   */
  processFrame(image: RgbaImage): Promise<DetectedHit[]>;
  /** True while a hole waits for its second frame. */
  hasUnconfirmedHoles(): boolean;
  /** Returns how far the centre of the region has moved between the first and the latest frame, in pixels. */
  getViewOffset(): PixelPoint;
};

/** Resolves a hole's shape while averaging away noise and paper texture. */
const CELLS_PER_HOLE = 7;
/** Resampling spreads even a point over this many cells. */
const MIN_HOLE_DIAMETER = 3.7;
/** Bounds the time for each frame on an engine without a JIT. */
const MAX_CELL_COUNT = 84_000;
/** The surroundings of a region help to align it and show what is about to enter it. */
const REGION_MARGIN_IN_HOLES = 5;

const planSampling = (image: RgbaImage, { holeDiameterPx, region }: HitDetectorOptions): Sampling => {
  const bounds = region ?? { x: 0, y: 0, width: image.width, height: image.height };
  const marginPx = REGION_MARGIN_IN_HOLES * holeDiameterPx;
  const x = clampValue(Math.floor(bounds.x - marginPx), 0, image.width - 1);
  const y = clampValue(Math.floor(bounds.y - marginPx), 0, image.height - 1);
  const widthPx = clampValue(Math.ceil(bounds.x + bounds.width + marginPx), x + 1, image.width) - x;
  const heightPx = clampValue(Math.ceil(bounds.y + bounds.height + marginPx), y + 1, image.height) - y;
  const minCellSizePx = Math.ceil(Math.sqrt((widthPx * heightPx) / MAX_CELL_COUNT));
  const cellSizePx = Math.min(widthPx, heightPx, Math.max(minCellSizePx, Math.round(holeDiameterPx / CELLS_PER_HOLE)));
  const overlapPx = Math.min(cellSizePx >> 1, widthPx - cellSizePx, heightPx - cellSizePx);
  const countCells = (lengthPx: number) => Math.floor((lengthPx - overlapPx) / cellSizePx);
  return { x, y, cellSizePx, overlapPx, width: countCells(widthPx), height: countCells(heightPx) };
};

const assertPositive = (name: string, value: number): void => {
  if (!(value > 0 && value < Infinity)) throw new RangeError(`${name} must be greater than 0, received ${value}`);
};

export const createHitDetector = (options: HitDetectorOptions): HitDetector => {
  const { holeDiameterPx, region, isVideo } = options;
  assertPositive("holeDiameterPx", holeDiameterPx);
  if (region) {
    assertPositive("region.width", region.width);
    assertPositive("region.height", region.height);
  }
  let scene: { size: string; sampling: Sampling; tracker: SceneTracker; confirmer: HitConfirmer } | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  const isInRegion = ({ referencePoint: { x, y } }: DetectedHit): boolean =>
    !region || (x >= region.x && y >= region.y && x <= region.x + region.width && y <= region.y + region.height);

  const findHits = function* (image: RgbaImage): SlicedTask<DetectedHit[]> {
    const size = `${image.width}x${image.height}`;
    if (image.data.length === 0 || image.data.length !== 4 * image.width * image.height) {
      throw new RangeError(`image.data must hold ${size} RGBA pixels, received ${image.data.length} bytes`);
    }
    if (!scene) {
      const sampling = planSampling(image, options);
      const plane = yield* samplePlane(image, sampling);
      const holeDiameter = Math.max(MIN_HOLE_DIAMETER, holeDiameterPx / sampling.cellSizePx);
      const tracker = yield* createSceneTracker(plane, holeDiameter);
      scene = { size, sampling, tracker, confirmer: createHitConfirmer(holeDiameter / 2) };
      return [];
    }
    if (size !== scene.size) throw new RangeError(`image size must be ${scene.size}, received ${size}`);
    const { sampling, tracker, confirmer } = scene;
    const convertToPixels = (x: number, y: number): PixelPoint => ({
      x: sampling.x + sampling.overlapPx / 2 + (x + 0.5) * sampling.cellSizePx,
      y: sampling.y + sampling.overlapPx / 2 + (y + 0.5) * sampling.cellSizePx,
    });
    const plane = yield* samplePlane(image, sampling);
    const holes = yield* tracker.findNewHoles(plane, isVideo ? confirmer.confirmHoles : () => true);
    return holes
      .map(({ x, y }) => {
        const offset = tracker.getOffsetAt({ x, y });
        return { ...convertToPixels(x + offset.x, y + offset.y), referencePoint: convertToPixels(x, y) };
      })
      .filter(isInRegion);
  };

  return {
    processFrame: (image) => {
      const result = queueTail.then(() => runInTimeSlices(findHits(image)));
      queueTail = result.catch(() => {});
      return result;
    },
    hasUnconfirmedHoles: () => scene?.confirmer.hasUnconfirmedHoles() ?? false,
    getViewOffset: () => {
      if (!scene) return { x: 0, y: 0 };
      const { width, height, cellSizePx } = scene.sampling;
      const offset = scene.tracker.getOffsetAt({ x: width / 2, y: height / 2 });
      return { x: offset.x * cellSizePx, y: offset.y * cellSizePx };
    },
  };
};
