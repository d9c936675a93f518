import type { ChildTableName, ListedTableName, Row } from "@cloverleaf/core/schema";
import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useMemo, useSyncExternalStore, type DependencyList } from "react";
import type { LogbookReader } from "../services/store/logbook-store";
import { useSession } from "./useRuntime";

/**
 * Returns the result of `select`, recomputed when the logbook or `dependencies` change.
 * A screen that is not focused catches up when it gains focus, so a write costs only the visible screen.
 */
export const useLogbookQuery = <Result>(
  select: (logbook: LogbookReader) => Result,
  dependencies: DependencyList,
): Result => {
  const { store } = useSession();
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener("focus", notify);
      const unsubscribeFromStore = store.versions.subscribe(() => {
        if (navigation?.isFocused() ?? true) notify();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  const getSnapshot = useMemo(() => {
    let cache: { versions: unknown; result: Result } | undefined;
    return () => {
      const versions = store.versions.getState();
      if (cache?.versions !== versions) cache = { versions, result: select(store) };
      return cache.result;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks `dependencies` at each call site.
  }, [store, ...dependencies]);

  return useSyncExternalStore(subscribe, getSnapshot);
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
