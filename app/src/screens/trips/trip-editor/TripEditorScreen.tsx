import { tripSchema, type RowFields } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import {
  DateField,
  NumberField,
  RecordEditor,
  RecordField,
  Section,
  TextField,
  WeatherFields,
  type RecordForm,
} from "../../../components";
import type { ScreenProps } from "../../../hooks";
import { getNewTripFields } from "../../../services/trips";
import { GunAmmoFields, rangeForm } from "../../gear/forms";

const tripForm: RecordForm<"trips", RowFields<"trips">> = {
  table: "trips",
  noun: "trip",
  schema: tripSchema.omit({ id: true, updatedAt: true }),
  getNewValues: getNewTripFields,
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

export const TripEditorScreen = ({ route, navigation }: ScreenProps<"TripEditor">): ReactNode => (
  <RecordEditor
    form={tripForm}
    rowId={route.params.tripId}
    canDelete={false}
    onSaved={route.params.tripId ? undefined : (tripId) => navigation.replace("TripDetail", { tripId })}
  />
);
