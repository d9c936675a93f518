import { MEDIA_TABLES } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store/logbook-store";
import { memoizeQuery } from "../store/memoize-query";

/** Maps the `fileRef` of each live row to its row version: the latest `updatedAt` of the rows that refer to it. */
export type FileReferences = ReadonlyMap<string, number>;

/** The result keeps its identity until a photo row changes. */
export const getFileReferences: (logbook: LogbookReader) => FileReferences = memoizeQuery(
  (logbook) => MEDIA_TABLES.map((table) => logbook.listRows(table)),
  (logbook) => {
    const references = new Map<string, number>();
    for (const { fileRef, updatedAt } of MEDIA_TABLES.flatMap((table) => logbook.listRows(table))) {
      references.set(fileRef, Math.max(updatedAt, references.get(fileRef) ?? 0));
    }
    return references;
  },
);
