import { strToU8 } from "fflate";
import type { SliceOptions } from "../scheduling";
import { APP_MARKER, MEDIA_TABLES } from "../schema";
import {
  ARCHIVE_FORMAT_VERSION,
  getPhotoPath,
  MANIFEST_PATH,
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_GIGABYTES,
  MAX_ARCHIVE_ROW_COUNT,
  MAX_PART_ROW_COUNT,
  type ArchiveManifest,
  type ArchiveRow,
  type RowSet,
} from "./archive-format";
import { createLimitError } from "./errors";
import { createProgressReporter } from "./progress";
import { createZipWriter, type ChunkWriter } from "./zip-writer";

type ArchiveContent = {
  exportedAt: number;
  rowSets: readonly RowSet[];
  /** Returns null to leave the photo out. */
  readPhoto(fileRef: string): Promise<Uint8Array | null>;
};

export type ExportSummary = { rowCount: number; photoCount: number; omittedPhotoCount: number };

const TARGET_PART_LENGTH = 500_000;
/** For progress: a photo takes about as long as this many rows. */
export const PHOTO_WEIGHT = 500;

function* splitParts(rows: readonly ArchiveRow[]): Generator<string[]> {
  let lines: string[] = [];
  let length = 0;
  for (const row of rows) {
    const line = JSON.stringify(row);
    lines.push(line);
    length += line.length;
    if (lines.length < MAX_PART_ROW_COUNT && length < TARGET_PART_LENGTH) continue;
    yield lines;
    lines = [];
    length = 0;
  }
  if (lines.length > 0) yield lines;
}

export const listFileRefs = ({ table, rows }: Pick<RowSet, "table" | "rows">): string[] =>
  MEDIA_TABLES.some((mediaTable) => mediaTable === table) ? rows.map(({ fileRef }) => fileRef as string) : [];

/** Holds one part or photo in memory at a time. Rejects with `ArchiveError` when no import would accept the result. */
export const writeArchive = async (
  { exportedAt, rowSets, readPhoto }: ArchiveContent,
  writeChunk: ChunkWriter,
  options: SliceOptions = {},
): Promise<ExportSummary> => {
  const rowCount = rowSets.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount > MAX_ARCHIVE_ROW_COUNT) throw createLimitError(`${MAX_ARCHIVE_ROW_COUNT} records`);
  const referencedFileRefs = new Set(rowSets.flatMap(listFileRefs));
  const reportProgress = createProgressReporter(rowCount + referencedFileRefs.size * PHOTO_WEIGHT, options);
  let sizeBytes = 0;
  const zip = createZipWriter((bytes) => {
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_ARCHIVE_BYTES) throw createLimitError(`${MAX_ARCHIVE_GIGABYTES} GB`);
    writeChunk(bytes);
  }, options.signal);

  const parts: ArchiveManifest["parts"] = [];
  for (const { table, isArchived, rows } of rowSets) {
    let partNumber = 0;
    for (const lines of splitParts(rows)) {
      const path = `records/${table}${isArchived ? "-archived" : ""}-${++partNumber}.jsonl`;
      await zip.addEntry(path, [strToU8(`${lines.join("\n")}\n`)]);
      parts.push({ path, table, isArchived, rowCount: lines.length });
      await reportProgress(lines.length);
    }
  }

  const fileRefs: string[] = [];
  for (const fileRef of referencedFileRefs) {
    const bytes = await readPhoto(fileRef);
    if (bytes) {
      await zip.addEntry(getPhotoPath(fileRef), [bytes]);
      fileRefs.push(fileRef);
    }
    await reportProgress(PHOTO_WEIGHT);
  }

  const manifest: ArchiveManifest = {
    app: APP_MARKER,
    formatVersion: ARCHIVE_FORMAT_VERSION,
    exportedAt,
    parts,
    fileRefs,
  };
  await zip.addEntry(MANIFEST_PATH, [strToU8(JSON.stringify(manifest, null, 2))]);
  zip.close();
  return { rowCount, photoCount: fileRefs.length, omittedPhotoCount: referencedFileRefs.size - fileRefs.length };
};
