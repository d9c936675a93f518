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
