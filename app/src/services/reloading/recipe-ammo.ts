import { deriveRecipeAmmoId, type Row, type RowFields } from "@cloverleaf/core/schema";
import type { LogbookReader, LogbookStore, Transaction } from "../store";

type Recipe = Row<"recipes">;

const getAmmoFields = (recipe: Recipe): RowFields<"ammo"> => ({
  recipeId: recipe.id,
  name: recipe.name,
  type: recipe.type ?? "rifle",
  caliber: recipe.caliber ?? null,
  bulletGr: recipe.bulletGr ?? null,
  bulletDiameterIn: recipe.bulletDiameterIn ?? null,
  bulletLengthIn: recipe.bulletLengthIn ?? null,
  bc: recipe.bc ?? null,
  bcModel: recipe.bcModel ?? null,
  velocityFps: recipe.velocityFps ?? null,
});

export const getRecipeAmmoId = (logbook: LogbookReader, recipeId: string): string =>
  [...logbook.listRows("ammo"), ...logbook.listArchivedRows("ammo")].find((ammo) => ammo.recipeId === recipeId)?.id ??
  deriveRecipeAmmoId(recipeId);

/** Makes the ammo row of `recipe` a copy of it, archived when `isArchived`. */
export const writeRecipeAmmo = (
  transaction: Transaction,
  logbook: LogbookReader,
  recipe: Recipe,
  isArchived = logbook.isDeleted("recipes", recipe.id),
): void => {
  const ammo = transaction.insertRow("ammo", getAmmoFields(recipe), getRecipeAmmoId(logbook, recipe.id));
  if (isArchived) transaction.deleteRow("ammo", ammo);
};

export const archiveRecipe = (transaction: Transaction, logbook: LogbookReader, recipe: Recipe): void => {
  transaction.deleteRow("recipes", recipe);
  writeRecipeAmmo(transaction, logbook, recipe, true);
};

const hasOutdatedAmmo = (logbook: LogbookReader, recipe: Recipe): boolean => {
  const ammo = logbook.getRow("ammo", deriveRecipeAmmoId(recipe.id));
  if (!ammo) return false;
  return (
    logbook.isDeleted("ammo", ammo.id) !== logbook.isDeleted("recipes", recipe.id) ||
    Object.entries(getAmmoFields(recipe)).some(([field, value]) => (ammo[field as keyof typeof ammo] ?? null) !== value)
  );
};

/** Copies each recipe to its ammo row again. Conflicts resolve row by row, so two devices can each win one of the pair. */
export const repairRecipeAmmo = (store: LogbookStore): void => {
  for (const recipe of [...store.listRows("recipes"), ...store.listArchivedRows("recipes")]) {
    if (hasOutdatedAmmo(store, recipe))
      store.commit(`Update ammo from recipe: ${recipe.name}`, (transaction) =>
        writeRecipeAmmo(transaction, store, recipe),
      );
  }
};
