import { computeDistance } from "@cloverleaf/core/math";
import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import sharp from "sharp";
import { median, quantile } from "simple-statistics";
import { type LabelledPhoto, readLabelledPhotos } from "../../support/labelled-photos";
import { blendLevels, mapPixels, type RandomSource, selectRandomItem, type Target, type TargetOptions } from "./target";

type Photo = { image: RgbaImage; holes: PixelPoint[]; paperLevel: number };
type HolePatch = { image: RgbaImage; center: PixelPoint; backgroundLevel: number; isOnInk: boolean };

export type PhotoTargetFactory = (options: TargetOptions, random: RandomSource) => Promise<Target>;

/** Every photo is scaled to this hole diameter on loading. */
const SOURCE_DIAMETER_PX = 24;
const PATCH_RADIUS_IN_HOLES = 0.6;

const readLevel = ({ data, width }: RgbaImage, x: number, y: number): number =>
  data[4 * (Math.floor(y) * width + Math.floor(x))] ?? 0;

const readRing = (image: RgbaImage, { x, y }: PixelPoint, radiusPx: number): number[] =>
  Array.from({ length: 25 }, (_, index) =>
    readLevel(image, x + radiusPx * Math.cos(index / 4), y + radiusPx * Math.sin(index / 4)),
  );

const renderGrayImage = async (pipeline: ReturnType<typeof sharp>): Promise<RgbaImage> => {
  const { data, info } = await pipeline.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
  const pixels = new Uint32Array(data).map((level) => 0xff000000 + 0x010101 * level);
  return { data: new Uint8Array(pixels.buffer), width: info.width, height: info.height };
};

const loadPhoto = async (label: LabelledPhoto): Promise<Photo> => {
  const scale = SOURCE_DIAMETER_PX / label.holeDiameterPx;
  const image = await renderGrayImage(sharp(label.filePath).resize(Math.round(scale * label.width)));
  const holes = label.holes.map(({ x, y }) => ({ x: scale * x, y: scale * y }));
  const nearbyLevels = [3, 6, 9].flatMap((radius) => readRing(image, holes[0]!, radius * SOURCE_DIAMETER_PX));
  return { image, holes, paperLevel: quantile(nearbyLevels, 0.9) };
};

/** Returns the holes that have plain paper or plain ink all around them. */
const listHolePatches = ({ image, holes, paperLevel }: Photo): HolePatch[] =>
  holes.flatMap((center) => {
    const ring = readRing(image, center, PATCH_RADIUS_IN_HOLES * SOURCE_DIAMETER_PX);
    const hasNeighbor = holes.some(
      (hole) => hole !== center && computeDistance(hole, center) < 1.3 * SOURCE_DIAMETER_PX,
    );
    if (hasNeighbor || quantile(ring, 0.8) - quantile(ring, 0.2) > 0.15 * paperLevel) return [];
    return { image, center, backgroundLevel: median(ring), isOnInk: median(ring) < 0.55 * paperLevel };
  });

/** Loads one photo of each `shootsoft` card. A target is a crop of one, and its new holes are real ones from any. */
export const loadPhotoTargets = async (dataDirectory: string): Promise<PhotoTargetFactory> => {
  const labels = readLabelledPhotos(dataDirectory).filter(
    ({ source, holes }) => source === "shootsoft" && holes.length > 0,
  );
  const photos: Photo[] = [];
  for (const label of new Map(labels.map((entry) => [entry.targetId, entry])).values()) {
    photos.push(await loadPhoto(label));
  }
  const patches = photos.flatMap(listHolePatches);

  return async ({ holeDiameterPx, ...maxSize }, random) => {
    const { image: source, holes, paperLevel } = selectRandomItem(photos, random);
    const scale = holeDiameterPx / SOURCE_DIAMETER_PX;
    const [fullWidth, fullHeight] = [Math.round(scale * source.width), Math.round(scale * source.height)];
    const [width, height] = [Math.min(maxSize.width, fullWidth), Math.min(maxSize.height, fullHeight)];
    const [left, top] = [(fullWidth - width) >> 1, (fullHeight - height) >> 1];
    const pipeline = sharp(source.data, { raw: { width: source.width, height: source.height, channels: 4 } });
    const image = await renderGrayImage(pipeline.resize(fullWidth, fullHeight).extract({ left, top, width, height }));
    const radiusPx = PATCH_RADIUS_IN_HOLES * holeDiameterPx;
    return {
      image,
      holeDiameterPx,
      holes: holes.map(({ x, y }) => ({ x: scale * x - left, y: scale * y - top })),
      drawHole: (frame, center) => {
        const backgroundLevel = median(readRing(image, center, radiusPx));
        const candidates = patches.filter(({ isOnInk }) => isOnInk === backgroundLevel < 0.55 * paperLevel);
        const patch = selectRandomItem(candidates, random);
        return mapPixels(frame, center, radiusPx, (level, x, y) => {
          const patchLevel = readLevel(patch.image, patch.center.x + x / scale, patch.center.y + y / scale);
          const opacity = 4 * (1 - Math.hypot(x, y) / radiusPx);
          return blendLevels(level, (patchLevel * backgroundLevel) / patch.backgroundLevel, opacity);
        });
      },
    };
  };
};
