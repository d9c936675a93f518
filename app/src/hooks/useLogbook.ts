import type { ChildTableName, ListedTableName, Row } from "@cloverleaf/core/schema";
import { useMemo, type DependencyList } from "react";
import type { LogbookReader } from "../services/store/logbook-store";
import { useFocusedStore } from "./useFocusedStore";
import { useSession } from "./useRuntime";

/** Returns the result of `select`, recomputed when the logbook or `dependencies` change. */
export const useLogbookQuery = <Result>(
  select: (logbook: LogbookReader) => Result,
  dependencies: DependencyList,
): Result => {
  const { store } = useSession();
  const selectResult = useMemo(() => {
    let cache: { versions: object; result: Result } | undefined;
    return (versions: object) => {
      if (cache?.versions !== versions) cache = { versions, result: select(store) };
      return cache.result;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks `dependencies` at each call site.
  }, [store, ...dependencies]);
  return useFocusedStore(store.versions, selectResult);
};

export const useRow = <Table extends ListedTableName>(
  table: Table,
  rowId: string | null | undefined,
): Row<Table> | undefined => useLogbookQuery((logbook) => logbook.getRow(table, rowId), [table, rowId]);

export const useRows = <Table extends ListedTableName>(table: Table): readonly Row<Table>[] =>
  useLogbookQuery((logbook) => logbook.listRows(table), [table]);

export const useChildRows = <Table extends ChildTableName>(
  table: Table,
  parentId: string | null,
): readonly Row<Table>[] => useLogbookQuery((logbook) => logbook.listChildRows(table, parentId), [table, parentId]);

export const useIsDeleted = (table: ListedTableName, rowId: string): boolean =>
  useLogbookQuery((logbook) => logbook.isDeleted(table, rowId), [table, rowId]);
