import isDeepEqual from "fast-deep-equal";
import { useState } from "react";
import type { AnalysisDraft } from "../../../services/targets";

export const ANALYSIS_STEPS = ["Scale", "Holes", "Groups", "Result"] as const;
export type AnalysisStep = (typeof ANALYSIS_STEPS)[number];

export type DraftHistory = {
  step: AnalysisStep;
  /** The saved analysis at the time of the first edit. */
  base: AnalysisDraft;
  draft: AnalysisDraft;
  canUndo: boolean;
  setStep(step: AnalysisStep): void;
  /** Consecutive edits with the same `mergeKey`, such as the digits of one number, are undone together. */
  editDraft(update: (draft: AnalysisDraft) => AnalysisDraft, mergeKey?: string): void;
  /** Returns to the step of the undone edit, so that its effect is visible. */
  undoEdit(): void;
};

type Edit = { previous: AnalysisDraft; draft: AnalysisDraft; step: AnalysisStep; mergeKey?: string };

/** The draft follows `savedDraft`, which a sync or the live camera may change, until the first edit. */
export const useDraftHistory = (savedDraft: AnalysisDraft, getInitialStep: () => AnalysisStep): DraftHistory => {
  const [state, setState] = useState(() => ({ step: getInitialStep(), edits: [] as readonly Edit[] }));
  return {
    step: state.step,
    base: state.edits[0]?.previous ?? savedDraft,
    draft: state.edits.at(-1)?.draft ?? savedDraft,
    canUndo: state.edits.length > 0,
    setStep: (step) => setState(({ edits }) => ({ step, edits })),
    editDraft: (update, mergeKey) =>
      setState(({ step, edits }) => {
        const lastEdit = edits.at(-1);
        const previous = lastEdit?.draft ?? savedDraft;
        const draft = update(previous);
        if (isDeepEqual(draft, previous)) return { step, edits };
        return mergeKey !== undefined && lastEdit?.mergeKey === mergeKey
          ? { step, edits: [...edits.slice(0, -1), { ...lastEdit, draft }] }
          : { step, edits: [...edits, { previous, draft, step, mergeKey }] };
      }),
    undoEdit: () => setState(({ step, edits }) => ({ step: edits.at(-1)?.step ?? step, edits: edits.slice(0, -1) })),
  };
};
