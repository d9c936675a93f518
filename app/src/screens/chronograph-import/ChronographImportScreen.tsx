import type { Row } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import { Artwork, Banner, EmptyMessage, MissingRecordScreen, ProgressBar, Screen, ScreenModal } from "../../components";
import { useEditor, useRow, type ScreenProps } from "../../hooks";
import { importFormSchema } from "./import-form";
import { ImportPreview } from "./ImportPreview";
import { PasteForm } from "./PasteForm";
import { useImportSources } from "./useImportSources";

const ImportFlow = ({ trip }: { trip: Row<"trips"> }): ReactNode => {
  const importSources = useImportSources(trip.date);
  const { sources, errorMessages, progress, chooseFiles, addPastedText } = importSources;
  const { gunId = null, ammoId = null, distanceYd = null } = trip;
  const editor = useEditor(importFormSchema, { gunId, ammoId, distanceYd, ladderTestId: null, pastedText: null });
  const [isPasting, setIsPasting] = useState(false);
  const openPasteForm = (): void => setIsPasting(true);

  const submitText = (text: string): string | null => {
    const errorMessage = addPastedText(text);
    if (errorMessage) return errorMessage;
    editor.form.setValue("pastedText", text);
    setIsPasting(false);
    return null;
  };

  return (
    <>
      {sources.length > 0 ? (
        <ImportPreview trip={trip} editor={editor} importSources={importSources} onPaste={openPasteForm} />
      ) : (
        <Screen title="Import" hasSyncBadge={false} footer={progress && <ProgressBar {...progress} />}>
          {errorMessages.map((message, index) => (
            <Banner key={index} isWarning message={message} />
          ))}
          <EmptyMessage
            artwork={<Artwork name="bullet" size="large" />}
            title="Import velocities"
            message="From Garmin Xero, LabRadar, MagnetoSpeed or Athlon files, or your own list or spreadsheet."
            action={{ label: "Choose files", onPress: chooseFiles }}
            secondaryAction={{ label: "Paste velocities", onPress: openPasteForm }}
          />
        </Screen>
      )}
      {isPasting && (
        <ScreenModal label="Paste velocities" onClose={() => setIsPasting(false)}>
          <PasteForm initialText={editor.form.getValues("pastedText") ?? undefined} onSubmit={submitText} />
        </ScreenModal>
      )}
    </>
  );
};

export const ChronographImportScreen = ({ route }: ScreenProps<"ChronographImport">): ReactNode => {
  const trip = useRow("trips", route.params.tripId);
  return trip ? <ImportFlow trip={trip} /> : <MissingRecordScreen noun="trip" />;
};
