import { read, SSF, type CellObject, type WorkBook } from "@e965/xlsx";
import { unzipSync, zipSync } from "fflate";
import { createTableRows, readDelimitedText } from "./delimited-text";
import {
  BYTES_PER_MEGABYTE,
  checkLineCount,
  ChronographFileError,
  createSizeError,
  createTruncationError,
  createUnknownFormatError,
} from "./errors";
import { findLayout, readTables } from "./layouts";
import type { FileContent } from "./readings";

const MAX_CONTENT_MEGABYTES = 4;
const MAX_COLUMN_COUNT = 64;
const UNUSED_ENTRY_PATTERN = /^xl\/(?:media|theme)\//;

const checkContentSize = (byteCount: number): void => {
  if (byteCount > MAX_CONTENT_MEGABYTES * BYTES_PER_MEGABYTE)
    throw createSizeError(`${MAX_CONTENT_MEGABYTES} MB of cells`);
};

/** SheetJS inflates every entry, and the charts of an Athlon workbook take several times longer than its cells. */
const removeUnusedEntries = (archive: Uint8Array): Uint8Array => {
  let contentByteCount = 0;
  const entries = unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      if (UNUSED_ENTRY_PATTERN.test(name)) return false;
      checkContentSize((contentByteCount += originalSize));
      return true;
    },
  });
  if (!entries["xl/workbook.xml"]) throw createUnknownFormatError();
  return zipSync(entries, { level: 0 });
};

const loadWorkbook = (bytes: Uint8Array, isArchive: boolean): WorkBook => {
  if (!isArchive) checkContentSize(bytes.length);
  try {
    const content = isArchive ? removeUnusedEntries(bytes) : bytes;
    return read(content, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    throw error instanceof ChronographFileError ? error : createTruncationError("the workbook cannot be opened");
  }
};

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
