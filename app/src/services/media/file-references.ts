import { MEDIA_TABLES } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store/logbook-store";

/** Maps the `fileRef` of each live row to its row version: the latest `updatedAt` of the rows that refer to it. */
export type FileReferences = ReadonlyMap<string, number>;

/** Returns a getter whose result keeps its identity until a photo row changes. */
export const createReferenceSelector = (store: LogbookReader): (() => FileReferences) => {
  let cachedRowLists: readonly unknown[] = [];
  let references = new Map<string, number>();

  return () => {
    const rowLists = MEDIA_TABLES.map((table) => store.listRows(table));
    if (rowLists.every((rows, index) => rows === cachedRowLists[index])) return references;
    cachedRowLists = rowLists;
    references = new Map();
    for (const { fileRef, updatedAt } of rowLists.flat()) {
      references.set(fileRef, Math.max(updatedAt, references.get(fileRef) ?? 0));
    }
    return references;
  };
};
