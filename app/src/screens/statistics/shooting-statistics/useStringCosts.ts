import { runInTimeSlices, type SlicedTask } from "@cloverleaf/core/scheduling";
import { useEffect, useState } from "react";
import { useLogbookQuery, useSession } from "../../../hooks";
import { getInventory, getStringCosts, type Cost } from "../../../services/inventory";
import type { LogbookReader } from "../../../services/store";

function* fillCostCaches(logbook: LogbookReader): SlicedTask<void> {
  getInventory(logbook);
  yield;
  getStringCosts(logbook);
  yield;
}

/** Returns null at first, so that the screen opens before the stock of a large logbook is replayed. */
export const useStringCosts = (): ReadonlyMap<string, Cost> | null => {
  const { store } = useSession();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => void runInTimeSlices(fillCostCaches(store)).finally(() => setIsReady(true)), 0);
    return () => clearTimeout(timer);
  }, [store]);
  return useLogbookQuery((logbook) => (isReady ? getStringCosts(logbook) : null), [isReady]);
};
