import {
  createProgressReporter,
  listFileRefs,
  PHOTO_WEIGHT,
  verifyArchive,
  type ByteSource,
  type RowSet,
  type VerifiedArchive,
} from "@cloverleaf/core/archive";
import type { SlicedTask, SliceOptions } from "@cloverleaf/core/scheduling";
import type { Row, TableName } from "@cloverleaf/core/schema";
import { hasJpegSignature } from "../api/jpeg-signature";
import type { MediaService } from "../media";
import type { LogbookReader, LogbookStore, Transaction } from "../store";
import { createRowClassifier, type RowOutcome } from "./merge-rows";

export type ArchivePreview = {
  archive: VerifiedArchive;
  rowCounts: Record<RowOutcome, number>;
  /** The photo rows that the logbook lacks and whose files the archive lacks too. */
  missingPhotoCount: number;
};

/** Verifies the whole archive and compares it with `logbook`, changing nothing. Rejects with `ArchiveError`. */
export const previewArchive = async (
  logbook: LogbookReader,
  source: ByteSource,
  options: SliceOptions = {},
): Promise<ArchivePreview> => {
  const rowCounts = { added: 0, updated: 0, kept: 0, deleted: 0 };
  const classifyRow = createRowClassifier(logbook);
  const requiredFileRefs: string[] = [];
  const archive = await verifyArchive(source, {
    ...options,
    isValidPhoto: hasJpegSignature,
    onRowSet: (rowSet) => {
      const fileRefs = listFileRefs(rowSet);
      rowSet.rows.forEach((row, index) => {
        const outcome = classifyRow(rowSet, row);
        rowCounts[outcome]++;
        if (fileRefs[index] && (outcome === "added" || outcome === "deleted")) requiredFileRefs.push(fileRefs[index]);
      });
    },
  });
  const missingPhotoCount = requiredFileRefs.filter((fileRef) => !archive.fileRefs.has(fileRef)).length;
  return { archive, rowCounts, missingPhotoCount };
};

/**
 * Commits one part at a time, parents first and each photo before its row, so that a repeat completes an interrupted
 * import. Returns the number of rows written.
 */
export const importArchive = async (
  { store, media }: { store: LogbookStore; media: Pick<MediaService, "addImage"> },
  archive: VerifiedArchive,
  { restoresDeletedRows = false, ...options }: SliceOptions & { restoresDeletedRows?: boolean } = {},
): Promise<number> => {
  const reportProgress = createProgressReporter(archive.rowCount + archive.fileRefs.size * PHOTO_WEIGHT, options);
  const classifyRow = createRowClassifier(store);

  /** Includes the photos of rows that are kept, since an earlier archive may have lacked them. */
  const addPhotos = async (rowSet: RowSet): Promise<void> => {
    for (const [index, fileRef] of listFileRefs(rowSet).entries()) {
      if (!archive.fileRefs.has(fileRef)) continue;
      if (restoresDeletedRows || classifyRow(rowSet, rowSet.rows[index]!) !== "deleted")
        await media.addImage(await archive.readPhoto(fileRef), fileRef);
      await reportProgress(PHOTO_WEIGHT);
    }
  };

  function* writeRows(transaction: Transaction, rowSet: RowSet): SlicedTask<number> {
    let rowCount = 0;
    for (const row of rowSet.rows) {
      yield;
      const outcome = classifyRow(rowSet, row);
      if (outcome === "kept" || (outcome === "deleted" && !restoresDeletedRows)) continue;
      transaction.importRow(rowSet.table, row as Row<TableName>, rowSet.isArchived);
      rowCount++;
    }
    return rowCount;
  }

  let writtenRowCount = 0;
  for (const [index, part] of archive.parts.entries()) {
    const rowSet = await archive.readPart(part);
    await addPhotos(rowSet);
    const commit = await store.commitInSlices(
      `Import archive, part ${index + 1} of ${archive.parts.length}`,
      (transaction) => writeRows(transaction, rowSet),
      { signal: options.signal },
    );
    writtenRowCount += commit.result;
    await reportProgress(part.rowCount);
  }
  return writtenRowCount;
};
