import type { Row } from "@cloverleaf/core/schema";
import type { LogbookReader } from "../store";
import { groupValues } from "../store/maps";
import { getRecipeAmmoId } from "./recipe-ammo";

/** A string, or a photo's groups that belong to no string. */
export type RecipeHistoryEntry = { id: string; tripId: string; timestamp: number } & (
  { kind: "string"; shotString: Row<"shotStrings"> } | { kind: "photo"; groupIds: string[] }
);

export const listRecipeLadders = (logbook: LogbookReader, recipeId: string): Row<"ladderTests">[] =>
  logbook.listRows("ladderTests").filter((ladderTest) => ladderTest.recipeId === recipeId);

/**
 * Returns what was fired with a recipe, newest first. A group with no string is included when
 * one of the recipe's ladders links it, or when its trip used no other ammo.
 */
export const listRecipeHistory = (logbook: LogbookReader, recipeId: string): RecipeHistoryEntry[] => {
  const ammoId = getRecipeAmmoId(logbook, recipeId);
  const entries = logbook
    .listRows("shotStrings")
    .filter((shotString) => shotString.ammoId === ammoId)
    .map((shotString): RecipeHistoryEntry => {
      const { id, tripId, startedAt } = shotString;
      return { kind: "string", id, tripId, timestamp: startedAt, shotString };
    });

  const ladderGroupIds = new Set(
    listRecipeLadders(logbook, recipeId).flatMap(({ id }) =>
      logbook.listChildRows("ladderSteps", id).map((step) => step.groupId),
    ),
  );
  const isOnlyAmmo = (photo: Row<"targetPhotos">): boolean => {
    const { tripId } = photo;
    const shotStrings = logbook.listChildRows("shotStrings", tripId);
    const setups = shotStrings.length > 0 ? shotStrings : [photo.ammoId ? photo : logbook.getRow("trips", tripId)];
    return setups.every((setup) => setup?.ammoId === ammoId);
  };
  const unlinkedGroups = logbook.listRows("groups").filter((group) => !logbook.getRow("shotStrings", group.stringId));
  for (const [photoId, groups] of groupValues(unlinkedGroups, (group) => group.photoId)) {
    const photo = logbook.getRow("targetPhotos", photoId);
    if (!photo) continue;
    const { tripId, takenAt } = photo;
    const groupIds = groups.map(({ id }) => id).filter((id) => ladderGroupIds.has(id) || isOnlyAmmo(photo));
    if (groupIds.length > 0) entries.push({ kind: "photo", id: photoId, tripId, timestamp: takenAt, groupIds });
  }
  return entries.sort((first, second) => second.timestamp - first.timestamp);
};
