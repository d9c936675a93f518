import { isTableName, type Change, type Row, type TableName } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { LogbookReader } from "../../../services/store";
import type { SyncNotice, SyncStatus } from "../../../services/sync";
import { formatField, formatFieldLabel, getRowName, type Fields } from "./field-text";

const TABLE_NOUNS: Record<TableName, string> = {
  guns: "Gun",
  optics: "Optic",
  ammo: "Ammo",
  suppressors: "Suppressor",
  magazines: "Magazine",
  ranges: "Range",
  notes: "Note",
  loadProfiles: "Load profile",
  components: "Component",
  stockEntries: "Stock entry",
  recipes: "Recipe",
  ladderTests: "Ladder test",
  ladderSteps: "Ladder charge",
  trips: "Trip",
  shotStrings: "String",
  shots: "Shot",
  targetPhotos: "Target photo",
  groups: "Group",
  impacts: "Hole",
  gunPhotos: "Gun photo",
  gunCleanings: "Cleaning",
  barrelChanges: "Barrel",
};
const findCurrentRow = ({ table, rowId, payload }: Change, logbook: LogbookReader): Fields | undefined => {
  if (!isTableName(table)) return undefined;
  if (table !== "shots" && table !== "impacts")
    return logbook.isDeleted(table, rowId) ? undefined : logbook.getRow(table, rowId);
  const { photoId, stringId } = payload as Partial<Row<"impacts">>;
  return logbook.listChildRows(table, photoId ?? stringId ?? null).find((row) => row.id === rowId);
};

const explainNotice = ({ kind, change, message }: SyncNotice, isCurrentlyDeleted: boolean): string => {
  if (kind === "orphan")
    return "It is hidden, because the record it belongs to was deleted. Restore brings that record back.";
  if (kind === "rejected") return `The server refused this change. Restore sends it again. ${message ?? ""}`.trim();
  if (change.op === "delete")
    return "It was deleted on one device and edited later on another, so it was kept. Restore deletes it.";
  if (isCurrentlyDeleted)
    return "It was edited on one device and deleted later on another. Restore brings back the edit.";
  return "It was edited on two devices, and the later edit was kept. Restore brings back the other.";
};

export type NoticeText = {
  title: string;
  explanation: string;
  differences: { label: string; currentText: string; otherText: string }[];
};

export const describeNotice = (notice: SyncNotice, logbook: LogbookReader, units: UnitFormatter): NoticeText => {
  const { table, payload } = notice.change;
  const currentRow = findCurrentRow(notice.change, logbook);
  const { id, updatedAt, ...comparedFields } = currentRow ? { ...currentRow, ...payload } : ({} as Fields);
  return {
    title: [isTableName(table) ? TABLE_NOUNS[table] : "Record", getRowName(currentRow ?? payload, logbook, units)]
      .filter(Boolean)
      .join(": "),
    explanation: explainNotice(notice, !currentRow),
    differences: Object.keys(comparedFields)
      .map((field) => ({
        label: formatFieldLabel(field),
        currentText: formatField(field, currentRow?.[field], logbook, units),
        otherText: formatField(field, payload[field], logbook, units),
      }))
      .filter(({ currentText, otherText }) => currentText !== otherText),
  };
};

export const describeSyncFailure = (failure: NonNullable<SyncStatus["failure"]>): string => {
  switch (failure.kind) {
    case "unreachable":
      return "Server not reachable. Your changes are safe on this phone, and are sent when it answers.";
    case "unexpected-response":
      return `Something other than your server answered (HTTP ${failure.status}). A Wi-Fi sign-in page can cause this.`;
    case "server-error":
      return `The server could not sync (HTTP ${failure.status}). Your changes are safe on this phone. ${failure.message}`;
    case "storage-error":
      return "This phone could not store the server's changes. Free some space.";
  }
};
