import type { ReactNode } from "react";
import { RecordEditor } from "../../../components";
import { useRow, type ScreenProps } from "../../../hooks";
import { recipeForm } from "../forms/recipe-form";

export const RecipeEditorScreen = ({ route, navigation }: ScreenProps<"RecipeEditor">): ReactNode => {
  const template = useRow("recipes", route.params.templateId);
  return (
    <RecordEditor
      form={recipeForm}
      rowId={route.params.recipeId}
      initialValues={template && { ...template, name: `${template.name} copy` }}
      canDelete={false}
      onSaved={route.params.recipeId ? undefined : (recipeId) => navigation.replace("RecipeDetail", { recipeId })}
    />
  );
};
