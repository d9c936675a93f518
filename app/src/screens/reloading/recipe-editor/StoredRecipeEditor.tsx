import { useState, type ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { showDialog, useAppNavigation, useCommit, useSession, useUnits } from "../../../hooks";
import { clearRecipeVelocities, listVelocityProfiles } from "../../../services/reloading";
import { recipeForm } from "../forms/recipe-form";

type Props = { recipeId: string; focusedField?: string };

export const StoredRecipeEditor = ({ recipeId, focusedField }: Props): ReactNode => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const units = useUnits();
  const commit = useCommit();
  const [previousChargeGr] = useState(() => store.getRow("recipes", recipeId)?.chargeGr);

  // A changed charge may be a new load or a corrected typing error, and only the user knows which.
  const leaveEditor = async (): Promise<void> => {
    navigation.goBack();
    const hasNewCharge = previousChargeGr != null && store.getRow("recipes", recipeId)?.chargeGr !== previousChargeGr;
    if (!hasNewCharge || listVelocityProfiles(store, recipeId).length === 0) return;
    const isConfirmed = await showDialog({
      title: "Clear the old velocity?",
      message: `Ballistics still uses the velocity that you measured or trued with ${units.formatQuantity("weight", previousChargeGr)}.`,
      confirmLabel: "Clear",
      cancelLabel: "Keep",
    });
    if (isConfirmed) commit("Clear velocities", (transaction) => clearRecipeVelocities(transaction, store, recipeId));
  };

  return (
    <RecordEditor
      form={recipeForm}
      rowId={recipeId}
      focusedField={focusedField}
      canDelete={false}
      onSaved={() => void leaveEditor()}
    />
  );
};
