export type CalendarDate = { year: number; month: number; day: number };

export const SECONDS_PER_DAY = 86_400;

/** Month names in English, German, French, Spanish, Italian, Portuguese, Dutch and the Scandinavian languages. */
const MONTH_PATTERNS = [
  "jan|jän|ene|gen",
  "feb|f[eé]v",
  "m[aä]a?r|mrt",
  "a[pvb]r",
  "ma[yigj]|mei",
  "jun|juin|giu",
  "jul|juil|lug",
  "aug|ao[uû]|ago",
  "sep|set",
  "o[cktu]t",
  "nov",
  "d[eéi][cz]",
].map((prefixes) => new RegExp(`(?:^|[\\s-])(?:${prefixes})`, "i"));

/** A spreadsheet's unformatted date: days since 30 December 1899, with the time as a fraction. */
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}(?:[.,](\d+))?$/;
const TIME_PATTERN = /(?:^|[\sT])([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?$/i;

/** Returns the seconds since midnight of the time that ends `text`, or null. */
export const parseSecondOfDay = (text = ""): number | null => {
  const fractionDigits = SERIAL_DATE_PATTERN.exec(text)?.[1];
  if (fractionDigits) return Math.round(Number(`0.${fractionDigits}`) * SECONDS_PER_DAY);
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const dayPeriod = match[4]?.toLowerCase();
  const hour = dayPeriod ? (Number(match[1]) % 12) + (dayPeriod === "p" ? 12 : 0) : Number(match[1]);
  return hour * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0);
};

const createDate = (year: number, month: number, day: number): CalendarDate | null =>
  year > 1970 && new Date(year, month - 1, day).getMonth() === month - 1 ? { year, month, day } : null;

/** Returns the date in `text`, or null if there is none or its day and month could be swapped, as in "01/02/2024". */
export const parseDate = (text = "", isMonthFirst = false): CalendarDate | null => {
  if (SERIAL_DATE_PATTERN.test(text)) {
    const date = new Date(1899, 11, 30 + parseInt(text));
    return createDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
  }
  const numericMatch = /^(\d{1,4})[-./](\d\d?)[-./](\d{1,4})(?!\d)/.exec(text);
  if (numericMatch) {
    const [first = 0, second = 0, third = 0] = numericMatch.slice(1).map(Number);
    if (first > 31) return createDate(first, second, third);
    const year = third < 100 ? 2000 + third : third;
    if (first > 12) return createDate(year, second, first);
    return isMonthFirst || second > 12 || first === second ? createDate(year, first, second) : null;
  }
  const year = /\b\d{4}\b/.exec(text)?.[0];
  if (year === undefined) return null;
  const month = MONTH_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
  return createDate(Number(year), month, Number(/\b\d\d?\b/.exec(text.replace(TIME_PATTERN, ""))?.[0]));
};
