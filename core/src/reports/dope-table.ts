import { ANGLE_FRACTION_DIGITS, formatCorrection, type DopeOptions, type DopeRow, type HoldAxis } from "../ballistics";
import { convertToUnit, type Quantity, type UnitFormatter } from "../units";

/** The text of a dope card. With an optic, `cells` holds clicks and `details` angles; without one, `cells` holds angles. */
export type DopeTable = {
  /** `unit` has one line for `cells`, and a second when there are `details`. */
  columns: { title: string; unit: string }[];
  rows: { rangeYd: number; isSubsonic: boolean; cells: string[]; details: string[] }[];
};

export const formatDopeTable = (
  rows: readonly DopeRow[],
  { crosswindsMph, unit, click }: DopeOptions,
  units: UnitFormatter,
): DopeTable => {
  const hasClicks = click?.clickValue != null && click.clickUnit != null;
  const holdUnit = hasClicks ? `clicks\n${unit}` : unit;
  const formatTypedValue = (quantity: Quantity, storedValue: number): string => {
    const value = convertToUnit(storedValue, units.getUnit(quantity));
    return units.formatTrimmedNumber(value, value < 1_000 ? 1 : 0);
  };
  const formatHold = (angle: number, clickCount: number | null, axis?: HoldAxis): [cell: string, detail: string] => {
    const formatAmount = (amount: number, fractionDigits: number): string =>
      axis ? formatCorrection(amount, axis, fractionDigits, units) : units.formatNumber(amount, fractionDigits);
    const angleText = formatAmount(angle, ANGLE_FRACTION_DIGITS);
    if (clickCount === null) return [angleText, ""];
    // The angle shares the direction word of the clicks, unless they are 0 and have none.
    return [
      formatAmount(clickCount, 0),
      clickCount === 0 ? angleText : units.formatNumber(Math.abs(angle), ANGLE_FRACTION_DIGITS),
    ];
  };

  return {
    columns: [
      { title: "Range", unit: units.getUnit("distance").symbol },
      { title: "Elev.", unit: holdUnit },
      { title: "No wind", unit: holdUnit },
      ...crosswindsMph.map((windMph) => ({
        title: `${formatTypedValue("wind", windMph)} ${units.getUnit("wind").symbol}`,
        unit: holdUnit,
      })),
    ],
    rows: rows.map(({ rangeYd, isSubsonic, calmHold, windHolds }) => {
      const holds = [
        formatHold(calmHold.elevation, calmHold.clicksUp, "elevation"),
        formatHold(calmHold.windage, calmHold.clicksRight, "windage"),
        ...windHolds.map(({ angle, clickCount }) => formatHold(angle, clickCount)),
      ];
      return {
        rangeYd,
        isSubsonic,
        cells: [`${formatTypedValue("distance", rangeYd)}${isSubsonic ? "*" : ""}`, ...holds.map(([cell]) => cell)],
        details: ["", ...holds.map(([, detail]) => detail)],
      };
    }),
  };
};

/** Returns `row` on one line with its column titles and units, for a screen reader. */
export const describeDopeRow = (columns: DopeTable["columns"], { cells, details }: DopeTable["rows"][number]): string =>
  columns
    .map(({ title, unit }, index) => {
      const [cellUnit, detailUnit] = unit.split("\n");
      return `${title} ${cells[index]} ${cellUnit}${detailUnit ? ` (${details[index]} ${detailUnit})` : ""}`;
    })
    .join(", ");
