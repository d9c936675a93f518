import { SSF, type CellObject } from "@e965/xlsx";
import { createTableRows, readDelimitedText } from "./delimited-text";
import { checkLineCount } from "./errors";
import { findLayout, readTables } from "./layouts";
import { loadWorkbook } from "./load-workbook";
import type { FileContent } from "./readings";

const MAX_COLUMN_COUNT = 64;

/** A spreadsheet program turns dates and times into day counts, whose display format may omit the seconds. */
const formatCell = (cell: CellObject | undefined): string => {
  if (typeof cell?.v !== "number" || !cell.z || !SSF.is_date(cell.z)) return `${cell?.v ?? ""}`;
  if (cell.v < 1) return SSF.format("hh:mm:ss", cell.v);
  return SSF.format(Number.isInteger(cell.v) ? "yyyy-mm-dd" : "yyyy-mm-dd hh:mm:ss", cell.v);
};

export const readWorkbook = (bytes: Uint8Array, isArchive: boolean): FileContent => {
  const { SheetNames, Sheets } = loadWorkbook(bytes, isArchive);
  const sheets = SheetNames.map((sheetName) => {
    const sparseRows = Sheets[sheetName]?.["!data"] ?? [];
    checkLineCount(sparseRows.length);
    const cellRows = Array.from(sparseRows, (cells?: CellObject[]) =>
      Array.from(cells?.slice(0, MAX_COLUMN_COUNT) ?? [], formatCell),
    );
    const rows = createTableRows(cellRows, ",");
    return { sheetName, cellRows, rows, layout: findLayout(rows) };
  });
  // Beside shot tables, a sheet without one holds the user's notes or calculations.
  const hasTables = sheets.some(({ layout }) => layout);
  const seriesList = sheets.flatMap(({ sheetName, cellRows, rows, layout }) => {
    if (hasTables && !layout) return [];
    const sheetSeries = layout
      ? readTables(rows, layout, { sheetName })
      : readDelimitedText(cellRows.map((cells) => cells.join("\t")).join("\n"), false);
    return sheets.length > 1
      ? sheetSeries.map((series) => ({ ...series, name: series.name || sheetName }))
      : sheetSeries;
  });
  const skippedSheets = sheets.filter(({ rows, layout }) => hasTables && !layout && rows.length > 0);
  return { seriesList, skippedSheetNames: skippedSheets.map(({ sheetName }) => sheetName) };
};
