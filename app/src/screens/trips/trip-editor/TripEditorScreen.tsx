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
import { getNewTripFields, listSetupUpdates, moveStringsToTripDate } from "../../../services/trips";
import { GunAmmoFields, rangeForm } from "../../gear/forms";
import { useStringEditCommit } from "../../reloading/stock/useStringEditCommit";

const tripForm: RecordForm<"trips", RowFields<"trips">> = {
  table: "trips",
  noun: "trip",
  schema: tripSchema.omit({ id: true, updatedAt: true }),
  getNewValues: getNewTripFields,
  saveRecord: (transaction, submission) => {
    const previousDate = submission.logbook.getRow("trips", submission.rowId)?.date;
    const trip = saveRecordRow(transaction, "trips", submission);
    if (previousDate) moveStringsToTripDate(transaction, submission.logbook, trip, previousDate);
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
    const listUpdates = (): ReturnType<typeof listSetupUpdates> => {
      const trip = store.getRow("trips", tripId);
      return trip && previousTrip ? listSetupUpdates(store, trip, previousTrip) : [];
    };
    const applyUpdates = (): void => {
      const updates = listUpdates();
      commit(
        "Edit strings",
        (transaction) =>
          updates.forEach(({ shotString, fields }) => transaction.updateRow("shotStrings", shotString, fields)),
        { stringIds: updates.map(({ shotString }) => shotString.id), undoMessage: "Earlier strings updated." },
      );
    };
    const stringCount = listUpdates().length;
    if (stringCount > 0)
      showToast(`Change ${formatCount(stringCount, "earlier string")} too?`, {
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
