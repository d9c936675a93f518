import type { TableName } from "@cloverleaf/core/schema";
import { formatCount, formatDateTime } from "@cloverleaf/core/units";
import type { PropsWithChildren, ReactNode } from "react";
import { AppText, Banner, Section, ValueRow } from "../../../components";
import type { ArchivePreview } from "../../../services/archive";

type Props = PropsWithChildren<{ fileName: string; preview: ArchivePreview }>;

const TABLES_BY_LABEL: Record<string, TableName> = { Trips: "trips", Shots: "shots", Guns: "guns", Recipes: "recipes" };

export const ArchiveSummary = ({ fileName, preview, children }: Props): ReactNode => {
  const { archive, rowCounts, missingPhotoCount } = preview;
  const countRows = (table: TableName): number =>
    archive.parts.reduce((sum, part) => sum + (part.table === table && !part.isArchived ? part.rowCount : 0), 0);
  return (
    <>
      <Section title="In this archive" isCompact>
        <AppText numberOfLines={2}>{fileName}</AppText>
        <ValueRow label="Exported" value={formatDateTime(archive.exportedAt)} />
        {Object.entries(TABLES_BY_LABEL).map(([label, table]) => (
          <ValueRow key={table} label={label} value={String(countRows(table))} />
        ))}
        <ValueRow label="Photos" value={String(archive.fileRefs.size)} />
        {missingPhotoCount > 0 && (
          <Banner
            isWarning
            message={`This archive lacks ${formatCount(missingPhotoCount, "photo")}. Holes and groups still import, and an archive with photos can fill them in later.`}
          />
        )}
      </Section>
      <Section title="Records" isCompact>
        <ValueRow label="New" value={String(rowCounts.added)} />
        {rowCounts.updated > 0 && <ValueRow label="Replace older ones" value={String(rowCounts.updated)} />}
        {rowCounts.kept > 0 && <ValueRow label="Already here" value={String(rowCounts.kept)} />}
        {children}
      </Section>
    </>
  );
};
