import { MEDIA_TABLES } from "@cloverleaf/core/schema";
import type { LocalDatabase } from "../store/local-database";
import type { SyncNotice } from "./sync-engine";

export const listReferencedFileRefs = (
  { serverRows, queue }: LocalDatabase,
  notices: readonly SyncNotice[],
): Set<string> => {
  const versions = [
    ...MEDIA_TABLES.flatMap((table) => [...serverRows.getTableRows(table).values()]).filter(
      ({ op }) => op !== "delete",
    ),
    ...queue.listEntries().flatMap(({ changes }) => changes),
    ...notices.map(({ change }) => change),
  ];
  return new Set(versions.map(({ payload }) => payload.fileRef).filter((fileRef) => typeof fileRef === "string"));
};
