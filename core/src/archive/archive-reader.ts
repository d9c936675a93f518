import { runInTimeSlices, type SliceOptions } from "../scheduling";
import { MAX_MEDIA_BYTES } from "../schema";
import { parseManifest, parseRows, validateRows, type ArchivePart } from "./archive-content";
import {
  getPhotoPath,
  MANIFEST_PATH,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_GIGABYTES,
  MAX_ARCHIVE_ROW_COUNT,
  type RowSet,
} from "./archive-format";
import { createDamageError, createLimitError, createUnknownFormatError } from "./errors";
import { createProgressReporter } from "./progress";
import { readZipDirectory, type ByteSource, type ZipEntry } from "./zip-directory";
import { readVerifiedZipEntry, readZipEntry } from "./zip-entry";

/** An archive whose every checksum, row and photo has been checked. */
export type VerifiedArchive = {
  exportedAt: number;
  rowCount: number;
  /** Parents first. */
  parts: readonly ArchivePart[];
  fileRefs: ReadonlySet<string>;
  readPart(part: ArchivePart): Promise<RowSet>;
  readPhoto(fileRef: string): Promise<Uint8Array>;
};

type VerificationOptions = SliceOptions & {
  isValidPhoto(bytes: Uint8Array): boolean;
  /** Receives each valid part, parents first, so that a preview needs no second pass. */
  onRowSet(rowSet: RowSet): void;
};

/** For progress: validating a byte of rows takes about as long as the checksum of this many bytes. */
const ROW_BYTE_WEIGHT = 5;
/** Unpacking an archive and compressing it again adds a top-level directory. */
const MANIFEST_PATTERN = /^([^/]+\/)?cloverleaf\.json$/;

/** Holds one part or photo in memory at a time. Rejects with `ArchiveError`; limits are checked before any content. */
export const verifyArchive = async (source: ByteSource, options: VerificationOptions): Promise<VerifiedArchive> => {
  const { signal, isValidPhoto, onRowSet } = options;
  if (source.sizeBytes > MAX_ARCHIVE_BYTES) throw createLimitError(`${MAX_ARCHIVE_GIGABYTES} GB`);
  const entries = await readZipDirectory(source);
  const rootPath = [...entries.keys()].find((path) => MANIFEST_PATTERN.test(path))?.slice(0, -MANIFEST_PATH.length);
  if (rootPath === undefined) throw createUnknownFormatError();

  const getEntry = (path: string): ZipEntry => {
    const entry = entries.get(rootPath + path);
    if (!entry) throw createDamageError(`${path} is missing`);
    if (Math.max(entry.sizeBytes, entry.storedSizeBytes) > MAX_MEDIA_BYTES)
      throw createLimitError(`${MAX_MEDIA_BYTES / 2 ** 20} MB for each file in it`);
    return entry;
  };

  const manifest = parseManifest(await readVerifiedZipEntry(source, getEntry(MANIFEST_PATH), signal));
  const { exportedAt, parts } = manifest;
  const fileRefs = new Set(manifest.fileRefs);
  const rowCount = parts.reduce((sum, part) => sum + part.rowCount, 0);
  if (rowCount > MAX_ARCHIVE_ROW_COUNT) throw createLimitError(`${MAX_ARCHIVE_ROW_COUNT} records`);
  const photoEntries = Array.from(fileRefs, (fileRef) => getEntry(getPhotoPath(fileRef)));
  const reportProgress = createProgressReporter(
    parts.reduce((sum, { path }) => sum + getEntry(path).sizeBytes * ROW_BYTE_WEIGHT, 0) +
      photoEntries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    options,
  );

  for (const part of parts) {
    const bytes = await readVerifiedZipEntry(source, getEntry(part.path), signal);
    onRowSet({ ...part, rows: await runInTimeSlices(validateRows(part, bytes), { signal }) });
    await reportProgress(bytes.length * ROW_BYTE_WEIGHT);
  }
  for (const entry of photoEntries) {
    if (!isValidPhoto(await readVerifiedZipEntry(source, entry, signal)))
      throw createDamageError(`${entry.path} is not a photo`);
    await reportProgress(entry.sizeBytes);
  }

  return {
    exportedAt,
    rowCount,
    parts,
    fileRefs,
    readPart: async (part) => ({ ...part, rows: parseRows(await readZipEntry(source, getEntry(part.path))) }),
    readPhoto: (fileRef) => readZipEntry(source, getEntry(getPhotoPath(fileRef))),
  };
};
