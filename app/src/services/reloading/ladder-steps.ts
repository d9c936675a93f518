import { computeChargeResult, type ChargeResult } from "@cloverleaf/core/ladder";
import { deriveId, type Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { LogbookReader, Transaction } from "../store";
import { getLoggedGroup, listStringGroups, type LoggedGroup } from "../targets";

type LadderStep = Row<"ladderSteps">;

/** Returns the steps of a ladder, lightest charge first. */
export const listLadderSteps = (logbook: LogbookReader, ladderTestId: string): LadderStep[] =>
  [...logbook.listChildRows("ladderSteps", ladderTestId)].sort((first, second) => first.chargeGr - second.chargeGr);

/** Returns the strings of a ladder in charge order. A step whose string was deleted has none. */
export const listLadderStrings = (logbook: LogbookReader, ladderTestId: string): Row<"shotStrings">[] =>
  listLadderSteps(logbook, ladderTestId).flatMap((step) => logbook.getRow("shotStrings", step.stringId) ?? []);

/**
 * Returns the step's linked group unless it now belongs to another string, else its string's group with most holes.
 * The group of a deleted string stays only until the step's new string has one.
 */
export const getStepGroup = (logbook: LogbookReader, step: LadderStep): LoggedGroup | null => {
  const linkedGroup = getLoggedGroup(logbook, step.groupId);
  const shotString = logbook.getRow("shotStrings", step.stringId);
  if (!shotString) return linkedGroup;
  if (linkedGroup && (linkedGroup.stringId ?? shotString.id) === shotString.id) return linkedGroup;
  const orphanedGroup = logbook.getRow("shotStrings", linkedGroup?.stringId) ? null : linkedGroup;
  return listStringGroups(logbook, shotString.id)[0] ?? orphanedGroup;
};

export const listLadderResults = (logbook: LogbookReader, ladderTestId: string): ChargeResult[] =>
  listLadderSteps(logbook, ladderTestId).map((step) =>
    computeChargeResult(
      step.chargeGr,
      step.stringId ? logbook.listChildRows("shots", step.stringId) : [],
      getStepGroup(logbook, step),
    ),
  );

/** Makes `chargesGr` the ladder's charges. A step whose displayed charge is still listed keeps its value and links. */
export const writeLadderCharges = (
  transaction: Transaction,
  logbook: LogbookReader,
  ladderTestId: string,
  chargesGr: readonly number[],
  units: UnitFormatter,
): void => {
  const formatCharge = (chargeGr: number): string => units.formatValue("weight", chargeGr);
  const steps = listLadderSteps(logbook, ladderTestId);
  const storedTexts = new Set(steps.map((step) => formatCharge(step.chargeGr)));
  const listedTexts = new Set(chargesGr.map(formatCharge));
  for (const step of steps) {
    if (!listedTexts.has(formatCharge(step.chargeGr))) transaction.deleteRow("ladderSteps", step);
  }
  for (const chargeGr of chargesGr) {
    if (storedTexts.has(formatCharge(chargeGr))) continue;
    const fields = { ladderTestId, chargeGr, stringId: null, groupId: null };
    transaction.insertRow("ladderSteps", fields, deriveId(ladderTestId, String(chargeGr)));
  }
};
