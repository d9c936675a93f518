import type { Row } from "@cloverleaf/core/schema";
import { useState } from "react";
import { showDialog, useCommit, useSession, type DialogOptions } from "../../../hooks";
import {
  BLANK_TRUING_FIELDS,
  BLANK_VELOCITY_FIELDS,
  BLANK_ZERO_FIELDS,
  hasProfileVelocity,
  type LoadProfileFields,
} from "../../../services/ballistics";

type SolverFields = Pick<Row<"guns">, "zeroYd" | "sightHeightIn"> &
  Pick<Row<"ammo">, "bc" | "bcModel" | "bulletGr" | "factoryLoadId">;

/**
 * Returns a function to call after the gun or ammo `rowId` is saved. It offers to clear the load profile fields that
 * depend on the previous values. Only the user knows whether those still apply, as a truing does after new rings.
 */
export const useProfileReview = (rowId: string | undefined): (() => Promise<void>) => {
  const { store } = useSession();
  const commit = useCommit();
  const getSolverFields = (): SolverFields => store.getRow("guns", rowId) ?? store.getRow("ammo", rowId) ?? {};
  const [originalFields] = useState(getSolverFields);

  const offerUpdate = async (
    profiles: Row<"loadProfiles">[],
    fields: LoadProfileFields,
    dialog: DialogOptions,
  ): Promise<void> => {
    if (profiles.length === 0) return;
    const loadNames = profiles.map(
      ({ gunId, ammoId }) => `${store.getRow("guns", gunId)?.name} • ${store.getRow("ammo", ammoId)?.name}`,
    );
    const message = [dialog.message, ...loadNames].join("\n");
    if (!(await showDialog({ ...dialog, message, cancelLabel: "Keep" }))) return;
    commit(
      "Edit load profiles",
      (transaction) => profiles.forEach((profile) => transaction.updateRow("loadProfiles", profile, fields)),
      { undoMessage: "Holds updated." },
    );
  };

  return async () => {
    const savedFields = getSolverFields();
    const isChanged = (field: keyof SolverFields): boolean =>
      originalFields[field] != null && savedFields[field] != null && savedFields[field] !== originalFields[field];
    const listProfiles = (): Row<"loadProfiles">[] =>
      store
        .listRows("loadProfiles")
        .filter(({ gunId, ammoId }) => gunId === rowId || ammoId === rowId)
        .filter(({ gunId, ammoId }) => !store.isDeleted("guns", gunId) && !store.isDeleted("ammo", ammoId));

    if (isChanged("zeroYd")) {
      const hasOwnZero = ({ zeroYd, zeroOffsetXIn, zeroOffsetYIn, zeroWeather }: Row<"loadProfiles">): boolean =>
        zeroYd !== savedFields.zeroYd && Boolean(zeroYd || zeroOffsetXIn || zeroOffsetYIn || zeroWeather);
      await offerUpdate(listProfiles().filter(hasOwnZero), BLANK_ZERO_FIELDS, {
        title: "Use this zero for every load?",
        message: "Ballistics still has a zero distance, offset or zero weather saved for:",
        confirmLabel: "Use the new zero",
      });
    }
    if (isChanged("bulletGr") || isChanged("factoryLoadId")) {
      await offerUpdate(listProfiles().filter(hasProfileVelocity), BLANK_VELOCITY_FIELDS, {
        title: "Clear the old velocity?",
        message: "Ballistics still uses a velocity from before this change for:",
        confirmLabel: "Clear",
      });
    }
    if (isChanged("sightHeightIn") || isChanged("bc") || isChanged("bcModel")) {
      const truedProfiles = listProfiles().filter((profile) => profile.trueVelocityFps != null);
      await offerUpdate(truedProfiles, BLANK_TRUING_FIELDS, {
        title: "Reset the trued velocity?",
        message: `It was worked out with the old ${isChanged("sightHeightIn") ? "sight height" : "BC"} for:`,
        confirmLabel: "Reset",
      });
    }
  };
};
