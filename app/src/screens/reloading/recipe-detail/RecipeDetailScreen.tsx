import type { ReactNode } from "react";
import type { ScreenProps } from "../../../hooks";
import { RecipeDetail } from "./RecipeDetail";

export const RecipeDetailScreen = ({ route }: ScreenProps<"RecipeDetail">): ReactNode => (
  <RecipeDetail recipeId={route.params.recipeId} />
);
