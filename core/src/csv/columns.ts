import { formatISO9075 } from "date-fns/formatISO9075";
import { convertToUnit, type Unit } from "../units";
import type { CsvColumn } from "./csv-text";

type NumberGetter<Item> = (item: Item) => number | null | undefined;

/** A spreadsheet computes with the values, so they keep more decimals than a screen shows. */
const EXTRA_FRACTION_DIGITS = 2;

/** `getValue` returns stored units. */
export const createQuantityColumn = <Item>(
  label: string,
  unit: Unit,
  getValue: NumberGetter<Item>,
): CsvColumn<Item> => {
  const scale = 10 ** (unit.fractionDigits + EXTRA_FRACTION_DIGITS);
  return {
    header: `${label} (${unit.symbol})`,
    getCell: (item) => {
      const value = getValue(item);
      return value == null ? null : Math.round(convertToUnit(value, unit) * scale) / scale;
    },
  };
};

/** Writes "2027-01-07 14:05:09" in the device's time zone, which spreadsheets of every region read as a date. */
export const createTimeColumn = <Item>(header: string, getTimestamp: NumberGetter<Item>): CsvColumn<Item> => ({
  header,
  getCell: (item) => {
    const timestamp = getTimestamp(item);
    return timestamp == null ? null : formatISO9075(timestamp);
  },
});
