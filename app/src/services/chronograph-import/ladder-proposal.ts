import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { listLadderSteps } from "../reloading";

/** The id of a ladder step for each candidate's key. */
export type StepAssignment = Readonly<Record<string, string | null>>;

/** Returns the steps that have no string, lightest charge first. */
export const listFreeSteps = (logbook: LogbookReader, ladderTestId: string): Row<"ladderSteps">[] =>
  listLadderSteps(logbook, ladderTestId).filter((step) => !logbook.getRow("shotStrings", step.stringId));

/** A series number, a date or a time is no charge. */
const listNumbers = (name: string): number[] =>
  (name.replace(/\b(?:series|string|session) ?\d+/gi, "").match(/\d+(?:[-.,:_/]\d+)*/g) ?? []).map((text) =>
    Number(text.replace(",", ".")),
  );

/**
 * Keeps the user's `choices`. When names contain charges of `steps`, only those strings get a step, which leaves out
 * foulers and sighters. Otherwise the strings take the remaining steps in order.
 */
export const assignSteps = (
  shotStrings: readonly { key: string; name: string }[],
  steps: readonly Row<"ladderSteps">[],
  choices: StepAssignment = {},
): StepAssignment => {
  const namedSteps = shotStrings.map(({ name }) => {
    const numbers = listNumbers(name);
    return steps.find((step) => numbers.includes(step.chargeGr));
  });
  // One charge in every name, as in "Ladder from 41.0", is a title and labels no string.
  const usesNames = new Set(namedSteps).size > 1 || (shotStrings.length === 1 && namedSteps[0] !== undefined);
  const usedIds = new Set(shotStrings.map(({ key }) => choices[key]));
  return Object.fromEntries(
    shotStrings.map(({ key }, index) => {
      if (choices[key] !== undefined) return [key, choices[key]];
      const stepId =
        (usesNames ? [namedSteps[index]] : steps).find((step) => step && !usedIds.has(step.id))?.id ?? null;
      usedIds.add(stepId);
      return [key, stepId];
    }),
  );
};
