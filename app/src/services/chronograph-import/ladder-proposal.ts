import type { Row } from "@cloverleaf/core/schema";
import { convertToUnit, UNITS } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";
import { listLadderSteps } from "../reloading";

/** The id of a ladder step for each candidate's key. */
export type StepAssignment = Readonly<Record<string, string | null>>;

/** Returns the steps that have no string, lightest charge first. */
export const listFreeSteps = (logbook: LogbookReader, ladderTestId: string): Row<"ladderSteps">[] =>
  listLadderSteps(logbook, ladderTestId).filter((step) => !logbook.getRow("shotStrings", step.stringId));

/** A series number, a date or a time is no charge. */
const listNumberTexts = (name: string): string[] =>
  name.replace(/\b(?:series|string|session) ?\d+/gi, "").match(/\d+(?:[-.,:_/]\d+)*/g) ?? [];

/** Grams need a decimal separator, because a whole number that small is more likely an ordinal. */
const isChargeText = (text: string, chargeGr: number): boolean =>
  (/[.,]/.test(text) ? [UNITS.weight.gr, UNITS.weight.g] : [UNITS.weight.gr]).some(
    (unit) => Number(convertToUnit(chargeGr, unit).toFixed(unit.fractionDigits)) === Number(text.replace(",", ".")),
  );

/**
 * Assigns `freeSteps`, and keeps the user's `choices`. When names contain charges of `allSteps`, a string gets only the
 * step that it names, which leaves out foulers and sighters. Otherwise the strings take the remaining steps in order.
 */
export const assignSteps = (
  shotStrings: readonly { key: string; name: string }[],
  allSteps: readonly Row<"ladderSteps">[],
  freeSteps: readonly Row<"ladderSteps">[],
  choices: StepAssignment = {},
): StepAssignment => {
  const namedSteps = shotStrings.map(({ name }) => {
    const texts = listNumberTexts(name);
    return allSteps.find(({ chargeGr }) => texts.some((text) => isChargeText(text, chargeGr)));
  });
  // One charge in every name, as in "Ladder from 41.0", is a title and labels no string.
  const usesNames = new Set(namedSteps).size > 1 || (shotStrings.length === 1 && namedSteps[0] !== undefined);
  const usedIds = new Set(shotStrings.map(({ key }) => choices[key]));
  return Object.fromEntries(
    shotStrings.map(({ key }, index) => {
      if (choices[key] !== undefined) return [key, choices[key]];
      const stepId =
        freeSteps.find(({ id }) => !usedIds.has(id) && (!usesNames || id === namedSteps[index]?.id))?.id ?? null;
      usedIds.add(stepId);
      return [key, stepId];
    }),
  );
};
