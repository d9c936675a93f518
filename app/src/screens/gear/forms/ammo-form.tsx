import { ammoSchema, dragModelSchema, type RowFields } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import {
  Button,
  CollapsibleSection,
  FieldRow,
  NumberField,
  RadioField,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import type { Editor } from "../../../hooks";
import { CatalogueModal } from "../catalogue/CatalogueModal";
import { CartridgeFields } from "./CartridgeFields";

const AmmoFields = ({ editor, editor: { control, form } }: { editor: Editor<RowFields<"ammo">> }): ReactNode => {
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);

  const fillFromCatalogue = (fields: RowFields<"ammo">): void => {
    setIsCatalogueOpen(false);
    form.reset({ ...form.getValues(), ...fields }, { keepDefaultValues: true });
  };

  return (
    <>
      <Button label="Fill from factory loads" onPress={() => setIsCatalogueOpen(true)} />
      {isCatalogueOpen && (
        <CatalogueModal
          initialCaliber={form.getValues("caliber")}
          confirmLabel="Use this load"
          onPick={fillFromCatalogue}
          onClose={() => setIsCatalogueOpen(false)}
        />
      )}
      <Section title="Ammo">
        <CartridgeFields editor={editor} />
      </Section>
      <Section title="Ballistics">
        <FieldRow>
          <NumberField control={control} name="bulletGr" label="Bullet weight" unit="weight" />
          <NumberField control={control} name="velocityFps" label="Velocity" unit="velocity" />
        </FieldRow>
        <FieldRow>
          <NumberField control={control} name="bc" label="BC" />
          <RadioField control={control} name="bcModel" label="Drag model" options={dragModelSchema.options} />
        </FieldRow>
        <FieldRow>
          <NumberField control={control} name="bulletDiameterIn" label="Diameter" unit="fineLength" />
          <NumberField
            control={control}
            name="bulletLengthIn"
            label="Bullet length"
            unit="fineLength"
            help="For spin drift."
          />
        </FieldRow>
      </Section>
      <CollapsibleSection title="More">
        <TextField control={control} name="lot" label="Lot" />
      </CollapsibleSection>
    </>
  );
};

export const ammoForm: RecordForm<"ammo", RowFields<"ammo">> = {
  table: "ammo",
  noun: "ammo",
  schema: ammoSchema.omit({ id: true, updatedAt: true }),
  Fields: AmmoFields,
  getNewValues: () => ({ type: "rifle", bcModel: "G1" }),
};
