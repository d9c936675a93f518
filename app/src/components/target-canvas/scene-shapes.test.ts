import { listShapes } from "./scene-shapes";
import { computeLayout, FULL_VIEWPORT } from "./viewport";

const EMPTY_SCENE = {
  layout: computeLayout({ width: 400, height: 200 }, 1),
  viewport: FULL_VIEWPORT,
  markers: [],
  lines: [],
  draggedId: null,
  dragPoint: { x: 1, y: 1 },
  lassoPath: [],
};

const listCoordinates = ({ segmentPoints }) => segmentPoints.map(({ x, y }) => `${x},${y}`).join(" ");

test("only a hole of known diameter grows with the zoom", () => {
  const markers = [
    { id: "measured", kind: "hole", x: 0.75, y: 0.5, diameter: 0.1 },
    { id: "unmeasured", kind: "hole", x: 0.5, y: 0.25 },
  ];
  const [measured, unmeasured] = listShapes({ ...EMPTY_SCENE, markers, viewport: { ...FULL_VIEWPORT, zoom: 2 } });
  expect(measured.ring).toEqual({ x: 300, y: 100, radius: 20 });
  expect(unmeasured.ring).toEqual({ x: 200, y: 0, radius: 6 });
});

test("a dragged corner moves its marker and both of its sides", () => {
  const markers = [
    { id: "first", kind: "corner", x: 0, y: 0 },
    { id: "second", kind: "corner", x: 1, y: 0 },
    { id: "third", kind: "corner", x: 0.5, y: 0.5 },
  ];
  const lines = [{ points: markers, isClosed: true }];
  const [outline, ...corners] = listShapes({ ...EMPTY_SCENE, markers, lines, draggedId: "third" });
  expect(listCoordinates(outline)).toBe("100,0 300,0 300,0 300,200 300,200 100,0");
  expect(corners[0].ring).toMatchObject({ x: 100, y: 0 });
  expect(corners[2].ring).toMatchObject({ x: 300, y: 200 });
});

test("a lasso stays open and in screen points", () => {
  const lassoPath = [
    { x: 1, y: 2 },
    { x: 3, y: 4 },
    { x: 5, y: 2 },
  ];
  const shapes = listShapes({ ...EMPTY_SCENE, lassoPath, viewport: { ...FULL_VIEWPORT, zoom: 4 } });
  expect(shapes.map(listCoordinates)).toEqual(["1,2 3,4 3,4 5,2"]);
});
