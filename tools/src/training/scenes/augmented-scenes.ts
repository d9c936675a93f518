import { createCanvas, ImageData } from "@napi-rs/canvas";
import type { Random } from "../random";
import { captureScene, drawLighting } from "./camera";
import { formatColor, pickColoredInk } from "./colors";
import { SHEET_EXTENT } from "./painter";
import type { EncodedScene, Scene } from "./scene";
import { createScenePainter, readImage } from "./synthetic-scenes";
import { drawSurface } from "./textures";

/** Returns a generator of crops of `photo` with new geometry, colours and lighting. */
export const createPhotoAugmenter = ({
  image,
  holes,
  holeDiameterPx,
}: Scene): ((random: Random) => Promise<EncodedScene>) => {
  const photoCanvas = createCanvas(image.width, image.height);
  photoCanvas
    .getContext("2d")
    .putImageData(new ImageData(new Uint8ClampedArray(image.data), image.width, image.height), 0, 0);
  return (random) => {
    const painter = createScenePainter(random, 0.25);
    const { context } = painter;
    const center = random.bernoulli(0.5)
      ? random.pick(holes)
      : { x: image.width * random.uniform(0.15, 0.85), y: image.height * random.uniform(0.15, 0.85) };
    drawSurface(painter, [90, 90, 90], true);
    context.save();
    context.scale(1.15 / holeDiameterPx, 1.15 / holeDiameterPx);
    context.translate(-center.x, -center.y);
    const { a, b, c, d, e, f } = context.getTransform();
    const hueRotation = random.bernoulli(0.5) ? 0 : random.integer(0, 360);
    context.filter = `hue-rotate(${hueRotation}deg) saturate(${random.integer(30, 140)}%) brightness(${random.integer(100, 130)}%)`;
    context.imageSmoothingQuality = "medium";
    context.drawImage(photoCanvas, 0, 0);
    context.restore();
    if (random.bernoulli(0.15)) {
      // Screening a colour over the photo turns its black print into coloured print.
      context.globalCompositeOperation = "screen";
      context.fillStyle = formatColor(pickColoredInk(random), random.uniform(0.2, 0.6));
      context.fillRect(-SHEET_EXTENT, -SHEET_EXTENT, 2 * SHEET_EXTENT, 2 * SHEET_EXTENT);
    } else if (random.bernoulli(0.3)) drawLighting(painter);
    const scene = {
      image: readImage(painter),
      holeDiameterPx: holeDiameterPx * Math.sqrt(a * d - b * c) * random.logUniform(0.7, 1.25),
      holes: holes.map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
    };
    return captureScene(random, scene, random.bernoulli(0.5));
  };
};
