import { type Color, formatColor, mixColors, pickBlack, pickCardboard, pickColoredInk, pickGray } from "./colors";
import { drawAt, drawShape, fillRectangle, type Painter, pickPoint, repeatAction } from "./painter";

type Attachment = (painter: Painter, paper: Color, backer: Color) => void;

const enableShadow = ({ context, random }: Painter, distancePx: number): void => {
  context.shadowColor = formatColor([0, 0, 0], random.uniform(0.15, 0.6));
  context.shadowBlur = distancePx * 1.5;
  context.shadowOffsetX = random.normal(distancePx);
  context.shadowOffsetY = random.normal(distancePx);
};

const drawStaple: Attachment = (painter) => {
  const { random } = painter;
  const [length, width] = [random.uniform(1, 2.3), random.uniform(0.07, 0.2)];
  for (const side of [-1, 1])
    fillRectangle(painter, [(side * length) / 2, 0, width * 1.3, width * 1.3], pickBlack(random), 0.7);
  enableShadow(painter, 1);
  fillRectangle(painter, [0, 0, length, width], pickGray(random, 60, 220));
};

const drawPaster: Attachment = (painter, paper) => {
  const { random } = painter;
  const color = random.pick([paper, pickBlack(random), pickCardboard(random), pickColoredInk(random)]);
  enableShadow(painter, 0.5);
  drawShape(painter, random.pick(["circle", "square"]), random.uniform(0.9, 2), color);
};

const drawTape: Attachment = (painter, paper) => {
  const { random } = painter;
  const color = mixColors(paper, random.pick([pickCardboard(random), pickColoredInk(random)]), random.uniform(0.3, 1));
  fillRectangle(painter, [0, 0, random.uniform(3, 8), random.uniform(2, 3.5)], color, random.uniform(0.3, 1));
};

const drawThumbtack: Attachment = (painter) => {
  const { context, random } = painter;
  const radius = random.uniform(0.55, 1);
  enableShadow(painter, 2.5);
  drawShape(painter, "circle", radius, random.bernoulli(0.7) ? pickColoredInk(random) : pickGray(random, 130, 240));
  context.shadowColor = "transparent";
  drawAt(painter, pickPoint(random, radius * 0.4), 0, () =>
    drawShape(painter, "circle", radius * 0.18, [250, 250, 250]),
  );
};

const drawBinderHole: Attachment = (painter, _paper, backer) => {
  const { context, random } = painter;
  const radius = random.uniform(0.35, 0.7);
  drawShape(painter, "circle", radius, mixColors(backer, [0, 0, 0], random.uniform(0.1, 0.5)));
  context.clip();
  drawAt(painter, pickPoint(random, 0.15), 0, () => drawShape(painter, "circle", radius, backer));
};

const drawSpecks: Attachment = (painter) => {
  const { context, random } = painter;
  const color = pickGray(random, 20, 240);
  repeatAction(random.integer(1, 8), () =>
    drawAt(painter, pickPoint(random, 2.5), random.angle(), () => {
      context.scale(1, random.uniform(0.3, 1));
      drawShape(painter, random.pick(["circle", "diamond"]), random.logUniform(0.04, 0.2), color);
    }),
  );
};

const drawSmudge: Attachment = ({ context, random }) => {
  const color = random.bernoulli(0.7) ? pickBlack(random) : pickCardboard(random);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, formatColor(color, random.uniform(0.08, 0.4)));
  gradient.addColorStop(1, formatColor(color, 0));
  context.scale(random.logUniform(0.4, 2.5), random.logUniform(0.3, 1.5));
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
};

const drawNail: Attachment = (painter) => {
  const { random } = painter;
  const [length, width] = [random.uniform(1, 3.5), random.uniform(0.2, 0.6)];
  enableShadow(painter, 2);
  fillRectangle(painter, [length / 2, 0, length, width], pickGray(random, 20, 120));
  fillRectangle(painter, [length / 2, 0, length * 0.9, width / 4], pickGray(random, 120, 240));
  drawShape(painter, "circle", width, pickGray(random, 30, 150));
};

const ATTACHMENTS = [
  drawNail,
  drawStaple,
  drawStaple,
  drawPaster,
  drawTape,
  drawThumbtack,
  drawBinderHole,
  drawBinderHole,
  drawSpecks,
  drawSmudge,
];

/** Scatters fasteners, patches and dirt. */
export const drawAttachments = (painter: Painter, paper: Color, backer: Color): void => {
  const { random } = painter;
  repeatAction(random.integer(0, 9), () =>
    drawAt(painter, pickPoint(random), random.angle(), () => random.pick(ATTACHMENTS)(painter, paper, backer)),
  );
};
