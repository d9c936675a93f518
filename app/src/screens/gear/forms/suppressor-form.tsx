import { roundCountSchema, suppressorSchema } from "@cloverleaf/core/schema";
import type { z } from "zod";
import { NumberField, RecordField, saveRecordRow, Section, TextField, type RecordForm } from "../../../components";
import { countTotalRounds } from "../../../services/round-counts";
import { gunForm } from "./gun-form";
import { convertRoundCount } from "./round-count";

const suppressorFormSchema = suppressorSchema
  .omit({ id: true, updatedAt: true, initialRoundCount: true })
  .extend({ roundCount: roundCountSchema.nullish() });

export const suppressorForm: RecordForm<"suppressors", z.infer<typeof suppressorFormSchema>> = {
  table: "suppressors",
  noun: "suppressor",
  schema: suppressorFormSchema,
  Fields: ({ editor: { control } }) => (
    <Section title="Suppressor">
      <TextField control={control} name="name" label="Name" />
      <RecordField
        control={control}
        name="gunId"
        label="Mounted on"
        form={gunForm}
        help="New strings with this gun count toward the suppressor."
      />
      <NumberField control={control} name="roundCount" label="Round count" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </Section>
  ),
  getStoredValues: (suppressor, logbook) => ({
    ...suppressor,
    roundCount: countTotalRounds(logbook, "suppressorId", suppressor),
  }),
  saveRecord: (transaction, submission) =>
    saveRecordRow(transaction, "suppressors", convertRoundCount(submission, "suppressorId")),
};
