import { MAX_ARCHIVE_GIGABYTES } from "@cloverleaf/core/archive";
import { formatCount } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { Artwork, Banner, Button, ButtonRow, Checkbox, EmptyMessage, Screen } from "../../../components";
import { useAppNavigation, useRuntime, useSession } from "../../../hooks";
import { TransferProgress } from "../TransferProgress";
import { ArchiveSummary } from "./ArchiveSummary";
import { useArchiveImport } from "./useArchiveImport";

const TITLE = "Import archive";

export const ArchiveImportScreen = (): ReactNode => {
  const navigation = useAppNavigation();
  const { sessionManager } = useRuntime();
  const { user } = useSession().account;
  const { state, progress, errorMessage, cancelTask, chooseArchive, startImport } = useArchiveImport();
  const [restoresDeletedRows, setRestoresDeletedRows] = useState(false);

  if (user.isGuest) {
    return (
      <Screen title={TITLE}>
        <EmptyMessage
          title="Sign in to import"
          message="A guest's logbook is not saved. Sign in to your own server first."
          action={{ label: "Leave and sign in", onPress: () => void sessionManager.signOut() }}
        />
      </Screen>
    );
  }

  const footer = progress ? (
    <TransferProgress {...progress} onCancel={cancelTask} />
  ) : (
    "preview" in state && (
      <>
        {errorMessage ? <Banner isWarning message={errorMessage} /> : null}
        {state.phase === "started" && (
          <Banner message="The import stopped part way. Continue now, or import it again later." />
        )}
        <ButtonRow>
          <Button label="Other file" onPress={chooseArchive} />
          <Button
            variant="primary"
            label={state.phase === "started" ? "Continue" : "Import"}
            onPress={() => startImport(restoresDeletedRows)}
          />
        </ButtonRow>
      </>
    )
  );

  return (
    <Screen title={TITLE} footer={footer}>
      {state.phase === "empty" && (
        <>
          {errorMessage ? <Banner isWarning message={`${errorMessage} Nothing was changed.`} /> : null}
          <EmptyMessage
            artwork={<Artwork name="note" size="large" />}
            title="Add a logbook"
            message={`Choose a Cloverleaf archive of up to ${MAX_ARCHIVE_GIGABYTES} GB, from any server. You see what it adds before anything changes.`}
            action={progress ? undefined : { label: "Choose archive", onPress: chooseArchive }}
          />
        </>
      )}
      {"preview" in state && (
        <ArchiveSummary fileName={state.fileName} preview={state.preview}>
          {state.preview.rowCounts.deleted > 0 && (
            <Checkbox
              label={`Bring back ${formatCount(state.preview.rowCounts.deleted, "deleted record")}`}
              help="In the archive, but deleted from this logbook."
              isChecked={restoresDeletedRows}
              onChange={setRestoresDeletedRows}
            />
          )}
        </ArchiveSummary>
      )}
      {state.phase === "finished" && (
        <EmptyMessage
          title="Import finished"
          message={
            state.rowCount > 0
              ? `${formatCount(state.rowCount, "record")} imported. Your server gets a copy as the app syncs.`
              : "No record needed adding or changing."
          }
          action={{ label: "Open trips", onPress: () => navigation.popTo("Home", { screen: "Trips" }) }}
        />
      )}
    </Screen>
  );
};
