import type { TableName } from "@cloverleaf/core/schema";
import { formatDateTime } from "@cloverleaf/core/units";
import type { PropsWithChildren, ReactNode } from "react";
import { AppText, Section, ValueRow } from "../../../components";
import type { ArchivePreview } from "../../../services/archive";

type Props = PropsWithChildren<{ fileName: string; preview: ArchivePreview }>;

const TABLES_BY_LABEL: Record<string, TableName> = { Trips: "trips", Shots: "shots", Guns: "guns", Recipes: "recipes" };

export const ArchiveSummary = ({ fileName, preview: { archive, rowCounts }, children }: Props): ReactNode => {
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
