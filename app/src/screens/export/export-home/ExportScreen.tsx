import type { ExportSummary } from "@cloverleaf/core/archive";
import { MEDIA_TABLES } from "@cloverleaf/core/schema";
import { formatCount, getCalendarDate } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { AppText, Banner, Button, Checkbox, Screen, Section, SelectInput } from "../../../components";
import { useLogbookQuery, useServices, useSession, useUnits } from "../../../hooks";
import { exportArchive } from "../../../services/archive";
import { exportAllSheets, exportSheet, getSheetFileStem, SHEET_TITLES } from "../../../services/csv-export";
import { TransferProgress } from "../TransferProgress";
import { useTransfer, type TransferOptions } from "../useTransfer";

const SHEET_OPTIONS = SHEET_TITLES.map((title) => ({ id: title, title }));

const getFileName = (stem: string, extension: string): string =>
  `cloverleaf-${stem}-${getCalendarDate(Date.now())}.${extension}`;

export const ExportScreen = (): ReactNode => {
  const session = useSession();
  const { files } = useServices();
  const units = useUnits();
  const { progress, errorMessage, runTask, cancelTask } = useTransfer();
  const [hasPhotos, setHasPhotos] = useState(true);
  const [sheetTitle, setSheetTitle] = useState<string | null>(null);
  const [summary, setSummary] = useState<ExportSummary | null>(null);
  const isLoaded = useStore(
    session.syncEngine.status,
    (status) => status.lastSyncedAt !== null && !status.pullProgress,
  );
  const absentPhotoCount = useStore(session.media.status, (status) => status.pendingDownloadCount);
  const photoCount = useLogbookQuery(
    (logbook) => MEDIA_TABLES.reduce((sum, table) => sum + logbook.listRows(table).length, 0),
    [],
  );

  const shareArchive = (options: TransferOptions): Promise<void> =>
    files.shareFile({
      fileName: getFileName("archive", "zip"),
      mimeType: "application/zip",
      writeContent: async (writeChunk) => {
        setSummary(null);
        const result = await exportArchive(session, writeChunk, { ...options, hasPhotos });
        setSummary(hasPhotos ? result : { ...result, omittedPhotoCount: 0 });
      },
    });

  const shareSheets = (options: TransferOptions): Promise<void> => {
    const context = { logbook: session.store, units };
    return files.shareFile({
      fileName: sheetTitle ? getFileName(getSheetFileStem(sheetTitle), "csv") : getFileName("csv", "zip"),
      mimeType: sheetTitle ? "text/csv" : "application/zip",
      writeContent: (writeChunk) =>
        sheetTitle
          ? exportSheet(context, sheetTitle, writeChunk, options)
          : exportAllSheets(context, writeChunk, options),
    });
  };

  const footer = progress ? (
    <TransferProgress {...progress} onCancel={cancelTask} />
  ) : errorMessage ? (
    <Banner isWarning message={errorMessage} />
  ) : null;

  return (
    <Screen title="Export" footer={footer}>
      {!isLoaded && <Banner isWarning message="Your logbook is still loading. An export made now lacks some of it." />}
      <Section title="Archive">
        <AppText tone="secondary">
          Your whole logbook in one zip file, to keep as a backup or to import on another server. It has no password, so
          store it somewhere safe.
        </AppText>
        {photoCount > 0 && (
          <Checkbox
            label={`Include ${formatCount(photoCount, "photo")}`}
            isChecked={hasPhotos}
            onChange={setHasPhotos}
          />
        )}
        {hasPhotos && absentPhotoCount > 0 && !summary && (
          <Banner
            message={`${formatCount(absentPhotoCount, "photo")} must first come from your server. Stay online.`}
          />
        )}
        <Button
          variant="primary"
          label="Export archive"
          isDisabled={progress !== null}
          onPress={() => runTask("Writing archive", shareArchive)}
        />
        {summary && (
          <Banner
            message={`The archive holds ${formatCount(summary.rowCount, "record")} and ${formatCount(summary.photoCount, "photo")}.`}
          />
        )}
        {summary && summary.omittedPhotoCount > 0 && (
          <Banner
            isWarning
            message={`It lacks ${formatCount(summary.omittedPhotoCount, "photo")} that this phone could not read or download. Export again once your devices have synced.`}
          />
        )}
      </Section>
      <Section title="Spreadsheet">
        <AppText tone="secondary">
          CSV in your units, for Excel, Numbers or Sheets. Only an archive can be imported again.
        </AppText>
        <SelectInput
          label="Sheet"
          blankLabel="All, in a zip file"
          options={SHEET_OPTIONS}
          value={sheetTitle}
          onChange={setSheetTitle}
        />
        <Button label="Export CSV" isDisabled={progress !== null} onPress={() => runTask("Writing CSV", shareSheets)} />
      </Section>
    </Screen>
  );
};
