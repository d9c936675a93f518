import { placeSeriesLabels } from "./series-labels";

const placeOnLines = (...heightsPx) =>
  placeSeriesLabels(
    heightsPx.map((y) => ({
      text: "100 yd",
      pixels: Array.from({ length: 30 }, (_value, index) => ({ x: index * 10, y })),
    })),
    { left: 0, top: 0, right: 300, bottom: 200 },
    { width: 6, height: 16 },
  );

test("centres each label on its own line", () => {
  expect(placeOnLines(50, 150).map((box) => box.top)).toEqual([42, 142]);
});

test("returns null when a label would cover another line", () => {
  expect(placeOnLines(50, 54)).toBeNull();
});
