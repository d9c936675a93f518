import { angularUnitSchema, opticSchema, type RowFields } from "@cloverleaf/core/schema";
import { createUnit } from "@cloverleaf/core/units";
import { use, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  CollapsibleSection,
  FocusedFieldContext,
  NumberField,
  RadioField,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import { useUnits, type Editor } from "../../../hooks";

const USUAL_CLICK_VALUES = { MOA: 0.25, MIL: 0.1 };
const FOCAL_PLANE_OPTIONS = [
  { value: "first", label: "First" },
  { value: "second", label: "Second" },
];

const OpticFields = ({ editor: { control, form } }: { editor: Editor<RowFields<"optics">> }): ReactNode => {
  const { formatNumber } = useUnits();
  const clickUnit = useWatch({ control, name: "clickUnit" });
  const applyUsualClickValue = (nextUnit: typeof clickUnit): void => {
    if (form.getValues("clickValue") === USUAL_CLICK_VALUES[clickUnit])
      form.setValue("clickValue", USUAL_CLICK_VALUES[nextUnit]);
  };
  return (
    <>
      <Section title="Optic">
        <TextField control={control} name="name" label="Name" />
        <RadioField
          control={control}
          name="clickUnit"
          label="Click unit"
          options={angularUnitSchema.options}
          onChange={applyUsualClickValue}
        />
        <NumberField
          control={control}
          name="clickValue"
          label="Click value"
          unit={createUnit(clickUnit, 2)}
          help={`1/4 MOA is ${formatNumber(0.25, 2)}. One centimetre at 100 m is ${formatNumber(0.1, 1)} MIL.`}
        />
      </Section>
      <CollapsibleSection
        title="Reticle details"
        isInitiallyExpanded={use(FocusedFieldContext) === "calibrationMagnification"}
      >
        <TextField control={control} name="reticle" label="Reticle" />
        <RadioField
          control={control}
          name="reticleUnit"
          label="Reticle unit"
          options={angularUnitSchema.options}
          help="Needed only when it differs from the click unit."
        />
        <RadioField control={control} name="focalPlane" label="Focal plane" options={FOCAL_PLANE_OPTIONS} />
        <NumberField
          control={control}
          name="calibrationMagnification"
          label="True at magnification"
          unit={createUnit("×", 1)}
          help="For the second focal plane: usually the highest power."
        />
      </CollapsibleSection>
    </>
  );
};

export const opticForm: RecordForm<"optics", RowFields<"optics">> = {
  table: "optics",
  noun: "optic",
  schema: opticSchema.omit({ id: true, updatedAt: true }),
  Fields: OpticFields,
  getNewValues: (_logbook, { preferences }) => ({
    clickUnit: preferences.angle,
    clickValue: USUAL_CLICK_VALUES[preferences.angle],
  }),
};
