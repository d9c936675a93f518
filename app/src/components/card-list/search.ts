/** Folds case, accents and the decimal comma. */
const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/(\d),(?=\d)/g, "$1.");

/** Returns a function that selects the `items` containing every word of a query. Texts are built at the first query. */
export const createSearch = <Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): ((query: string) => readonly Item[]) => {
  const texts: string[] = [];
  return (query) => {
    const words = normalizeText(query)
      .split(/[\s,]+/)
      .filter(Boolean);
    if (words.length === 0) return items;
    return items.filter((item, index) => {
      const text = (texts[index] ??= normalizeText(getText(item)));
      return words.every((word) => text.includes(word));
    });
  };
};
