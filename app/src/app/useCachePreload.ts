import { runInTimeSlices, type SlicedTask } from "@cloverleaf/core/scheduling";
import { useEffect } from "react";
import { useStore } from "zustand";
import { fillCostCaches } from "../services/inventory";
import type { Session } from "../services/session";
import type { LogbookStore } from "../services/store";

/** Leaves the thread to the first screen. */
const PRELOAD_DELAY_MS = 300;

function* fillCaches(store: LogbookStore): SlicedTask<void> {
  yield* store.preloadTables();
  for (const { id } of store.listRows("shotStrings")) {
    store.getShotSummary(id);
    yield;
  }
  yield* fillCostCaches(store);
}

/** Reads the logbook in short steps after launch and after a long pull, so that no screen or shot has to wait for it. */
export const useCachePreload = ({ store, syncEngine }: Session): void => {
  const isPulling = useStore(syncEngine.status, (status) => status.pullProgress !== null);
  useEffect(() => {
    if (isPulling) return;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      // A storage error recurs, and is reported, at the read that needs the table.
      runInTimeSlices(fillCaches(store), { signal: controller.signal }).catch(() => {});
    }, PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isPulling, store]);
};
