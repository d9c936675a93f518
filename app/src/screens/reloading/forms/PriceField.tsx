import { createUnit } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { NumberField } from "../../../components";
import { useCurrency } from "../../../hooks";

type Props<Values extends FieldValues> = { control: Control<Values>; name: FieldPath<Values> };

export const PriceField = <Values extends FieldValues>(props: Props<Values>): ReactNode => (
  <NumberField {...props} label="Total price" unit={createUnit(useCurrency()[0], 2)} />
);
