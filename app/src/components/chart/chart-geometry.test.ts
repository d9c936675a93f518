import { layOutAxis } from "./chart-geometry";

const OPTIONS = {
  padding: 0,
  pixelRange: [0, 300],
  formatNumber: String,
  getLabelExtentPx: (text) => text.length * 10,
};

test.each([[[]], [[5]], [[5, 5]], [[-3.2, 977]]])("maps %p inside the pixel range", (values) => {
  const { scale, ticks } = layOutAxis({ title: "x" }, { ...OPTIONS, values });
  expect(ticks.length).toBeGreaterThan(1);
  expect(values.map(scale).every((position) => position >= 0 && position <= 300)).toBe(true);
});

test("skips ticks whose labels would overlap", () => {
  const values = Array.from({ length: 100 }, (_value, index) => 1000 + index);
  const { scale, ticks } = layOutAxis({ title: "x", ticks: values }, { ...OPTIONS, values });
  expect(scale(ticks[1].value) - scale(ticks[0].value)).toBeGreaterThanOrEqual(40);
});
