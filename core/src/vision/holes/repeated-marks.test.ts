import { runInTimeSlices } from "../../scheduling";
import { penalizeRepeatedMarks } from "./repeated-marks";

const [SIZE, DIAMETER_PX] = [200, 10];
const LATTICE = [4, 10, 16].flatMap((x) => [5, 11].map((y) => ({ x, y })));
const SCATTERED = LATTICE.map(({ x, y }, index) => ({
  x: x + [0, 0.9, 0.3, -0.8, -0.6, 0.4][index],
  y: y + 0.1 * index ** 2,
}));

/** Draws a half disc at each of `centers`, facing `getAngle(index)`, and counts those whose score is lowered. */
const countPenalizedMarks = async (centers, getAngle) => {
  const pixels = Int32Array.from({ length: SIZE ** 2 }, (_, pixelIndex) => {
    const isInk = centers.some((center, index) => {
      const x = (pixelIndex % SIZE) / DIAMETER_PX - center.x;
      const y = Math.floor(pixelIndex / SIZE) / DIAMETER_PX - center.y;
      return x * x + y * y < 0.24 && x * Math.cos(getAngle(index)) + y * Math.sin(getAngle(index)) > 0.01;
    });
    return isInk ? 0x202020 : 0xeeeeee;
  });
  const source = { photo: { pixels, width: SIZE, height: SIZE }, holeDiameterPx: DIAMETER_PX };
  const rescored = await runInTimeSlices(
    penalizeRepeatedMarks(
      source,
      centers.map((center) => ({ ...center, score: 2 })),
    ),
  );
  return rescored.filter(({ score }) => score < 2).length;
};

test.each([
  ["identical marks on a lattice", 6, LATTICE, () => 0],
  ["identical marks at irregular positions", 0, SCATTERED, () => 0],
  ["different marks on a lattice", 0, LATTICE, (index) => index],
])("of six %s, penalizes %d", async (_name, expectedCount, centers, getAngle) => {
  expect(await countPenalizedMarks(centers, getAngle)).toBe(expectedCount);
});
