import { CALIBERS, matchCalibers } from "./calibers";
import type { MatchKind } from "./phrase-index";
import { isNumberToken, normalizeCaliberTokens, splitTokens } from "./tokens";

const MAX_NAME_TOKEN_COUNT = 7;
const MILLIMETERS_PER_INCH = 25.4;

const findDiameterIn = (tokens: readonly string[], kind: MatchKind): number | undefined => {
  const match = matchCalibers(tokens).find((candidate) => candidate.kind === kind);
  return match && CALIBERS[match.valueIndex]!.bulletDiameterIn;
};

/** Finds the longest cartridge name of two or more parts inside `tokens`, as in "Tikka 6.5 CM". */
const findEmbeddedDiameterIn = (tokens: readonly string[]): number | undefined => {
  for (let tokenCount = Math.min(tokens.length, MAX_NAME_TOKEN_COUNT); tokenCount > 1; tokenCount--) {
    for (let startIndex = 0; startIndex + tokenCount <= tokens.length; startIndex++) {
      const span = normalizeCaliberTokens(tokens.slice(startIndex, startIndex + tokenCount));
      const diameterIn = span.length > 1 ? findDiameterIn(span, "phrase") : undefined;
      if (diameterIn !== undefined) return diameterIn;
    }
  }
  return undefined;
};

/** Reads `size` as millimetres (4.5), hundredths (.58) or thousandths (.177) of an inch, by its magnitude. */
const convertNominalSize = (size: number): number | undefined => {
  if (size >= 4 && size < 15) return Math.round((size / MILLIMETERS_PER_INCH) * 1000) / 1000;
  if (size >= 17 && size <= 75) return size / 100;
  return size >= 170 && size <= 750 ? size / 1000 : undefined;
};

/**
 * Returns the bullet diameter of the cartridge in `caliberText`, or null. An unlisted cartridge takes the diameter of
 * the most common one with the same leading number ("6 Dasher" gives 0.243), or else that number itself.
 */
export const estimateBulletDiameterIn = (caliberText: string): number | null => {
  const tokens = splitTokens(caliberText);
  const listedDiameterIn = findDiameterIn(tokens, "phrase") ?? findEmbeddedDiameterIn(tokens);
  if (listedDiameterIn !== undefined) return listedDiameterIn;

  const [size = "", unit = ""] = tokens;
  if (/^(?:g|ga|gauge|bore)$/.test(unit) || /^\s*\d\d\/\d\d\b/.test(caliberText)) return null;
  if (!isNumberToken(size)) {
    // Within other words, only a written-out size counts: "AR-10 .308" is not a 10mm.
    const embeddedSize = /(?:\d*[.,]\d+|\d+ ?mm|\b\d{3})\b/i.exec(caliberText)?.[0] ?? "";
    return findDiameterIn(splitTokens(embeddedSize), "phrase") ?? null;
  }
  return (
    findDiameterIn([size], "phrase") ??
    findDiameterIn([size], "leadingWords") ??
    convertNominalSize(Number(size)) ??
    null
  );
};
