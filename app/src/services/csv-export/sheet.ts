import { encodeCsv, type CsvCell, type CsvColumn } from "@cloverleaf/core/csv";
import { ARCHIVED_TABLES, type ListedTableName, type Row } from "@cloverleaf/core/schema";
import { createFieldColumns, createTableColumns, type SheetContext } from "./field-columns";

/** `parentCount` is the number of calls to `onParent` that `encode` makes, for progress. */
export type Sheet = { parentCount: number; encode(onParent: () => void): Generator<Uint8Array> };
export type SheetFactory = (context: SheetContext) => Sheet;

/** The items of each parent are read only when the encoder reaches them. */
export const createSheet = <Parent, Item>(
  { units }: SheetContext,
  parents: readonly Parent[],
  listItems: (parent: Parent) => readonly Item[],
  columns: readonly CsvColumn<NoInfer<Item>>[],
): Sheet => {
  function* iterateItems(onParent: () => void): Generator<Item> {
    for (const parent of parents) {
      yield* listItems(parent);
      onParent();
    }
  }
  return {
    parentCount: parents.length,
    encode: (onParent) => encodeCsv(columns, iterateItems(onParent), units.decimalSeparator),
  };
};

export const sortRows = <Item>(rows: readonly Item[], ...fields: readonly (keyof Item)[]): Item[] =>
  [...rows].sort((first, second) => {
    for (const field of fields) if (first[field] !== second[field]) return first[field] < second[field] ? -1 : 1;
    return 0;
  });

/** One line for each row of `table`, archived ones included. */
export const defineTableSheet =
  <Table extends ListedTableName>(
    table: Table,
    sortFields: readonly (keyof Row<Table>)[],
    createDerivedColumns: (context: SheetContext) => CsvColumn<Row<Table>>[] = () => [],
  ): SheetFactory =>
  (context) => {
    const { logbook } = context;
    const { valueColumns, idColumns } = createTableColumns(context, table);
    const rows = sortRows([...logbook.listRows(table), ...logbook.listArchivedRows(table)], ...sortFields);
    const deletedColumn: CsvColumn<Row<Table>> = {
      header: "Deleted",
      getCell: ({ id }) => logbook.isDeleted(table, id),
    };
    return createSheet(context, rows, (row) => [row], [
      ...valueColumns,
      ...createDerivedColumns(context),
      ...(ARCHIVED_TABLES.has(table) ? [deletedColumn] : []),
      ...idColumns,
    ]);
  };

/** Repeats `fields` of an item's string on its line, so that a sheet can be filtered without a lookup. */
export const createStringColumns = (
  context: SheetContext,
  fields: readonly (keyof Row<"shotStrings">)[],
): CsvColumn<{ stringId: string | null }>[] =>
  fields
    .flatMap((field) => createFieldColumns(context, field))
    .map(({ header, getCell }) => {
      let cachedStringId: string | null | undefined;
      let cachedCell: CsvCell;
      return {
        header,
        getCell: ({ stringId }) => {
          if (stringId !== cachedStringId) cachedCell = getCell(context.logbook.getRow("shotStrings", stringId) ?? {});
          cachedStringId = stringId;
          return cachedCell;
        },
      };
    });
