import { CFB, read, type WorkBook } from "@e965/xlsx";
import { unzipSync, zipSync } from "fflate";
import {
  BYTES_PER_MEGABYTE,
  ChronographFileError,
  createSizeError,
  createTruncationError,
  createUnknownFormatError,
} from "./errors";
import { checkContainerLinks } from "./xls-container";
import { sanitizeRecords } from "./xls-records";

const MAX_CONTENT_MEGABYTES = 4;
const SECTOR_LENGTH = 512;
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

/** SheetJS reads an XLS file that was cut short as one with fewer sheets, so the stream's length is checked first. */
const extractWorkbookStream = (container: Uint8Array): Uint8Array => {
  checkContentSize(container.length);
  if (container.length % SECTOR_LENGTH !== 0) throw createTruncationError("its end is missing");
  checkContainerLinks(container);
  const stream: { size: number; content: number[] } | null = CFB.find(CFB.parse(container), "Workbook");
  if (!stream) throw createUnknownFormatError();
  if (stream.content.length < stream.size) throw createTruncationError("its end is missing");
  const content = new Uint8Array(stream.content);
  sanitizeRecords(content);
  return content;
};

export const loadWorkbook = (bytes: Uint8Array, isArchive: boolean): WorkBook => {
  try {
    const content = isArchive ? removeUnusedEntries(bytes) : extractWorkbookStream(bytes);
    return read(content, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    throw error instanceof ChronographFileError ? error : createTruncationError("the workbook cannot be opened");
  }
};
