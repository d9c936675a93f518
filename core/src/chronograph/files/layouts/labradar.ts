import { findUnit } from "../readings";
import {
  findColumn,
  findLabelledValue,
  matchColumns,
  readDateColumn,
  readReadings,
  type TableLayout,
} from "../shot-table";
import { findMissingShots } from "./declared-count";

export const labRadarLayout: TableLayout = {
  matchHeader: (cells) => matchColumns(cells, /^shot.?(?:id|number)$/i, /^v0(?:[.,]0+ ?[a-z]*)?$/i),
  findTruncation: (table) => findMissingShots(table, /^total number of shots$/i),
  readSeries: (table) => {
    const { leadingRows, header, shotRows, trailingRows, velocityIndex } = table;
    const seriesName =
      findLabelledValue(leadingRows, /^series no$/i) ?? shotRows[0]?.cells[findColumn(header, /^series.?name$/i)];
    return {
      brand: "LabRadar",
      name: seriesName?.replace(/^#?0*(\d+)$/, "Series $1"),
      // The LX names its units in the row under the header.
      unit: findUnit(findLabelledValue(leadingRows, /^units velocity$/i) ?? trailingRows[0]?.cells[velocityIndex]),
      date: readDateColumn(table, /^\d\d-\d\d-\d{4}$/),
      readings: readReadings(table),
    };
  },
};
