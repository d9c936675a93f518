import { findLabelledValue, type ShotTable } from "../shot-table";

/** Returns the user-facing evidence that `table` has fewer shots than it declares or ends inside a row, or null. */
export const findMissingShots = (table: ShotTable, countLabelPattern: RegExp): string | null => {
  const { leadingRows, header, shotRows, numberIndex, velocityIndex } = table;
  const lastCells = shotRows.at(-1)?.cells;
  const lastShotNumber = lastCells?.[numberIndex] ?? "0";
  const declaredCount = parseInt(findLabelledValue(leadingRows, countLabelPattern) ?? "0");
  // A spreadsheet strips the zero padding of shot numbers, and a row deleted there is no truncation.
  const shotCount = lastShotNumber.startsWith("0")
    ? shotRows.length
    : Math.max(shotRows.length, parseInt(lastShotNumber));
  if (shotCount < declaredCount) return `a string ends after ${shotRows.length} of its ${declaredCount} shots`;

  const requiredCellCount = Math.max(Math.min(header.length, shotRows[0]?.cells.length ?? 0), velocityIndex + 2);
  const columnCount = Math.max(header.length, shotRows[0]?.cells.length ?? 0);
  const isRowCut = lastCells && lastCells.length < Math.min(requiredCellCount, columnCount);
  return isRowCut ? `it ends in the middle of shot ${parseInt(lastShotNumber)}` : null;
};
