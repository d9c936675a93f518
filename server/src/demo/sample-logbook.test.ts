import { checkChange } from "../sync/change-validation";
import { drawNormal } from "./sample-builder";
import { loadSampleLogbook } from "./sample-logbook";

test("every sample row is valid and has its own id", async () => {
  const { changes } = await loadSampleLogbook();
  expect(changes.map(checkChange).filter((change) => !change.isValid)).toEqual([]);
  expect(new Set(changes.map((change) => change.id)).size).toBe(changes.length);
});

test("every reference names a sample row or file", async () => {
  const { changes, mediaFiles } = await loadSampleLogbook();
  const knownIds = new Set([...changes.map((change) => change.rowId), ...mediaFiles.keys()]);
  const references = changes
    .flatMap((change) => Object.entries(change.payload))
    .filter(([field, value]) => /(?<!factoryLoad)Id$|^fileRef$/.test(field) && value != null);
  expect(references.length).toBeGreaterThan(0);
  expect(references.filter(([, id]) => !knownIds.has(id))).toEqual([]);
});

test("guns, ammo, recipes, ladders and ranges are labelled as samples", async () => {
  const labelledTables = ["guns", "ammo", "recipes", "ladderTests", "ranges"];
  const rows = (await loadSampleLogbook()).changes.filter((change) => labelledTables.includes(change.table));
  expect(rows.length).toBeGreaterThan(0);
  for (const { payload } of rows) expect(payload.name).toMatch(/sample/i);
});

test("drawNormal is reproducible and has the requested mean and deviation", () => {
  const values = Array.from({ length: 4_000 }, (_, index) => drawNormal(String(index), 100, 5));
  const computeMean = (numbers) => numbers.reduce((sum, value) => sum + value) / numbers.length;
  expect(drawNormal("0", 100, 5)).toBe(values[0]);
  expect(computeMean(values)).toBeCloseTo(100, 0);
  expect(Math.sqrt(computeMean(values.map((value) => (value - 100) ** 2)))).toBeCloseTo(5, 0);
});
