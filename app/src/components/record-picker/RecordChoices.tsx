import type { ListedTableName, Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { useRows, useStagedRows } from "../../hooks";
import { CardList } from "../card-list/CardList";
import type { CardContent } from "../list-card/ListCard";
import { getRecordName, sortByName } from "../record-editor/record-form";
import { Screen } from "../screen/Screen";

type Props<Table extends ListedTableName> = {
  table: Table;
  noun: string;
  selectedId: string | undefined;
  canClear: boolean;
  filterRow?(row: Row<Table>): boolean;
  getMetadata?(row: Row<Table>): CardContent["metadata"];
  onSelect(rowId: string | null): void;
  onCreate(): void;
};

const getCaliber = (row: object): CardContent["metadata"] => [(row as { caliber?: string | null }).caliber];

export const RecordChoices = <Table extends ListedTableName>({
  table,
  noun,
  selectedId,
  canClear,
  filterRow,
  getMetadata = getCaliber,
  onSelect,
  onCreate,
}: Props<Table>): ReactNode => {
  const rows = [...useStagedRows(table), ...sortByName(useRows(table))];
  const clearAction = canClear && selectedId ? { label: "None", onPress: () => onSelect(null) } : undefined;
  return (
    <Screen title={`Choose ${noun}`} isScrollable={false}>
      <CardList
        items={filterRow ? rows.filter(filterRow) : rows}
        describeItem={(row) => ({
          title: getRecordName(row) ?? noun,
          metadata: getMetadata(row),
          tag: row.id === selectedId ? "Chosen" : undefined,
        })}
        onPressItem={(row) => onSelect(row.id)}
        searchLabel="Search"
        empty={{
          title: "Nothing to choose yet",
          message: `Add your first ${noun} here.`,
          secondaryAction: clearAction,
        }}
        addAction={{ label: `New ${noun}`, onPress: onCreate }}
        secondaryAction={clearAction}
      />
    </Screen>
  );
};
