import { ChronographFileError, createTruncationError } from "../errors";
import type { Series } from "../readings";
import { matchColumns, splitTables, type TableLayout, type TableRow } from "../shot-table";
import { athlonLayout } from "./athlon";
import { customTableLayout } from "./custom-table";
import { labRadarLayout } from "./labradar";
import { magnetoSpeedLayout } from "./magnetospeed";
import { shotViewLayout } from "./shotview";

/** Number of rows in which the first header is sought. Athlon's is the latest, in row 38. */
export const HEADER_SEARCH_ROW_COUNT = 100;

/** Returns a layout whose numbers look like muzzle velocities but are not. */
const createRefusedLayout = (labelPattern: RegExp, velocityPattern: RegExp, message: string): TableLayout => ({
  matchHeader: (cells) => matchColumns(cells, labelPattern, velocityPattern),
  readSeries: () => {
    throw new ChronographFileError("unsupported", message);
  },
});

const LAYOUTS = [
  shotViewLayout,
  athlonLayout,
  labRadarLayout,
  magnetoSpeedLayout,
  createRefusedLayout(
    /^x \(?(?:mm|in|moa)/i,
    /^v \(?(?:fps|m\/s|mps)\)?$/i,
    "ShotMarker measures velocity at the target, not at the muzzle, so its files cannot be imported.",
  ),
  createRefusedLayout(
    /^snr$/i,
    /^vel/i,
    "This radar track follows one bullet downrange. Choose the report file of its series instead.",
  ),
  customTableLayout,
];

export const findLayout = (rows: readonly TableRow[]): TableLayout | undefined => {
  const candidateRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT).filter(({ cells }) => cells.length > 1);
  return LAYOUTS.find((layout) => candidateRows.some(({ cells }) => layout.matchHeader(cells)));
};

/** `canBeTruncated` is false for a workbook, which has its own checks, and for pasted text, which is an excerpt. */
export const readTables = (
  rows: readonly TableRow[],
  layout: TableLayout,
  { sheetName = "", canBeTruncated = false }: { sheetName?: string; canBeTruncated?: boolean },
): Series[] => {
  const tables = splitTables(rows, layout, sheetName);
  const lastTable = tables.at(-1);
  const truncation = canBeTruncated && lastTable && layout.findTruncation?.(lastTable);
  if (truncation) throw createTruncationError(truncation);
  return tables.flatMap(layout.readSeries);
};
