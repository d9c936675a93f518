import { z } from "zod";
import { APP_MARKER, idSchema, timestampSchema, type TableName } from "../schema";

export const ARCHIVE_FORMAT_VERSION = 1;
/** Above a server's default quotas of 10 GB of photos and 1 GB of records. */
export const MAX_ARCHIVE_GIGABYTES = 12;
export const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 2 ** 30;
export const MAX_ARCHIVE_ROW_COUNT = 2_000_000;
/** A part is imported as one commit, so this bounds the longest write. */
export const MAX_PART_ROW_COUNT = 1_000;
export const MANIFEST_PATH = "cloverleaf.json";

export type ArchiveRow = { id: string; updatedAt: number } & Record<string, unknown>;

/** `isArchived` marks deleted gear, which history still names. */
export type RowSet = { table: TableName; isArchived: boolean; rows: readonly ArchiveRow[] };

/** The fields that every format version has. */
export const manifestHeaderSchema = z.object({ app: z.literal(APP_MARKER), formatVersion: z.int().min(1) });

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: timestampSchema,
  parts: z.array(
    z.object({
      path: z.string().max(200),
      table: z.string(),
      isArchived: z.boolean(),
      rowCount: z.int().min(1).max(MAX_PART_ROW_COUNT),
    }),
  ),
  fileRefs: z.array(idSchema),
});

export type ArchiveManifest = z.infer<typeof manifestSchema>;

export const getPhotoPath = (fileRef: string): string => `photos/${fileRef}.jpg`;
