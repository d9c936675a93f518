import type { ListedTableName, Row } from "@cloverleaf/core/schema";
import { zodResolver } from "@hookform/resolvers/zod";
import { createContext, use, useMemo, useState } from "react";
import { useForm, type Control, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import type { Transaction } from "../services/store/logbook-store";
import { describeIssue } from "../validation/issue-messages";
import { useRow } from "./useLogbook";

/** A record created inline in a picker. It is written in the commit of the form that contains the picker. */
export type StagedRecord = { table: ListedTableName; row: { id: string }; write(transaction: Transaction): void };

export type EditorScope = {
  schema: z.ZodType;
  stagedRecords: readonly StagedRecord[];
  /** `stagedRecords`, after those of the enclosing forms. */
  visibleRecords: readonly StagedRecord[];
  stageRecords(records: readonly StagedRecord[]): void;
};

export type Editor<Values extends FieldValues> = EditorScope & {
  form: UseFormReturn<Values>;
  control: Control<Values>;
  writeStagedRecords(transaction: Transaction): void;
};

export const EditorContext = createContext<EditorScope | null>(null);

/** Form state for `FormScreen`. Values are in stored units; a number field with invalid text holds NaN. */
export const useEditor = <Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<Partial<Values>>,
): Editor<Values> => {
  const inheritedRecords = use(EditorContext)?.visibleRecords;
  const [stagedRecords, setStagedRecords] = useState<readonly StagedRecord[]>([]);
  const form = useForm<Values>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: defaultValues as DefaultValues<Values>,
    shouldFocusError: false,
  });
  return useMemo(
    () => ({
      form,
      control: form.control,
      schema,
      stagedRecords,
      visibleRecords: [...(inheritedRecords ?? []), ...stagedRecords],
      stageRecords: (records) => setStagedRecords((previous) => [...previous, ...records]),
      writeStagedRecords: (transaction) => stagedRecords.forEach((record) => record.write(transaction)),
    }),
    [form, inheritedRecords, schema, stagedRecords],
  );
};

export const useStagedRows = <Table extends ListedTableName>(table: Table): readonly Row<Table>[] => {
  const records = use(EditorContext)?.visibleRecords;
  return useMemo(
    () => (records ?? []).filter((record) => record.table === table).map((record) => record.row as Row<Table>),
    [records, table],
  );
};

/** Like `useRow`, but also finds a record that is staged in the enclosing form. */
export const useFormRow = <Table extends ListedTableName>(
  table: Table,
  rowId: string | null | undefined,
): Row<Table> | undefined => {
  const stagedRows = useStagedRows(table);
  return useRow(table, rowId) ?? stagedRows.find((row) => row.id === rowId);
};
