/** What shooters type for a word or phrase of a maker, line or bullet name. */
const SYNONYMS: Record<string, readonly string[]> = {
  "AccuBond Long Range": ["ABLR"],
  "American Eagle": ["AE"],
  BTHP: ["HPBT", "Boat Tail Hollow Point"],
  "Core-Lokt": ["Core-Lock"],
  FMJ: ["Full Metal Jacket"],
  GameKing: ["SGK"],
  "Gold Medal": ["Gold Medal Match", "GMM", "FGMM"],
  "Hollow Point": ["HP"],
  Hornady: ["Hornaday"],
  HP: ["Hollow Point"],
  HPBT: ["BTHP", "Hollow Point Boat Tail"],
  JHP: ["Jacketed Hollow Point"],
  JSP: ["Jacketed Soft Point"],
  MatchKing: ["SMK"],
  OTM: ["Open Tip Match"],
  "Pointed Soft Point": ["PSP", "SP"],
  "Power-Shok": ["Power-Shock"],
  "Sellier & Bellot": ["S&B"],
  Slug: ["Slugs"],
  "Soft Point": ["SP"],
  SP: ["Soft Point"],
  "Tipped MatchKing": ["TMK"],
  Weatherby: ["Wby"],
};

const SYNONYM_PATTERN = new RegExp(`\\b(?:${Object.keys(SYNONYMS).join("|")})\\b`, "g");

export const listSynonyms = (name: string): string[] =>
  name.match(SYNONYM_PATTERN)?.flatMap((phrase) => SYNONYMS[phrase] ?? []) ?? [];
