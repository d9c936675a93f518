import { dismissToast, feedbackState } from "../../hooks/feedback";
import type { LogbookStore } from "../../services/store";

/**
 * Dismisses the current toast at the next change of a shot or a hit. That change may use the rows of the toast's commit,
 * so its Undo would delete a newer velocity, hide a newer hit or give one shot two hits.
 */
export const expireUndoOnRoundChange = ({ versions }: LogbookStore): void => {
  const { toast } = feedbackState.getState();
  const unsubscribe = versions.subscribe(({ shots, impacts }, previous) => {
    if (shots === previous.shots && impacts === previous.impacts) return;
    unsubscribe();
    if (feedbackState.getState().toast === toast) dismissToast();
  });
};
