import { parseDate, parseSecondOfDay } from "../dates";
import { findUnit } from "../readings";
import { matchColumns, readReadings, type TableLayout } from "../shot-table";

/** An export has nine columns; a narrower table with the same labels is the user's own. */
const MIN_COLUMN_COUNT = 6;

/** A spreadsheet splits the iOS date at its comma into two cells, and keeps the quotes. */
const findDateText = (cells: readonly string[]): string | undefined =>
  [...cells, ...cells.slice(1).map((cell, index) => `${cells[index]} ${cell}`)]
    .map((text) => text.replaceAll('"', ""))
    .find((text) => parseSecondOfDay(text) !== null && parseDate(text));

export const shotViewLayout: TableLayout = {
  matchHeader: (cells) => {
    const columns = matchColumns(cells, /^#$/, /^[^Δδ].*\W(?:fps|mps)\W$/i);
    return columns && cells.filter(Boolean).length >= MIN_COLUMN_COUNT ? columns : null;
  },
  findTruncation: ({ trailingRows }) => (trailingRows.length < 2 ? "the summary after the shots is missing" : null),
  readSeries: (table) => {
    // Summary labels are localised, so the date is the last value that holds both a date and a time.
    const dateText = table.trailingRows.flatMap(({ cells }) => findDateText(cells) ?? []).at(-1);
    return {
      brand: "Garmin Xero",
      name: table.leadingRows.at(-1)?.text,
      unit: findUnit(table.header[table.velocityIndex]),
      date: parseDate(dateText),
      startSecondOfDay: parseSecondOfDay(dateText),
      readings: readReadings(table),
    };
  },
};
