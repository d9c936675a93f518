import type { Handload } from "@cloverleaf/core/inventory";
import type { Row } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import { listGearStrings } from "../round-counts";
import type { LogbookReader } from "../store";
import { getRecipeSnapshot, type StringUpdate } from "../trips";
import { getRecipeAmmoId } from "./recipe-ammo";

/**
 * Returns the updates that apply a recipe's changed charge or components to the strings that had those of `previous`.
 * A ladder's string keeps its step's charge.
 */
export const listRecipeUpdates = (logbook: LogbookReader, previous: Row<"recipes">): StringUpdate[] => {
  const ammoId = getRecipeAmmoId(logbook, previous.id);
  const changes = Object.entries(pickChangedValues(getRecipeSnapshot(logbook, ammoId), previous));
  const ladderStringIds = new Set(logbook.listRows("ladderSteps").map(({ stringId }) => stringId));
  return listGearStrings(logbook, "ammoId", ammoId).flatMap((shotString) => {
    const isOutdated = (field: keyof Handload): boolean =>
      (shotString[field] ?? null) === (previous[field] ?? null) &&
      !(field === "chargeGr" && ladderStringIds.has(shotString.id));
    const entries = changes.filter(([field]) => isOutdated(field as keyof Handload));
    return entries.length > 0 ? { shotString, fields: Object.fromEntries(entries) } : [];
  });
};
