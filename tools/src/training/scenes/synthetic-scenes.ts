import { computeDistance } from "@cloverleaf/core/math";
import type { PixelPoint, RgbaImage } from "@cloverleaf/core/vision";
import { createCanvas } from "@napi-rs/canvas";
import type { Random } from "../random";
import { drawAttachments } from "./attachments";
import { captureScene, drawLighting } from "./camera";
import { pickBacker } from "./colors";
import { drawHandwrittenNote, drawHoleAnnotation } from "./handwriting";
import { type HoleCutout, pasteHoleCutout } from "./hole-cutouts";
import { cutBridge, drawHole, drawSplatter } from "./hole-renderer";
import { pickHoleStyle } from "./hole-shapes";
import { type Painter, pickPoint, repeatAction, SCENE_SIZE, SHEET_EXTENT } from "./painter";
import { drawPrintedClutter } from "./printed-clutter";
import type { EncodedScene } from "./scene";
import { SheetRaster } from "./sheet-raster";
import type { TargetDesign } from "./target-designs";
import { drawNoise, drawSurface } from "./textures";

type ScenePainter = Painter & { size: number };

/** `cutoutFraction` of the single holes are taken from `cutouts`; all others are drawn. */
type SceneContents = { designs: readonly TargetDesign[]; cutouts?: readonly HoleCutout[]; cutoutFraction?: number };

/** Returns a painter on a new canvas that views the sheet at a random resolution, rotation and tilt. */
export const createScenePainter = (random: Random, maxForeshortening: number): ScenePainter => {
  const size = Math.round(SCENE_SIZE * random.uniform(16, 26));
  const context = createCanvas(size, size).getContext("2d");
  const [tiltAngle, aspect] = [random.angle(), Math.sqrt(1 - maxForeshortening * random.uniform(0, 1) ** 2)];
  context.translate(size / 2, size / 2);
  context.rotate(tiltAngle);
  context.scale(size / SCENE_SIZE / aspect, (size / SCENE_SIZE) * aspect);
  context.rotate((random.bernoulli(0.6) ? random.normal(0.025) : random.angle()) - tiltAngle);
  return { context, random, size };
};

export const readImage = ({ context, size }: ScenePainter): RgbaImage => ({
  data: new Uint8Array(context.getImageData(0, 0, size, size).data),
  width: size,
  height: size,
});

/** Returns single holes and tight groups, above and to the left of `sheetCorner`. */
const pickHolePositions = (random: Random, sheetCorner: PixelPoint): PixelPoint[] => {
  const positions: PixelPoint[] = [];
  const groupingProbability = random.uniform(0, 0.4);
  repeatAction(random.integer(20, 46), () => {
    const anchor =
      positions.length > 0 && random.bernoulli(groupingProbability) ? random.pick(positions.slice(-2)) : null;
    const [angle, distance] = [random.angle(), random.uniform(0.55, 1.4)];
    const position = anchor
      ? { x: anchor.x + distance * Math.cos(angle), y: anchor.y + distance * Math.sin(angle) }
      : pickPoint(random);
    const isOnSheet = position.x < sheetCorner.x - 0.2 && position.y < sheetCorner.y - 0.2;
    if (isOnSheet && positions.every((other) => computeDistance(other, position) >= 0.55)) positions.push(position);
  });
  return positions;
};

const drawHoles = (
  raster: SheetRaster,
  random: Random,
  positions: readonly PixelPoint[],
  { cutouts, cutoutFraction = 0 }: SceneContents,
): void => {
  const groupStyle = pickHoleStyle(random);
  for (const position of positions) drawSplatter(raster, random, position, groupStyle);
  for (const position of positions) {
    const neighbors = positions.filter((other) => other !== position && computeDistance(other, position) < 1.05);
    if (neighbors.length === 0 && cutouts && random.bernoulli(cutoutFraction))
      pasteHoleCutout(raster, random, position, cutouts);
    else drawHole(raster, random, position, neighbors.length > 0 ? groupStyle : pickHoleStyle(random));
    for (const neighbor of neighbors) {
      if (random.bernoulli(1.1 - computeDistance(neighbor, position))) cutBridge(raster, random, position, neighbor);
    }
  }
};

/** Draws one of `designs`, shoots it and photographs or scans it. The stated diameter is off by up to a third. */
export const generateScene = (random: Random, contents: SceneContents): Promise<EncodedScene> => {
  const isScan = random.bernoulli(0.3);
  const painter = createScenePainter(random, isScan ? 0 : 0.42);
  const { context, size } = painter;
  const backer = pickBacker(random);
  const isEdgeVisible = random.bernoulli(0.25);
  drawSurface(painter, backer, isScan || (!isEdgeVisible && random.bernoulli(0.6)));
  const backerData = context.getImageData(0, 0, size, size).data;

  const pickEdge = (): number => (isEdgeVisible ? random.uniform(2, 11) : 2 * SHEET_EXTENT);
  const sheetCorner = { x: pickEdge(), y: pickEdge() };
  const positions = pickHolePositions(random, sheetCorner);
  context.save();
  context.beginPath();
  context.rect(sheetCorner.x - 4 * SHEET_EXTENT, sheetCorner.y - 4 * SHEET_EXTENT, 4 * SHEET_EXTENT, 4 * SHEET_EXTENT);
  context.clip();
  const material = random.pick(contents.designs)(painter);
  drawPrintedClutter(painter, material.paper);
  repeatAction(random.integer(0, 6), () => drawHandwrittenNote(painter));
  for (const position of positions) if (random.bernoulli(0.04)) drawHoleAnnotation(painter, position);
  if (random.bernoulli(0.3)) drawNoise(painter, random.logUniform(0.03, 0.14), random.logUniform(0.06, 0.2));
  context.restore();
  drawAttachments(painter, material.paper, backer);

  const sheetImage = context.getImageData(0, 0, size, size);
  const { a, b, c, d } = context.getTransform();
  const raster = new SheetRaster(sheetImage.data, size, { a, b, c, d }, material, random.angle());
  drawHoles(raster, random, positions, contents);
  raster.revealBacker(random, backerData);
  context.putImageData(sheetImage, 0, 0);
  if (!isScan) drawLighting(painter);

  const image = readImage(painter);
  const holeDiameterPx = raster.holeDiameterPx * random.logUniform(0.8, 1.3) * random.logUniform(0.88, 1.13);
  return captureScene(
    random,
    { image, holeDiameterPx, holes: positions.map((position) => raster.projectPoint(position)) },
    isScan,
  );
};
