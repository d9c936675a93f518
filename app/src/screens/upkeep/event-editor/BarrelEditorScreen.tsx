import { barrelChangeSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import type { z } from "zod";
import {
  Banner,
  NumberField,
  RecordEditor,
  saveRecordFields,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import type { ScreenProps } from "../../../hooks";
import { EventTimeFields, eventTimeSchema, getEventTimeValues } from "./EventTimeFields";

const barrelFormSchema = barrelChangeSchema
  .pick({ name: true, unloggedRoundCount: true, notes: true })
  .extend(eventTimeSchema.shape);

const barrelForm: RecordForm<"barrelChanges", z.infer<typeof barrelFormSchema>> = {
  table: "barrelChanges",
  noun: "barrel",
  schema: barrelFormSchema,
  Fields: ({ editor, editor: { control } }) => (
    <>
      <Banner message="Velocities measured or trued before this barrel was fitted are marked out of date." />
      <Section title="Barrel">
        <TextField control={control} name="name" label="Name" />
        <EventTimeFields editor={editor} noun="barrel change" defaultKind="dayStart" />
        <NumberField
          control={control}
          name="unloggedRoundCount"
          label="Unlogged rounds"
          help="Part of the gun's round count that went through this barrel but is in no trip."
        />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Section>
    </>
  ),
  getNewValues: () => getEventTimeValues(Date.now()),
  getStoredValues: (change) => ({ ...change, ...getEventTimeValues(change.installedAt) }),
  saveRecord: (transaction, { row, rowId, values: { gunId, timestamp, name, unloggedRoundCount, notes } }) => {
    const fields = { gunId, installedAt: timestamp, name, unloggedRoundCount, notes };
    saveRecordFields(transaction, "barrelChanges", { row, rowId }, fields);
  },
};

export const BarrelEditorScreen = ({ route: { params } }: ScreenProps<"BarrelEditor">): ReactNode => (
  <RecordEditor form={barrelForm} rowId={params.rowId} initialValues={{ gunId: params.gunId }} />
);
