import { findLabelledValue, type ShotTable } from "../shot-table";

/** Compares the last shot's number, not the row count, so that a row deleted in a spreadsheet is no truncation. */
export const findMissingShots = (table: ShotTable, countLabelPattern: RegExp): string | null => {
  const lastCells = table.shotRows.at(-1)?.cells;
  const lastShotNumber = parseInt(lastCells?.[table.numberIndex] ?? "0");
  const declaredCount = parseInt(findLabelledValue(table.leadingRows, countLabelPattern) ?? "0");
  if (Math.max(lastShotNumber, table.shotRows.length) < declaredCount) {
    return `a string ends after ${table.shotRows.length} of its ${declaredCount} shots`;
  }
  const columnCount = Math.max(table.header.length, table.shotRows[0]?.cells.length ?? 0);
  const isVelocityCut = lastCells && lastCells.length < columnCount && lastCells.length <= table.velocityIndex + 1;
  return isVelocityCut ? `it ends in the middle of shot ${lastShotNumber}` : null;
};
