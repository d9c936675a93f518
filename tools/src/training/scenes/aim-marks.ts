import { type Color, mixColors, pickColoredInk } from "./colors";
import {
  drawCross,
  drawGrid,
  drawShape,
  drawText,
  type Painter,
  pickTextStyle,
  repeatAction,
  type Shape,
} from "./painter";

type BullColors = { ink: Color; innerRing: Color };

/** Draws numbered scoring rings around a solid bull of about `bullRadius`. */
export const drawScoringBull = (painter: Painter, bullRadius: number, { ink, innerRing }: BullColors): void => {
  const { random } = painter;
  const spacing = Math.min(bullRadius, random.logUniform(0.5, 3.5));
  const solidRingCount = Math.round(bullRadius / spacing);
  const lineWidth = Math.min(spacing / 6, random.logUniform(0.025, 0.16));
  const textStyle = pickTextStyle(random, ink, Math.min(1.8, spacing * random.uniform(0.35, 0.85)));
  const axisCount = random.pick([0, 2, 4, 4, 4]);
  drawShape(painter, "circle", solidRingCount * spacing, ink);
  repeatAction(solidRingCount + random.integer(1, 7), (index) => {
    const color = index < solidRingCount ? innerRing : ink;
    if (index + 1 !== solidRingCount) drawShape(painter, "circle", (index + 1) * spacing, color, lineWidth);
    const text = String(random.pick([1, 2, 3, 4, 5, 6, 6, 7, 8, 8, 9, 9, 10]));
    repeatAction(index === 0 ? 0 : axisCount, (axis) => {
      const offset = (index + 0.5) * spacing * (axis % 2 === 0 ? 1 : -1);
      drawText(painter, text, axis < 2 ? { x: offset, y: 0 } : { x: 0, y: offset }, { ...textStyle, color });
    });
  });
  random.pick([
    () => drawShape(painter, "circle", spacing * random.uniform(0.25, 0.55), innerRing, lineWidth),
    () => drawShape(painter, "circle", random.logUniform(0.05, 0.5), innerRing),
    () => drawShape(painter, "circle", spacing * random.pick([0.5, 1]), pickColoredInk(random)),
    () => drawText(painter, random.pick(["X", "10", "+"]), { x: 0, y: 0 }, { ...textStyle, color: innerRing }),
  ])();
};

/** Returns a function that draws the same random aiming mark at each call: nested shapes, a grid, a cross and a dot. */
export const createAimMark = (painter: Painter, radius: number, ink: Color, paper: Color): (() => void) => {
  const { random } = painter;
  const pickShape = (): Shape => random.pick(["circle", "circle", "circle", "square", "diamond", "diamond"]);
  const mainShape = pickShape();
  const accent = random.bernoulli(0.6) ? ink : pickColoredInk(random);
  const layers: (() => void)[] = [];
  const addShape = (shapeRadius: number, color: Color, lineWidth = 0): void => {
    const shape = random.bernoulli(0.8) ? mainShape : pickShape();
    layers.push(() => drawShape(painter, shape, shapeRadius, color, lineWidth));
  };
  const thinWidth = random.logUniform(0.025, 0.14);
  const fillProbability = random.pick([0, 0, 0.4, 1]);
  let isOnInk = false;
  for (
    let layerRadius = radius;
    layerRadius > 0.3;
    layerRadius -= Math.max(0.25, radius * random.uniform(0.15, 0.55))
  ) {
    if (random.bernoulli(fillProbability)) {
      isOnInk = !isOnInk;
      addShape(
        layerRadius,
        isOnInk ? mixColors(random.pick([ink, accent]), paper, random.pick([0, 0, 0, 0.6])) : paper,
      );
    } else {
      const lineWidth = random.bernoulli(0.65) ? thinWidth : Math.min(layerRadius * 0.6, random.uniform(0.1, 0.5));
      addShape(layerRadius, isOnInk ? paper : ink, lineWidth);
    }
  }
  const centerColor = isOnInk ? paper : accent;
  if (random.bernoulli(0.25)) {
    const [spacing, color] = [random.logUniform(0.6, 1.8), mixColors(ink, paper, random.uniform(0, 0.7))];
    layers[random.bernoulli(0.5) ? "push" : "unshift"](() => drawGrid(painter, radius * 1.2, spacing, color, 0.04));
  }
  if (random.bernoulli(0.35)) {
    const [armLength, lineWidth] = [random.logUniform(0.3, radius * 1.4), random.logUniform(0.025, 0.25)];
    layers.push(() => drawCross(painter, armLength, centerColor, lineWidth));
  }
  if (random.bernoulli(0.35)) addShape(random.uniform(0.25, 0.65), centerColor, random.logUniform(0.03, 0.25));
  if (random.bernoulli(0.65)) addShape(random.logUniform(0.06, 0.6), centerColor);
  return () => layers.forEach((drawLayer) => drawLayer());
};
