import type { Row } from "@cloverleaf/core/schema";
import { countRounds } from "@cloverleaf/core/statistics";
import type { LogbookReader } from "../store";

/** True once the string has ended. A reopened string keeps counting, so that leaving it open loses no rounds. */
export const isStringCounted = (shotString: Row<"shotStrings">): boolean =>
  shotString.state === "ended" || shotString.endedAt != null;

export const countStringRounds = (logbook: LogbookReader, shotString: Row<"shotStrings">): number =>
  countRounds(shotString, logbook.getShotSummary(shotString.id));

/** Returns the rounds of the counted strings whose `field` is `gearId`. */
export const countLoggedRounds = (
  logbook: LogbookReader,
  field: "gunId" | "ammoId" | "suppressorId",
  gearId: string,
): number =>
  logbook
    .listRows("shotStrings")
    .reduce(
      (roundCount, shotString) =>
        shotString[field] === gearId && isStringCounted(shotString)
          ? roundCount + countStringRounds(logbook, shotString)
          : roundCount,
      0,
    );

/** Returns the displayed round count of a gun or suppressor. */
export const countTotalRounds = (
  logbook: LogbookReader,
  field: "gunId" | "suppressorId",
  gear: Row<"guns" | "suppressors">,
): number => Math.max((gear.initialRoundCount ?? 0) + countLoggedRounds(logbook, field, gear.id), 0);
