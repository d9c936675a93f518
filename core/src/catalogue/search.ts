import { CALIBERS, isNumberToken, matchCalibers, splitTokens } from "../calibers";
import { listFactoryLoads, type FactoryLoad } from "./factory-loads";
import columns from "./load-columns.json";
import { matchesFilters, type FactoryLoadFilters } from "./filters";
import { getSearchFields } from "./search-fields";

const MAX_QUERY_TOKEN_COUNT = 32;
const MAX_SPAN_TOKEN_COUNT = 8;
const STOP_WORDS = new Set(["ammo", "ammunition", "and"]);
const UNIT_WORDS = new Set(["gr", "ga", "mm", "x"]);

/** Returns true if `span` is a cartridge name with no second reading, unlike "308 Norma", which also names a maker. */
const isCaliberName = (span: readonly string[]): boolean => {
  const match = matchCalibers(span).find(({ kind }) => kind === "phrase");
  if (!match) return false;
  const maker = columns.maker.values.find((name) => name.toLowerCase() === span.at(-1));
  return maker === undefined || CALIBERS[match.valueIndex]!.name.endsWith(maker);
};

/** Returns the indexes of the tokens that continue a term: the unit in "300 gr", the second number in "30-30". */
const findContinuationIndexes = (tokens: readonly string[]): Set<number> => {
  const indexes = new Set<number>();
  tokens.forEach((token, startIndex) => {
    if (!isNumberToken(token) || indexes.has(startIndex)) return;
    let endIndex = Math.min(tokens.length, startIndex + MAX_SPAN_TOKEN_COUNT);
    while (endIndex > startIndex + 1 && !isCaliberName(tokens.slice(startIndex, endIndex))) endIndex--;
    for (let index = startIndex + 1; index < endIndex; index++) indexes.add(index);
    if (UNIT_WORDS.has(tokens[startIndex + 1] ?? "")) indexes.add(startIndex + 1);
  });
  return indexes;
};

/**
 * Returns each load's best score over all divisions of `tokens` into spans that match its fields, or 0 if there is none.
 * With `isStrict`, numbers must be complete and terms stay undivided.
 */
const scoreLoads = (tokens: readonly string[], isStrict: boolean): Uint16Array | undefined => {
  const loadCount = columns.ids.length;
  const continuationIndexes = isStrict ? findContinuationIndexes(tokens) : new Set<number>();
  const scoresByTokenCount: (Uint16Array | undefined)[] = [new Uint16Array(loadCount).fill(1)];

  const scoreSpan = (span: readonly string[], previousScores: Uint16Array, endIndex: number): void => {
    for (const field of getSearchFields()) {
      const spanScores = new Map<number, number>();
      for (const { valueIndex, kind } of field.matchTokens(span)) {
        if (kind === "partialNumber" && (isStrict || endIndex < tokens.length)) continue;
        spanScores.set(valueIndex, Math.max(spanScores.get(valueIndex) ?? 0, field.scores[kind] * span.length));
      }
      spanScores.forEach((spanScore, valueIndex) => {
        const scores = (scoresByTokenCount[endIndex] ??= new Uint16Array(loadCount));
        for (const loadIndex of field.loadIndexesByValue[valueIndex] ?? []) {
          const score = previousScores[loadIndex]! + spanScore;
          if (score > spanScore && score > scores[loadIndex]!) scores[loadIndex] = score;
        }
      });
    }
  };

  tokens.forEach((token, startIndex) => {
    const previousScores = scoresByTokenCount[startIndex];
    if (!previousScores || continuationIndexes.has(startIndex)) return;
    const lastEndIndex = Math.min(tokens.length, startIndex + MAX_SPAN_TOKEN_COUNT);
    for (let endIndex = startIndex + 1; endIndex <= lastEndIndex; endIndex++) {
      const span = tokens.slice(startIndex, endIndex);
      scoreSpan(span, previousScores, endIndex);
      // "9m" is "9mm" before its last keystroke.
      if (Number(token) <= 10 && span.at(-1) === "m") scoreSpan([...span.slice(0, -1), "mm"], previousScores, endIndex);
    }
  });
  return scoresByTokenCount[tokens.length];
};

/** A bucket sort, which keeps catalogue order among equal scores and needs no comparator calls. */
const rankLoads = (scores: Uint16Array | undefined, filters: FactoryLoadFilters): FactoryLoad[] => {
  if (!scores) return [];
  const loadsByScore: FactoryLoad[][] = [];
  listFactoryLoads().forEach((load, loadIndex) => {
    const score = scores[loadIndex]!;
    if (score > 0 && matchesFilters(load, filters)) (loadsByScore[score] ??= []).push(load);
  });
  return loadsByScore.reverse().flat();
};

/** Returns the loads that pass `filters` and match every word of `query`, best first. A blank `query` matches all. */
export const searchFactoryLoads = (query: string, filters: FactoryLoadFilters = {}): FactoryLoad[] => {
  const tokens = splitTokens(query).filter((token) => !STOP_WORDS.has(token));
  if (tokens.length > MAX_QUERY_TOKEN_COUNT) return [];
  if (tokens.length === 0) {
    // Punctuation alone is the start of ".308"; text in another script matches nothing.
    return /[^\s!-~]/.test(query) ? [] : listFactoryLoads().filter((load) => matchesFilters(load, filters));
  }
  const strictResults = rankLoads(scoreLoads(tokens, true), filters);
  return strictResults.length > 0 ? strictResults : rankLoads(scoreLoads(tokens, false), filters);
};
