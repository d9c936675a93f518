import { gunSchema, roundCountSchema } from "@cloverleaf/core/schema";
import { createUnit, UNITS } from "@cloverleaf/core/units";
import { use, type ReactNode } from "react";
import type { z } from "zod";
import {
  CaliberField,
  CollapsibleSection,
  Deferred,
  FieldRow,
  FocusedFieldContext,
  NumberField,
  RadioField,
  RecordField,
  saveRecordRow,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import { useUnits, type Editor } from "../../../hooks";
import { countTotalRounds } from "../../../services/round-counts";
import { formatClickValue, GUN_TYPE_OPTIONS } from "../gear-text";
import { opticForm } from "./optic-form";
import { convertRoundCount } from "./round-count";

export const ROUND_UNIT = createUnit("rounds");

const TWIST_DIRECTION_OPTIONS = [
  { value: "R", label: "Right" },
  { value: "L", label: "Left" },
];

const gunFormSchema = gunSchema
  .omit({ id: true, updatedAt: true, initialRoundCount: true })
  .extend({ roundCount: roundCountSchema.nullish() });

type GunValues = z.infer<typeof gunFormSchema>;

const GunFields = ({ editor: { control } }: { editor: Editor<GunValues> }): ReactNode => {
  const units = useUnits();
  const focusedField = use(FocusedFieldContext);
  return (
    <>
      <Section title="Gun">
        <TextField control={control} name="name" label="Name" />
        <RadioField control={control} name="type" label="Type" options={GUN_TYPE_OPTIONS} />
        <CaliberField control={control} name="caliber" />
      </Section>
      <Section title="Sights">
        <RecordField
          control={control}
          name="opticId"
          label="Optic"
          form={opticForm}
          getMetadata={(optic) => [formatClickValue(optic, units)]}
        />
        <FieldRow>
          <NumberField
            control={control}
            name="sightHeightIn"
            label="Sight height"
            unit="length"
            help="Bore centre to sight centre."
          />
          <NumberField control={control} name="zeroYd" label="Zero distance" unit="distance" />
        </FieldRow>
      </Section>
      <Deferred>
        <Section title="Barrel">
          <FieldRow>
            <NumberField control={control} name="barrelLengthIn" label="Barrel length" unit="length" />
            <NumberField
              control={control}
              name="twistInPerTurn"
              label="Twist"
              unit={UNITS.length.in}
              help="For 1:8, type 8."
            />
          </FieldRow>
          <RadioField control={control} name="twistDir" label="Twist direction" options={TWIST_DIRECTION_OPTIONS} />
          <NumberField
            control={control}
            name="roundCount"
            label="Round count"
            help="The total so far. Each string you end adds to it."
          />
        </Section>
        <CollapsibleSection
          title="Upkeep"
          isInitiallyExpanded={focusedField === "cleaningIntervalRoundCount" || focusedField === "barrelLifeRoundCount"}
        >
          <NumberField
            control={control}
            name="cleaningIntervalRoundCount"
            label="Clean every"
            unit={ROUND_UNIT}
            help="Leave blank for no reminder."
          />
          <NumberField control={control} name="barrelLifeRoundCount" label="Expected barrel life" unit={ROUND_UNIT} />
        </CollapsibleSection>
        <CollapsibleSection title="More">
          <TextField control={control} name="notes" label="Notes" multiline />
        </CollapsibleSection>
      </Deferred>
    </>
  );
};

export const gunForm: RecordForm<"guns", GunValues> = {
  table: "guns",
  noun: "gun",
  schema: gunFormSchema,
  Fields: GunFields,
  getNewValues: () => ({ type: "rifle", twistDir: "R" }),
  getStoredValues: (gun, logbook) => ({ ...gun, roundCount: countTotalRounds(logbook, "gunId", gun) }),
  saveRecord: (transaction, submission) => saveRecordRow(transaction, "guns", convertRoundCount(submission, "gunId")),
};
