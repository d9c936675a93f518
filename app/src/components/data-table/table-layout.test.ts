import { fitTableLayout } from "./table-layout";

const COLUMNS = [{ title: "Load" }, { title: "Average" }];
const fitCells = (cells, widthPx) => fitTableLayout({ columns: COLUMNS }, [{ cells }], widthPx, { help: 8, body: 10 });

test("keeps equal columns and body text while they fit", () => {
  expect(fitCells(["Match", "2700 fps"], 300)).toMatchObject({
    textSize: "body",
    columns: [{ weight: 1 }, { weight: 1 }],
  });
});

test("widens a column before shrinking the text", () => {
  const { textSize, columns } = fitCells(["A twenty letter name", "2700 fps"], 300);
  expect(textSize).toBe("body");
  expect(columns[0].weight).toBeGreaterThanOrEqual(200);
});

test("wraps a long name and keeps the number on one line", () => {
  const { textSize, columns } = fitCells(["A name that is much too long for one line of a phone", "2700 fps"], 300);
  expect(textSize).toBe("help");
  expect(columns.map((column) => column.weight)).toEqual([233, 67]);
});

test("adds column rules only when the text of two columns would run together", () => {
  expect(fitCells(["999.5*", "Up 145.25"], 300).hasColumnRules).toBe(false);
  expect(fitCells(["999.5*", "Up 145.25"], 130).hasColumnRules).toBe(true);
});
