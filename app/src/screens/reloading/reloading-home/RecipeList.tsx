import type { Row } from "@cloverleaf/core/schema";
import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Artwork, CardList, sortByName, type CardContent } from "../../../components";
import { useAppNavigation, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { getHandloadCost, getInventory, getStockCapacity } from "../../../services/inventory";
import { getHandloadComponents } from "../../../services/reloading";
import { useCostFormatter } from "../useCostFormatter";

export const RecipeList = (): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const formatCost = useCostFormatter();
  const { recipes, inventory } = useLogbookQuery(
    (logbook) => ({ recipes: sortByName(logbook.listRows("recipes")), inventory: getInventory(logbook) }),
    [],
  );

  const formatComponent = (weightGr: number, name: string): string =>
    `${units.formatQuantity("weight", weightGr)} ${name}`;

  const describeRecipe = (recipe: Row<"recipes">): CardContent => {
    const { bulletGr, chargeGr } = recipe;
    const { powder, bullet } = getHandloadComponents(store, recipe);
    const cost = getHandloadCost(store, recipe, inventory);
    const capacity = getStockCapacity(store, recipe, inventory);
    return {
      title: recipe.name,
      metadata: [
        recipe.caliber,
        bullet?.name ?? (bulletGr != null && formatComponent(bulletGr, "bullet")),
        chargeGr == null ? powder?.name : formatComponent(chargeGr, powder?.name ?? "charge"),
      ],
      quantity: joinMetadata([
        cost && `${formatCost(cost)} each`,
        capacity && `Stock for ${capacity.isPartial ? "at most " : ""}${capacity.roundCount}`,
      ]),
    };
  };

  return (
    <CardList
      items={recipes}
      describeItem={describeRecipe}
      onPressItem={({ id }) => navigation.navigate("RecipeDetail", { recipeId: id })}
      searchLabel="Search recipes"
      empty={{
        title: "No recipes yet",
        message: "Write down a handload, then pick it wherever you pick ammo.",
        artwork: <Artwork name="ammo" size="large" />,
      }}
      addAction={{ label: "Add recipe", onPress: () => navigation.navigate("RecipeEditor", {}) }}
    />
  );
};
