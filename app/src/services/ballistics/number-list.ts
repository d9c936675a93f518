import { parseNumber, type NumberRules, type Unit } from "@cloverleaf/core/units";

const MAX_LIST_TEXT_LENGTH = 1_000;

type ListRules = NumberRules & { unit: Unit; maxCount: number; decimalSeparator: string };

/** `values` are distinct, ascending and in stored units. `message` is user-facing text. */
export type ParsedList = { values: number[]; message?: undefined } | { values: null; message: string };

/** "1,200", "1.200" or "1 200": no list holds a larger number than 4,000, or a 1 before a 200. */
const GROUPED_THOUSANDS_PATTERN = /(^|\D)([1-4])[,.\u0020\u00a0\u202f](\d{3})(?!\d)/g;

/**
 * Parses numbers separated by spaces, commas or semicolons. Where the comma is the decimal separator, a lone comma
 * before one last digit is a decimal comma, as is one before two in a list with other separators.
 */
export const parseNumberList = (text: string, rules: ListRules): ParsedList => {
  if (text.length > MAX_LIST_TEXT_LENGTH)
    return { values: null, message: `Use at most ${MAX_LIST_TEXT_LENGTH} characters.` };
  // The decimal of "91.4 183" must not be read as the thousands of "4 183".
  const decimalEndPattern = new RegExp(`\\d[.${rules.decimalSeparator}]\\d\\s|\\d\\.\\d,`, "g");
  const segments = text
    .toLowerCase()
    .split(rules.unit.symbol.toLowerCase())
    .join(";")
    .replace(decimalEndPattern, "$&;")
    .replace(GROUPED_THOUSANDS_PATTERN, "$1$2$3")
    .split(/,?[\s;]+/)
    .filter((segment) => segment !== "");
  const decimalCommaPattern = segments.length > 1 ? /^\d+,\d\d?$/ : /^\d+,\d$/;
  const tokens = segments
    .flatMap((segment) =>
      rules.decimalSeparator === "," && decimalCommaPattern.test(segment) ? segment : segment.split(","),
    )
    .filter((token) => token !== "");

  const values = new Set<number>();
  for (const token of tokens) {
    const result = parseNumber(token, rules);
    if (!result.isValid) return { values: null, message: `"${token.slice(0, 20)}": ${result.message}` };
    if (result.value !== null) values.add(result.value);
  }
  if (values.size > rules.maxCount) return { values: null, message: `Enter at most ${rules.maxCount} numbers.` };
  return { values: [...values].sort((first, second) => first - second) };
};
