import { decodeText } from "../text";
import type { ChronographFile, ChronographFileOptions } from "./chronograph-file";
import { readDelimitedText } from "./delimited-text";
import {
  BYTES_PER_MEGABYTE,
  checkChronographFileSize,
  ChronographFileError,
  createSizeError,
  createUnknownFormatError,
} from "./errors";
import { readFitFile } from "./fit";
import type { FileContent } from "./readings";
import { createShotString } from "./shot-string";
import { readWorkbook } from "./workbook";

const MAX_TEXT_MEGABYTES = 2;
const SIGNATURE_LENGTH = 64;

const checkTextSize = (length: number): void => {
  if (length > MAX_TEXT_MEGABYTES * BYTES_PER_MEGABYTE)
    throw createSizeError(`${MAX_TEXT_MEGABYTES} MB for text and FIT files`);
};

/** Selects the reader by content, since share sheets and downloads change file names. */
const readContent = (bytes: Uint8Array): FileContent => {
  checkChronographFileSize(bytes.length);
  const signatureBytes = bytes.subarray(0, SIGNATURE_LENGTH);
  const signature = String.fromCharCode(...signatureBytes);
  if (signature.startsWith("PK\x03\x04")) return readWorkbook(bytes, true);
  if (signature.startsWith("\xD0\xCF\x11\xE0")) return readWorkbook(bytes, false);
  const isFitFile = signature.startsWith(".FIT", 8);
  // Control characters mark another binary format, such as a photo.
  if (!isFitFile && signatureBytes.some((byte) => byte > 0 && byte < 9)) throw createUnknownFormatError();
  checkTextSize(bytes.length);
  return { seriesList: isFitFile ? readFitFile(bytes) : readDelimitedText(decodeText(bytes), true) };
};

const createFile = (content: FileContent, defaultName: string, options: ChronographFileOptions): ChronographFile => {
  const seriesList = content.seriesList.filter(({ readings }) => readings.length > 0);
  if (!seriesList[0])
    throw new ChronographFileError(
      "no-shots",
      "There are no shots to import. Choose another file, or paste the velocities.",
    );
  const { brand = null, unit } = seriesList[0];
  return {
    brand,
    unit: seriesList.every((series) => series.unit) ? unit : null,
    printsPopulationSd: brand === "Garmin Xero" || brand === "Athlon Rangecraft",
    shotStrings: seriesList.map((series) => createShotString(series, defaultName, options)),
    skippedSheetNames: content.skippedSheetNames ?? [],
  };
};

/** Throws `ChronographFileError`. `fileName` only names the strings that have no name of their own. */
export const parseChronographFile = (
  bytes: Uint8Array,
  fileName: string,
  options: ChronographFileOptions = {},
): ChronographFile => createFile(readContent(bytes), fileName.replace(/\.[a-z]{3,4}$/i, ""), options);

/** Parses pasted `text`: a list of velocities, or rows copied from an export. Throws `ChronographFileError`. */
export const parseChronographText = (text: string, options: ChronographFileOptions = {}): ChronographFile => {
  checkTextSize(text.length);
  return createFile({ seriesList: readDelimitedText(text, false) }, "Pasted velocities", options);
};
