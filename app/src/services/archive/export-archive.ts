import {
  writeArchive,
  type ArchiveRow,
  type ChunkWriter,
  type ExportSummary,
  type RowSet,
} from "@cloverleaf/core/archive";
import { runInTimeSlices, type SlicedTask, type SliceOptions } from "@cloverleaf/core/scheduling";
import { PARENT_REFERENCES, TABLE_NAMES, type PartitionedTableName } from "@cloverleaf/core/schema";
import { hasJpegSignature } from "../api/jpeg-signature";
import type { MediaService } from "../media";
import type { LogbookReader, LogbookStore } from "../store";
import { isPartitionedTable } from "../store/row-relations";

function* listPartitionedRows(logbook: LogbookReader, table: PartitionedTableName): SlicedTask<ArchiveRow[]> {
  const rows: ArchiveRow[] = [...logbook.listChildRows(table, null)];
  for (const reference of PARENT_REFERENCES[table]) {
    for (const parent of logbook.listRows(reference.table)) {
      for (const row of logbook.listChildRows(table, parent.id)) rows.push(row);
      yield;
    }
  }
  return rows;
}

/** Returns the rows of one instant. A pull between two slices repeats the pass, which the store's caches make short. */
export function* takeSnapshot(store: LogbookStore): SlicedTask<RowSet[]> {
  const versions = store.versions.getState();
  const rowSets: RowSet[] = [];
  for (const table of TABLE_NAMES) {
    if (isPartitionedTable(table)) {
      rowSets.push({ table, isArchived: false, rows: yield* listPartitionedRows(store, table) });
    } else {
      rowSets.push({ table, isArchived: false, rows: store.listRows(table) });
      rowSets.push({ table, isArchived: true, rows: store.listArchivedRows(table) });
    }
    yield;
  }
  return store.versions.getState() === versions ? rowSets : yield* takeSnapshot(store);
}

export const exportArchive = async (
  { store, media }: { store: LogbookStore; media: Pick<MediaService, "createImageReader"> },
  writeChunk: ChunkWriter,
  { hasPhotos = true, ...options }: SliceOptions & { hasPhotos?: boolean } = {},
): Promise<ExportSummary> => {
  const rowSets = await runInTimeSlices(takeSnapshot(store), { signal: options.signal });
  const readImage = media.createImageReader();
  const readPhoto = async (fileRef: string): Promise<Uint8Array | null> => {
    const bytes = hasPhotos ? await readImage(fileRef) : null;
    // An import refuses the whole archive for one file that is not a JPEG.
    return bytes && hasJpegSignature(bytes) ? bytes : null;
  };
  return writeArchive({ exportedAt: Date.now(), rowSets, readPhoto }, writeChunk, options);
};
