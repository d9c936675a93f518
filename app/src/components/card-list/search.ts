import type { SlicedTask } from "@cloverleaf/core/scheduling";

/** Folds case, accents and the decimal comma. */
const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/(\d),(?=\d)/g, "$1.");

export type Search<Item> = {
  /** Returns the items that contain every word of `query`, and builds the texts that are still missing. */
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
        .filter(Boolean);
      if (words.length === 0) return items;
      return items.filter((_, index) => {
        const text = loadText(index);
        return words.every((word) => text.includes(word));
      });
    },
    *buildTexts() {
      while (texts.length < items.length) {
        loadText(texts.length);
        yield;
      }
    },
  };
};
