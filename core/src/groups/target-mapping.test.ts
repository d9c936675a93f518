import fc from "fast-check";
import { computeDistance } from "../math";
import { createTargetMapping } from ".";

const IMAGE = { widthPx: 2000, heightPx: 1000 };
const SCALE = { start: { x: 0.1, y: 0.1 }, end: { x: 0.25, y: 0.5 }, lengthIn: 5 };
const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
const mapSheet = (corners) =>
  createTargetMapping({ ...IMAGE, scale: SCALE, sheet: { corners, widthIn: 8, heightIn: 10 } });
const createPoints = (coordinates) => coordinates.map(([x, y]) => ({ x, y }));

test("scales both axes of a non-square image alike, with y up", () => {
  const { mapping } = createTargetMapping({ ...IMAGE, scale: SCALE });
  expect(mapping.convertToTarget({ x: 0.5, y: 0.2 })).toEqual(matchPoint({ x: 10, y: 8 }));
  expect(computeDistance(mapping.convertToTarget(SCALE.start), mapping.convertToTarget(SCALE.end))).toBeCloseTo(5);
  expect(mapping.computeHoleDiameterPx(0.308)).toBeCloseTo(30.8);
});

test.each([0, 5, 90, 180, 237])("level marks undo a rotation of the photo by %d°", (rollDeg) => {
  const roll = (rollDeg * Math.PI) / 180;
  const projectPoint = (rightIn, upIn) => ({
    x: 0.5 + (80 * (rightIn * Math.cos(roll) + upIn * Math.sin(roll))) / IMAGE.widthPx,
    y: 0.5 + (80 * (rightIn * Math.sin(roll) - upIn * Math.cos(roll))) / IMAGE.heightPx,
  });
  const scale = { start: projectPoint(-3, 1), end: projectPoint(2, 1), lengthIn: 5, isLevel: true };
  const { mapping } = createTargetMapping({ ...IMAGE, scale });
  const [aimPoint, hole] = [projectPoint(0, 0), projectPoint(0.5, -2)].map(mapping.convertToTarget);
  expect({ x: hole.x - aimPoint.x, y: hole.y - aimPoint.y }).toEqual(matchPoint({ x: 0.5, y: -2 }));
  expect(mapping.computeHoleDiameterPx(0.25)).toBeCloseTo(20);
});

test("undoes the projection of a pinhole camera at any yaw and roll", () => {
  const inches = fc.integer({ min: 0, max: 8 });
  const property = fc.property(
    fc.integer({ min: -55, max: 55 }),
    fc.integer({ min: 0, max: 359 }),
    inches,
    inches,
    (yawDeg, rollDeg, x, y) => {
      const [yaw, roll] = [(yawDeg * Math.PI) / 180, (rollDeg * Math.PI) / 180];
      // The sheet's centre is 30 in from a lens with a focal length of 2,100 px.
      const projectPoint = (point) => {
        const pxPerInch = 2100 / (30 + (point.x - 4) * Math.sin(yaw));
        const [rightPx, downPx] = [(point.x - 4) * Math.cos(yaw) * pxPerInch, (5 - point.y) * pxPerInch];
        return {
          x: 0.5 + (rightPx * Math.cos(roll) - downPx * Math.sin(roll)) / IMAGE.widthPx,
          y: 0.5 + (rightPx * Math.sin(roll) + downPx * Math.cos(roll)) / IMAGE.heightPx,
        };
      };
      const { mapping } = mapSheet(
        createPoints([
          [0, 10],
          [8, 10],
          [8, 0],
          [0, 0],
        ]).map(projectPoint),
      );
      expect(mapping.convertToTarget(projectPoint({ x, y }))).toEqual(matchPoint({ x, y }));
      expect(mapping.convertToImage({ x, y })).toEqual(matchPoint(projectPoint({ x, y })));
      expect(mapping.computeHoleDiameterPx(0.3)).toBeCloseTo(21 * Math.sqrt(Math.cos(yaw)));
    },
  );
  fc.assert(property, { seed: 4 });
});

test.each([
  ["corners-crossed", [0.1, 0.9, 0.1, 0.9], [0.1, 0.1, 0.9, 0.9]],
  ["corners-crossed", [0.9, 0.1, 0.1, 0.9], [0.1, 0.1, 0.9, 0.9]],
  ["corners-crossed", [0.1, 0.9, 0.35, 0.1], [0.1, 0.1, 0.35, 0.9]],
  ["corners-degenerate", [0.1, 0.1, 0.9, 0.1], [0.1, 0.1, 0.9, 0.9]],
  ["corners-degenerate", [0.1, 0.5, 0.9, 0.5], [0.1, 0.1, 0.1, 0.9]],
  ["perspective-too-steep", [0.45, 0.55, 0.9, 0.1], [0.4, 0.4, 0.9, 0.9]],
])("reports %s for corners at x %j and y %j", (failure, xs, ys) => {
  expect(mapSheet(xs.map((x, index) => ({ x, y: ys[index] })))).toEqual({ mapping: null, failure });
});

test("refuses a missing or zero-length scale", () => {
  expect(createTargetMapping(IMAGE).failure).toBe("no-scale");
  expect(createTargetMapping({ ...IMAGE, scale: { ...SCALE, lengthIn: 0 } }).failure).toBe("no-scale");
  expect(createTargetMapping({ ...IMAGE, scale: { ...SCALE, end: SCALE.start } }).failure).toBe("marks-too-close");
});
