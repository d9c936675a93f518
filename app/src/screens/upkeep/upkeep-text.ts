import type { Row } from "@cloverleaf/core/schema";
import { formatCalendarDate, getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader } from "../../services/store";
import { isBarrelDue, isCleaningDue } from "../../services/upkeep";

export const formatEventDate = (timestamp: number): string => formatCalendarDate(getCalendarDate(timestamp));

export const listDueLabels = (logbook: LogbookReader, gun: Row<"guns">): string[] => [
  ...(isCleaningDue(logbook, gun) ? ["Cleaning due"] : []),
  ...(isBarrelDue(logbook, gun) ? ["New barrel due"] : []),
];
