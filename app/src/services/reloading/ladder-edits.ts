import type { Row } from "@cloverleaf/core/schema";
import { pickChangedValues } from "../changed-values";
import type { LogbookReader } from "../store";
import { findMountedSuppressorId, getRecipeSnapshot, type StringUpdate } from "../trips";
import { listLadderStrings } from "./ladder-steps";
import { getRecipeAmmoId } from "./recipe-ammo";

type LadderTest = Row<"ladderTests">;

/** Returns the updates that apply a changed recipe, gun or distance to the ladder's strings, which keep their charges. */
export const listLadderSetupUpdates = (
  logbook: LogbookReader,
  ladderTest: LadderTest,
  previous: LadderTest,
): StringUpdate[] => {
  const { gunId, distanceYd, recipeId } = pickChangedValues(ladderTest, previous);
  const ammoId = recipeId && getRecipeAmmoId(logbook, recipeId);
  return listLadderStrings(logbook, ladderTest.id).flatMap((shotString) => {
    const changed = pickChangedValues({ gunId, ammoId, distanceYd }, shotString);
    const fields = {
      ...(changed.gunId != null && { gunId, suppressorId: findMountedSuppressorId(logbook, gunId) }),
      ...(changed.ammoId != null && { ammoId, ...getRecipeSnapshot(logbook, ammoId), chargeGr: shotString.chargeGr }),
      ...(changed.distanceYd != null && { distanceYd }),
    };
    return Object.keys(fields).length > 0 ? { shotString, fields } : [];
  });
};
