import { findUnit } from "../readings";
import {
  DATE_LABEL_PATTERN,
  findColumn,
  readDateColumn,
  readReadings,
  splitByColumn,
  type ShotTable,
  type TableLayout,
} from "../shot-table";

const VELOCITY_LABEL_PATTERN =
  /^(?:muzzle.?)?(?:velocity|vel|speed|mv|v0?|geschwindigkeit|vitesse|velocidad|fps|mps|ft\/s|m\/s)(?![a-z])\D*$/i;

const NAME_LABEL_PATTERNS = [/^load(?![a-z])/i, /^charge(?![a-z])/i, /^(?:string|series)(?![a-z])/i];

const removeTime = (dateText: string): string => dateText.replace(/\d+:\d\d.*/, "");

/** Returns the name and rows of each combination of date, load, charge and string. */
const splitStrings = (table: ShotTable): [string, ShotTable][] =>
  NAME_LABEL_PATTERNS.reduce(
    (parts, labelPattern) =>
      parts.flatMap(([name, part]) =>
        splitByColumn(part, labelPattern).map(([value, rows]): [string, ShotTable] => [
          `${name} ${value}`.trim(),
          rows,
        ]),
      ),
    splitByColumn(table, DATE_LABEL_PATTERN, removeTime).map(([, part]): [string, ShotTable] => ["", part]),
  );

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
    splitStrings(table).map(([name, part]) => ({
      name,
      unit: findUnit(table.header[table.velocityIndex]) ?? findUnit(part.shotRows[0]?.text),
      date: readDateColumn(part),
      readings: readReadings(part),
    })),
};
