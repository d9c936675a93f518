import type { ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import { recipeForm } from "../forms/recipe-form";
import { StoredRecipeEditor } from "./StoredRecipeEditor";
import { useVelocityReview } from "./useVelocityReview";

export const RecipeEditorScreen = ({ route, navigation }: ScreenProps<"RecipeEditor">): ReactNode => {
  const template = useRow("recipes", route.params.templateId);
  const reviewVelocities = useVelocityReview();
  if (route.params.recipeId) return <StoredRecipeEditor recipeId={route.params.recipeId} />;
  return (
    <RecordEditor
      form={recipeForm}
      initialValues={template && { ...template, name: `${template.name} copy` }}
      canDelete={false}
      onSaved={(recipeId) => {
        navigation.replace("RecipeDetail", { recipeId });
        void reviewVelocities(recipeId, template);
      }}
    />
  );
};
