import { calendarDateSchema } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";

export const nonFutureDateSchema = calendarDateSchema.refine(
  (date) => date <= getCalendarDate(Date.now()),
  "Choose today or an earlier date.",
);
