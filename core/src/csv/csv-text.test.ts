import fc from "fast-check";
import Papa from "papaparse";
import { encodeCsv } from "./csv-text";

const formatRow = (cells, decimalSeparator = ".") => {
  const columns = cells.map((_, index) => ({ header: `c${index}`, getCell: (row) => row[index] }));
  return Buffer.concat([...encodeCsv(columns, [cells], decimalSeparator)]).toString();
};

test("keeps negative numbers numeric and marks formulas as text", () => {
  expect(formatRow([-1.5, "=1+1", " @SUM(A1)", "-5 wind", '6.5 "CM", 1-8', true, null])).toBe(
    `\uFEFFc0,c1,c2,c3,c4,c5,c6\r\n-1.5,'=1+1,' @SUM(A1),'-5 wind,"6.5 ""CM"", 1-8",yes,\r\n`,
  );
});

test.each([".308", "30-06", "22-250", "5,56", "0412", "12E3", "1:8", "1/2", "MAR24", "June 3"])(
  "marks %j as text, which a spreadsheet would convert",
  (text) => expect(Papa.parse(formatRow(["a", text]), { delimiter: "," }).data[1]).toEqual(["a", `'${text}`]),
);

test.each([".308 Win", "7.62x39", "H4350", "E3", "May", "2026-05-01", "2026-05-01 09:05:07"])(
  "leaves %j unchanged",
  (text) => expect(Papa.parse(formatRow(["a", text]), { delimiter: "," }).data[1]).toEqual(["a", text]),
);

test("uses semicolons with a decimal comma", () => {
  expect(formatRow([-823.5, "41,5 gr"], ",")).toBe("\uFEFFc0;c1\r\n-823,5;41,5 gr\r\n");
});

test("no text becomes a formula, whichever delimiter a spreadsheet assumes", () => {
  const text = fc.string({
    unit: fc.constantFrom("=A1", "+A1", "-A1", "@A1", ",", ";", "\t", "\n", "\r", '"', " ", "a"),
  });
  const property = fc.property(
    text,
    fc.constantFrom(".", ","),
    fc.constantFrom(",", ";", "\t"),
    (note, separator, delimiter) => {
      const cells = Papa.parse(formatRow(["a", note], separator), { delimiter }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 1_000 });
});
