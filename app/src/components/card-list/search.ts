import type { SlicedTask } from "@cloverleaf/core/scheduling";

/** Unicode decomposes none of these. The iOS keyboard types curly quotes. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(ASCII_EQUIVALENTS).join("")}]`, "g");

/** Folds case, accents, quotes and the decimal comma. */
const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(FOLDED_CHARACTER_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? "")
    .replace(/(\d),(?=\d)/g, "$1.");

/** Matches `digits` unless they are part of a longer number or of a date, as 12 is in 120, 12.7 and 2026-12-01. */
const createNumberPattern = (digits: string): RegExp => new RegExp(`(?<!\\d[.-]?)${digits}(?![.-]?\\d)`);

export type Search<Item> = {
  /**
   * Returns the items that contain every word of `query`, and builds the texts that are still missing. When some of them
   * contain its integers exactly, only those are returned.
   */
  findMatches(query: string): readonly Item[];
  /** Builds the texts ahead of the first query. */
  buildTexts(): SlicedTask<void>;
};

export const createSearch = <Item>(items: readonly Item[], getText: (item: Item) => string): Search<Item> => {
  const texts: string[] = [];
  const loadText = (index: number): string => (texts[index] ??= normalizeText(getText(items[index]!)));
  return {
    findMatches: (query) => {
      const words = normalizeText(query)
        .split(/[\s,]+/)
        .map((word) => word.replace(/^\.(?=\d)/, ""))
        .filter(Boolean);
      if (words.length === 0) return items;
      const numberPatterns = words.filter((word) => /^\d+$/.test(word)).map(createNumberPattern);
      const [exactMatches, partialMatches]: [Item[], Item[]] = [[], []];
      items.forEach((item, index) => {
        const text = loadText(index);
        if (!words.every((word) => text.includes(word))) return;
        (numberPatterns.every((pattern) => pattern.test(text)) ? exactMatches : partialMatches).push(item);
      });
      return exactMatches.length > 0 ? exactMatches : partialMatches;
    },
    *buildTexts() {
      while (texts.length < items.length) {
        loadText(texts.length);
        yield;
      }
    },
  };
};
