import { read, type WorkBook } from "@e965/xlsx";
import { unzipSync, zipSync } from "fflate";
import {
  BYTES_PER_MEGABYTE,
  ChronographFileError,
  createSizeError,
  createTruncationError,
  createUnknownFormatError,
} from "./errors";
import { readWorkbookStream } from "./xls-container";
import { sanitizeRecords } from "./xls-records";

const MAX_CONTENT_MEGABYTES = 4;
const UNUSED_ENTRY_PATTERN = /^xl\/(?:media|theme)\//;

const checkContentSize = (byteCount: number): void => {
  if (byteCount > MAX_CONTENT_MEGABYTES * BYTES_PER_MEGABYTE)
    throw createSizeError(`${MAX_CONTENT_MEGABYTES} MB of cells`);
};

/** SheetJS inflates every entry, and the charts of an Athlon workbook take several times longer than its cells. */
const removeUnusedEntries = (archive: Uint8Array): Uint8Array => {
  let contentByteCount = 0;
  const entries = unzipSync(archive, {
    filter: ({ name, originalSize }) => {
      if (UNUSED_ENTRY_PATTERN.test(name)) return false;
      checkContentSize((contentByteCount += originalSize));
      return true;
    },
  });
  if (!entries["xl/workbook.xml"]) throw createUnknownFormatError();
  return zipSync(entries, { level: 0 });
};

const extractWorkbookStream = (container: Uint8Array): Uint8Array => {
  checkContentSize(container.length);
  const stream = readWorkbookStream(container);
  sanitizeRecords(stream);
  return stream;
};

export const loadWorkbook = (bytes: Uint8Array, isArchive: boolean): WorkBook => {
  try {
    const content = isArchive ? removeUnusedEntries(bytes) : extractWorkbookStream(bytes);
    return read(content, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    throw error instanceof ChronographFileError ? error : createTruncationError("the workbook cannot be opened");
  }
};
