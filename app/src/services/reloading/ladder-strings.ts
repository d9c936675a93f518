import type { Row } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader, Transaction } from "../store";
import { getNewStringFields, getNewTripFields, listTripsNewestFirst } from "../trips";
import { listLadderStrings } from "./ladder-steps";
import { getRecipeAmmoId } from "./recipe-ammo";

/** Returns today's open trip, preferring one that holds strings of the ladder. */
const findOpenTrip = (
  logbook: LogbookReader,
  ladderStrings: readonly Row<"shotStrings">[],
): Row<"trips"> | undefined => {
  const today = getCalendarDate(Date.now());
  const trips = listTripsNewestFirst(logbook).filter((trip) => trip.date === today && !trip.isClosed);
  return trips.find((trip) => ladderStrings.some(({ tripId }) => tripId === trip.id)) ?? trips[0];
};

/**
 * Starts the string of `step` in `tripId`, else in today's open trip, else in a new trip.
 * It keeps the gun, suppressor and distance of the ladder's previous string in that trip, unless the ladder was edited
 * during the trip after that string started.
 */
export const startLadderString = (
  transaction: Transaction,
  logbook: LogbookReader,
  step: Row<"ladderSteps">,
  tripId?: string,
): Row<"shotStrings"> => {
  const ladderTest = logbook.getRow("ladderTests", step.ladderTestId);
  if (!ladderTest) throw new Error(`ladderTests row ${step.ladderTestId} does not exist`);
  const ammoId = getRecipeAmmoId(logbook, ladderTest.recipeId);
  const { gunId = null, distanceYd = null } = ladderTest;
  const ladderStrings = listLadderStrings(logbook, ladderTest.id);
  const trip =
    logbook.getRow("trips", tripId) ??
    findOpenTrip(logbook, ladderStrings) ??
    transaction.insertRow("trips", {
      ...getNewTripFields(logbook),
      ammoId,
      gunId: gunId ?? ladderStrings[0]?.gunId,
      distanceYd: distanceYd ?? ladderStrings[0]?.distanceYd,
    });

  const [previous] = ladderStrings
    .filter((shotString) => shotString.tripId === trip.id)
    .sort((first, second) => second.startedAt - first.startedAt);
  const { updatedAt } = ladderTest;
  const isInherited = previous && (updatedAt <= previous.startedAt || getCalendarDate(updatedAt) !== trip.date);
  const fallback = previous ?? trip;
  const setup = isInherited
    ? { gunId: previous.gunId, distanceYd: previous.distanceYd }
    : { gunId: gunId ?? fallback.gunId, distanceYd: distanceYd ?? fallback.distanceYd };
  const fields = getNewStringFields(logbook, trip, {
    ...setup,
    ...(previous && previous.gunId === setup.gunId && { suppressorId: previous.suppressorId }),
    ammoId,
    chargeGr: step.chargeGr,
  });
  const shotString = transaction.insertRow("shotStrings", fields);
  transaction.updateRow("ladderSteps", step, { stringId: shotString.id });
  return shotString;
};
