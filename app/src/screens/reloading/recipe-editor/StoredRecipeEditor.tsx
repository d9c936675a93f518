import type { Row } from "@cloverleaf/core/schema";
import type { ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useAppNavigation, useSession } from "../../../hooks";
import { getRecipeAmmoId, listRecipeUpdates } from "../../../services/reloading";
import { useProfileReview } from "../../gear/gear-editor/useProfileReview";
import { useSetupUpdateOffer } from "../../trips/useSetupUpdateOffer";
import { recipeForm } from "../forms/recipe-form";
import { useVelocityReview } from "./useVelocityReview";

type Props = { recipeId: string; focusedField?: string };

export const StoredRecipeEditor = ({ recipeId, focusedField }: Props): ReactNode => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const reviewVelocities = useVelocityReview();
  const reviewProfiles = useProfileReview(getRecipeAmmoId(store, recipeId));
  const offerSetupUpdates = useSetupUpdateOffer();
  const leaveEditor = async (_rowId: string, original: Row<"recipes"> | undefined): Promise<void> => {
    navigation.goBack();
    const isNewLoad = await reviewVelocities(recipeId, original);
    // For another bullet, `reviewVelocities` has asked already.
    if (store.getRow("recipes", recipeId)?.bulletId === original?.bulletId) await reviewProfiles();
    if (original && !isNewLoad) offerSetupUpdates(() => listRecipeUpdates(store, original));
  };

  return (
    <RecordEditor
      form={recipeForm}
      rowId={recipeId}
      focusedField={focusedField}
      canDelete={false}
      onSaved={leaveEditor}
    />
  );
};
