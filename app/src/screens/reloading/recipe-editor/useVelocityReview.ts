import type { Row } from "@cloverleaf/core/schema";
import { showDialog, useCommit, useSession, useUnits } from "../../../hooks";
import { clearRecipeVelocities, listVelocityProfiles, writeRecipeAmmo } from "../../../services/reloading";

type VelocityReview = (recipeId: string, original: Row<"recipes"> | undefined) => Promise<void>;

/**
 * Returns a function that offers to clear the velocities which a saved recipe retains from the charge of `original`.
 * A changed charge may be a new load or a corrected typing error, and only the user knows which.
 */
export const useVelocityReview = (): VelocityReview => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  return async (recipeId, original) => {
    const recipe = store.getRow("recipes", recipeId);
    if (!recipe || original?.chargeGr == null || recipe.chargeGr === original.chargeGr) return;
    const hasOriginalVelocity = recipe.velocityFps != null && recipe.velocityFps === original.velocityFps;
    if (!hasOriginalVelocity && listVelocityProfiles(store, recipeId).length === 0) return;
    const isConfirmed = await showDialog({
      title: "Clear the old velocity?",
      message: `Ballistics still uses a velocity from the ${units.formatQuantity("weight", original.chargeGr)} charge.`,
      confirmLabel: "Clear",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return;
    commit(
      "Clear velocities",
      (transaction) => {
        clearRecipeVelocities(transaction, store, recipeId);
        if (hasOriginalVelocity)
          writeRecipeAmmo(transaction, store, transaction.updateRow("recipes", recipe, { velocityFps: null }));
      },
      { undoMessage: "Velocity cleared." },
    );
  };
};
