import { getOrInsert } from "./maps";
import { getParentId } from "./row-relations";
import type { RowVersion } from "./row-version";

/** One version for each row of one table, by id and by parent. */
export type RowIndex = {
  rows: ReadonlyMap<string, RowVersion>;
  listChildren(parentId: string | null): RowVersion[];
  setRow(version: RowVersion): void;
  removeRow(rowId: string): void;
};

export const createRowIndex = (initialRows?: ReadonlyMap<string, RowVersion>): RowIndex => {
  const rows = new Map(initialRows);
  /** Built by the first `listChildren`, which a bulk insert never calls. */
  let rowsByParentId: Map<string | null, Set<RowVersion>> | undefined;

  const addToParent = (version: RowVersion): void => {
    if (rowsByParentId) getOrInsert(rowsByParentId, getParentId(version), () => new Set()).add(version);
  };

  const removeFromParent = (rowId: string): void => {
    const version = rowsByParentId && rows.get(rowId);
    if (version) rowsByParentId?.get(getParentId(version))?.delete(version);
  };

  return {
    rows,
    listChildren: (parentId) => {
      if (!rowsByParentId) {
        rowsByParentId = new Map();
        rows.forEach(addToParent);
      }
      return Array.from(rowsByParentId.get(parentId) ?? []);
    },
    setRow: (version) => {
      removeFromParent(version.rowId);
      rows.set(version.rowId, version);
      addToParent(version);
    },
    removeRow: (rowId) => {
      removeFromParent(rowId);
      rows.delete(rowId);
    },
  };
};

/** Returns the children of `parentId` after the versions in `overlay` replace or move those in `children`. */
export const overlayChildren = (
  children: readonly RowVersion[],
  overlay: RowIndex,
  parentId: string | null,
): RowVersion[] => children.filter(({ rowId }) => !overlay.rows.has(rowId)).concat(overlay.listChildren(parentId));

/** Returns a function that gives each table its own, initially empty, index. */
export const createTableIndexes = (): ((table: string) => RowIndex) => {
  const indexes = new Map<string, RowIndex>();
  const createEmptyIndex = (): RowIndex => createRowIndex();
  return (table) => getOrInsert(indexes, table, createEmptyIndex);
};
