import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../../services/store";
import { isBarrelDue, isCleaningDue } from "../../services/upkeep";

export const listDueLabels = (logbook: LogbookReader, gun: Row<"guns">): string[] => [
  ...(isCleaningDue(logbook, gun) ? ["Cleaning due"] : []),
  ...(isBarrelDue(logbook, gun) ? ["New barrel due"] : []),
];
