import { useCallback } from "react";
import type { Commit, Transaction } from "../services/store/logbook-store";
import { showAlert, showToast } from "./feedback";
import { useSession } from "./useRuntime";

export const showWriteFailure = (title: string, error: unknown): void =>
  showAlert(
    title,
    `Nothing was changed. If the phone's storage is full, free some space and try again.\n\n${String(error)}`,
  );

/** Returns the result of `write`. When it throws, tells the user and returns null. */
export const attemptWrite = <Result>(write: () => Result): Result | null => {
  try {
    return write();
  } catch (error) {
    showWriteFailure("Could not save", error);
    return null;
  }
};

export const offerUndo = (message: string, commit: Commit<unknown>): void =>
  showToast(message, { label: "Undo", onPress: () => attemptWrite(() => commit.undo()) });

type CommitFunction = <Result>(
  description: string,
  write: (transaction: Transaction) => Result,
  options?: { undoMessage?: string },
) => Commit<Result> | null;

/** Returns `store.commit` with a failure shown to the user as a dialog and to the caller as null. */
export const useCommit = (): CommitFunction => {
  const { store } = useSession();
  return useCallback<CommitFunction>(
    (description, write, { undoMessage } = {}) => {
      const commit = attemptWrite(() => store.commit(description, write));
      if (commit && undoMessage) offerUndo(undoMessage, commit);
      return commit;
    },
    [store],
  );
};
