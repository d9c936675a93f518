import { strToU8 } from "fflate";
import Papa from "papaparse";

export type CsvCell = string | number | boolean | null | undefined;
export type CsvColumn<Item> = { header: string; getCell(item: Item): CsvCell };

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = "\uFEFF";
const CHUNK_ROW_COUNT = 100;
/** The second alternative covers a spreadsheet that splits the text at another delimiter than the file's. */
const FORMULA_START_PATTERN = /^(?=\s*[=+\-@]|[\t\r])|(?<=[,;\t\r\n])(?="*(?:[=@]|[+-]\S))/g;
/** Text that a spreadsheet converts to a number, date or time, such as the calibers ".308" and "30-06" or lot "0412". */
const NUMERIC_TEXT_PATTERN =
  /^(?=\D*\d)(?:[\d\s.,:/%$€£()-]|(?<=\d)e[+-]?\d|[ap]m|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t?ember|ober)?)+$/i;
const MAX_NUMERIC_TEXT_LENGTH = 30;
/** An id, or a date or time that is meant to be converted. These are most of the text, and need no escaping. */
const VERBATIM_TEXT_PATTERN = /^(?:\w[\w-]{35}|\d{4}-\d\d-\d\d(?: \d\d:\d\d:\d\d)?)$/;

/** Regions with a decimal comma get semicolons, as their spreadsheets expect. */
const getDelimiter = (decimalSeparator: string): string => (decimalSeparator === "," ? ";" : ",");

const formatCell = (cell: CsvCell, decimalSeparator: string): string => {
  if (cell == null || cell === "") return "";
  if (typeof cell === "number") return String(cell).replace(".", decimalSeparator);
  if (typeof cell === "boolean") return cell ? "yes" : "no";
  if (VERBATIM_TEXT_PATTERN.test(cell)) return cell;
  const text = cell.replace(FORMULA_START_PATTERN, "'");
  const isNumeric = text.length <= MAX_NUMERIC_TEXT_LENGTH && NUMERIC_TEXT_PATTERN.test(text);
  return Papa.unparse([[isNumeric ? `'${text}` : text]], { delimiter: getDelimiter(decimalSeparator) });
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

/** Yields the file in chunks. */
export function* encodeCsv<Item>(
  columns: readonly CsvColumn<Item>[],
  items: Iterable<Item>,
  decimalSeparator: string,
): Generator<Uint8Array> {
  const delimiter = getDelimiter(decimalSeparator);
  const formatters = columns.map((column) => createColumnFormatter(column, decimalSeparator));
  const lines = [BYTE_ORDER_MARK + columns.map(({ header }) => formatCell(header, decimalSeparator)).join(delimiter)];
  const flushLines = (): Uint8Array => strToU8(`${lines.splice(0).join("\r\n")}\r\n`);
  for (const item of items) {
    if (lines.length === CHUNK_ROW_COUNT) yield flushLines();
    lines.push(formatters.map((formatColumn) => formatColumn(item)).join(delimiter));
  }
  yield flushLines();
}
