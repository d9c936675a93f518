import { ARCHIVED_TABLES, type ListedTableName, type Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { useIsDeleted } from "../../hooks";
import { getRecordName } from "../record-editor/record-form";
import { DangerZone, type DangerZoneProps } from "./DangerZone";

type Props<Table extends ListedTableName> = Pick<DangerZoneProps, "noun" | "consequence" | "onDeleted"> & {
  table: Table;
  row: Row<Table>;
};

/** The `DangerZone` of a record that is one row. Empty once `row` is deleted. */
export const RowDangerZone = <Table extends ListedTableName>({ table, row, ...props }: Props<Table>): ReactNode =>
  !useIsDeleted(table, row.id) && (
    <DangerZone
      recordName={getRecordName(row) ?? `this ${props.noun}`}
      consequence={ARCHIVED_TABLES.has(table) ? "It leaves your lists. Old records still name it." : undefined}
      deleteRecord={(transaction) => transaction.deleteRow(table, row)}
      {...props}
    />
  );
