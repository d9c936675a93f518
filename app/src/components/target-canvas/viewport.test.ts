import fc from "fast-check";
import {
  computeLayout,
  convertToImagePoint,
  convertToViewPoint,
  findMarkerAt,
  fitViewport,
  FULL_VIEWPORT,
  panViewport,
  zoomViewport,
} from "./viewport";

const layout = computeLayout({ width: 360, height: 400 }, 0.75);

test("a pinch keeps the image point under the fingers", () => {
  const focalPoint = { x: 100, y: 300 };
  const imagePoint = convertToImagePoint(layout, FULL_VIEWPORT, focalPoint);
  const viewport = zoomViewport(layout, FULL_VIEWPORT, 3, focalPoint);
  expect(convertToViewPoint(layout, viewport, imagePoint)).toEqual({ x: expect.closeTo(100), y: expect.closeTo(300) });
  expect(zoomViewport(layout, viewport, 0.1, focalPoint)).toEqual(FULL_VIEWPORT);
});

test("the image cannot be panned out of view", () => {
  const { x, y } = panViewport(layout, { ...FULL_VIEWPORT, zoom: 4 }, { x: 1e6, y: -1e6 });
  expect(x).toBeGreaterThan(0);
  expect(y).toBeLessThan(1);
});

test("a fitted viewport shows every point", () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.record({ x: fraction, y: fraction }), { minLength: 1 }), (points) =>
      points
        .map((point) => convertToViewPoint(layout, fitViewport(layout, points), point))
        .every(({ x, y }) => x > -0.01 && x < 360.01 && y > -0.01 && y < 400.01),
    ),
    { seed: 4 },
  );
});

test("a touch finds the nearest marker, anywhere inside a zoomed hole", () => {
  const markers = [0.5, 0.55].map((x, index) => ({ id: String(index), kind: "hole", x, y: 0.5, diameter: 0.03 }));
  expect(findMarkerAt(layout, FULL_VIEWPORT, markers, { x: 190, y: 200 }, 28)).toBe(markers[1]);
  expect(findMarkerAt(layout, FULL_VIEWPORT, markers, { x: 140, y: 200 }, 28)).toBeNull();
  expect(findMarkerAt(layout, { ...FULL_VIEWPORT, zoom: 10 }, markers, { x: 140, y: 200 }, 28)).toBe(markers[0]);
});
