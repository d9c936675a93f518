import { findUnit } from "../readings";
import { findColumn, matchColumns, readReadings, splitByColumn, type TableLayout } from "../shot-table";
import { findMissingShots } from "./declared-count";

const SERIES_PATTERN = /^series$/i;

export const magnetoSpeedLayout: TableLayout = {
  matchHeader: (cells) => (findColumn(cells, SERIES_PATTERN) < 0 ? null : matchColumns(cells, /^shot$/i, /^speed$/i)),
  findTruncation: (table) => findMissingShots(table, /^shots:$/i),
  readSeries: (table) =>
    splitByColumn(table, SERIES_PATTERN).map(([seriesNumber, part]) => ({
      brand: "MagnetoSpeed",
      name: `Series ${seriesNumber}`,
      unit: findUnit(part.shotRows[0]?.text),
      readings: readReadings(part),
    })),
};
