import { formatCharges } from "@cloverleaf/core/ladder";
import type { Row } from "@cloverleaf/core/schema";
import type { UnitFormatter } from "@cloverleaf/core/units";
import type { CardContent } from "../../components";
import { getStepGroup, listLadderSteps } from "../../services/reloading";
import { countStringRounds } from "../../services/round-counts";
import type { LogbookReader } from "../../services/store";

export type StepSummary = {
  step: Row<"ladderSteps">;
  /** With the unit symbol: "41.0 gr". */
  chargeText: string;
  shotString: Row<"shotStrings"> | undefined;
  roundCount: number;
};

export const listStepSummaries = (
  logbook: LogbookReader,
  ladderTestId: string,
  units: UnitFormatter,
): StepSummary[] => {
  const steps = listLadderSteps(logbook, ladderTestId);
  const chargeTexts = formatCharges(
    steps.map(({ chargeGr }) => chargeGr),
    units,
  );
  return steps.map((step, index) => {
    const shotString = logbook.getRow("shotStrings", step.stringId);
    const roundCount = shotString ? countStringRounds(logbook, shotString) : 0;
    return { step, shotString, roundCount, chargeText: `${chargeTexts[index]} ${units.getUnit("weight").symbol}` };
  });
};

export const describeLadder = (
  logbook: LogbookReader,
  ladderTest: Row<"ladderTests">,
  units: UnitFormatter,
): CardContent => {
  const summaries = listStepSummaries(logbook, ladderTest.id, units);
  const firedCount = summaries.filter(({ step, roundCount }) => roundCount > 0 || getStepGroup(logbook, step)).length;
  return {
    title: ladderTest.name,
    metadata: [
      summaries.length > 0 && `${summaries[0]!.chargeText} to ${summaries.at(-1)!.chargeText}`,
      logbook.getRow("recipes", ladderTest.recipeId)?.name,
      logbook.getRow("guns", ladderTest.gunId)?.name,
    ],
    quantity: `${firedCount} of ${summaries.length} charges fired`,
    tag: summaries.some(({ shotString }) => shotString?.state === "recording") ? "Recording" : undefined,
  };
};
