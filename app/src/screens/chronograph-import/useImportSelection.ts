import type { Row } from "@cloverleaf/core/schema";
import { useMemo, useState } from "react";
import { useSession } from "../../hooks";
import {
  assignSteps,
  listFreeSteps,
  listImportCandidates,
  selectCandidates,
  type ImportCandidate,
  type ImportSource,
  type StepAssignment,
} from "../../services/chronograph-import";
import { assignSheetGroup, listLadderSteps } from "../../services/reloading";

export type ImportSelection = {
  /** In display order: those selected by default, the other new ones, and those already imported. */
  candidates: readonly ImportCandidate[];
  /** In firing order. */
  selectedCandidates: readonly ImportCandidate[];
  /** Strings that the sources hold more than once. */
  repeatCount: number;
  /** The free steps of the chosen ladder. */
  steps: readonly Row<"ladderSteps">[];
  stepAssignment: StepAssignment;
  setSelected(candidates: readonly ImportCandidate[], isSelected: boolean): void;
  /** The string that held `stepId` takes the previous step of `candidate`. */
  chooseStep(candidate: ImportCandidate, stepId: string | null): void;
};

export const useImportSelection = (
  { id: tripId, date }: Row<"trips">,
  sources: readonly ImportSource[],
  ladderTestId: string | null | undefined,
): ImportSelection => {
  const { store } = useSession();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [stepChoices, setStepChoices] = useState<{ ladderTestId: unknown; assignment: StepAssignment }>();
  // Not subscribed to the store, so that the cards stay as they are while the screen closes after the import.
  const candidates = useMemo(() => listImportCandidates(store, tripId, sources), [store, tripId, sources]);
  const steps = useMemo(() => (ladderTestId ? listFreeSteps(store, ladderTestId) : []), [store, ladderTestId]);
  const selectedCandidates = selectCandidates(candidates, date, choices);
  const stepAssignment = assignSteps(
    selectedCandidates,
    ladderTestId ? listLadderSteps(store, ladderTestId) : [],
    steps,
    stepChoices?.ladderTestId === ladderTestId ? stepChoices?.assignment : {},
  );

  return {
    candidates: [
      ...new Set([
        ...selectCandidates(candidates, date),
        ...candidates.filter((item) => !item.existingString),
        ...candidates,
      ]),
    ],
    selectedCandidates,
    repeatCount: sources.reduce((sum, { content }) => sum + content.shotStrings.length, 0) - candidates.length,
    steps,
    stepAssignment,
    setSelected: (changedCandidates, isSelected) =>
      setChoices({ ...choices, ...Object.fromEntries(changedCandidates.map(({ key }) => [key, isSelected])) }),
    chooseStep: ({ key }, stepId) =>
      setStepChoices({ ladderTestId, assignment: assignSheetGroup(stepAssignment, key, stepId) }),
  };
};
