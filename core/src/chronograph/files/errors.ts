export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** An Athlon workbook holds a 70 kB image for each string. */
const MAX_FILE_MEGABYTES = 20;
const MAX_LINE_COUNT = 20_000;

type ChronographFileErrorCode =
  "unknown-format" | "truncated" | "too-large" | "no-shots" | "invalid-value" | "ambiguous" | "unsupported";

/** `message` is user-facing text. */
export class ChronographFileError extends Error {
  override readonly name = "ChronographFileError";

  constructor(
    readonly code: ChronographFileErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const createUnknownFormatError = (): ChronographFileError =>
  new ChronographFileError(
    "unknown-format",
    "This format is not recognised. Use a Garmin, LabRadar, MagnetoSpeed or Athlon export, or a list of velocities.",
  );

export const createTruncationError = (cause: string): ChronographFileError =>
  new ChronographFileError(
    "truncated",
    `The file is incomplete or damaged: ${cause}. Export it again, or paste the velocities.`,
  );

export const createSizeError = (limit: string): ChronographFileError =>
  new ChronographFileError(
    "too-large",
    `This is too large to import: the limit is ${limit}. Export fewer strings at a time.`,
  );

export const createValueError = (rowIndex: number, text: string): ChronographFileError =>
  new ChronographFileError(
    "invalid-value",
    `Line ${rowIndex + 1}: "${text.slice(0, 40)}" is not a velocity. Correct or remove it.`,
  );

/** Throws `ChronographFileError` for a file that is too large to be worth reading. */
export const checkChronographFileSize = (sizeBytes: number): void => {
  if (sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) throw createSizeError(`${MAX_FILE_MEGABYTES} MB`);
};

export const checkLineCount = (lineCount: number): void => {
  if (lineCount > MAX_LINE_COUNT) throw createSizeError(`${MAX_LINE_COUNT} lines or values`);
};
