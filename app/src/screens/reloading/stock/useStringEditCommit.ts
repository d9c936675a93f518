import { useCommit, useSession, useUnits } from "../../../hooks";
import { trackShortfalls } from "../../../services/inventory";
import type { Transaction } from "../../../services/store";
import { showStockWarnings } from "./stock-text";

type StringEditCommit = (
  description: string,
  write: (transaction: Transaction) => void,
  options: { stringIds: readonly string[]; undoMessage?: string },
) => boolean;

/** Like `useCommit`, and warns when the edit of `stringIds` exceeds the stock. False means that the commit failed. */
export const useStringEditCommit = (): StringEditCommit => {
  const { store } = useSession();
  const commit = useCommit();
  const units = useUnits();
  return (description, write, { stringIds, undoMessage }) => {
    const { result, shortfalls } = trackShortfalls(store, stringIds, () => commit(description, write, { undoMessage }));
    // A low-stock toast would replace Undo.
    showStockWarnings({ shortfalls, lowItems: [] }, units);
    return result !== null;
  };
};
