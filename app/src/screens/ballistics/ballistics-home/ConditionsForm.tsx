import { createUnit } from "@cloverleaf/core/units";
import { useEffect, type ReactNode } from "react";
import { NumberField, WeatherFields } from "../../../components";
import { EditorContext, useEditor } from "../../../hooks";
import { conditionsSchema, type Conditions } from "../../../services/ballistics";
import { pickChangedValues } from "../../../validation/changed-values";

const DEGREES = createUnit("°");

type Props = {
  initialConditions: Conditions;
  /** Called after each edit, with null while any field holds invalid text. Must keep its identity. */
  onChange(conditions: Conditions | null): void;
};

export const ConditionsForm = ({ initialConditions, onChange }: Props): ReactNode => {
  const editor = useEditor(conditionsSchema, initialConditions);
  const { form, control } = editor;

  useEffect(() => {
    // The form mutates its values in place, and also notifies when nothing changed.
    const copyValues = (values: Conditions): Conditions => ({ ...values, weather: { ...values.weather } });
    let previousValues = copyValues(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: () => {
        const values = copyValues(form.getValues());
        if (Object.keys(pickChangedValues(values, previousValues)).length === 0) return;
        previousValues = values;
        onChange(conditionsSchema.safeParse(values).data ?? null);
      },
    });
  }, [form, onChange]);

  return (
    <EditorContext value={editor}>
      <WeatherFields editor={editor} isInitiallyOpen />
      <NumberField
        control={control}
        name="inclineDeg"
        label="Incline"
        unit={DEGREES}
        help="Uphill is positive and downhill negative."
      />
    </EditorContext>
  );
};
