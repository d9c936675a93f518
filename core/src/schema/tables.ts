import type { z } from "zod";
import { ammoSchema, gunSchema, magazineSchema, noteSchema, opticSchema, rangeSchema, suppressorSchema } from "./gear";
import { loadProfileSchema } from "./load-profiles";
import { componentSchema, ladderStepSchema, ladderTestSchema, recipeSchema, stockEntrySchema } from "./reloading";
import { groupSchema, impactSchema, targetPhotoSchema } from "./targets";
import { shotSchema, shotStringSchema, tripSchema } from "./trips";
import { barrelChangeSchema, gunCleaningSchema, gunPhotoSchema } from "./upkeep";

/** Validate with these schemas but store the input: their output omits fields that a later release added. */
export const ROW_SCHEMAS = {
  guns: gunSchema,
  optics: opticSchema,
  ammo: ammoSchema,
  suppressors: suppressorSchema,
  magazines: magazineSchema,
  ranges: rangeSchema,
  notes: noteSchema,
  loadProfiles: loadProfileSchema,
  components: componentSchema,
  stockEntries: stockEntrySchema,
  recipes: recipeSchema,
  ladderTests: ladderTestSchema,
  ladderSteps: ladderStepSchema,
  trips: tripSchema,
  shotStrings: shotStringSchema,
  shots: shotSchema,
  targetPhotos: targetPhotoSchema,
  groups: groupSchema,
  impacts: impactSchema,
  gunPhotos: gunPhotoSchema,
  gunCleanings: gunCleaningSchema,
  barrelChanges: barrelChangeSchema,
} as const;

export type TableName = keyof typeof ROW_SCHEMAS;
type RowsByTable = { [Table in TableName]: z.infer<(typeof ROW_SCHEMAS)[Table]> };
export type Row<Table extends TableName> = RowsByTable[Table];
/** The fields of a row that a writer supplies. */
export type RowFields<Table extends TableName> = Omit<Row<Table>, "id" | "updatedAt">;

/** Parent tables precede their children. */
export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as readonly TableName[];

export const isTableName = (name: string): name is TableName => Object.hasOwn(ROW_SCHEMAS, name);

/** Tables whose deleted rows stay readable by id, so that history still names them. */
export const ARCHIVED_TABLES: ReadonlySet<TableName> = new Set<TableName>([
  "guns",
  "optics",
  "ammo",
  "suppressors",
  "magazines",
  "ranges",
  "components",
  "recipes",
]);

/** Tables whose `fileRef` keeps a media file alive. */
export const MEDIA_TABLES = ["targetPhotos", "gunPhotos"] as const satisfies readonly TableName[];

export type ParentReference = { readonly field: string; readonly table: TableName };

/** A row's parent is its first reference that is not null. Deleting the parent deletes the row. */
export const PARENT_REFERENCES = {
  shotStrings: [{ field: "tripId", table: "trips" }],
  shots: [{ field: "stringId", table: "shotStrings" }],
  targetPhotos: [{ field: "tripId", table: "trips" }],
  groups: [{ field: "photoId", table: "targetPhotos" }],
  impacts: [
    { field: "photoId", table: "targetPhotos" },
    { field: "stringId", table: "shotStrings" },
  ],
  ladderSteps: [{ field: "ladderTestId", table: "ladderTests" }],
} as const satisfies Partial<Record<TableName, readonly ParentReference[]>>;

export type ChildTableName = keyof typeof PARENT_REFERENCES;
/** Tables too large to load whole; their rows are read by parent. */
export type PartitionedTableName = "shots" | "impacts";
export type ListedTableName = Exclude<TableName, PartitionedTableName>;
