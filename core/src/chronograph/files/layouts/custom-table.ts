import { findUnit } from "../readings";
import { findColumn, readDateColumn, readReadings, splitByColumn, type TableLayout } from "../shot-table";

const VELOCITY_LABEL_PATTERN =
  /^(?:muzzle.?)?(?:velocity|vel|speed|mv|v0?|geschwindigkeit|vitesse|velocidad|fps|mps|ft\/s|m\/s)(?![a-z])\D*$/i;

/** A table of the user's own, with one labelled velocity column. */
export const customTableLayout: TableLayout = {
  matchHeader: (cells) => {
    const isHeader =
      cells.filter((cell) => VELOCITY_LABEL_PATTERN.test(cell)).length === 1 && findColumn(cells, /^\d/) < 0;
    if (!isHeader || cells.filter(Boolean).length < 2) return null;
    return {
      numberIndex: findColumn(cells, /^(?:#|n[or]\.?|index|shot.?(?:#|no\.?|number)?)$/i),
      velocityIndex: findColumn(cells, VELOCITY_LABEL_PATTERN),
    };
  },
  readSeries: (table) =>
    splitByColumn(table, /^(?:string|series|load|charge)(?![a-z])/i).map(([name, part]) => ({
      name,
      unit: findUnit(table.header[table.velocityIndex]) ?? findUnit(part.shotRows[0]?.text),
      date: readDateColumn(part),
      readings: readReadings(part),
    })),
};
