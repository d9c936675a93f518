import { isTableName, type Change, type Row, type TableName } from "@cloverleaf/core/schema";
import { joinMetadata, type UnitFormatter } from "@cloverleaf/core/units";
import { isSameValue } from "../../../services/changed-values";
import type { LogbookReader } from "../../../services/store";
import { getChildTables } from "../../../services/store/row-relations";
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
  const isDeletion = change.op === "delete";
  if (kind === "rejected")
    return `The server refused this change. ${isDeletion ? "Delete" : "Restore"} sends it again. ${message ?? ""}`.trim();
  if (isDeletion && isCurrentlyDeleted) return "It was deleted on two devices.";
  if (isDeletion) {
    const childrenText = getChildTables(change.table).length > 0 ? " What was deleted with it stays deleted." : "";
    return `It was deleted on one device and edited later on another, so it was kept.${childrenText}`;
  }
  if (isCurrentlyDeleted)
    return "It was edited on one device and deleted later on another. Restore brings back the edit.";
  return "It was edited on two devices, and the later version was kept. Restore replaces every kept value with the other.";
};

export type NoticeText = {
  title: string;
  explanation: string;
  differences: { label: string; currentText: string; otherText: string }[];
  /** The effect of `restoreNotice`; null when it has none. */
  action: "restore" | "delete" | null;
};

export const describeNotice = (notice: SyncNotice, logbook: LogbookReader, units: UnitFormatter): NoticeText => {
  const { table, op, payload } = notice.change;
  const currentRow = findCurrentRow(notice.change, logbook);
  const { id, updatedAt, ...comparedFields } = currentRow ? { ...currentRow, ...payload } : ({} as Fields);
  const rowName = joinMetadata([
    getRowName(currentRow ?? payload, logbook, units),
    table === "loadProfiles" && formatField("ammoId", payload.ammoId, logbook, units),
  ]);
  const compareField = (field: string): NoticeText["differences"] => {
    const [currentValue, otherValue] = [currentRow?.[field], payload[field]];
    const label = formatFieldLabel(field);
    const currentText = formatField(field, currentValue, logbook, units);
    const otherText = formatField(field, otherValue, logbook, units);
    if (currentText !== otherText) return [{ label, currentText, otherText }];
    // Two aim points, or two records of one name, have the same text. Numbers with the same text are close enough.
    const isSame = typeof otherValue === "number" || isSameValue(currentValue, otherValue);
    return isSame ? [] : [{ label, currentText, otherText: "a different one" }];
  };
  return {
    title: [isTableName(table) ? TABLE_NOUNS[table] : "Record", rowName].filter(Boolean).join(": "),
    explanation: explainNotice(notice, !currentRow),
    differences: Object.keys(comparedFields).flatMap(compareField),
    action: op !== "delete" ? "restore" : currentRow ? "delete" : null,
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
