const TOKEN_PATTERN = /\d+(?:[.,]\d{1,2}(?!\d))?|\+p(?![a-z])|[a-z]&[a-z]|[a-z]+/g;
const CALIBER_UNIT_PATTERN = /^(?:mm|x|mmx|cal|caliber|calibre)$/;

export const isNumberToken = (token: string | undefined): boolean => token !== undefined && token >= "0" && token < ":";

/** Splits `text` into lower-case words and numbers: ".308 Win" and "0,308win" both give "308", "win". */
export const splitTokens = (text: string): string[] =>
  (text.toLowerCase().match(TOKEN_PATTERN) ?? [])
    .filter((token) => token !== "0")
    .map((token) => token.replace(",", "."));

/** Drops the parts of a caliber that people omit, so that "7.62x39mm", "7.62 39" and "762x39" have equal tokens. */
export const normalizeCaliberTokens = (tokens: readonly string[]): string[] =>
  tokens
    .filter((token, index) => !(index > 0 && isNumberToken(tokens[0]) && CALIBER_UNIT_PATTERN.test(token)))
    .map((token) => token.replace(/[.&]/, ""));
