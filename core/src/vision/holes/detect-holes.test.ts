import fc from "fast-check";
import { CancellationError } from "../../scheduling";
import { detectHoles, MIN_HOLE_DIAMETER_PX } from "./detect-holes";

/** Sheet coordinates are in hole diameters. */
const SHEET_SIZE = 14;
const BULL = { x: 9.5, y: 9.5, radius: 3.6 };
const PRINTED_RING = { x: 10.5, y: 2.5 };
const HOLES = [
  { x: 2.3, y: 2.6 },
  { x: 6, y: 4 },
  { x: 2.5, y: 7.2 },
  { x: 3.3, y: 7.6 },
  { x: 9.8, y: 9.1 },
  { x: 6.9, y: 11.9 },
];

const getPrintLevel = (x, y) => {
  const bullDistance = Math.hypot(x - BULL.x, y - BULL.y);
  if (bullDistance < BULL.radius) return Math.abs(bullDistance - 2) < 0.04 ? 235 : 35;
  const isRing = Math.abs(Math.hypot(x - PRINTED_RING.x, y - PRINTED_RING.y) - 0.45) < 0.06;
  return isRing || x % 4 < 0.08 || y % 4 < 0.08 ? 35 : 235;
};

/** A hole is a ragged opening inside a mottled grey ring, with radial cracks that show the white of the paper. */
const drawHole = (level, offsetX, offsetY, phase) => {
  const [radius, angle] = [Math.hypot(offsetX, offsetY), Math.atan2(offsetY, offsetX) + phase];
  if (radius > 0.62) return level;
  if (radius < 0.26 + 0.04 * Math.sin(3 * angle) + 0.04 * Math.sin(7 * angle)) return 15;
  if (Math.sin(7 * angle + Math.sin(2 * angle)) > 0.4 + radius) return 205;
  return radius < 0.5 ? 0.3 * level + 40 + 15 * Math.sin(5 * angle) : level;
};

const getTornLevel = (x, y) =>
  HOLES.reduce(
    (level, hole) => (Math.abs(x - hole.x) < 1 ? drawHole(level, x - hole.x, y - hole.y, hole.x) : level),
    getPrintLevel(x, y),
  );

const drawSheet = (holeDiameterPx, { byteOffset = 0, getLevel = getTornLevel } = {}) => {
  const size = SHEET_SIZE * holeDiameterPx;
  const data = new Uint8Array(byteOffset + size * size * 4).fill(255).subarray(byteOffset);
  for (let index = 0; index < size * size; index++) {
    const [x, y] = [(index % size) + 0.5, Math.floor(index / size) + 0.5];
    data.fill(getLevel(x / holeDiameterPx, y / holeDiameterPx), index * 4, index * 4 + 3);
  }
  return { data, width: size, height: size };
};

test.each([
  [24, 24],
  [14, 14],
  [50, 50],
  [24, 20],
  [24, 30],
])("finds single and touching %d px holes, but no print, when told %d px", async (trueDiameterPx, holeDiameterPx) => {
  const detections = await detectHoles(drawSheet(trueDiameterPx), { holeDiameterPx });
  expect(detections).toHaveLength(HOLES.length);
  for (const hole of HOLES) {
    const errors = detections.map(({ x, y }) => Math.hypot(x / trueDiameterPx - hole.x, y / trueDiameterPx - hole.y));
    expect(Math.min(...errors)).toBeLessThan(0.2);
  }
  const confidences = detections.map(({ confidence }) => confidence);
  expect(confidences).toEqual([...confidences].sort((first, second) => second - first));
});

test("takes a perfect disc for a hole only on a sheet without torn holes", async () => {
  const isInDisc = (x, y, radius) => Math.hypot(x - 2, y - 10.5) < radius;
  const findDiscs = async (getBaseLevel) => {
    const image = drawSheet(20, { getLevel: (x, y) => (isInDisc(x, y, 0.5) ? 20 : getBaseLevel(x, y)) });
    return (await detectHoles(image, { holeDiameterPx: 20 })).map(({ x, y }) => isInDisc(x / 20, y / 20, 0.1));
  };
  expect(await findDiscs(getPrintLevel)).toEqual([true]);
  expect(await findDiscs(getTornLevel)).not.toContain(true);
});

test("reads pixel data at an unaligned offset and leaves it unchanged", async () => {
  const [aligned, unaligned] = [drawSheet(14), drawSheet(14, { byteOffset: 1 })];
  expect(await detectHoles(unaligned, { holeDiameterPx: 14 })).toEqual(
    await detectHoles(aligned, { holeDiameterPx: 14 }),
  );
  expect(aligned.data.every((value, index) => value === unaligned.data[index])).toBe(true);
});

test("invents no holes on blank paper, even when some are expected", async () => {
  const image = { data: new Uint8Array(200 * 200 * 4).fill(240), width: 200, height: 200 };
  expect(await detectHoles(image, { holeDiameterPx: 20, expectedHoleCount: 5 })).toEqual([]);
});

test("keeps every detection inside an image of any shape", () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: 1, max: 40 }),
      fc.double({ min: MIN_HOLE_DIAMETER_PX, max: 200, noNaN: true }),
      fc.uint8Array({ minLength: 1, maxLength: 997, size: "max" }),
      async (width, height, holeDiameterPx, bytes) => {
        const data = Uint8Array.from({ length: width * height * 4 }, (_, index) => bytes[index % bytes.length]);
        const detections = await detectHoles({ data, width, height }, { holeDiameterPx, expectedHoleCount: 9 });
        const isValid = ({ x, y, confidence }) =>
          x >= 0 && x <= width && y >= 0 && y <= height && confidence > 0 && confidence <= 1;
        expect(detections.filter(isValid)).toEqual(detections);
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test.each([0, -3, MIN_HOLE_DIAMETER_PX - 1, NaN, Infinity])("rejects a holeDiameterPx of %d", (holeDiameterPx) =>
  expect(detectHoles(drawSheet(6), { holeDiameterPx })).rejects.toThrow(/^holeDiameterPx must/),
);

test("rejects pixel data that is not RGBA", () =>
  expect(detectHoles({ data: new Uint8Array(300), width: 10, height: 10 }, { holeDiameterPx: 8 })).rejects.toThrow(
    /300 bytes for 10 × 10/,
  ));

describe("on a slow device", () => {
  beforeEach(() => {
    let timeMs = 0;
    jest.spyOn(Date, "now").mockImplementation(() => (timeMs += 1));
  });
  afterEach(() => jest.restoreAllMocks());

  test("reports increasing progress", async () => {
    const fractions = [];
    await detectHoles(drawSheet(14), { holeDiameterPx: 14, onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBeGreaterThan(0.6);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  test("stops once the signal aborts", async () => {
    const signal = { aborted: false };
    const onProgress = (fraction) => (signal.aborted = fraction > 0.3);
    await expect(detectHoles(drawSheet(14), { holeDiameterPx: 14, signal, onProgress })).rejects.toThrow(
      CancellationError,
    );
  });
});
