const MAX_STEM_LENGTH = 60;

/** Returns `fileName` as one path segment of letters, digits and plain punctuation, with its extension kept. */
export const sanitizeFileName = (fileName: string): string => {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? "";
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/\s+/g, " ")
    .replace(/[^\w .,()+\u00a1-\uffff-]+/g, "-");
  const visibleStem = [...stem.replace(/^[. ]+/, "")].slice(0, MAX_STEM_LENGTH).join("");
  return `${visibleStem || "cloverleaf"}${extension}`;
};
