import { parseDate, parseSecondOfDay, type CalendarDate } from "./dates";
import { createValueError } from "./errors";
import { parseVelocity, UNIT_PATTERN, type Reading, type Series } from "./readings";

/** `cells` are trimmed, `text` is the unsplit content, and `index` counts the blank rows too. */
export type TableRow = { index: number; cells: string[]; text: string };

/** `numberIndex` is -1 in a table without shot numbers. */
export type ShotColumns = { numberIndex: number; velocityIndex: number };

export type ShotTable = ShotColumns & {
  sheetName: string;
  /** The rows between the previous table's shots and the header. */
  leadingRows: TableRow[];
  header: string[];
  shotRows: TableRow[];
  /** The other rows between the header and the next one. */
  trailingRows: TableRow[];
};

export type TableLayout = {
  /** Returns null unless `cells` is this layout's header. */
  matchHeader(cells: readonly string[]): ShotColumns | null;
  /** Returns the user-facing evidence that the table was cut short. */
  findTruncation?(table: ShotTable): string | null;
  readSeries(table: ShotTable): Series | Series[];
};

export const SUMMARY_LABEL_PATTERN =
  /^(?:avg|average|mean|median|s[-.]?d|std?\.? ?dev|standard dev|es|ext(?:reme|\.)? spread|spread|min|max|high|low|count|total)(?:imum|est|iation)?(?: velocity| speed)?\b/i;

export const DATE_LABEL_PATTERN = /date|datum/i;

const SHOT_NUMBER_PATTERN = /^(?:shot ?)?#?\d+(?:[.,]0*)?$/i;
const FAILED_READING_PATTERN = /^(?:[-–—]*|nan|n\/a|err(?:or)?)$/i;

export const findColumn = (cells: readonly string[], pattern: RegExp): number =>
  cells.findIndex((cell) => pattern.test(cell));

export const matchColumns = (
  cells: readonly string[],
  numberPattern: RegExp,
  velocityPattern: RegExp,
): ShotColumns | null => {
  const numberIndex = findColumn(cells, numberPattern);
  const velocityIndex = numberIndex < 0 ? -1 : findColumn(cells, velocityPattern);
  return velocityIndex < 0 ? null : { numberIndex, velocityIndex };
};

/** Returns the cell that follows the first one matching `labelPattern`. */
export const findLabelledValue = (rows: readonly TableRow[], labelPattern: RegExp): string | undefined => {
  const cells = rows.find((row) => findColumn(row.cells, labelPattern) >= 0)?.cells;
  return cells?.[findColumn(cells, labelPattern) + 1];
};

const isSummaryLabel = (cell: string): boolean =>
  cell !== "" && /^[.:]?$/.test(cell.replace(SUMMARY_LABEL_PATTERN, ""));

const isShotRow = (cells: readonly string[], { numberIndex, velocityIndex }: ShotColumns): boolean => {
  const velocityText = cells[velocityIndex] ?? "";
  if (numberIndex < 0) return /^\d/.test(velocityText) && !cells.some(isSummaryLabel);
  if (!SHOT_NUMBER_PATTERN.test(cells[numberIndex] ?? "")) return false;
  if (/^\d/.test(velocityText)) return true;
  // Neither a title that is a bare number nor MagnetoSpeed's "Series,20,Shots:" and "ES,25" is a failed reading.
  return cells.filter(Boolean).length > 1 && !velocityText.endsWith(":") && !cells.some(isSummaryLabel);
};

/** Returns one table for each header of `layout` in `rows`. */
export const splitTables = (rows: readonly TableRow[], layout: TableLayout, sheetName: string): ShotTable[] => {
  const tables: ShotTable[] = [];
  let table: ShotTable | undefined;
  let leadingRows: TableRow[] = [];
  for (const row of rows) {
    if (table && isShotRow(row.cells, table)) {
      table.shotRows.push(row);
      leadingRows = [];
      continue;
    }
    const columns = layout.matchHeader(row.cells);
    if (columns) {
      table = { ...columns, sheetName, leadingRows, header: row.cells, shotRows: [], trailingRows: [] };
      tables.push(table);
      leadingRows = [];
    } else {
      table?.trailingRows.push(row);
      leadingRows.push(row);
    }
  }
  return tables;
};

/** Finds the time column by its content, since its label is localised. */
const findTimeColumn = ({ header, shotRows }: ShotTable): number => {
  const dateIndex = findColumn(header, DATE_LABEL_PATTERN);
  const isTimeCell = (cell: string, index: number): boolean =>
    (cell.includes(":") || index === dateIndex) && parseSecondOfDay(cell) !== null;
  return Math.max(...shotRows.slice(0, 2).map(({ cells }) => cells.findIndex(isTimeCell)));
};

export const readReadings = (table: ShotTable): Reading[] => {
  const timeIndex = findTimeColumn(table);
  return table.shotRows.map(({ index, cells }) => {
    const text = cells[table.velocityIndex] ?? "";
    const velocity =
      parseVelocity(text) ?? (FAILED_READING_PATTERN.test(text) ? 0 : parseVelocity(text.replace(UNIT_PATTERN, "")));
    if (velocity === undefined) throw createValueError(index, text);
    return { velocity, secondOfDay: parseSecondOfDay(cells[timeIndex]) };
  });
};

/** Returns the first shot's date. `monthFirstPattern` matches the spelling that the device itself writes. */
export const readDateColumn = ({ header, shotRows }: ShotTable, monthFirstPattern?: RegExp): CalendarDate | null => {
  const text = shotRows[0]?.cells[findColumn(header, DATE_LABEL_PATTERN)] ?? "";
  return parseDate(text, monthFirstPattern?.test(text));
};

/** Returns each value of the column labelled `labelPattern` with its part of `table`; without that column, one part. */
export const splitByColumn = (
  table: ShotTable,
  labelPattern: RegExp,
  getValue = (cell: string): string => cell,
): [string, ShotTable][] => {
  const columnIndex = findColumn(table.header, labelPattern);
  const parts = new Map<string, ShotTable>();
  let value = "";
  for (const row of table.shotRows) {
    value = getValue(row.cells[columnIndex] ?? "") || value;
    if (!parts.has(value)) parts.set(value, { ...table, shotRows: [] });
    parts.get(value)!.shotRows.push(row);
  }
  return [...parts];
};
