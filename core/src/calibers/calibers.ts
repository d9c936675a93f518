import caliberRecords from "./caliber-records.json";
import { createPhraseIndex, type MatchKind, type PhraseIndex, type PhraseMatch } from "./phrase-index";
import { normalizeCaliberTokens, splitTokens } from "./tokens";

export type Caliber = { name: string; aliases: readonly string[]; bulletDiameterIn: number };

/** Ordered by number of factory loads, most first. */
export const CALIBERS: readonly Caliber[] = caliberRecords;

const MATCH_RANKS: Record<MatchKind, number> = {
  phrase: 0,
  leadingWords: 1,
  partialNumber: 1,
  innerWords: 2,
  partialWord: 2,
};

const listNames = ({ name, aliases }: Caliber): string[] => [name, ...aliases];

let caliberIndex: PhraseIndex | undefined;

/** Returns the names and aliases that `tokens` match. `valueIndex` is an index into `CALIBERS`. */
export const matchCalibers = (tokens: readonly string[]): PhraseMatch[] => {
  caliberIndex ??= createPhraseIndex(
    CALIBERS.map((caliber) => listNames(caliber).map((phrase) => normalizeCaliberTokens(splitTokens(phrase)))),
  );
  const matches = caliberIndex(normalizeCaliberTokens(tokens).join(""));
  // A decimal point may be left out but not added: "4.5" is not .45.
  const metricSize = /^\d\.\d+$/.exec(tokens[0] ?? "")?.[0];
  if (metricSize === undefined) return matches;
  return matches.filter(({ valueIndex }) =>
    listNames(CALIBERS[valueIndex]!).some((name) => name.startsWith(metricSize)),
  );
};

/** Returns up to `maxCount` completions of `text`, best first; the most common calibers for blank `text`. */
export const suggestCalibers = (text: string, maxCount = 8): Caliber[] => {
  if (text.trim() === "") return CALIBERS.slice(0, maxCount);
  const tokens = splitTokens(text);
  const matches = matchCalibers(tokens);
  // "9m" is "9mm" before its last keystroke.
  if (tokens.at(-1) === "m") matches.push(...matchCalibers([...tokens.slice(0, -1), "mm"]));
  matches.sort(
    (first, second) => MATCH_RANKS[first.kind] - MATCH_RANKS[second.kind] || first.valueIndex - second.valueIndex,
  );
  return [...new Set(matches.map(({ valueIndex }) => CALIBERS[valueIndex]!))].slice(0, maxCount);
};

/** Returns the caliber whose name or alias is the whole of `text`, in any spelling, or null. */
export const findCaliber = (text: string): Caliber | null => {
  const match = matchCalibers(splitTokens(text).filter((token) => token !== "+p")).find(
    ({ kind }) => kind === "phrase",
  );
  return match ? CALIBERS[match.valueIndex]! : null;
};
