import type { PixelPoint } from "@cloverleaf/core/vision";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Random } from "../random";
import { type Color, formatColor } from "./colors";

/** Draws in sheet coordinates, whose unit is one bullet diameter and whose origin is the centre of the scene. */
export type Painter = { context: SKRSContext2D; random: Random };

/** The side of a scene in bullet diameters. */
export const SCENE_SIZE = 22;

/** Half the side of the printed area, which covers the scene at any rotation. */
export const SHEET_EXTENT = 19;

export const FONT_FAMILIES = ["DejaVu Sans", "DejaVu Serif", "Liberation Sans", "Liberation Serif", "Liberation Mono"];

export type Shape = "circle" | "square" | "diamond" | "triangle" | "hexagon";

const POLYGONS = { square: [4, 0.5], diamond: [4, 0], triangle: [3, 0.75], hexagon: [6, 0] } as const;

export const repeatAction = (count: number, action: (index: number) => void): void => {
  for (let index = 0; index < count; index++) action(index);
};

export const pickPoint = (random: Random, extent = SCENE_SIZE / 2): PixelPoint => ({
  x: random.uniform(-extent, extent),
  y: random.uniform(-extent, extent),
});

export const drawAt = ({ context }: Painter, { x, y }: PixelPoint, angle: number, draw: () => void): void => {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  draw();
  context.restore();
};

/** Calls `draw` at each node of a randomly shifted square lattice. */
export const drawLattice = (painter: Painter, spacing: number, draw: (index: number) => void): void => {
  const shift = pickPoint(painter.random, spacing / 2);
  const sideCount = Math.ceil((2 * SHEET_EXTENT) / spacing);
  repeatAction(sideCount ** 2, (index) => {
    const x = shift.x + ((index % sideCount) - (sideCount - 1) / 2) * spacing;
    const y = shift.y + (Math.floor(index / sideCount) - (sideCount - 1) / 2) * spacing;
    drawAt(painter, { x, y }, 0, () => draw(index));
  });
};

/** Fills `shape` around the origin, or outlines it when `lineWidth` is positive. */
export const drawShape = ({ context }: Painter, shape: Shape, radius: number, color: Color, lineWidth = 0): void => {
  context.beginPath();
  if (shape === "circle") context.arc(0, 0, radius, 0, 2 * Math.PI);
  else {
    const [sideCount, phase] = POLYGONS[shape];
    repeatAction(sideCount, (index) => {
      const angle = (2 * Math.PI * (index + phase)) / sideCount;
      context[index === 0 ? "moveTo" : "lineTo"](radius * Math.cos(angle), radius * Math.sin(angle));
    });
  }
  context.closePath();
  context.fillStyle = context.strokeStyle = formatColor(color);
  if (lineWidth === 0) return context.fill();
  context.lineWidth = lineWidth;
  context.stroke();
};

export const fillRectangle = (
  { context }: Painter,
  [centerX, centerY, width, height]: readonly [number, number, number, number],
  color: Color,
  alpha = 1,
): void => {
  context.fillStyle = formatColor(color, alpha);
  context.fillRect(centerX - width / 2, centerY - height / 2, width, height);
};

export const drawCross = (painter: Painter, radius: number, color: Color, lineWidth: number): void => {
  fillRectangle(painter, [0, 0, 2 * radius, lineWidth], color);
  fillRectangle(painter, [0, 0, lineWidth, 2 * radius], color);
};

export const drawGrid = (painter: Painter, extent: number, spacing: number, color: Color, lineWidth: number): void => {
  const lineCount = Math.floor(extent / spacing);
  for (let index = -lineCount; index <= lineCount; index++) {
    fillRectangle(painter, [index * spacing, 0, lineWidth, 2 * extent], color);
    fillRectangle(painter, [0, index * spacing, 2 * extent, lineWidth], color);
  }
};

const FONT_SIZE_PX = 40;

type TextStyle = { font: string; size: number; color: Color };

export const pickTextStyle = (random: Random, color: Color, size = random.logUniform(0.35, 2)): TextStyle => {
  const family = random.bernoulli(0.4) ? "Liberation Sans" : random.pick(FONT_FAMILIES);
  return { font: `${random.pick(["", "", "bold", "bold", "italic"])} ${FONT_SIZE_PX}px "${family}"`, size, color };
};

export const drawText = ({ context }: Painter, text: string, { x, y }: PixelPoint, style: TextStyle): void => {
  context.save();
  context.translate(x, y);
  context.scale(style.size / FONT_SIZE_PX, style.size / FONT_SIZE_PX);
  context.font = style.font.trim();
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.fillStyle = formatColor(style.color);
  context.fillText(text, 0, 0);
  context.restore();
};
