import { strToU8 } from "fflate";
import Papa from "papaparse";

export type CsvCell = string | number | boolean | null | undefined;
export type CsvColumn<Item> = { header: string; getCell(item: Item): CsvCell };

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
const CHUNK_ROW_COUNT = 100;
/** The second alternative covers a spreadsheet that splits the text at another delimiter than the file's. */
const FORMULA_START_PATTERN = /^(?=\s*[=+\-@]|[\t\r])|(?<=[,;\t\r\n])(?="*(?:[=@]|[+-]\S))/g;

const formatCell = (cell: CsvCell, decimalSeparator: string): string => {
  if (cell == null) return "";
  if (typeof cell === "number") return String(cell).replace(".", decimalSeparator);
  if (typeof cell === "boolean") return cell ? "yes" : "no";
  return cell.replace(FORMULA_START_PATTERN, "'");
};

/** Most cells repeat the one above, so its text is reused. */
const createColumnFormatter = <Item>(
  { getCell }: CsvColumn<Item>,
  decimalSeparator: string,
): ((item: Item) => string) => {
  let previousCell: CsvCell;
  let text = "";
  return (item) => {
    const cell = getCell(item);
    if (cell !== previousCell) text = formatCell(cell, decimalSeparator);
    previousCell = cell;
    return text;
  };
};

/** Yields the file in chunks. Regions with a decimal comma get semicolons, as their spreadsheets expect. */
export function* encodeCsv<Item>(
  columns: readonly CsvColumn<Item>[],
  items: Iterable<Item>,
  decimalSeparator: string,
): Generator<Uint8Array> {
  const delimiter = decimalSeparator === "," ? ";" : ",";
  const formatRows = (rows: string[][]): string => `${Papa.unparse(rows, { delimiter })}\r\n`;
  yield strToU8(BYTE_ORDER_MARK + formatRows([columns.map(({ header }) => header)]));
  const formatters = columns.map((column) => createColumnFormatter(column, decimalSeparator));
  const rows: string[][] = [];
  for (const item of items) {
    rows.push(formatters.map((formatColumn) => formatColumn(item)));
    if (rows.length === CHUNK_ROW_COUNT) yield strToU8(formatRows(rows.splice(0)));
  }
  if (rows.length > 0) yield strToU8(formatRows(rows));
}
