import { noteSchema, type RowFields } from "@cloverleaf/core/schema";
import { Section, TextField, type RecordForm } from "../../../components";

export const noteForm: RecordForm<"notes", RowFields<"notes">> = {
  table: "notes",
  noun: "note",
  schema: noteSchema.omit({ id: true, updatedAt: true }),
  Fields: ({ editor: { control } }) => (
    <Section title="Note">
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="body" label="Text" multiline />
    </Section>
  ),
};
