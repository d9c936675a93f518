import type { Random } from "../random";
import { drawAttachments } from "./attachments";
import { captureScene, drawLighting } from "./camera";
import { type Color, formatColor, mixColors, pickBacker, pickGray } from "./colors";
import { drawAt, fillRectangle, type Painter, pickPoint, repeatAction, SCENE_SIZE } from "./painter";
import type { EncodedScene } from "./scene";
import { createScenePainter, readImage } from "./synthetic-scenes";
import { drawNoise, drawSurface } from "./textures";

/** Draws a seam, a zip or a screw thread. */
const drawRibbedStrip = (painter: Painter, color: Color): void => {
  const { context, random } = painter;
  const [spacing, width, curvature] = [random.uniform(0.12, 0.4), random.uniform(0.3, 1.3), random.normal(0.015)];
  repeatAction(random.integer(10, 60), () => {
    context.translate(spacing, 0);
    context.rotate(curvature);
    drawAt(painter, pickPoint(random, 0.05), random.normal(0.2), () => {
      fillRectangle(painter, [0, 0, spacing * 0.35, width], color, random.uniform(0.2, 0.9));
      fillRectangle(painter, [0, width * random.uniform(0.3, 0.7), spacing, 0.12], color, random.uniform(0, 1));
    });
  });
};

/** Draws a cable, a key ring or a stem, with a broken highlight. */
const drawGlossyCurve = ({ context, random }: Painter, color: Color): void => {
  const [radius, width] = [random.logUniform(0.9, 7), random.uniform(0.15, 0.7)];
  const [aspect, sweep] = [random.uniform(0.5, 1), random.uniform(2, 6)];
  for (const [strokeColor, lineWidth] of [
    [pickGray(random, 5, 110), width],
    [color, width / 4],
  ] as const) {
    context.beginPath();
    context.ellipse(0, lineWidth / 3, radius, radius * aspect, 0, 0, sweep);
    context.strokeStyle = formatColor(strokeColor);
    context.lineWidth = lineWidth;
    context.stroke();
    context.setLineDash(Array.from({ length: 6 }, () => random.logUniform(0.1, 1.5)));
  }
};

/** Draws what surrounds a sheet in a photo. It has no holes, so every detection in it is a hard negative. */
export const generateBackgroundScene = (random: Random): Promise<EncodedScene> => {
  const painter = createScenePainter(random, 0.42);
  const surface = pickBacker(random);
  drawSurface(painter, surface, false);
  repeatAction(random.pick([0, 6, 20]), () => {
    const color = mixColors(surface, pickGray(random, 60, 255), random.uniform(0.4, 1));
    drawAt(painter, pickPoint(random), random.angle(), () =>
      random.pick([drawRibbedStrip, drawGlossyCurve])(painter, color),
    );
  });
  drawAttachments(painter, surface, pickBacker(random));
  drawNoise(painter, random.logUniform(0.03, 0.3), random.logUniform(0.08, 0.8));
  drawLighting(painter);
  return captureScene(
    random,
    { image: readImage(painter), holeDiameterPx: painter.size / SCENE_SIZE, holes: [] },
    false,
  );
};
