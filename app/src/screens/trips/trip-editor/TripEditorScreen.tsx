import { tripSchema, type RowFields } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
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
import { showToast, useSession, type ScreenProps } from "../../../hooks";
import {
  getNewTripFields,
  listPhotoSetupUpdates,
  listSetupUpdates,
  moveStringsToTripDate,
  preservePhotoSetups,
} from "../../../services/trips";
import { GunAmmoFields, rangeForm } from "../../gear/forms";
import { useStringEditCommit } from "../../reloading/stock/useStringEditCommit";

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
  const commit = useStringEditCommit();
  const [previousTrip] = useState(() => store.getRow("trips", route.params.tripId));

  // A changed setup may be a correction or the setup of the next string, and only the user knows which.
  const offerSetupUpdates = (tripId: string): void => {
    const trip = store.getRow("trips", tripId);
    if (!trip || !previousTrip) return;
    const applyUpdates = (): void => {
      const updates = listSetupUpdates(store, trip, previousTrip);
      commit(
        "Edit strings",
        (transaction) => {
          for (const { shotString, fields } of updates) transaction.updateRow("shotStrings", shotString, fields);
          for (const { photo, fields } of listPhotoSetupUpdates(store, trip, previousTrip))
            transaction.updateRow("targetPhotos", photo, fields);
        },
        {
          stringIds: updates.map(({ shotString }) => shotString.id),
          undoMessage: `Earlier ${updates.length > 0 ? "strings" : "photos"} updated.`,
        },
      );
    };
    const stringCount = listSetupUpdates(store, trip, previousTrip).length;
    const photoCount = listPhotoSetupUpdates(store, trip, previousTrip).length;
    const countTexts = [
      stringCount > 0 && formatCount(stringCount, "earlier string"),
      photoCount > 0 && formatCount(photoCount, "earlier photo"),
    ].filter(Boolean);
    if (countTexts.length > 0)
      showToast(`Change ${countTexts.join(" and ")} too?`, {
        label: "Change",
        onPress: applyUpdates,
      });
  };

  const leaveEditor = (tripId: string): void => {
    if (!previousTrip) return navigation.replace("TripDetail", { tripId });
    offerSetupUpdates(tripId);
    navigation.goBack();
  };

  return <RecordEditor form={tripForm} rowId={route.params.tripId} canDelete={false} onSaved={leaveEditor} />;
};
