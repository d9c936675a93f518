import { strFromU8, strToU8 } from "fflate";
import type { SlicedTask } from "../scheduling";
import {
  ARCHIVED_TABLES,
  isTableName,
  MAX_CHANGE_BYTES,
  parseJson,
  ROW_SCHEMAS,
  TABLE_NAMES,
  type TableName,
} from "../schema";
import {
  ARCHIVE_FORMAT_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type ArchiveManifest,
  type ArchiveRow,
} from "./archive-format";
import { createDamageError, createLaterReleaseError, ArchiveError } from "./errors";

export type ArchivePart = ArchiveManifest["parts"][number] & { table: TableName };

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the manifest with its parts ordered parents first. Throws `ArchiveError`. */
export const parseManifest = (bytes: Uint8Array): Omit<ArchiveManifest, "parts"> & { parts: ArchivePart[] } => {
  const json = parseJson(strFromU8(bytes));
  if ((manifestHeaderSchema.safeParse(json).data?.formatVersion ?? 0) > ARCHIVE_FORMAT_VERSION)
    throw createLaterReleaseError();
  const manifest = manifestSchema.safeParse(json).data;
  if (!manifest) throw createDamageError(`${MANIFEST_PATH} cannot be read`);
  const parts = manifest.parts.map(({ table, ...part }) => {
    if (!isTableName(table) || (part.isArchived && !ARCHIVED_TABLES.has(table))) throw createLaterReleaseError();
    return { ...part, table };
  });
  return { ...manifest, parts: TABLE_NAMES.flatMap((table) => parts.filter((part) => part.table === table)) };
};

const splitLines = (bytes: Uint8Array): string[] => strFromU8(bytes).trimEnd().split("\n");

const exceedsChangeLimit = (line: string): boolean =>
  line.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_CHANGE_BYTES && strToU8(line).length > MAX_CHANGE_BYTES;

/** `bytes` have passed `validateRows`. */
export const parseRows = (bytes: Uint8Array): ArchiveRow[] =>
  JSON.parse(`[${splitLines(bytes).join()}]`) as ArchiveRow[];

/** Returns the rows of `part`, unknown fields included. Throws `ArchiveError`. */
export function* validateRows({ path, table, rowCount }: ArchivePart, bytes: Uint8Array): SlicedTask<ArchiveRow[]> {
  const lines = splitLines(bytes);
  if (lines.length !== rowCount) throw createDamageError(`${path} has ${lines.length} of ${rowCount} records`);
  const rows: ArchiveRow[] = [];
  for (const line of lines) {
    const row = exceedsChangeLimit(line) ? undefined : parseJson(line);
    if (!ROW_SCHEMAS[table].safeParse(row).success) {
      throw new ArchiveError(
        `Line ${rows.length + 1} of ${path} is not a valid record. If a newer version of Cloverleaf made this archive, update the app.`,
      );
    }
    rows.push(row as ArchiveRow);
    yield;
  }
  return rows;
}
