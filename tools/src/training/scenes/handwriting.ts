import type { PixelPoint } from "@cloverleaf/core/vision";
import { formatColor, jitterColor, pickBlack, pickColoredInk, pickGray } from "./colors";
import { drawAt, type Painter, pickPoint, repeatAction } from "./painter";

/** Each glyph is a list of strokes; each stroke is a run of digit pairs, the x and y of its control points. */
const GLYPHS = [
  ["40110619586240"],
  ["22404049"],
  ["0230625409091969"],
  ["0150622424765908"],
  ["30050575", "5059"],
  ["601010040453774908"],
  ["50120749765416"],
  ["00707029"],
  ["5110026639066240"],
  ["61200335616159"],
  ["0369", "6309"],
  ["54141859545469"],
  ["06564414072968"],
  ["0404090934545969"],
  ["3839"],
  ["2022", "4042"],
  ["541405673908"],
  ["0904042464"],
  ["3405195834"],
  ["0454", "0757"],
].map((strokes) =>
  strokes.map((stroke) => stroke.match(/../g)!.map(([x, y]) => ({ x: Number(x) / 9, y: Number(y) / 9 }))),
);

const strokeCurve = ({ context }: Painter, points: readonly PixelPoint[]): void => {
  context.beginPath();
  context.moveTo(points[0]!.x, points[0]!.y);
  points.forEach((point, index) => {
    const next = points[index + 1] ?? point;
    context.quadraticCurveTo(point.x, point.y, (point.x + next.x) / 2, (point.y + next.y) / 2);
  });
  context.stroke();
};

const selectPen = ({ context, random }: Painter, maxLineWidth: number): void => {
  const blue = jitterColor(random, [35, 50, 150], 15);
  const color = random.pick([
    pickBlack(random),
    pickBlack(random),
    blue,
    pickGray(random, 70, 150),
    pickColoredInk(random),
  ]);
  context.strokeStyle = formatColor(color, random.uniform(0.7, 1));
  context.lineWidth = random.logUniform(0.04, maxLineWidth);
  context.lineCap = context.lineJoin = "round";
};

export const drawHandwrittenNote = (painter: Painter): void => {
  const { random } = painter;
  const [height, slant, advance] = [random.logUniform(0.5, 2.8), random.uniform(-0.4, 0.1), random.uniform(0.55, 1)];
  drawAt(painter, pickPoint(random), random.normal(0.3), () => {
    selectPen(painter, Math.min(0.4, height * 0.24));
    repeatAction(random.integer(1, 9), (index) => {
      const scribble = [Array.from({ length: 7 }, () => ({ x: random.uniform(0, 0.8), y: random.uniform(0, 1) }))];
      for (const stroke of random.bernoulli(0.15) ? scribble : random.pick(GLYPHS)) {
        const distortPoint = ({ x, y }: PixelPoint): PixelPoint => ({
          x: (index * advance + x + slant * y + random.normal(0.05)) * height,
          y: (y + random.normal(0.05)) * height,
        });
        strokeCurve(painter, stroke.map(distortPoint));
      }
    });
  });
};

/** Circles or ticks the hole at `center`, as shooters do between strings. */
export const drawHoleAnnotation = (painter: Painter, center: PixelPoint): void => {
  const { random } = painter;
  const radius = random.uniform(0.9, 2.5);
  const loop = Array.from({ length: random.integer(8, 11) }, (_, index) => ({
    x: radius * (Math.cos(index * 0.75) + random.normal(0.08)),
    y: radius * (Math.sin(index * 0.75) + random.normal(0.08)),
  }));
  const tick = [random.uniform(-1.2, 0.7), 1, radius + 0.4].map((x) => ({ x, y: random.normal(0.1) }));
  drawAt(painter, center, random.angle(), () => {
    selectPen(painter, 0.25);
    strokeCurve(painter, random.bernoulli(0.5) ? loop : tick);
  });
};
