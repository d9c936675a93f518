import { isNumberToken } from "./tokens";

/** How much of a phrase a key covers: all of it, its first words, later words, or part of a word or number. */
export type MatchKind = "phrase" | "leadingWords" | "innerWords" | "partialWord" | "partialNumber";

export type PhraseMatch = { valueIndex: number; kind: MatchKind };

/** Returns the matches of `key`, which is a run of tokens joined without separators. */
export type PhraseIndex = (key: string) => PhraseMatch[];

/** The tokens of one phrase from `startIndex` on. */
type Suffix = { key: string; tokens: readonly string[]; startIndex: number; valueIndex: number; isAlias: boolean };

const classifyMatch = ({ tokens, startIndex, isAlias }: Suffix, keyLength: number): MatchKind | null => {
  let endIndex = startIndex;
  let coveredLength = 0;
  while (coveredLength < keyLength) coveredLength += tokens[endIndex++]!.length;
  const endsInNumber = isNumberToken(tokens[endIndex - 1]);
  // The bare number of a longer alias names another cartridge: "9mm" is not "9mm Kurz".
  if (isAlias && endsInNumber && endIndex === 1 && tokens.length > 1) return null;
  if (coveredLength > keyLength) return endsInNumber ? "partialNumber" : "partialWord";
  if (startIndex > 0) return "innerWords";
  return endIndex === tokens.length ? "phrase" : "leadingWords";
};

/** Indexes the tokenized phrases of each value, its name first and its aliases after it, ignoring word spacing. */
export const createPhraseIndex = (phrasesByValue: readonly (readonly string[])[][]): PhraseIndex => {
  const suffixesByInitial: Record<string, Suffix[]> = {};
  phrasesByValue.forEach((phrases, valueIndex) =>
    phrases.forEach((tokens, phraseIndex) => {
      let key = "";
      for (let startIndex = tokens.length - 1; startIndex >= 0; startIndex--) {
        key = tokens[startIndex] + key;
        // An inner number would let the weight in "223 55" match "6.5x55".
        if (startIndex > 0 && isNumberToken(key)) continue;
        (suffixesByInitial[key.charAt(0)] ??= []).push({
          key,
          tokens,
          startIndex,
          valueIndex,
          isAlias: phraseIndex > 0,
        });
      }
    }),
  );

  return (key) => {
    const matches: PhraseMatch[] = [];
    for (const suffix of suffixesByInitial[key.charAt(0)] ?? []) {
      const kind = suffix.key.startsWith(key) && classifyMatch(suffix, key.length);
      if (kind) matches.push({ valueIndex: suffix.valueIndex, kind });
    }
    return matches;
  };
};
