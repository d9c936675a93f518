import { createPhraseIndex, matchCalibers, splitTokens, type MatchKind, type PhraseMatch } from "../calibers";
import type { Column } from "./factory-loads";
import columns from "./load-columns.json";
import { listSynonyms } from "./synonyms";

type SearchField = {
  matchTokens(tokens: readonly string[]): PhraseMatch[];
  loadIndexesByValue: readonly (readonly number[] | undefined)[];
  /** Score of each query token that the match covers. */
  scores: Record<MatchKind, number>;
};

// "300" is a caliber before it is a weight, and "Lapua" is a maker before it is part of a caliber.
const CALIBER_SCORES = { phrase: 10, leadingWords: 8, innerWords: 4, partialWord: 2, partialNumber: 2 };
const MAKER_SCORES = { phrase: 7, leadingWords: 7, innerWords: 7, partialWord: 5, partialNumber: 1 };
const DETAIL_SCORES = { phrase: 6, leadingWords: 5, innerWords: 5, partialWord: 2, partialNumber: 1 };

const groupLoadIndexes = (valueIndexes: readonly number[]): number[][] => {
  const loadIndexesByValue: number[][] = [];
  for (let loadIndex = 0; loadIndex < valueIndexes.length; loadIndex++) {
    (loadIndexesByValue[valueIndexes[loadIndex]!] ??= []).push(loadIndex);
  }
  return loadIndexesByValue;
};

const createField = <Value>(
  { values, valueIndexes }: Column<Value>,
  listPhrases: (value: Value) => string[][],
  scores = DETAIL_SCORES,
): SearchField => {
  const matchKey = createPhraseIndex(values.map(listPhrases));
  return {
    matchTokens: (tokens) => matchKey(tokens.join("")),
    loadIndexesByValue: groupLoadIndexes(valueIndexes),
    scores,
  };
};

const listNamePhrases = (name: string): string[][] => [name, ...listSynonyms(name)].map(splitTokens);

const listWeightPhrases = (bulletGr: number): string[][] => [
  [`${bulletGr}`],
  ...["grains", "grs", "grn", "gn"].map((unit) => [`${bulletGr}`, unit]),
];

let searchFields: readonly SearchField[] | undefined;

export const getSearchFields = (): readonly SearchField[] =>
  (searchFields ??= [
    {
      matchTokens: matchCalibers,
      loadIndexesByValue: groupLoadIndexes(columns.caliberIndexes),
      scores: CALIBER_SCORES,
    },
    createField(columns.maker, listNamePhrases, MAKER_SCORES),
    createField(columns.line, listNamePhrases),
    createField(columns.bullet, listNamePhrases),
    createField(columns.bulletGr, listWeightPhrases),
    createField(columns.type, listNamePhrases),
  ]);
