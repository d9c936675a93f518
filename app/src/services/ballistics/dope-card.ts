import { solveDope, type DopeOptions } from "@cloverleaf/core/ballistics";
import { formatDopeTable, type DopeCard } from "@cloverleaf/core/reports";
import { distanceYdSchema } from "@cloverleaf/core/schema";
import { convertFromUnit, convertToUnit, createUnitFormatter, type UnitFormatter } from "@cloverleaf/core/units";
import { listAssumptions } from "./assumptions";
import { describeEarlyEnd, formatAirAndIncline, formatLoadName, formatLoadSummary, markAssumedAir } from "./load-text";
import { parseNumberList, type ParsedList } from "./number-list";
import type { CardOptions } from "./settings";
import type { SolvableLoad } from "./setup";

const MAX_CARD_ROW_COUNT = 200;
const WIND_COLUMN_LIMITS = { minimum: 1, maximum: 100, maxCount: 3 };
const DEFAULT_WIND_SPEED_TEXTS = { mph: "5 10", "m/s": "2 4", "km/h": "10 20" };

export const getWindSpeedsText = (options: CardOptions, units: UnitFormatter): string =>
  options.windSpeedsText ?? DEFAULT_WIND_SPEED_TEXTS[units.preferences.wind];

export const parseCrosswindsMph = (options: CardOptions, units: UnitFormatter): ParsedList =>
  parseNumberList(getWindSpeedsText(options, units), {
    ...WIND_COLUMN_LIMITS,
    unit: units.getUnit("wind"),
    decimalSeparator: units.decimalSeparator,
  });

export const parseCardRangesYd = (
  { rowMode, step, maxRange, distancesText }: CardOptions,
  units: UnitFormatter,
): ParsedList => {
  const unit = units.getUnit("distance");
  if (rowMode === "steps") {
    return {
      values: Array.from({ length: maxRange / step }, (_value, index) => convertFromUnit((index + 1) * step, unit)),
    };
  }
  return parseNumberList(distancesText, {
    unit,
    minimum: distanceYdSchema.minValue!,
    maximum: distanceYdSchema.maxValue!,
    maxCount: MAX_CARD_ROW_COUNT,
    decimalSeparator: units.decimalSeparator,
  });
};

/** Returns `options` with its texts in the units of `units`. Invalid text stays as typed. */
export const convertCardOptions = (options: CardOptions, units: UnitFormatter): CardOptions => {
  const { distance, wind } = units.preferences;
  const textUnits = createUnitFormatter({ ...units.preferences, ...options.textUnits }, units.decimalSeparator);
  const convertList = (quantity: "distance" | "wind", parseList: typeof parseCardRangesYd): string | undefined =>
    textUnits.preferences[quantity] === units.preferences[quantity]
      ? undefined
      : parseList({ ...options, rowMode: "custom" }, textUnits)
          .values?.map((value) => units.formatTrimmedNumber(convertToUnit(value, units.getUnit(quantity)), 1))
          .join(" ");
  return {
    ...options,
    distancesText: convertList("distance", parseCardRangesYd) ?? options.distancesText,
    windSpeedsText: options.windSpeedsText && (convertList("wind", parseCrosswindsMph) ?? options.windSpeedsText),
    textUnits: { distance, wind },
  };
};

/** Returns the card's text, which the screen and the printed page share. Throws `BallisticsError`. */
export const buildDopeCard = (
  load: SolvableLoad,
  options: Omit<DopeOptions, "click">,
  units: UnitFormatter,
): DopeCard => {
  const { inputs, optic } = load;
  const dopeOptions = { ...options, click: optic };
  const { rows, earlyEnd } = solveDope(inputs, dopeOptions);
  const calmCauses = [
    load.missingSpinFields.length === 0 && "spin drift",
    inputs.zeroOffsetXIn && "the zero offset",
  ].filter(Boolean);
  const legendSentences = [
    optic && `One click is ${units.formatTrimmedNumber(optic.clickValue, 4)} ${optic.clickUnit}.`,
    "Elevation is for calm air.",
    calmCauses.length > 0 && `"No wind" is the windage for ${calmCauses.join(" and ")}.`,
    options.crosswindsMph.length > 0 && "For a full crosswind, go that much more into the wind.",
    rows.some((row) => row.isSubsonic) && "Starred rows are subsonic.",
    earlyEnd && describeEarlyEnd(earlyEnd.rangeYd, units),
  ];
  // The card has its own winds, so nothing is assumed about the day's.
  const assumedWeatherFields = load.assumedWeatherFields.filter((field) => !field.startsWith("wind"));
  return {
    ...formatDopeTable(rows, dopeOptions, units),
    title: formatLoadName(load),
    summaryLines: [formatLoadSummary(load, units), markAssumedAir(formatAirAndIncline(inputs, units), load)],
    legend: legendSentences.filter(Boolean).join(" "),
    notes: listAssumptions({ ...load, assumedWeatherFields }, units).map(({ text }) => text),
  };
};
