import { STOCK_UNITS, type StockUnitName } from "@cloverleaf/core/inventory";
import { convertFromUnit, convertToUnit } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { RadioField } from "../../../components";
import type { Editor } from "../../../hooks";

const POWDER_UNIT_NAMES = ["lb", "gr", "kg", "g"] as const;

type StockValues = { unit: StockUnitName; quantity?: number | null; lowStockQuantity?: number | null };
type Props<Values extends StockValues> = { editor: Editor<Values> };

export const hasValidQuantity = ({ unit, quantity }: StockValues): boolean =>
  unit !== "count" || Number.isInteger(quantity ?? 0);

export const FRACTIONAL_COUNT_ISSUE = { path: ["quantity"], error: "Enter a whole number." };

/** Chooses the unit of powder. A stored quantity is converted, and a number just typed keeps its digits. */
export const StockUnitField = <Values extends StockValues>({ editor }: Props<Values>): ReactNode => {
  const { control, form } = editor as unknown as Editor<StockValues>;
  const previousUnit = STOCK_UNITS[useWatch({ control, name: "unit" })];
  const keepTypedNumbers = (unitName: StockUnitName): void => {
    for (const field of ["quantity", "lowStockQuantity"] as const) {
      const value = form.getValues(field);
      if (value != null && value !== form.formState.defaultValues?.[field])
        form.setValue(field, convertFromUnit(convertToUnit(value, previousUnit), STOCK_UNITS[unitName]));
    }
  };
  return (
    <RadioField control={control} name="unit" label="Unit" options={POWDER_UNIT_NAMES} onChange={keepTypedNumbers} />
  );
};
