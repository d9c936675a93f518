import Papa from "papaparse";
import { checkLineCount, createTruncationError } from "./errors";
import { findLayout, HEADER_SEARCH_ROW_COUNT, readTables } from "./layouts";
import type { Series } from "./readings";
import type { TableRow } from "./shot-table";
import { readVelocityList } from "./velocity-list";

/** The delimiter is the one that yields a header, since decimal commas and titles defeat a guess by frequency. */
const DELIMITERS = ["\t", ";", "|", ","];
/** The opening of a LabRadar or MagnetoSpeed string with no shot table after it. */
const DANGLING_PREAMBLE_PATTERN = /^(?:Device ID[;,]|Series,.*Shots:)(?![^]*Shot\W*(?:ID|Number|Speed))/im;

/** Returns the non-blank rows of `cellRows`. */
export const createTableRows = (cellRows: readonly string[][], delimiter: string): TableRow[] => {
  const rows: TableRow[] = [];
  cellRows.forEach((paddedCells, index) => {
    const cells = paddedCells.map((cell) => cell.trim());
    let endIndex = cells.length;
    while (cells[endIndex - 1] === "") endIndex--;
    if (endIndex > 0)
      rows.push({ index, cells, text: paddedCells.slice(cells.findIndex(Boolean), endIndex).join(delimiter) });
  });
  return rows;
};

const parseCells = (text: string, delimiter: string): Papa.ParseResult<string[]> =>
  // ShotView on iOS puts a space before an opening quote.
  Papa.parse<string[]>(text.replaceAll(`${delimiter} "`, `${delimiter}"`), { delimiter, newline: "\n" });

export const readDelimitedText = (sourceText: string, canBeTruncated: boolean): Series[] => {
  // LabRadar pads lines with NULs, and ShotView puts byte order marks inside the file.
  const text = sourceText
    .replaceAll("\0", "")
    .replaceAll("\uFEFF", "")
    .replaceAll("\r\n", "\n")
    .replaceAll("\r", "\n")
    .replace(/^"?sep=.*/i, "");
  const lines = text.trimEnd().split("\n");
  checkLineCount(lines.length);

  const openingText = lines.slice(0, HEADER_SEARCH_ROW_COUNT).join("\n");
  if (canBeTruncated && DANGLING_PREAMBLE_PATTERN.test(lines.slice(-20).join("\n"))) {
    throw createTruncationError("its last string has no shots");
  }
  for (const delimiter of DELIMITERS.filter((candidate) => openingText.includes(candidate))) {
    const layout = findLayout(createTableRows(parseCells(openingText, delimiter).data, delimiter));
    if (!layout) continue;
    const { data, errors } = parseCells(text, delimiter);
    if (errors.some(({ code }) => code === "MissingQuotes"))
      throw createTruncationError("a quotation mark is never closed");
    return readTables(createTableRows(data, delimiter), layout, { canBeTruncated });
  }
  return readVelocityList(lines);
};
