import { useLogbookQuery, useUnits } from "../../hooks";
import { listStepSummaries, type StepSummary } from "./reloading-text";

export const useStepSummaries = (ladderTestId: string): StepSummary[] => {
  const units = useUnits();
  return useLogbookQuery((logbook) => listStepSummaries(logbook, ladderTestId, units), [ladderTestId, units]);
};
