import { useState, type ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useAppNavigation, useSession } from "../../../hooks";
import { listRecipeUpdates } from "../../../services/reloading";
import { useSetupUpdateOffer } from "../../trips/useSetupUpdateOffer";
import { recipeForm } from "../forms/recipe-form";
import { useVelocityReview } from "./useVelocityReview";

type Props = { recipeId: string; focusedField?: string };

export const StoredRecipeEditor = ({ recipeId, focusedField }: Props): ReactNode => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const reviewVelocities = useVelocityReview();
  const offerSetupUpdates = useSetupUpdateOffer();
  const [original] = useState(() => store.getRow("recipes", recipeId));
  const leaveEditor = async (): Promise<void> => {
    navigation.goBack();
    const isNewLoad = await reviewVelocities(recipeId, original);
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
