import type { Row } from "@cloverleaf/core/schema";
import { showDialog, useCommit, useSession, useUnits } from "../../../hooks";
import { clearRecipeVelocities, listVelocityProfiles, writeRecipeAmmo } from "../../../services/reloading";

const VELOCITY_FIELDS = ["chargeGr", "powderId", "bulletId"] as const;

type VelocityReview = (recipeId: string, original: Row<"recipes"> | undefined) => Promise<boolean>;

/**
 * Returns a function that offers to clear the velocities which a saved recipe retains from the load of `original`, and
 * resolves to whether the user accepted. A changed charge, powder or bullet may be a new load or a corrected entry, and
 * only the user knows which.
 */
export const useVelocityReview = (): VelocityReview => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  return async (recipeId, original) => {
    const recipe = store.getRow("recipes", recipeId);
    if (!recipe || !original) return false;
    const changedField = VELOCITY_FIELDS.find((field) => original[field] != null && original[field] !== recipe[field]);
    if (!changedField) return false;
    const hasOriginalVelocity = recipe.velocityFps != null && recipe.velocityFps === original.velocityFps;
    if (!hasOriginalVelocity && listVelocityProfiles(store, recipeId).length === 0) return false;
    const originText =
      changedField === "chargeGr"
        ? `${units.formatQuantity("weight", original.chargeGr)} charge`
        : `previous ${changedField === "powderId" ? "powder" : "bullet"}`;
    const isConfirmed = await showDialog({
      title: "Clear the old velocity?",
      message: `Ballistics still uses a velocity from the ${originText}.`,
      confirmLabel: "Clear",
      cancelLabel: "Keep",
    });
    if (!isConfirmed) return false;
    commit(
      "Clear velocities",
      (transaction) => {
        clearRecipeVelocities(transaction, store, recipeId);
        if (hasOriginalVelocity)
          writeRecipeAmmo(transaction, store, transaction.updateRow("recipes", recipe, { velocityFps: null }));
      },
      { undoMessage: "Velocity cleared." },
    );
    return true;
  };
};
