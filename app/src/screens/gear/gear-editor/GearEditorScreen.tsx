import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { NumberField, RecordEditor, Section, type RecordForm } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import { StoredRecipeEditor } from "../../reloading/recipe-editor/StoredRecipeEditor";
import { ammoForm, gunForm, magazineForm, noteForm, opticForm, rangeForm, ROUND_UNIT, suppressorForm } from "../forms";
import { useProfileReview } from "./useProfileReview";

const stockedAmmoForm: typeof ammoForm = {
  ...ammoForm,
  Fields: ({ editor }) => (
    <>
      <ammoForm.Fields editor={editor} />
      <Section title="Stock">
        <NumberField
          control={editor.control}
          name="lowStockQuantity"
          label="Low stock at"
          unit={ROUND_UNIT}
          help="Applies once you count this ammo or add a purchase."
        />
      </Section>
    </>
  ),
};

const GEAR_FORMS = {
  guns: gunForm,
  ammo: stockedAmmoForm,
  optics: opticForm,
  suppressors: suppressorForm,
  magazines: magazineForm,
  ranges: rangeForm,
  notes: noteForm,
};

export type GearTable = keyof typeof GEAR_FORMS;

export const GearEditorScreen = ({ route, navigation }: ScreenProps<"GearEditor">): ReactNode => {
  const { table, rowId, focusedField } = route.params;
  const recipeId = useRow("ammo", rowId)?.recipeId;
  const reviewProfiles = useProfileReview(rowId);
  // A recipe's ammo row is a copy, so it is edited through the recipe.
  if (recipeId) return <StoredRecipeEditor recipeId={recipeId} focusedField={focusedField} />;

  const hasDetailScreen = table === "guns" || table === "ammo";
  return (
    <RecordEditor
      form={GEAR_FORMS[table] as unknown as RecordForm<GearTable, FieldValues>}
      rowId={rowId}
      focusedField={focusedField}
      canDelete={!hasDetailScreen}
      onSaved={() => {
        navigation.goBack();
        void reviewProfiles();
      }}
    />
  );
};
