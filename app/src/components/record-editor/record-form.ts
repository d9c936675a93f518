import type { ListedTableName, Row, RowFields } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { ComponentType } from "react";
import type { FieldValues } from "react-hook-form";
import type { z } from "zod";
import type { Editor } from "../../hooks";
import type { LogbookReader, Transaction } from "../../services/store/logbook-store";
import { pickChangedValues } from "../../services/changed-values";

export type RecordSubmission<Table extends ListedTableName, Values> = {
  logbook: LogbookReader;
  rowId: string;
  /** Undefined for a new record. */
  row: Row<Table> | undefined;
  values: Values;
  /** Only these are written to an existing row, so that an edit synced from another device meanwhile survives. */
  changedValues: Partial<Values>;
};

/** Defines the add and edit form of a table, for `RecordEditor` and for a picker's inline "new". */
export type RecordForm<Table extends ListedTableName, Values extends FieldValues> = {
  table: Table;
  /** Lower case, for example "optic". */
  noun: string;
  schema: z.ZodType<Values, Values>;
  Fields: ComponentType<{ editor: Editor<Values> }>;
  getNewValues?(logbook: LogbookReader, units: UnitFormatter): Partial<Values>;
  /** Defaults to the row itself. */
  getStoredValues?(row: Row<Table>, logbook: LogbookReader): Partial<Values>;
  /** Defaults to `saveRecordRow`. Required when `Values` are not the row's own fields. */
  saveRecord?(transaction: Transaction, submission: RecordSubmission<Table, Values>): void;
};

export const saveRecordRow = <Table extends ListedTableName>(
  transaction: Transaction,
  table: Table,
  { rowId, row, values, changedValues }: RecordSubmission<Table, RowFields<Table>>,
): Row<Table> => (row ? transaction.updateRow(table, row, changedValues) : transaction.insertRow(table, values, rowId));

/** Like `saveRecordRow`, for `fields` that are derived from the form's values. */
export const saveRecordFields = <Table extends ListedTableName>(
  transaction: Transaction,
  table: Table,
  { rowId, row }: Pick<RecordSubmission<Table, unknown>, "rowId" | "row">,
  fields: RowFields<Table>,
): Row<Table> =>
  row ? transaction.updateRow(table, row, pickChangedValues(fields, row)) : transaction.insertRow(table, fields, rowId);

/** Returns the `name` or `title` of `record`, if it has one. */
export const getRecordName = (record: object): string | undefined => {
  const { name, title } = record as { name?: string | null; title?: string };
  return name ?? title;
};

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

/** Each comparison is a call into the platform on Hermes, so the order is kept for as long as the list is unchanged. */
const sortedLists = new WeakMap<readonly object[], readonly object[]>();

const compareNames = (first: object, second: object): number =>
  nameCollator.compare(getRecordName(first) ?? "", getRecordName(second) ?? "");

/** `records` must not be mutated afterwards. */
export const sortByName = <Item extends object>(records: readonly Item[]): Item[] => {
  if (!sortedLists.has(records)) sortedLists.set(records, [...records].sort(compareNames));
  return [...(sortedLists.get(records) as readonly Item[])];
};
