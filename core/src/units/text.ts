/** Returns "1 shot" or "5 shots". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the non-empty `parts` with " • ". */
export const joinMetadata = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" • ");
