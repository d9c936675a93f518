import { pickBlack, pickColoredInk, pickPaper } from "./colors";
import { drawLattice, drawShape, drawText, fillRectangle, pickTextStyle, repeatAction } from "./painter";
import { fillSheet, type TargetDesign } from "./target-designs";

const drawCardGame: TargetDesign = (painter) => {
  const { random } = painter;
  const paper = pickPaper(random);
  fillSheet(painter, pickColoredInk(random));
  drawLattice(painter, 7.5, () => {
    const suit = random.pick([..."♠♣♥♦"]);
    const style = pickTextStyle(random, "♠♣".includes(suit) ? [20, 20, 20] : [210, 30, 30], random.uniform(1, 2));
    fillRectangle(painter, [0, 0, 5.5, 7], paper);
    drawText(painter, random.pick([..."AKQJ98"]), { x: -2, y: -2.7 }, style);
    repeatAction(4, (index) =>
      drawText(painter, suit, { x: (index % 2) * 2.4 - 1.2, y: index < 2 ? -1.2 : 1.8 }, style),
    );
  });
  return { paper };
};

const drawShapeDrill: TargetDesign = (painter) => {
  const { random } = painter;
  const [paper, spacing] = [fillSheet(painter), random.uniform(4, 8)];
  drawLattice(painter, spacing, (index) => {
    const shape = random.pick(["triangle", "hexagon"] as const);
    drawShape(painter, shape, spacing * 0.45, pickColoredInk(random));
    drawShape(painter, shape, spacing * 0.45, pickBlack(random), 0.12);
    drawText(
      painter,
      String(index % 10),
      { x: 0, y: 0 },
      pickTextStyle(random, random.pick([paper, pickBlack(random)])),
    );
  });
  return { paper };
};

/** Designs kept out of training, to measure generalisation when choosing between models. */
export const VALIDATION_DESIGNS: readonly TargetDesign[] = [drawCardGame, drawShapeDrill];
