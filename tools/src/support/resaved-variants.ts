import { read, utils, write, type BookType } from "@e965/xlsx";
import Papa from "papaparse";

type Sheet = { name: string; rows: string[][] };

const readSheets = (bytes: Uint8Array, fileName: string): Sheet[] => {
  if (fileName.endsWith(".csv")) {
    const text = new TextDecoder()
      .decode(bytes)
      .replace(/[\0\uFEFF]/g, "")
      .replaceAll(', "', ',"');
    const rows = Papa.parse<string[]>(text.replace(/^sep=;\r?\n/, ""), {
      delimiter: text.startsWith("sep=;") ? ";" : ",",
    }).data;
    return [{ name: "Sheet1", rows }];
  }
  return Object.entries(read(bytes).Sheets).map(([name, sheet]) => ({
    name,
    rows: utils.sheet_to_json<string[]>(sheet, { header: 1, raw: false, defval: "" }),
  }));
};

/** Returns a chronograph export as spreadsheet programs and their users save it again, by description. */
export const createResavedVariants = (bytes: Uint8Array, fileName: string): Record<string, Uint8Array> => {
  if (fileName.endsWith(".fit")) return {};
  const sheets = readSheets(bytes, fileName);

  const encodeText = (config: Papa.UnparseConfig, convertCell = (cell: string) => cell, prefix = ""): Uint8Array =>
    new TextEncoder().encode(
      prefix +
        Papa.unparse(
          sheets.flatMap(({ rows }) => rows.map((cells) => cells.map(convertCell))),
          config,
        ),
    );

  const encodeWorkbook = (bookType: BookType): Uint8Array => {
    const workbook = utils.book_new();
    for (const { name, rows } of sheets) {
      const typedRows = rows.map((cells) =>
        cells.map((cell) => (/^\s*-?\d+(\.\d+)?\s*$/.test(cell) ? Number(cell) : cell)),
      );
      utils.book_append_sheet(workbook, utils.aoa_to_sheet(typedRows), name);
    }
    return new Uint8Array(write(workbook, { type: "array", bookType }));
  };

  return {
    "commas and a byte order mark": encodeText({}, undefined, "\uFEFF"),
    "quoted cells": encodeText({ quotes: true, newline: "\n" }),
    "tabs and CR": encodeText({ delimiter: "\t", newline: "\r" }),
    "semicolons and decimal commas": encodeText({ delimiter: ";" }, (cell) =>
      cell.replace(/^(\s*-?\d+)\.(\d+)$/, "$1,$2"),
    ),
    "lower case": encodeText({}, (cell) => cell.toLowerCase()),
    "title and empty rows": encodeText({ newline: "\n\n" }, undefined, "Range day\n\n"),
    "XLSX with numeric cells": encodeWorkbook("xlsx"),
    "XLS with numeric cells": encodeWorkbook("xls"),
  };
};
