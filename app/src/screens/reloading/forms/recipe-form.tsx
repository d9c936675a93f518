import { STOCK_KIND_TEXTS, type ComponentKind } from "@cloverleaf/core/inventory";
import { dragModelSchema, recipeSchema, type RowFields } from "@cloverleaf/core/schema";
import { use, type ReactNode } from "react";
import {
  CollapsibleSection,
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
import type { Editor } from "../../../hooks";
import { writeRecipeAmmo } from "../../../services/reloading";
import { CartridgeFields } from "../../gear/forms/CartridgeFields";
import { COMPONENT_FORMS } from "./component-form";

const RecipeFields = ({ editor, editor: { control } }: { editor: Editor<RowFields<"recipes">> }): ReactNode => {
  const renderComponentField = (kind: ComponentKind): ReactNode => (
    <RecordField
      control={control}
      name={`${kind}Id`}
      label={STOCK_KIND_TEXTS[kind].label}
      form={COMPONENT_FORMS[kind]}
      filterRow={(component) => component.kind === kind}
      getMetadata={({ lot }) => [lot && `Lot ${lot}`]}
    />
  );

  return (
    <>
      <Section title="Recipe">
        <CartridgeFields editor={editor} />
      </Section>
      <Section title="Load">
        {renderComponentField("powder")}
        <NumberField
          control={control}
          name="chargeGr"
          label="Charge"
          unit="weight"
          help="Cloverleaf never checks a charge. Follow a published manual."
        />
        {renderComponentField("primer")}
        {renderComponentField("brass")}
        {renderComponentField("bullet")}
        <NumberField control={control} name="bulletGr" label="Bullet weight" unit="weight" />
        <FieldRow>
          <NumberField control={control} name="coalIn" label="Overall length" unit="fineLength" />
          <NumberField control={control} name="baseToOgiveIn" label="Base to ogive" unit="fineLength" />
        </FieldRow>
      </Section>
      <CollapsibleSection
        title="Ballistics"
        summary="BC, velocity and bullet size"
        isInitiallyExpanded={use(FocusedFieldContext) !== undefined}
      >
        <FieldRow>
          <NumberField control={control} name="bc" label="BC" />
          <RadioField control={control} name="bcModel" label="Drag model" options={dragModelSchema.options} />
        </FieldRow>
        <NumberField
          control={control}
          name="velocityFps"
          label="Velocity"
          unit="velocity"
          help="Used until you save a measured one for the gun."
        />
        <FieldRow>
          <NumberField control={control} name="bulletDiameterIn" label="Diameter" unit="fineLength" />
          <NumberField control={control} name="bulletLengthIn" label="Bullet length" unit="fineLength" />
        </FieldRow>
      </CollapsibleSection>
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
};

export const recipeForm: RecordForm<"recipes", RowFields<"recipes">> = {
  table: "recipes",
  noun: "recipe",
  schema: recipeSchema.omit({ id: true, updatedAt: true }),
  Fields: RecipeFields,
  getNewValues: () => ({ type: "rifle", bcModel: "G1" }),
  saveRecord: (transaction, submission) =>
    writeRecipeAmmo(transaction, submission.logbook, saveRecordRow(transaction, "recipes", submission), false),
};
