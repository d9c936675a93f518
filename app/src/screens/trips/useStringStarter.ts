import type { Row, RowFields } from "@cloverleaf/core/schema";
import { useAccountValue, useRecorder, useSession } from "../../hooks";
import type { Transaction } from "../../services/store";
import { ACTIVE_STRING_ID, findUnusedString } from "../../services/trips";

type StringStarter = (transaction: Transaction, fields: RowFields<"shotStrings">) => Row<"shotStrings">;

/** Returns a function that reuses the unused string with `fields`, or else inserts one. */
export const useStringStarter = (): StringStarter => {
  const { store } = useSession();
  const { chronograph } = useRecorder();
  const [activeStringId] = useAccountValue(ACTIVE_STRING_ID);
  return (transaction, fields) => {
    const { pairedDevice, connectionState } = chronograph.state.getState();
    // A disconnected chronograph may hold shots of a string that has none stored.
    const mayHavePendingShots = pairedDevice !== null && connectionState !== "connected";
    const unusedString = mayHavePendingShots ? undefined : findUnusedString(store, fields, activeStringId);
    return unusedString ?? transaction.insertRow("shotStrings", fields);
  };
};
