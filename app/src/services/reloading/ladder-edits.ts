import type { Row } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import type { LogbookReader, Transaction } from "../store";
import { findMountedSuppressorId, getRecipeSnapshot, type PhotoUpdate, type StringUpdate } from "../trips";
import { getStepGroup, listLadderSteps, listLadderStrings } from "./ladder-steps";
import { getRecipeAmmoId } from "./recipe-ammo";

type LadderTest = Row<"ladderTests">;
type LadderStep = Row<"ladderSteps">;

/** Returns whether the edit of `field` outdates `value`. One that differed from the `previous` ladder's is deliberate. */
const isOutdated = (
  field: "gunId" | "distanceYd",
  value: unknown,
  ladderTest: LadderTest,
  previous: LadderTest,
): boolean => {
  const [editedValue, previousValue] = [ladderTest[field], previous[field]];
  if (editedValue == null || editedValue === previousValue || editedValue === value) return false;
  return value == null || previousValue == null || value === previousValue;
};

/** Returns the updates that apply a changed recipe, gun or distance to the ladder's strings, which keep their charges. */
export const listLadderSetupUpdates = (
  logbook: LogbookReader,
  ladderTest: LadderTest,
  previous: LadderTest,
): StringUpdate[] => {
  const { gunId, distanceYd, recipeId } = pickChangedValues(ladderTest, previous);
  const ammoId = recipeId && getRecipeAmmoId(logbook, recipeId);
  const suppressorId = findMountedSuppressorId(logbook, gunId);
  return listLadderStrings(logbook, ladderTest.id).flatMap((shotString) => {
    const { chargeGr } = shotString;
    const fields = {
      ...(isOutdated("gunId", shotString.gunId, ladderTest, previous) && { gunId, suppressorId }),
      ...(ammoId && ammoId !== shotString.ammoId && { ammoId, ...getRecipeSnapshot(logbook, ammoId), chargeGr }),
      ...(isOutdated("distanceYd", shotString.distanceYd, ladderTest, previous) && { distanceYd }),
    };
    return Object.keys(fields).length > 0 ? { shotString, fields } : [];
  });
};

/** Returns the updates that apply a changed distance to the ladder's photos that do not take it from a string. */
export const listLadderPhotoUpdates = (
  logbook: LogbookReader,
  ladderTest: LadderTest,
  previous: LadderTest,
): PhotoUpdate[] => {
  const photos = listLadderSteps(logbook, ladderTest.id).flatMap((step) => {
    const group = getStepGroup(logbook, step);
    const photo = logbook.getRow("targetPhotos", group?.photoId);
    if (!group || !photo || (photo.distanceYd == null && logbook.getRow("shotStrings", group.stringId))) return [];
    return isOutdated("distanceYd", group.distanceYd, ladderTest, previous) ? photo : [];
  });
  return Array.from(new Set(photos), (photo) => ({ photo, fields: { distanceYd: ladderTest.distanceYd } }));
};

export type ChargeCorrection = { previousStep: LadderStep; step: LadderStep };

const SPACING_TOLERANCE_GR = 0.02;

const isEvenlySpaced = (steps: readonly LadderStep[]): boolean => {
  const intervalsGr = steps.slice(1).map(({ chargeGr }, index) => chargeGr - steps[index]!.chargeGr);
  return Math.max(...intervalsGr) - Math.min(...intervalsGr) < SPACING_TOLERANCE_GR;
};

const subtractSteps = (steps: readonly LadderStep[], others: readonly LadderStep[]): LadderStep[] =>
  steps.filter(({ id }) => others.every((other) => other.id !== id));

/**
 * Pairs `previousSteps` with the steps that replaced them, when an edit removed a fired charge and kept the number of
 * charges. They pair by index, because a wrong start or step shifts every charge; one mistyped charge pairs alone.
 */
export const listChargeCorrections = (
  logbook: LogbookReader,
  ladderTestId: string,
  previousSteps: readonly LadderStep[],
): ChargeCorrection[] => {
  const steps = listLadderSteps(logbook, ladderTestId);
  const removedSteps = subtractSteps(previousSteps, steps);
  const hasLostResults = removedSteps.some(
    (step) => logbook.getRow("shotStrings", step.stringId) ?? getStepGroup(logbook, step),
  );
  if (!hasLostResults || steps.length !== previousSteps.length) return [];
  if (removedSteps.length === 1 && !isEvenlySpaced(previousSteps))
    return [{ previousStep: removedSteps[0]!, step: subtractSteps(steps, previousSteps)[0]! }];
  return steps
    .map((step, index) => ({ previousStep: previousSteps[index]!, step }))
    .filter(({ previousStep, step }) => previousStep.id !== step.id);
};

/** Moves the string and group of each previous step to its replacement. The string takes the new charge. */
export const applyChargeCorrections = (
  transaction: Transaction,
  logbook: LogbookReader,
  corrections: readonly ChargeCorrection[],
): void => {
  for (const { previousStep, step } of corrections) {
    const { stringId = null, groupId = null } = previousStep;
    transaction.updateRow("ladderSteps", step, { stringId, groupId });
    const shotString = logbook.getRow("shotStrings", stringId);
    if (shotString) transaction.updateRow("shotStrings", shotString, { chargeGr: step.chargeGr });
  }
};
