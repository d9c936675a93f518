import { useState, type ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useAppNavigation, useSession } from "../../../hooks";
import { recipeForm } from "../forms/recipe-form";
import { useVelocityReview } from "./useVelocityReview";

type Props = { recipeId: string; focusedField?: string };

export const StoredRecipeEditor = ({ recipeId, focusedField }: Props): ReactNode => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const reviewVelocities = useVelocityReview();
  const [original] = useState(() => store.getRow("recipes", recipeId));
  const leaveEditor = (): void => {
    navigation.goBack();
    void reviewVelocities(recipeId, original);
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
