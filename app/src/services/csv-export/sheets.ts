import { createQuantityColumn, type CsvColumn } from "@cloverleaf/core/csv";
import type { Row } from "@cloverleaf/core/schema";
import { getInventory } from "../inventory";
import { countStringRounds, countTotalRounds } from "../round-counts";
import type { LogbookReader } from "../store";
import { getStringName } from "../trips";
import { createTableColumns, type SheetContext } from "./field-columns";
import { createSheet, createStringColumns, defineTableSheet, sortRows, type SheetFactory } from "./sheet";
import { createGroupSheet, createHoleSheet } from "./target-sheets";

const createVelocityColumns = <Item>(
  { logbook, units }: SheetContext,
  getStringId: (item: Item) => string | null | undefined,
): CsvColumn<Item>[] =>
  Object.entries({ Average: "avgFps", SD: "sdFps", ES: "esFps" } as const).map(([label, statistic]) =>
    createQuantityColumn(label, units.getUnit("velocity"), (item: Item) => {
      const stringId = getStringId(item);
      return stringId ? logbook.getShotSummary(stringId)[statistic] : null;
    }),
  );

const createShotSheet: SheetFactory = (context) => {
  const { logbook } = context;
  const { valueColumns, idColumns } = createTableColumns(context, "shots");
  const stringIds: (string | null)[] = sortRows(logbook.listRows("shotStrings"), "startedAt").map(({ id }) => id);
  if (logbook.listChildRows("shots", null).length > 0) stringIds.push(null);
  const listShots = (stringId: string | null): (Row<"shots"> & { shotNumber: number })[] =>
    logbook.listChildRows("shots", stringId).map((shot, index) => ({ ...shot, shotNumber: index + 1 }));
  return createSheet(context, stringIds, listShots, [
    ...createStringColumns(context, ["tripId", "gunId", "ammoId", "chargeGr", "distanceYd"]),
    { header: "Shot", getCell: (shot) => shot.shotNumber },
    ...valueColumns,
    ...idColumns,
  ]);
};

const createStringSheet: SheetFactory = (context) => {
  const { logbook } = context;
  const { valueColumns, idColumns } = createTableColumns(context, "shotStrings");
  const shotStrings = sortRows(logbook.listRows("shotStrings"), "startedAt");
  return createSheet(context, shotStrings, (row) => [{ ...row, name: getStringName(logbook, row) }], [
    ...valueColumns,
    { header: "Rounds", getCell: (row) => countStringRounds(logbook, row) },
    ...createVelocityColumns(context, (row: Row<"shotStrings">) => row.id),
    ...idColumns,
  ]);
};

const getStockUnit = (logbook: LogbookReader, itemId: string): string =>
  logbook.getRow("components", itemId)?.kind === "powder" ? "gr" : "count";

const createStockColumns = ({ logbook }: SheetContext): CsvColumn<{ id: string }>[] => {
  const inventory = getInventory(logbook);
  return [
    { header: "Quantity on hand", getCell: ({ id }) => inventory.get(id)?.quantity },
    { header: "Quantities in", getCell: ({ id }) => getStockUnit(logbook, id) },
  ];
};

/** The keys are user-facing titles, and name the files. */
export const SHEET_FACTORIES: Record<string, SheetFactory> = {
  Shots: createShotSheet,
  Strings: createStringSheet,
  Groups: createGroupSheet,
  Holes: createHoleSheet,
  Trips: defineTableSheet("trips", ["date"]),
  Guns: defineTableSheet("guns", ["name"], ({ logbook }) => [
    { header: "Round count", getCell: (gun) => countTotalRounds(logbook, "gunId", gun) },
  ]),
  Ammo: defineTableSheet("ammo", ["name"], createStockColumns),
  Optics: defineTableSheet("optics", ["name"]),
  Suppressors: defineTableSheet("suppressors", ["name"], ({ logbook }) => [
    { header: "Round count", getCell: (suppressor) => countTotalRounds(logbook, "suppressorId", suppressor) },
  ]),
  Magazines: defineTableSheet("magazines", ["name"]),
  Ranges: defineTableSheet("ranges", ["name"]),
  Notes: defineTableSheet("notes", ["title"]),
  "Load profiles": defineTableSheet("loadProfiles", ["gunId"]),
  Recipes: defineTableSheet("recipes", ["name"]),
  "Ladder tests": defineTableSheet("ladderTests", ["name"]),
  "Ladder charges": defineTableSheet("ladderSteps", ["ladderTestId", "chargeGr"], (context) =>
    createVelocityColumns(context, (step) => step.stringId),
  ),
  Components: defineTableSheet("components", ["kind", "name"], createStockColumns),
  "Purchases and counts": defineTableSheet("stockEntries", ["recordedAt"], ({ logbook }) => [
    { header: "Quantity in", getCell: ({ itemId }) => getStockUnit(logbook, itemId) },
  ]),
  Cleanings: defineTableSheet("gunCleanings", ["cleanedAt"]),
  "Barrel changes": defineTableSheet("barrelChanges", ["installedAt"]),
};

export const SHEET_TITLES = Object.keys(SHEET_FACTORIES);
