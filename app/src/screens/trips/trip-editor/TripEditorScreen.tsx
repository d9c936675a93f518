import { tripSchema, type Row, type RowFields } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import {
  DateField,
  NumberField,
  RecordEditor,
  RecordField,
  saveRecordRow,
  Section,
  TextField,
  WeatherFields,
  type RecordForm,
} from "../../../components";
import { useSession, type ScreenProps } from "../../../hooks";
import {
  getNewTripFields,
  listPhotoSetupUpdates,
  listSetupUpdates,
  moveStringsToTripDate,
  preservePhotoSetups,
} from "../../../services/trips";
import { GunAmmoFields, rangeForm } from "../../gear/forms";
import { useSetupUpdateOffer } from "../useSetupUpdateOffer";

const tripForm: RecordForm<"trips", RowFields<"trips">> = {
  table: "trips",
  noun: "trip",
  schema: tripSchema.omit({ id: true, updatedAt: true }),
  getNewValues: getNewTripFields,
  saveRecord: (transaction, submission) => {
    const previousTrip = submission.logbook.getRow("trips", submission.rowId);
    const trip = saveRecordRow(transaction, "trips", submission);
    if (!previousTrip) return;
    moveStringsToTripDate(transaction, submission.logbook, trip, previousTrip.date);
    preservePhotoSetups(transaction, submission.logbook, trip, previousTrip);
  },
  Fields: ({ editor, editor: { control } }) => (
    <>
      <Section title="Trip">
        <DateField control={control} name="date" label="Date" />
        <RecordField control={control} name="rangeId" label="Range" form={rangeForm} />
        <NumberField control={control} name="distanceYd" label="Distance" unit="distance" />
        <GunAmmoFields control={control} />
      </Section>
      <Section title="Weather">
        <WeatherFields editor={editor} />
      </Section>
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  ),
};

export const TripEditorScreen = ({ route, navigation }: ScreenProps<"TripEditor">): ReactNode => {
  const { store } = useSession();
  const offerSetupUpdates = useSetupUpdateOffer();

  const leaveEditor = (tripId: string, previousTrip: Row<"trips"> | undefined): void => {
    if (!route.params.tripId) return navigation.replace("TripDetail", { tripId });
    navigation.goBack();
    const trip = store.getRow("trips", tripId);
    if (!trip || !previousTrip) return;
    offerSetupUpdates(
      () => listSetupUpdates(store, trip, previousTrip),
      () => listPhotoSetupUpdates(store, trip, previousTrip),
    );
  };

  return <RecordEditor form={tripForm} rowId={route.params.tripId} canDelete={false} onSaved={leaveEditor} />;
};
