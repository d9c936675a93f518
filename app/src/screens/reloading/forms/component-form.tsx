import {
  COMPONENT_KINDS,
  STOCK_KIND_TEXTS,
  STOCK_UNITS,
  type ComponentKind,
  type StockUnitName,
} from "@cloverleaf/core/inventory";
import { componentSchema, stockEntrySchema } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { z } from "zod";
import { FieldRow, HelpText, NumberField, RadioField, Section, TextField, type RecordForm } from "../../../components";
import { useUnits, type Editor } from "../../../hooks";
import { PriceField } from "./PriceField";
import { FRACTIONAL_COUNT_ISSUE, hasValidQuantity, StockUnitField } from "./StockUnitField";

const KIND_OPTIONS = COMPONENT_KINDS.map((value) => ({ value, label: STOCK_KIND_TEXTS[value].label }));

/** `quantity` and `totalPrice` become the first stock entry of a new component. */
const componentFormSchema = componentSchema
  .omit({ id: true, updatedAt: true })
  .extend({ quantity: stockEntrySchema.shape.quantity.nullish(), totalPrice: stockEntrySchema.shape.totalPrice })
  .refine(hasValidQuantity, FRACTIONAL_COUNT_ISSUE)
  .refine(({ quantity, totalPrice }) => totalPrice == null || Boolean(quantity), {
    path: ["quantity"],
    error: "Enter the quantity that this price bought.",
  });

type ComponentValues = z.infer<typeof componentFormSchema>;
type ComponentForm = RecordForm<"components", ComponentValues>;
type Props = { editor: Editor<ComponentValues>; hasKindField: boolean };

const getDefaultUnit = (kind: ComponentKind, { preferences }: UnitFormatter): StockUnitName => {
  if (kind !== "powder") return "count";
  return preferences.length === "in" ? "lb" : "kg";
};

const ComponentFields = ({ editor, editor: { control, form }, hasKindField }: Props): ReactNode => {
  const units = useUnits();
  const [kind, unitName] = useWatch({ control, name: ["kind", "unit"] });
  const isNew = !("id" in (form.formState.defaultValues ?? {}));
  const unit = STOCK_UNITS[unitName];

  const changeKind = (nextKind: ComponentKind): void => {
    form.setValue("caseLifeFiringCount", null);
    if ((nextKind === "powder") === (kind === "powder")) return;
    form.setValue("unit", getDefaultUnit(nextKind, units));
    form.setValue("quantity", null);
    form.setValue("lowStockQuantity", null);
  };

  return (
    <>
      <Section title="Component">
        {hasKindField && (
          <RadioField control={control} name="kind" label="Kind" options={KIND_OPTIONS} onChange={changeKind} />
        )}
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="lot" label="Lot" />
      </Section>
      <Section title="Stock">
        {isNew && <HelpText>Optional. With no quantity, its stock is not tracked.</HelpText>}
        {kind === "powder" && <StockUnitField editor={editor} />}
        {isNew && (
          <FieldRow>
            <NumberField control={control} name="quantity" label="On hand" unit={unit} />
            <PriceField control={control} name="totalPrice" />
          </FieldRow>
        )}
        <NumberField control={control} name="lowStockQuantity" label="Low stock at" unit={unit} />
        {kind === "brass" && (
          <NumberField
            control={control}
            name="caseLifeFiringCount"
            label="Firings per case"
            help="Spreads the price of a case over its life. Blank leaves brass out of the cost."
          />
        )}
      </Section>
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
};

const createComponentForm = (fixedKind?: ComponentKind): ComponentForm => ({
  table: "components",
  noun: fixedKind ?? "component",
  schema: componentFormSchema,
  Fields: ({ editor }) => <ComponentFields editor={editor} hasKindField={!fixedKind} />,
  getNewValues: (_logbook, units) => {
    const kind = fixedKind ?? "powder";
    return { kind, unit: getDefaultUnit(kind, units) };
  },
  saveRecord: (transaction, { row, rowId, values: { quantity, totalPrice, ...fields }, changedValues }) => {
    if (row) return void transaction.updateRow("components", row, changedValues);
    transaction.insertRow("components", fields, rowId);
    if (quantity == null) return;
    const kind = totalPrice == null ? "count" : "purchase";
    transaction.insertRow("stockEntries", {
      itemId: rowId,
      kind,
      quantity,
      totalPrice,
      lot: fields.lot,
      recordedAt: Date.now(),
    });
  },
});

/** Asks for the kind. */
export const componentForm = createComponentForm();

export const COMPONENT_FORMS = Object.fromEntries(
  COMPONENT_KINDS.map((kind) => [kind, createComponentForm(kind)]),
) as Record<ComponentKind, ComponentForm>;
