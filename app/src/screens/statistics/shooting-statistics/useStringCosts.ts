import { runInTimeSlices } from "@cloverleaf/core/scheduling";
import { useEffect, useState } from "react";
import { useLogbookQuery, useSession } from "../../../hooks";
import { fillCostCaches, getStringCosts, type Cost } from "../../../services/inventory";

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
