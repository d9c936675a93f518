import { formatCharges } from "@cloverleaf/core/ladder";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  Banner,
  FieldRow,
  HelpText,
  NumberField,
  RadioField,
  RecordField,
  Section,
  TextField,
} from "../../../components";
import { useFormRow, useUnits, type Editor } from "../../../hooks";
import { gunForm } from "../../gear/forms";
import { recipeForm } from "../forms/recipe-form";
import { resolveCharges, SERIES_FIELDS, type LadderValues } from "./ladder-form-schema";

const MODE_OPTIONS = [
  { value: "series", label: "Even steps" },
  { value: "list", label: "Typed list" },
] as const;

type Props = { editor: Editor<LadderValues> };

export const LadderFields = ({ editor: { control, form } }: Props): ReactNode => {
  const units = useUnits();
  const { symbol } = units.getUnit("weight");
  const recipe = useFormRow("recipes", useWatch({ control, name: "recipeId" }));
  const chargeMode = useWatch({ control, name: "chargeMode" });
  const chargeTexts = useWatch({
    control,
    compute: (values: LadderValues) => {
      const result = resolveCharges(values, units);
      return result?.isValid ? formatCharges(result.chargesGr, units) : [];
    },
  });

  const changeMode = (nextMode: LadderValues["chargeMode"]): void => {
    if (nextMode !== "list" || chargeMode === "list") return;
    if (chargeTexts.length > 0) form.setValue("chargeList", chargeTexts.join(" "));
    // An invalid hidden field would block Save with no visible error.
    for (const field of SERIES_FIELDS) if (Number.isNaN(form.getValues(field))) form.setValue(field, null);
  };

  return (
    <>
      <Section title="Ladder test">
        <TextField control={control} name="name" label="Name" />
        <RecordField control={control} name="recipeId" label="Recipe" form={recipeForm} />
        <RecordField
          control={control}
          name="gunId"
          label="Gun"
          form={gunForm}
          newRecordValues={recipe && { type: recipe.type ?? "rifle", caliber: recipe.caliber }}
        />
        <NumberField control={control} name="distanceYd" label="Distance" unit="distance" />
      </Section>
      <Section title="Charges">
        <RadioField
          isLabelHidden
          control={control}
          name="chargeMode"
          label="Charge entry"
          options={MODE_OPTIONS}
          onChange={changeMode}
        />
        {chargeMode === "series" ? (
          <FieldRow>
            <NumberField isRequired control={control} name="startGr" label="Start" unit="weight" />
            <NumberField isRequired control={control} name="stepGr" label="Step" unit="weight" />
            <NumberField isRequired control={control} name="chargeCount" label="Number of charges" />
          </FieldRow>
        ) : (
          <TextField
            multiline
            autoCorrect={false}
            control={control}
            name="chargeList"
            label="Charge list"
            help={`In ${symbol}, with a space between charges. Removing a charge keeps its string.`}
            keyboardType="numbers-and-punctuation"
          />
        )}
        {chargeTexts.length > 0 && (
          <Banner message={`${chargeTexts.length} charges, in ${symbol}:\n${chargeTexts.join("  ")}`} />
        )}
        <HelpText>Cloverleaf never checks a charge. Follow a published manual.</HelpText>
      </Section>
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
};
