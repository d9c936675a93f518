import type { Row } from "@cloverleaf/core/schema";
import { countRounds } from "@cloverleaf/core/statistics";
import type { LogbookReader } from "../store";
import { getOrInsert, groupValues } from "../store/maps";
import { haveSameElements, memoizeQuery } from "../store/memoize-query";

type GearField = "gunId" | "ammoId" | "suppressorId";

const getStringIndexes = memoizeQuery(
  (logbook) => [logbook.listRows("shotStrings")],
  () => new Map<GearField, Map<string | null | undefined, Row<"shotStrings">[]>>(),
);

/** Returns the strings whose `field` is `gearId`. */
export const listGearStrings = (
  logbook: LogbookReader,
  field: GearField,
  gearId: string,
): readonly Row<"shotStrings">[] =>
  getOrInsert(getStringIndexes(logbook), field, () =>
    groupValues(logbook.listRows("shotStrings"), (shotString) => shotString[field]),
  ).get(gearId) ?? [];

/** True once the string has ended. A reopened string keeps counting, so that leaving it open loses no rounds. */
export const isStringCounted = (shotString: Row<"shotStrings">): boolean =>
  shotString.state === "ended" || shotString.endedAt != null;

export const countStringRounds = (logbook: LogbookReader, shotString: Row<"shotStrings">): number =>
  countRounds(shotString, logbook.getShotSummary(shotString.id));

export const getUsageTimestamp = ({ startedAt, endedAt }: Row<"shotStrings">): number => endedAt ?? startedAt;

export type CountedString = { id: string; shotString: Row<"shotStrings">; recordedAt: number; roundCount: number };

/** Returns the counted strings that have a round. A shot in any other string leaves the result's identity unchanged. */
export const listCountedStrings = memoizeQuery<readonly CountedString[]>(
  (logbook) => [logbook.getTableVersion("shotStrings"), logbook.getTableVersion("shots")],
  (logbook, previousStrings = []) => {
    const countedStrings: CountedString[] = [];
    logbook.listRows("shotStrings").forEach((shotString) => {
      const roundCount = isStringCounted(shotString) ? countStringRounds(logbook, shotString) : 0;
      if (roundCount === 0) return;
      const previous = previousStrings[countedStrings.length];
      const isUnchanged = previous?.shotString === shotString && previous.roundCount === roundCount;
      countedStrings.push(
        isUnchanged
          ? previous
          : { id: shotString.id, shotString, recordedAt: getUsageTimestamp(shotString), roundCount },
      );
    });
    return haveSameElements(countedStrings, previousStrings) ? previousStrings : countedStrings;
  },
);

/** Returns the rounds of the counted strings whose `field` is `gearId`. */
export const countLoggedRounds = (logbook: LogbookReader, field: GearField, gearId: string): number =>
  listGearStrings(logbook, field, gearId)
    .filter(isStringCounted)
    .reduce((roundCount, shotString) => roundCount + countStringRounds(logbook, shotString), 0);

/** Returns the displayed round count of a gun or suppressor. */
export const countTotalRounds = (
  logbook: LogbookReader,
  field: "gunId" | "suppressorId",
  gear: Row<"guns" | "suppressors">,
): number => Math.max((gear.initialRoundCount ?? 0) + countLoggedRounds(logbook, field, gear.id), 0);
