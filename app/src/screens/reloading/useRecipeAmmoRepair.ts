import { useEffect } from "react";
import { attemptWrite, useSession } from "../../hooks";
import { repairRecipeAmmo } from "../../services/reloading";

/** Repairs recipes' ammo rows after a complete sync; during one, a recipe may have arrived without its ammo row. */
export const useRecipeAmmoRepair = (): void => {
  const { store, syncEngine } = useSession();
  useEffect(() => {
    let checkedVersion = -1;
    return syncEngine.status.subscribe((status, previousStatus) => {
      const { recipes, ammo } = store.versions.getState();
      const hasSyncFinished = previousStatus.isSyncing && !status.isSyncing && status.failure === null;
      if (!hasSyncFinished || checkedVersion === recipes + ammo) return;
      checkedVersion = recipes + ammo;
      attemptWrite(() => repairRecipeAmmo(store));
    });
  }, [store, syncEngine]);
};
