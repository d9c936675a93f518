import { ROW_SCHEMAS, TABLE_NAMES } from "@cloverleaf/core/schema";
import { generateLogbook } from "./generated-logbook";
import { openGeneratedStore } from "./generated-replica";

it("generates the same valid rows in every table on each call", () => {
  const changes = generateLogbook("usual");
  expect(new Set(changes.map(({ table }) => table))).toEqual(new Set(TABLE_NAMES));
  expect(changes.filter(({ table, payload }) => !ROW_SCHEMAS[table].safeParse(payload).success)).toEqual([]);
  expect(new Set(changes.map(({ rowId }) => rowId)).size).toBe(changes.length);
  expect(generateLogbook("usual").at(-1)).toEqual(changes.at(-1));
});

it("opens 200 trips with 10,000 shots", async () => {
  const store = await openGeneratedStore("usual");
  const shotCounts = store.listRows("shotStrings").map(({ id }) => store.getShotSummary(id).shotCount);
  expect(store.listRows("trips")).toHaveLength(200);
  expect(shotCounts).toEqual(Array(1_000).fill(10));
});
