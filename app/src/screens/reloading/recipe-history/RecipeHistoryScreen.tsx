import type { ReactNode } from "react";
import { CardList, Screen } from "../../../components";
import type { ScreenProps } from "../../../hooks";
import { useRecipeHistory } from "./useRecipeHistory";

export const RecipeHistoryScreen = ({ route }: ScreenProps<"RecipeHistory">): ReactNode => (
  <Screen title="Strings" isScrollable={false}>
    <CardList
      {...useRecipeHistory(route.params.recipeId)}
      searchLabel="Search strings"
      empty={{ title: "Not fired yet", message: "Choose this recipe as the ammo of a trip." }}
    />
  </Screen>
);
