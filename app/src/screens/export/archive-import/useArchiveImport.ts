import { ArchiveError } from "@cloverleaf/core/archive";
import { CancellationError } from "@cloverleaf/core/scheduling";
import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { showDialog, useAppNavigation, useServices, useSession } from "../../../hooks";
import { importArchive, previewArchive, type ArchivePreview } from "../../../services/archive";
import type { SyncEngine } from "../../../services/sync";
import { useTransfer, type Transfer } from "../useTransfer";

export type ImportState =
  | { phase: "empty" }
  /** `started` outlasts an import that is cancelled or fails. */
  | { phase: "verified" | "started"; fileName: string; preview: ArchivePreview }
  | { phase: "finished"; rowCount: number };

type ArchiveImport = Omit<Transfer, "runTask"> & {
  state: ImportState;
  chooseArchive(): Promise<void>;
  startImport(restoresDeletedRows: boolean): Promise<void>;
};

const SYNC_REQUIRED_MESSAGE =
  "Your logbook must sync first, so that no newer record is replaced. Try again when online.";

/** Returns whether the sync succeeded. Only a current replica can tell which rows are newer or deleted. */
const attemptSync = async (syncEngine: SyncEngine, signal: AbortSignal): Promise<boolean> => {
  await Promise.race([syncEngine.syncNow(), new Promise((resolve) => signal.addEventListener("abort", resolve))]);
  if (signal.aborted) throw new CancellationError("signal aborted before the sync completed");
  return syncEngine.status.getState().failure === null;
};

export const useArchiveImport = (): ArchiveImport => {
  const session = useSession();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const { runTask, ...transfer } = useTransfer();
  const [state, setState] = useState<ImportState>({ phase: "empty" });

  usePreventRemove(state.phase === "started" && transfer.progress !== null, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: "Stop importing?",
      message: "Import the same archive later to add the rest.",
      confirmLabel: "Stop",
      cancelLabel: "Keep importing",
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return {
    ...transfer,
    state,
    chooseArchive: () =>
      runTask("Checking archive", async (options) => {
        const [file] = await files.pickFiles();
        if (!file) return;
        setState({ phase: "empty" });
        await attemptSync(session.syncEngine, options.signal);
        const preview = await previewArchive(session.store, file, options);
        setState({ phase: "verified", fileName: file.name, preview });
      }),
    startImport: (restoresDeletedRows) =>
      runTask("Importing", async (options) => {
        if (!("preview" in state)) return;
        if (!(await attemptSync(session.syncEngine, options.signal))) throw new ArchiveError(SYNC_REQUIRED_MESSAGE);
        setState({ ...state, phase: "started" });
        const rowCount = await importArchive(session, state.preview.archive, { ...options, restoresDeletedRows });
        setState({ phase: "finished", rowCount });
      }),
  };
};
