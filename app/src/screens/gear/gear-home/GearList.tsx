import type { Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  Artwork,
  CardList,
  getRecordName,
  sortByName,
  type ArtworkName,
  type ButtonAction,
  type CardContent,
} from "../../../components";
import { useAppNavigation, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import type { LogbookReader } from "../../../services/store";
import type { GearTable } from "../gear-editor/GearEditorScreen";

export type GearKind<Table extends GearTable> = {
  table: Table;
  noun: string;
  artworkName: ArtworkName;
  emptyMessage: string;
  describeRow(row: Row<Table>, logbook: LogbookReader, units: UnitFormatter): Partial<CardContent>;
};

type Props<Table extends GearTable> = { kind: GearKind<Table>; secondaryAction?: ButtonAction };

export const GearList = <Table extends GearTable>({ kind, secondaryAction }: Props<Table>): ReactNode => {
  const { table, noun, artworkName, emptyMessage } = kind;
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const rows = useLogbookQuery((logbook) => sortByName(logbook.listRows(table)), [table]);

  const openRow = ({ id }: Row<Table>): void => {
    if (table === "guns") navigation.navigate("GunDetail", { gunId: id });
    else if (table === "ammo") navigation.navigate("AmmoDetail", { ammoId: id });
    else navigation.navigate("GearEditor", { table, rowId: id });
  };

  return (
    <CardList
      items={rows}
      describeItem={(row) => ({
        title: getRecordName(row) ?? noun,
        artwork: <Artwork name={artworkName} />,
        ...kind.describeRow(row, store, units),
      })}
      onPressItem={openRow}
      searchLabel={`Search ${table}`}
      empty={{
        title: `No ${table} yet`,
        message: emptyMessage,
        artwork: <Artwork name={artworkName} size="large" />,
        secondaryAction,
      }}
      addAction={{ label: `Add ${noun}`, onPress: () => navigation.navigate("GearEditor", { table }) }}
      secondaryAction={secondaryAction}
    />
  );
};
