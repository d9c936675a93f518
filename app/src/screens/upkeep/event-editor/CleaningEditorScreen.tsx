import { gunCleaningSchema } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import type { z } from "zod";
import { RecordEditor, saveRecordFields, Section, TextField, type RecordForm } from "../../../components";
import type { ScreenProps } from "../../../hooks";
import { EventTimeFields, eventTimeSchema, getEventTimeValues } from "./EventTimeFields";

const cleaningFormSchema = gunCleaningSchema.pick({ notes: true }).extend(eventTimeSchema.shape);

const cleaningForm: RecordForm<"gunCleanings", z.infer<typeof cleaningFormSchema>> = {
  table: "gunCleanings",
  noun: "cleaning",
  schema: cleaningFormSchema,
  Fields: ({ editor }) => (
    <Section title="Cleaning">
      <EventTimeFields editor={editor} noun="cleaning" defaultKind="dayEnd" />
      <TextField control={editor.control} name="notes" label="Notes" multiline />
    </Section>
  ),
  getNewValues: () => getEventTimeValues(Date.now()),
  getStoredValues: (cleaning) => ({ ...cleaning, ...getEventTimeValues(cleaning.cleanedAt) }),
  saveRecord: (transaction, { row, rowId, values: { gunId, timestamp, notes } }) => {
    const fields = { gunId, cleanedAt: timestamp, notes };
    saveRecordFields(transaction, "gunCleanings", { row, rowId }, fields);
  },
};

export const CleaningEditorScreen = ({ route: { params } }: ScreenProps<"CleaningEditor">): ReactNode => (
  <RecordEditor form={cleaningForm} rowId={params.rowId} initialValues={{ gunId: params.gunId }} />
);
