import { magazineSchema, type RowFields } from "@cloverleaf/core/schema";
import { RecordField, Section, TextField, type RecordForm } from "../../../components";
import { gunForm } from "./gun-form";

export const magazineForm: RecordForm<"magazines", RowFields<"magazines">> = {
  table: "magazines",
  noun: "magazine",
  schema: magazineSchema.omit({ id: true, updatedAt: true }),
  Fields: ({ editor: { control } }) => (
    <Section title="Magazine">
      <TextField control={control} name="name" label="Name" />
      <RecordField control={control} name="gunId" label="Gun" form={gunForm} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </Section>
  ),
};
