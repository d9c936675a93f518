import { checkLineCount, ChronographFileError, createUnknownFormatError, createValueError } from "./errors";
import { findUnit, parseVelocity, UNIT_PATTERN, type Series } from "./readings";
import { SUMMARY_LABEL_PATTERN } from "./shot-table";

type ListLine = { index: number; text: string };
type ListBlock = { title?: ListLine; lines: ListLine[] };

const MAX_TITLE_LINE_COUNT = 5;
const MAX_CHARGE_GR = 100;
const SHOT_LABEL_PATTERN = /^(?:(?:shot ?#?|#) ?\d+[\s.):=,-]+|\d{1,3}(?:\)|[.:]\s)|[-*•]\s)/i;
/** A word, a date or a time. */
const TITLE_PATTERN = /\p{L}|\d[-./]\d+[-./]\d|\d:\d/u;

const createAmbiguityError = ({ index }: ListLine, explanation: string): ChronographFileError =>
  new ChronographFileError("ambiguous", `Line ${index + 1}: ${explanation}`);

/** "High: 2810" is a summary, whereas "High: 2800 2810" and "Max load" name a string. */
const isSummaryLine = (line: string): boolean => {
  const remainder = line.replace(SUMMARY_LABEL_PATTERN, "");
  return remainder !== line && !/\p{L}{4}|^:.*\d{3}\S*\s+[\d.,]*\d{3}/u.test(remainder.replace(UNIT_PATTERN, ""));
};

/** Groups the lines of numbers under their titles. A later title follows a blank line or ends in a colon. */
const splitBlocks = (sourceLines: readonly string[]): ListBlock[] => {
  let block: ListBlock = { lines: [] };
  const blocks = [block];
  let titleLineCount = 0;
  let isAfterBlankLine = false;
  let hasColumnHeader = false;

  const addLine = (sourceText: string, index: number, isLabel = false): void => {
    const text = sourceText.replace(UNIT_PATTERN, " ").trim();
    if (!TITLE_PATTERN.test(text) && !isLabel) {
      isAfterBlankLine = !/\p{Nd}/u.test(text);
      if (!isAfterBlankLine) block.lines.push({ index, text });
      return;
    }
    const isAmongValues = (hasColumnHeader || block.lines.length > 0) && !isAfterBlankLine;
    if (isAmongValues && !isLabel) throw createValueError(index, sourceText);
    if (block.lines.length > 0) {
      blocks.push((block = { lines: [] }));
      titleLineCount = 0;
    }
    if (++titleLineCount > MAX_TITLE_LINE_COUNT) throw createUnknownFormatError();
    hasColumnHeader = /^(?:velocity|speed)\W*$/i.test(text);
    if (!hasColumnHeader) block.title ??= { index, text: sourceText };
  };

  sourceLines.forEach((sourceLine, index) => {
    const line = sourceLine.replaceAll('"', " ").trim().replace(SHOT_LABEL_PATTERN, "");
    if (isSummaryLine(line)) return;
    const [, label, values = ""] = /^([^:]+):(?:\s*(?=\d{3}|\d[.,]\d{3})(.*))?$/.exec(line) ?? [];
    if (label === undefined || TITLE_PATTERN.test(values.replace(UNIT_PATTERN, ""))) return addLine(line, index);
    addLine(label, index, true);
    addLine(values, index);
  });
  if (block.lines.length === 0 && block.title && blocks.length > 1 && /^\d/.test(block.title.text)) {
    throw createValueError(block.title.index, block.title.text);
  }
  return blocks.filter(({ lines }) => lines.length > 0);
};

/** Removes a first column that counts up from 0 or 1. */
const removeShotNumbers = (lines: ListLine[]): ListLine[] => {
  const firstNumber = parseInt(lines[0]!.text);
  if (lines.length < 2 || firstNumber > 1) return lines;
  const matches = lines.map(({ text }) => /^(\d+)[\s,;|]+(?!0\d)(.+)/.exec(text));
  const isNumbered = matches.every((match, index) => Number(match?.[1]) === firstNumber + index);
  return isNumbered ? lines.map(({ index }, lineIndex) => ({ index, text: matches[lineIndex]![2]! })) : lines;
};

const parseLine = (line: ListLine): number[] => {
  // A space groups the digits of "2 700", and otherwise separates values.
  const tokens = /^\d[^\S\t]\d{3}(?:[.,]\d+)?$/.test(line.text)
    ? [line.text]
    : line.text.match(/[^\s;|,]+(?:,[^\s;|,]+)*/g);
  return (tokens ?? []).flatMap((token) => {
    if (/^\d{3},\d{3,4}$|^\d{4},\d{3}$/.test(token)) {
      throw createAmbiguityError(
        line,
        `"${token}" can be one velocity or two. Use a decimal point, or put a space after the comma.`,
      );
    }
    const parts = /^\d{4},\d{4}$/.test(token) || parseVelocity(token) === undefined ? token.split(",") : [token];
    return parts.map((part) => {
      const velocity = parseVelocity(part);
      // The zeros in "823,0,824,0" are decimals, not failed readings.
      if (velocity === undefined || (velocity < 100 && parts.length > 1)) throw createValueError(line.index, token);
      return velocity;
    });
  });
};

/** The 41.0 of "41.0 2701 2710" is a valid velocity on its own, but not beside the others. */
const checkUnlabelledCharges = (lines: readonly ListLine[], velocityRows: readonly number[][]): void => {
  const threshold = Math.min(MAX_CHARGE_GR, velocityRows.flat().reduce((left, right) => Math.max(left, right), 0) / 4);
  velocityRows.forEach((velocities, rowIndex) => {
    const charge = velocities.find((velocity) => velocity > 0 && velocity < threshold);
    if (charge === undefined) return;
    throw createAmbiguityError(
      lines[rowIndex]!,
      `${charge} is far below the other velocities. If it is a charge, put a colon after it. Otherwise remove it.`,
    );
  });
};

const readVelocities = ({ title, lines }: ListBlock): number[] => {
  const valueLines = removeShotNumbers(lines);
  const titleChargeCount = title?.text.match(/\d[.,]\d+ ?gr/gi)?.length;
  const velocityRows = valueLines.map((line) => {
    const lineVelocities = parseLine(line);
    const isTabular = valueLines !== lines || !line.text.includes(" ") || lineVelocities.length === titleChargeCount;
    if (lineVelocities.length > 1 && lines.length > 1 && isTabular) {
      throw createAmbiguityError(
        line,
        'there are several columns of numbers. Head one of them "Velocity", or keep only that one.',
      );
    }
    return lineVelocities;
  });
  checkUnlabelledCharges(valueLines, velocityRows);
  const velocities = velocityRows.flat();
  // "2710 cold bore" above 2700 is a shot with a note, whereas "308 Win" is a title.
  const titleVelocity = parseVelocity(/^[\d.,]*\d(?= |$)/.exec(title?.text.replace(/o/gi, "0") ?? "")?.[0] ?? "") ?? 0;
  if (title && Math.abs(titleVelocity / velocities[0]! - 1) < 0.1) throw createValueError(title.index, title.text);
  return velocities;
};

/** Reads velocities separated by line breaks, spaces, commas or semicolons, with optional titles and shot numbers. */
export const readVelocityList = (lines: readonly string[]): Series[] => {
  const text = lines.join("\n");
  checkLineCount(text.match(/\d{3,}/g)?.length ?? 0);
  const blocks = splitBlocks(lines);
  if (blocks.length === 0 && text.trim() !== "") throw createUnknownFormatError();
  const [unit = null, otherUnit] = new Set(text.match(UNIT_PATTERN)?.map((symbol) => findUnit(symbol)));
  if (otherUnit) throw new ChronographFileError("ambiguous", "The list mixes fps and m/s. Import one unit at a time.");
  return blocks.map((block) => ({
    name: block.title?.text,
    unit,
    readings: readVelocities(block).map((velocity) => ({ velocity })),
  }));
};
