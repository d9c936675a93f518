import { deriveId } from "@cloverleaf/core/schema";
import type { CurrentRows } from "../store/current-rows";
import { getChildTables, isPartitionedTable, PARENT_TABLES } from "../store/row-relations";
import { getOriginalChange, isLive, type RowVersion } from "../store/row-version";
import type { NoticeDraft, NoticeList } from "./notice-list";

/** The id depends on the hidden versions, so that a further orphan raises a dismissed notice again. */
const draftOrphanNotice = (currentRows: CurrentRows, tombstone: RowVersion): NoticeDraft | undefined => {
  const orphans = getChildTables(tombstone.table)
    .filter(
      (table) =>
        !isPartitionedTable(table) || currentRows.getStoredSummary(table, tombstone.rowId)?.hasLiveRows !== false,
    )
    .flatMap((childTable) => currentRows.listChildren(childTable, tombstone.rowId))
    .filter(isLive);
  if (!orphans[0]) return undefined;
  const id = deriveId(
    tombstone.id,
    orphans
      .map((orphan) => orphan.id)
      .sort()
      .join(),
  );
  return { id, kind: "orphan", change: getOriginalChange(orphans[0]) };
};

/** Keeps one notice for each deleted row that has live children. */
export const updateOrphanNotices = (currentRows: CurrentRows, notices: NoticeList): void => {
  const drafts = PARENT_TABLES.flatMap((table) =>
    currentRows.listVersions(table).filter(({ op }) => op === "delete"),
  ).flatMap((tombstone) => draftOrphanNotice(currentRows, tombstone) ?? []);
  const draftIds = new Set(drafts.map(({ id }) => id));
  notices.raiseNotices(drafts);
  notices.withdrawNotices(
    notices.listNotices().flatMap(({ id, kind }) => (kind === "orphan" && !draftIds.has(id) ? id : [])),
  );
};
