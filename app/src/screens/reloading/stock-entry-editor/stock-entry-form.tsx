import { STOCK_UNITS } from "@cloverleaf/core/inventory";
import { componentSchema, stockEntrySchema, type RowFields } from "@cloverleaf/core/schema";
import { formatCalendarDate, formatDate, getCalendarDate } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import {
  Banner,
  DateField,
  FieldRow,
  NumberField,
  RadioField,
  RecordHeading,
  saveRecordFields,
  Section,
  TextField,
  type RecordForm,
} from "../../../components";
import { useSession, useUnits, type Editor } from "../../../hooks";
import { getEntryTimestamp, getSameDayOrder, getStockItem, getUsageCutoff } from "../../../services/inventory";
import { nonFutureDateSchema } from "../../../validation/date-schemas";
import { PriceField } from "../forms/PriceField";
import { FRACTIONAL_COUNT_ISSUE, hasValidQuantity, StockUnitField } from "../forms/StockUnitField";
import { formatStockLevel } from "../stock/stock-text";
import { useStockLedger } from "../stock/useStockLedger";

const SAME_DAY_OPTIONS = [
  { value: "clock", label: "By time" },
  { value: "before", label: "Before count" },
  { value: "after", label: "After count" },
] as const;

const entryFormSchema = stockEntrySchema
  .pick({ itemId: true, kind: true, quantity: true, totalPrice: true, lot: true })
  .extend({
    unit: componentSchema.shape.unit,
    date: nonFutureDateSchema,
    sameDayOrder: z.enum(["clock", "before", "after"]).optional(),
  })
  .refine(hasValidQuantity, FRACTIONAL_COUNT_ISSUE)
  .refine(({ kind, quantity }) => kind === "count" || quantity > 0, {
    path: ["quantity"],
    error: "Enter more than 0.",
  });

type EntryValues = z.infer<typeof entryFormSchema>;

const EntryFields = ({ editor, editor: { control, form } }: { editor: Editor<EntryValues> }): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const [itemId, kind, unitName, date] = useWatch({ control, name: ["itemId", "kind", "unit", "date"] });
  const { item, ledger } = useStockLedger(itemId);
  const unit = STOCK_UNITS[unitName];
  const lastCount = ledger?.lines.filter(({ event }) => event.kind === "count").at(-1);
  const isSuperseded =
    lastCount &&
    date !== form.formState.defaultValues?.date &&
    getEntryTimestamp(store, itemId, date) <= lastCount.event.recordedAt;

  return (
    <>
      {item && <RecordHeading title={item.name} subtitle={`Now: ${formatStockLevel(item, ledger?.quantity, units)}`} />}
      <Section title={kind}>
        {unitName !== "count" && <StockUnitField editor={editor} />}
        {kind === "purchase" ? (
          <>
            <FieldRow>
              <NumberField control={control} name="quantity" label="Quantity" unit={unit} />
              <PriceField control={control} name="totalPrice" />
            </FieldRow>
            <TextField control={control} name="lot" label="Lot" />
            <DateField control={control} name="date" label="Date" />
            {isSuperseded && (
              <Banner
                message={`Your count of ${formatDate(lastCount.event.recordedAt)} already includes this purchase, so it adds nothing to today's stock.`}
              />
            )}
          </>
        ) : (
          <>
            <NumberField
              control={control}
              name="quantity"
              label="On hand"
              unit={unit}
              help={item?.kind === "ammo" ? undefined : "Include what is in loaded rounds that you have not fired."}
            />
            {item?.kind !== "brass" && (
              <RadioField
                control={control}
                name="sameDayOrder"
                label={`Shooting on ${formatCalendarDate(date)}`}
                options={SAME_DAY_OPTIONS}
                help="Strings that end after this count are taken from it. If you log that day's trip later, say when you fired."
              />
            )}
          </>
        )}
      </Section>
    </>
  );
};

const createEntryForm = (kind: RowFields<"stockEntries">["kind"]): RecordForm<"stockEntries", EntryValues> => ({
  table: "stockEntries",
  noun: kind,
  schema: entryFormSchema,
  Fields: EntryFields,
  getNewValues: () => ({ kind, date: getCalendarDate(Date.now()), sameDayOrder: "clock" }),
  getStoredValues: (entry, logbook) => ({
    ...entry,
    unit: getStockItem(logbook, entry.itemId)?.unit,
    date: getCalendarDate(entry.recordedAt),
    sameDayOrder: getSameDayOrder(entry),
  }),
  saveRecord: (transaction, { logbook, row, rowId, values, changedValues }) => {
    const { itemId, quantity, totalPrice, lot, date, sameDayOrder = "clock" } = values;
    const recordedAt = row && !changedValues.date ? row.recordedAt : getEntryTimestamp(logbook, itemId, date);
    const fields = {
      itemId,
      kind,
      quantity,
      totalPrice,
      lot,
      recordedAt,
      usageCutoffAt: getUsageCutoff(recordedAt, sameDayOrder),
    };
    saveRecordFields(transaction, "stockEntries", { row, rowId }, fields);
  },
});

export const STOCK_ENTRY_FORMS = { purchase: createEntryForm("purchase"), count: createEntryForm("count") };
