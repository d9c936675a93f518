import { parseDate, parseSecondOfDay } from "../dates";
import { findUnit } from "../readings";
import { findColumn, matchColumns, readReadings, type TableLayout } from "../shot-table";

/** `YYMMDDhhmmss` and milliseconds. */
const SHEET_NAME_PATTERN = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)\d{5}$/;

export const athlonLayout: TableLayout = {
  matchHeader: (cells) => (findColumn(cells, /^dev\/avg/i) < 0 ? null : matchColumns(cells, /^shot.?#$/i, /^speed/i)),
  readSeries: (table) => {
    const startText = SHEET_NAME_PATTERN.test(table.sheetName)
      ? table.sheetName.replace(SHEET_NAME_PATTERN, "20$1-$2-$3 $4:$5")
      : "";
    const cartridge = table.leadingRows.map(({ text }) => /^cartridge: (?!N\/A)(.+)/i.exec(text)?.[1]).find(Boolean);
    return {
      brand: "Athlon Rangecraft",
      name: `${cartridge ?? "Rangecraft"} ${startText.slice(-5)}`,
      unit: findUnit(table.header[table.velocityIndex]),
      date: parseDate(startText),
      startSecondOfDay: parseSecondOfDay(startText),
      readings: readReadings(table),
    };
  },
};
