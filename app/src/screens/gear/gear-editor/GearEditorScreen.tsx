import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { RecordEditor, type RecordForm } from "../../../components";
import type { ScreenProps } from "../../../hooks";
import { ammoForm, gunForm, magazineForm, noteForm, opticForm, rangeForm, suppressorForm } from "../forms";

const GEAR_FORMS = {
  guns: gunForm,
  ammo: ammoForm,
  optics: opticForm,
  suppressors: suppressorForm,
  magazines: magazineForm,
  ranges: rangeForm,
  notes: noteForm,
};

export type GearTable = keyof typeof GEAR_FORMS;

export const GearEditorScreen = ({ route }: ScreenProps<"GearEditor">): ReactNode => {
  const { table, rowId, focusedField } = route.params;
  const hasDetailScreen = table === "guns" || table === "ammo";
  return (
    <RecordEditor
      form={GEAR_FORMS[table] as unknown as RecordForm<GearTable, FieldValues>}
      rowId={rowId}
      focusedField={focusedField}
      canDelete={!hasDetailScreen}
    />
  );
};
