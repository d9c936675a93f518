import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader, Transaction } from "../store";
import { listPhotoGroups } from "../targets";
import { findStringStep, getRecipeSnapshot } from "../trips";
import { getStepGroup, listLadderSteps, listLadderStrings } from "./ladder-steps";

/** Returns the strings in no other ladder: those of `ammoId` first, and then newest first. */
export const listLinkableStrings = (
  logbook: LogbookReader,
  ladderTestId: string,
  ammoId: string,
): Row<"shotStrings">[] => {
  const otherSteps = logbook.listRows("ladderSteps").filter((step) => step.ladderTestId !== ladderTestId);
  const unavailableIds = new Set(otherSteps.map((step) => step.stringId));
  const shotStrings = logbook
    .listRows("shotStrings")
    .filter(({ id }) => !unavailableIds.has(id))
    .sort((first, second) => second.startedAt - first.startedAt);
  return [
    ...shotStrings.filter((shotString) => shotString.ammoId === ammoId),
    ...shotStrings.filter((shotString) => shotString.ammoId !== ammoId),
  ];
};

/** Removes the string of `step`, with the step's group when that belongs to a string. */
export const unlinkLadderString = (
  transaction: Transaction,
  logbook: LogbookReader,
  step: Row<"ladderSteps">,
): void => {
  const groupString = logbook.getRow("shotStrings", logbook.getRow("groups", step.groupId)?.stringId);
  transaction.updateRow("ladderSteps", step, { stringId: null, ...(groupString && { groupId: null }) });
};

/** Moves `shotString` to `step`, and gives it the step's charge and the ladder's `ammoId` so that stock follows. */
export const linkLadderString = (
  transaction: Transaction,
  logbook: LogbookReader,
  { step, shotString, ammoId }: { step: Row<"ladderSteps">; shotString: Row<"shotStrings">; ammoId: string },
): void => {
  const previousStep = findStringStep(logbook, shotString.id);
  if (previousStep && previousStep.id !== step.id) unlinkLadderString(transaction, logbook, previousStep);
  transaction.updateRow("ladderSteps", step, { stringId: shotString.id });
  transaction.updateRow("shotStrings", shotString, {
    ...(shotString.ammoId !== ammoId && { ...getRecipeSnapshot(logbook, ammoId), ammoId }),
    chargeGr: step.chargeGr,
  });
};

const getLadderTripIds = (logbook: LogbookReader, ladderTestId: string): Set<string> =>
  new Set(listLadderStrings(logbook, ladderTestId).map(({ tripId }) => tripId));

/** Returns the photos that have groups: those of the ladder's trips first, and then newest first. */
export const listLinkablePhotos = (logbook: LogbookReader, ladderTestId: string): Row<"targetPhotos">[] => {
  const tripIds = getLadderTripIds(logbook, ladderTestId);
  const measuredIds = new Set(logbook.listRows("groups").map(({ photoId }) => photoId));
  return logbook
    .listRows("targetPhotos")
    .filter(({ id }) => measuredIds.has(id))
    .sort(
      (first, second) =>
        Number(tripIds.has(second.tripId)) - Number(tripIds.has(first.tripId)) || second.takenAt - first.takenAt,
    );
};

/** Returns the id of the only photo with groups in the ladder's trips, or null when there is none or several. */
export const findOnlySheetId = (logbook: LogbookReader, ladderTestId: string): string | null => {
  const tripIds = getLadderTripIds(logbook, ladderTestId);
  const photos = listLinkablePhotos(logbook, ladderTestId).filter(({ tripId }) => tripIds.has(tripId));
  return photos.length === 1 ? photos[0]!.id : null;
};

/** The id of a group of one photo for each step id. */
type SheetAssignment = Record<string, string | null>;

/** Keeps the existing links to `photoId`, and gives its other groups, in order, to the charges that have no group. */
export const proposeSheetAssignment = (
  logbook: LogbookReader,
  ladderTestId: string,
  photoId: string,
): SheetAssignment => {
  const links = listLadderSteps(logbook, ladderTestId).map((step) => ({ step, group: getStepGroup(logbook, step) }));
  const freeGroups = listPhotoGroups(logbook, photoId).filter(({ id }) => links.every(({ group }) => group?.id !== id));
  return Object.fromEntries(
    links.map(({ step, group }) => {
      const proposedGroup = group ?? freeGroups.shift();
      return [step.id, proposedGroup?.photoId === photoId ? proposedGroup.id : null];
    }),
  );
};

/** Gives `groupId` to `stepId`. The step that held it takes the previous group of `stepId`. */
export const assignSheetGroup = (
  assignment: SheetAssignment,
  stepId: string,
  groupId: string | null,
): SheetAssignment => {
  const holderId = Object.keys(assignment).find((id) => groupId !== null && assignment[id] === groupId) ?? stepId;
  return { ...assignment, [holderId]: assignment[stepId] ?? null, [stepId]: groupId };
};

/** Replaces the ladder's links to the groups of `photoId`. Each group also joins the string of its step. */
export const linkSheetGroups = (
  transaction: Transaction,
  logbook: LogbookReader,
  { ladderTestId, photoId, assignment }: { ladderTestId: string; photoId: string; assignment: SheetAssignment },
): void => {
  const steps = listLadderSteps(logbook, ladderTestId);
  const groups = logbook.listChildRows("groups", photoId);
  for (const step of steps) {
    const groupId = assignment[step.id] ?? null;
    if (groupId || groups.some(({ id }) => id === step.groupId))
      transaction.updateRow("ladderSteps", step, { groupId });
  }
  for (const group of groups) {
    const step = steps.find(({ id }) => assignment[id] === group.id);
    const stringId = logbook.getRow("shotStrings", step?.stringId)?.id ?? null;
    const wasInLadder = group.stringId != null && steps.some((other) => other.stringId === group.stringId);
    if (stringId || wasInLadder) transaction.updateRow("groups", group, { stringId });
  }
};
