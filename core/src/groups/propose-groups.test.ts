import fc from "fast-check";
import { proposeGroups } from ".";
import { createSampler } from "../statistics/test-support/sampler";

test.each([
  ["single-group", { columnCount: 1, rowCount: 1, shotCount: 10, deviation: 1, spacing: 0 }],
  ["multiple-groups", { columnCount: 3, rowCount: 2, shotCount: 5, deviation: 0.25, spacing: 3 }],
  ["one-shot-per-bull", { columnCount: 5, rowCount: 5, shotCount: 1, deviation: 0.1, spacing: 2 }],
])("recognises a %s sheet and orders its groups from the top left", (layout, sheet) => {
  const groups = createSampler(12_345).sampleSheet(sheet);
  const proposal = proposeGroups(groups.flat().reverse());
  expect(proposal).toEqual({ layout, groups: groups.map((holes) => holes.reverse()) });
});

test("keeps a flyer in its group", () => {
  const holes = [...createSampler(12_345).samplePoints(4, 0.2), { x: 2.5, y: 1 }];
  expect(proposeGroups(holes).groups).toEqual([holes]);
});

test("puts every hole in exactly one non-empty group", () => {
  const coordinate = fc.integer({ min: 0, max: 4 });
  const property = fc.property(
    fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 60, size: "max" }),
    (holes) => {
      const { groups } = proposeGroups(holes);
      expect(groups.flat()).toHaveLength(holes.length);
      expect(new Set(groups.flat()).size).toBe(holes.length);
      expect(groups).not.toContainEqual([]);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
