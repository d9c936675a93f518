import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  AppText,
  Button,
  Deferred,
  KeyNumber,
  LinkRow,
  MissingRecordScreen,
  RecordHeading,
  RowDangerZone,
  Screen,
  Section,
  ValueRow,
} from "../../../components";
import { useIsDeleted, useLogbookQuery, useRow, useUnits, type ScreenProps } from "../../../hooks";
import { countTotalRounds } from "../../../services/round-counts";
import { RecentTrips } from "../../trips/trip-list/RecentTrips";
import { GunPhotos } from "../../upkeep/gun-photos/GunPhotos";
import { AddGunPhotoRow } from "../../upkeep/gun-photos/AddGunPhotoRow";
import { listDueLabels } from "../../upkeep/upkeep-text";
import { UpkeepRows } from "../../upkeep/UpkeepRows";
import { formatClickValue, GUN_TYPE_LABELS } from "../gear-text";

export const GunDetailScreen = ({ route, navigation }: ScreenProps<"GunDetail">): ReactNode => {
  const units = useUnits();
  const gun = useRow("guns", route.params.gunId);
  const optic = useRow("optics", gun?.opticId);
  const roundCount = useLogbookQuery((logbook) => (gun ? countTotalRounds(logbook, "gunId", gun) : 0), [gun]);
  const isDeleted = useIsDeleted("guns", route.params.gunId);
  const isOpticDeleted = useIsDeleted("optics", optic?.id ?? "");
  const isDue = useLogbookQuery((logbook) => gun !== undefined && listDueLabels(logbook, gun).length > 0, [gun]);
  if (!gun) return <MissingRecordScreen noun="gun" />;

  const editGun = (): void => navigation.navigate("GearEditor", { table: "guns", rowId: gun.id });
  const twist =
    gun.twistInPerTurn == null
      ? null
      : `1:${units.formatTrimmedNumber(gun.twistInPerTurn, 2)} in, ${gun.twistDir === "L" ? "left" : "right"}`;

  return (
    <Screen title="Gun" footer={<Button variant="primary" label="Edit gun" onPress={editGun} />}>
      <RecordHeading
        title={gun.name}
        subtitle={joinMetadata([GUN_TYPE_LABELS[gun.type], gun.caliber])}
        tag={isDeleted ? "Deleted" : isDue ? "Due" : undefined}
      />
      <GunPhotos gun={gun} />
      <KeyNumber label="Rounds fired" value={String(roundCount)} />
      <Section title="Records" isCompact>
        <LinkRow label="Compare loads" onPress={() => navigation.navigate("CompareLoads", { gunId: gun.id })} />
        <UpkeepRows gun={gun} />
        <AddGunPhotoRow gun={gun} />
      </Section>
      <Section title="Sights" isCompact>
        {optic ? (
          <>
            <LinkRow
              label="Optic"
              value={isOpticDeleted ? `${optic.name} (deleted)` : optic.name}
              onPress={() => navigation.navigate("GearEditor", { table: "optics", rowId: optic.id })}
            />
            <ValueRow label="Click value" value={formatClickValue(optic, units)} />
          </>
        ) : (
          <LinkRow label="Optic" value="None" onPress={editGun} />
        )}
        <ValueRow label="Sight height" value={units.formatQuantity("length", gun.sightHeightIn)} />
        <ValueRow label="Zero distance" value={units.formatQuantity("distance", gun.zeroYd)} />
      </Section>
      <Deferred>
        <Section title="Barrel" isCompact>
          <ValueRow label="Length" value={units.formatQuantity("length", gun.barrelLengthIn, 1)} />
          <ValueRow label="Twist" value={twist} />
        </Section>
        {gun.notes ? (
          <Section title="Notes">
            <AppText>{gun.notes}</AppText>
          </Section>
        ) : null}
        <RecentTrips field="gunId" gearId={gun.id} />
        <RowDangerZone table="guns" row={gun} noun="gun" onDeleted={navigation.goBack} />
      </Deferred>
    </Screen>
  );
};
