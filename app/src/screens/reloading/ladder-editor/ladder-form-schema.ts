import {
  generateCharges,
  MAX_CHARGE_COUNT,
  MIN_CHARGE_COUNT,
  parseCharges,
  type ChargeListResult,
} from "@cloverleaf/core/ladder";
import { chargeGrSchema, createRangeSchema, ladderTestSchema } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import { z } from "zod";
import { LABEL_TOKEN } from "../../../validation/issue-messages";

export const SERIES_FIELDS = ["startGr", "stepGr", "chargeCount"] as const;

const chargeFieldsSchema = z.object({
  chargeMode: z.enum(["series", "list"]),
  startGr: chargeGrSchema.nullish(),
  stepGr: createRangeSchema(0.01, 50).nullish(),
  chargeCount: createRangeSchema(MIN_CHARGE_COUNT, MAX_CHARGE_COUNT).int().nullish(),
  chargeList: z.string().nullish(),
});

export const ladderFieldsSchema = ladderTestSchema.omit({ id: true, updatedAt: true });

type ChargeValues = z.infer<typeof chargeFieldsSchema>;
export type LadderValues = z.infer<typeof ladderFieldsSchema> & ChargeValues;

/** Returns null while a field of the series is blank. */
export const resolveCharges = (values: Partial<ChargeValues>, units: UnitFormatter): ChargeListResult | null => {
  const { chargeMode, chargeList, startGr, stepGr, chargeCount } = values;
  if (chargeMode === "list") return parseCharges(chargeList ?? "", units);
  return startGr && stepGr && chargeCount ? generateCharges({ startGr, stepGr, chargeCount }, units) : null;
};

export const createLadderFormSchema = (units: UnitFormatter): z.ZodType<LadderValues, LadderValues> =>
  ladderFieldsSchema.extend(chargeFieldsSchema.shape).superRefine((values, context) => {
    const addIssue = (field: keyof ChargeValues, message: string): void =>
      context.addIssue({ code: "custom", path: [field], message });
    const result = resolveCharges(values, units);
    if (!result) {
      for (const field of SERIES_FIELDS) if (values[field] == null) addIssue(field, `${LABEL_TOKEN} is required.`);
    } else if (!result.isValid) {
      addIssue(values.chargeMode === "list" ? "chargeList" : "stepGr", result.message);
    }
  });
