import type { Row } from "@cloverleaf/core/schema";
import { showDialog, useSession, useUnits } from "../../../hooks";
import { applyChargeCorrections, listChargeCorrections } from "../../../services/reloading";
import { useStringEditCommit } from "../stock/useStringEditCommit";

type ChargeCorrectionOffer = (ladderTestId: string, previousSteps: readonly Row<"ladderSteps">[]) => Promise<void>;

/**
 * Returns a function that offers to move the results of `previousSteps` to the charges that replaced them. A replaced
 * charge may be a corrected typing error or one that is yet to be fired, and only the user knows which.
 */
export const useChargeCorrectionOffer = (): ChargeCorrectionOffer => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useStringEditCommit();
  return async (ladderTestId, previousSteps) => {
    const corrections = listChargeCorrections(store, ladderTestId, previousSteps);
    if (corrections.length === 0) return;
    const lines = corrections.map(({ previousStep, step }) =>
      [previousStep, step].map(({ chargeGr }) => units.formatQuantity("weight", chargeGr)).join(" to "),
    );
    const isConfirmed = await showDialog({
      title: "Move the results too?",
      message: `If you fired the new charges, move the strings and groups to them:\n\n${lines.join("\n")}`,
      confirmLabel: "Move",
      cancelLabel: "Don't move",
    });
    if (!isConfirmed) return;
    commit("Correct ladder charges", (transaction) => applyChargeCorrections(transaction, store, corrections), {
      stringIds: corrections.flatMap(({ previousStep }) => previousStep.stringId ?? []),
      undoMessage: "Results moved.",
    });
  };
};
