import { formatCount } from "@cloverleaf/core/units";
import { showToast, useSession } from "../../hooks";
import { applyPhotoUpdate, applyStringUpdate } from "../../services/targets";
import type { PhotoUpdate, StringUpdate } from "../../services/trips";
import { useStringEditCommit } from "../reloading/stock/useStringEditCommit";

type SetupUpdateOffer = (listStringUpdates: () => StringUpdate[], listPhotoUpdates?: () => PhotoUpdate[]) => void;

/**
 * Returns a function that offers to apply a changed setup to earlier rows. The change may be a correction or the setup of
 * the next string, and only the user knows which. The updates are listed again on acceptance.
 */
export const useSetupUpdateOffer = (): SetupUpdateOffer => {
  const { store } = useSession();
  const commit = useStringEditCommit();
  return (listStringUpdates, listPhotoUpdates = () => []) => {
    const applyUpdates = (): void => {
      const updates = listStringUpdates();
      commit(
        "Edit strings",
        (transaction) => {
          for (const update of updates) applyStringUpdate(transaction, store, update);
          for (const update of listPhotoUpdates()) applyPhotoUpdate(transaction, store, update);
        },
        {
          stringIds: updates.map(({ shotString }) => shotString.id),
          undoMessage: `Earlier ${updates.length > 0 ? "strings" : "photos"} updated.`,
        },
      );
    };
    const [stringCount, photoCount] = [listStringUpdates().length, listPhotoUpdates().length];
    const countTexts = [
      stringCount > 0 && formatCount(stringCount, "earlier string"),
      photoCount > 0 && formatCount(photoCount, "earlier photo"),
    ].filter(Boolean);
    if (countTexts.length > 0)
      showToast(`Change ${countTexts.join(" and ")} too?`, { label: "Change", onPress: applyUpdates });
  };
};
