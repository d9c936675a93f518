import fc from "fast-check";
import { CELL_CHANNEL_COUNT, encodePatch } from "./patch-encoding";
import { createPatchPermutation, SYMMETRY_COUNT, transformOffset } from "./patch-symmetries";

const CELL_COUNT = 4;
const SIZE = 2 * CELL_COUNT;

const encodePixels = (pixels) => encodePatch({ pixels, width: SIZE, height: SIZE }, 0, 0, CELL_COUNT);

const measureMaxRoughness = (getLevel) => {
  const pixels = Int32Array.from(
    { length: SIZE ** 2 },
    (_, index) => 0x010101 * getLevel(index % SIZE, Math.floor(index / SIZE)),
  );
  return Math.max(...encodePixels(pixels).filter((_, index) => index % CELL_CHANNEL_COUNT === CELL_CHANNEL_COUNT - 1));
};

test("permuting an encoded patch equals encoding the transformed pixels", () =>
  fc.assert(
    fc.property(
      fc.int32Array({ minLength: SIZE ** 2, maxLength: SIZE ** 2 }),
      fc.nat(SYMMETRY_COUNT - 1),
      (pixels, symmetry) => {
        const transformed = new Int32Array(pixels.length);
        const center = (SIZE - 1) / 2;
        pixels.forEach((pixel, index) => {
          const { x, y } = transformOffset(
            { x: (index % SIZE) - center, y: Math.floor(index / SIZE) - center },
            symmetry,
          );
          transformed[(y + center) * SIZE + x + center] = pixel;
        });
        const patch = encodePixels(pixels);
        expect(createPatchPermutation(CELL_COUNT, symmetry).map((index) => patch[index])).toEqual(
          encodePixels(transformed),
        );
        expect(Math.max(...patch.map(Math.abs))).toBeLessThanOrEqual(127);
      },
    ),
    { seed: 1 },
  ));

test("a straight line is as smooth as blank paper, and a speck is rough", () => {
  const blankRoughness = measureMaxRoughness(() => 200);
  expect(measureMaxRoughness((x) => (x === 3 ? 20 : 200))).toBe(blankRoughness);
  expect(measureMaxRoughness((x, y) => (x === y ? 20 : 200))).toBe(blankRoughness);
  expect(measureMaxRoughness((x, y) => (x === 3 && y === 3 ? 20 : 200))).toBeGreaterThan(blankRoughness + 50);
});
