import type { Row } from "@cloverleaf/core/schema";
import { BLANK_VELOCITY_FIELDS, getMeasuredVelocityFields, hasProfileVelocity, saveLoadProfile } from "../ballistics";
import type { LogbookReader, Transaction } from "../store";
import { getRecipeAmmoId, writeRecipeAmmo } from "./recipe-ammo";

/** Returns the load profiles that hold a measured or trued velocity of the recipe. */
export const listVelocityProfiles = (logbook: LogbookReader, recipeId: string): Row<"loadProfiles">[] => {
  const ammoId = getRecipeAmmoId(logbook, recipeId);
  return logbook.listRows("loadProfiles").filter((profile) => profile.ammoId === ammoId && hasProfileVelocity(profile));
};

export const clearRecipeVelocities = (transaction: Transaction, logbook: LogbookReader, recipeId: string): void => {
  for (const profile of listVelocityProfiles(logbook, recipeId))
    transaction.updateRow("loadProfiles", profile, BLANK_VELOCITY_FIELDS);
};

/** Gives `recipe` the charge of `step`, whose average replaces every velocity of the previous charge. */
export const adoptLadderCharge = (
  transaction: Transaction,
  logbook: LogbookReader,
  recipe: Row<"recipes">,
  { chargeGr, stringId }: Row<"ladderSteps">,
): Row<"recipes"> => {
  const shotString = logbook.getRow("shotStrings", stringId);
  const velocityFps = shotString ? logbook.getShotSummary(shotString.id).avgFps : null;
  const updatedRecipe = transaction.updateRow("recipes", recipe, { chargeGr, velocityFps });
  writeRecipeAmmo(transaction, logbook, updatedRecipe);
  clearRecipeVelocities(transaction, logbook, recipe.id);
  if (shotString?.gunId && velocityFps !== null) {
    const loadIds = { gunId: shotString.gunId, ammoId: getRecipeAmmoId(logbook, recipe.id) };
    saveLoadProfile(transaction, logbook, loadIds, getMeasuredVelocityFields(shotString, velocityFps));
  }
  return updatedRecipe;
};
