import { createQuantityColumn, createTimeColumn, type CsvCell, type CsvColumn } from "@cloverleaf/core/csv";
import { ROW_SCHEMAS, weatherSchema, type ListedTableName, type TableName } from "@cloverleaf/core/schema";
import type { Quantity, UnitFormatter } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";
import { getOrInsert } from "../store/maps";
import { getStringName } from "../trips";

export type SheetContext = { logbook: LogbookReader; units: UnitFormatter };
type Fields = Record<string, unknown>;

/** A field's name ends in its stored unit. */
const QUANTITY_SUFFIXES: readonly [RegExp, Quantity][] = [
  [/Fps$/, "velocity"],
  [/Yd$/, "distance"],
  [/Gr$/, "weight"],
  [/In(PerTurn)?$/, "fineLength"],
  [/InHg$/, "pressure"],
  [/Mph$/, "wind"],
  [/F$/, "temperature"],
];

const REFERENCED_TABLES: Record<string, readonly ListedTableName[]> = {
  ammoId: ["ammo"],
  brassId: ["components"],
  bulletId: ["components"],
  gunId: ["guns"],
  itemId: ["components", "ammo"],
  ladderTestId: ["ladderTests"],
  opticId: ["optics"],
  powderId: ["components"],
  primerId: ["components"],
  rangeId: ["ranges"],
  recipeId: ["recipes"],
  stringId: ["shotStrings"],
  suppressorId: ["suppressors"],
  tripId: ["trips"],
};

/** Labels that differ from the words of the field's name. */
const LABELS: Record<string, string> = {
  bc: "BC",
  bcModel: "Drag model",
  bulletGr: "Bullet weight",
  coalIn: "COAL",
  humidityPct: "Humidity (%)",
  id: "ID",
  lat: "Latitude",
  lon: "Longitude",
  tempF: "Temperature",
  twistDir: "Twist direction",
  windDirDeg: "Wind from (degrees)",
};

const getLabel = (field: string, suffixPattern = /$/): string =>
  LABELS[field] ??
  field
    .replace(suffixPattern, "")
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^is /, "")
    .replace(/ id$/, " ID")
    .replace(/^./, (letter) => letter.toUpperCase());

const getRecordName = (logbook: LogbookReader, table: ListedTableName, rowId: string): string | undefined => {
  if (table === "trips") return logbook.getRow(table, rowId)?.date;
  if (table !== "shotStrings") return (logbook.getRow(table, rowId) as { name?: string } | undefined)?.name;
  const shotString = logbook.getRow(table, rowId);
  return shotString && getStringName(logbook, shotString);
};

const createPlainColumn = (field: string): CsvColumn<Fields> => ({
  header: getLabel(field),
  getCell: ({ [field]: value }) => (value && typeof value === "object" ? JSON.stringify(value) : (value as CsvCell)),
});

/** Returns the readable columns of `field`: a reference gives the name of its record, and no id. */
export const createFieldColumns = (context: SheetContext, field: string): CsvColumn<Fields>[] => {
  const getNumber = (row: Fields): number | undefined => row[field] as number | undefined;
  if (/weather$/i.test(field)) {
    return Object.keys(weatherSchema.shape)
      .flatMap((weatherField) => createFieldColumns(context, weatherField))
      .map(({ header, getCell }) => ({
        header: `${getLabel(field)}: ${header}`,
        getCell: (row) => getCell((row[field] ?? {}) as Fields),
      }));
  }
  const tables = REFERENCED_TABLES[field];
  if (tables) {
    const names = new Map<string, string>();
    const findName = (rowId: string): string =>
      tables.map((table) => getRecordName(context.logbook, table, rowId)).find(Boolean) ?? "";
    return [{ header: getLabel(field, /Id$/), getCell: (row) => getOrInsert(names, row[field] as string, findName) }];
  }
  if (/^id$|Id$/.test(field)) return [];
  if (field.endsWith("At")) return [createTimeColumn(getLabel(field, /At$/), getNumber)];
  const [pattern, quantity] = QUANTITY_SUFFIXES.find(([suffixPattern]) => suffixPattern.test(field)) ?? [];
  if (!quantity) return [createPlainColumn(field)];
  return [createQuantityColumn(getLabel(field, pattern), context.units.getUnit(quantity), getNumber)];
};

/** Follows the table's schema, so that a new field is exported with no change here. */
export const createTableColumns = (
  context: SheetContext,
  table: TableName,
): { valueColumns: CsvColumn<Fields>[]; idColumns: CsvColumn<Fields>[] } => {
  const fields = Object.keys(ROW_SCHEMAS[table].shape).filter((field) => field !== "updatedAt");
  return {
    valueColumns: fields.flatMap((field) => createFieldColumns(context, field)),
    idColumns: fields.filter((field) => /^id$|Id$/.test(field)).map(createPlainColumn),
  };
};
