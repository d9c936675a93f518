import { formatCalendarDate, formatWeather, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  AppText,
  Button,
  ButtonRow,
  DangerZone,
  Deferred,
  KeyNumber,
  LinkRow,
  MissingRecordScreen,
  RecordHeading,
  Screen,
  Section,
  ValueRow,
} from "../../../components";
import { useChildRows, useCommit, useLogbookQuery, useRow, useUnits, type ScreenProps } from "../../../hooks";
import { countStringRounds } from "../../../services/round-counts";
import { getTripState } from "../../../services/trips";
import { AddPhotoButton } from "../../targets/add-photo/AddPhotoButton";
import { TripPhotos } from "../../targets/trip-photos/TripPhotos";
import { TripReportButtons } from "../../targets/trip-report/TripReportButtons";
import { useStringActions } from "../useStringActions";
import { TripStrings } from "./TripStrings";

export const TripDetailScreen = ({ route, navigation }: ScreenProps<"TripDetail">): ReactNode => {
  const { tripId } = route.params;
  const units = useUnits();
  const commit = useCommit();
  const { startString, closeTrip } = useStringActions();
  const trip = useRow("trips", tripId);
  const range = useRow("ranges", trip?.rangeId);
  const gun = useRow("guns", trip?.gunId);
  const ammo = useRow("ammo", trip?.ammoId);
  const shotStrings = useChildRows("shotStrings", tripId);
  const roundCount = useLogbookQuery(
    (logbook) => shotStrings.reduce((total, shotString) => total + countStringRounds(logbook, shotString), 0),
    [shotStrings],
  );
  if (!trip) return <MissingRecordScreen noun="trip" />;

  const setupText = joinMetadata([
    trip.distanceYd != null && units.formatQuantity("distance", trip.distanceYd),
    gun?.name,
    ammo?.name,
  ]);
  const reopenTrip = (): unknown =>
    commit("Reopen trip", (transaction) => transaction.updateRow("trips", trip, { isClosed: false }));
  const footer = (
    <>
      <TripReportButtons trip={trip} />
      <ButtonRow>
        <AddPhotoButton tripId={tripId} />
        {trip.isClosed ? (
          <Button label="Reopen trip" onPress={reopenTrip} />
        ) : (
          <Button variant="primary" label="Start string" onPress={() => startString(trip)} />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Trip" footer={footer}>
      <RecordHeading
        title={formatCalendarDate(trip.date)}
        subtitle={range?.name}
        tag={getTripState(trip, shotStrings.length)}
      />
      <KeyNumber label="Rounds fired" value={String(roundCount)} />
      {!trip.isClosed && (
        <LinkRow
          label="Next string"
          value={setupText || "Choose gun and distance"}
          onPress={() => navigation.navigate("NextString", { tripId })}
        />
      )}
      <TripStrings tripId={tripId} />
      <Deferred>
        <TripPhotos tripId={tripId} />
        <Section title="Setup" isCompact>
          <ValueRow label="Gun" value={gun?.name} />
          <ValueRow label="Ammo" value={ammo?.name} />
          <ValueRow label="Distance" value={units.formatQuantity("distance", trip.distanceYd)} />
          <ValueRow label="Weather" value={formatWeather(trip.weather, units)} />
          {trip.notes ? <AppText className="pt-2">{trip.notes}</AppText> : null}
        </Section>
        <ButtonRow>
          <Button label="Edit trip" onPress={() => navigation.navigate("TripEditor", { tripId })} />
          {!trip.isClosed && <Button label="Close trip" onPress={() => closeTrip(trip)} />}
        </ButtonRow>
        <DangerZone
          noun="trip"
          recordName={`the trip of ${formatCalendarDate(trip.date)}`}
          consequence="Its strings and photos are deleted too."
          deleteRecord={(transaction) => transaction.deleteRow("trips", trip)}
          onDeleted={navigation.goBack}
        />
      </Deferred>
    </Screen>
  );
};
