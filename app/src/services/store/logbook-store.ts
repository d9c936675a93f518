import type { SlicedTask, SliceOptions } from "@cloverleaf/core/scheduling";
import type { ChildTableName, ListedTableName, Row, RowFields, TableName } from "@cloverleaf/core/schema";
import type { ShotSummary } from "@cloverleaf/core/statistics";
import type { Observable } from "../observable";

/** Synchronous reads. Each result keeps its identity until its content changes. */
export type LogbookReader = {
  /** Returns the visible row, or the archived row of a table in `ARCHIVED_TABLES`. */
  getRow<Table extends TableName>(table: Table, rowId: string | null | undefined): Row<Table> | undefined;
  isDeleted(table: TableName, rowId: string): boolean;
  /** Returns the rows that are neither deleted nor under a deleted parent, in no particular order. */
  listRows<Table extends ListedTableName>(table: Table): readonly Row<Table>[];
  listArchivedRows<Table extends ListedTableName>(table: Table): readonly Row<Table>[];
  /** Returns the visible children of `parentId`. Shots are ordered by `firedAt`; null selects the unassigned shots. */
  listChildRows<Table extends ChildTableName>(table: Table, parentId: string | null): readonly Row<Table>[];
  /** Returns the statistics of a string without loading its shots. */
  getShotSummary(stringId: string): ShotSummary;
  /** Returns the counter of `table` in `LogbookStore.versions`. */
  getTableVersion(table: TableName): number;
};

/** Collects the changes of one user action. Readers see them after the commit. */
export type Transaction = {
  /** Creates the row. When `rowId` is already stored, merges `fields` into it and restores it. */
  insertRow<Table extends TableName>(table: Table, fields: RowFields<Table>, rowId?: string): Row<Table>;
  /** Merges `fields` into the latest version of `row`. A deleted row is restored, unless it is archived. */
  updateRow<Table extends TableName>(table: Table, row: Row<Table>, fields: Partial<RowFields<Table>>): Row<Table>;
  /**
   * Makes the newer of `row` and its stored version, deleted or not, current. `updatedAt` is not set to the current
   * time, since a copy from another logbook is no edit.
   */
  importRow<Table extends TableName>(table: Table, row: Row<Table>, isArchived: boolean): void;
  /** Deletes `row` and its descendants. */
  deleteRow<Table extends TableName>(table: Table, row: Row<Table>): void;
};

export type Commit<Result> = {
  result: Result;
  /** Commits the inverse changes. */
  undo(): void;
};

export type LogbookStore = LogbookReader & {
  /** A counter for each table, incremented when its visible rows change. */
  versions: Observable<Record<TableName, number>>;
  /**
   * Stores the changes of `write` as one queue entry, listed to the user as `description`.
   * A row whose content stays the same is left out.
   * Throws, and changes nothing, when a row is invalid or the storage fails.
   */
  commit<Result>(description: string, write: (transaction: Transaction) => Result): Commit<Result>;
  /**
   * Like `commit`, for thousands of rows: `write` yields between rows, and nothing is stored until it returns.
   * `write` runs again when a pull or another commit has changed one of its rows in the meantime.
   */
  commitInSlices<Result>(
    description: string,
    write: (transaction: Transaction) => SlicedTask<Result>,
    options?: SliceOptions,
  ): Promise<Commit<Result>>;
  /** Does in short steps the parsing that the first read of each table would do at once. */
  preloadTables(): SlicedTask<void>;
  /**
   * Returns the media ids of the live rows, hidden ones included, and of the versions held by the queue or a notice.
   * An id leaves the set once its deletion has synced, although `undo` can still bring it back.
   */
  listReferencedFileRefs(): ReadonlySet<string>;
};
