import { useState, type ReactNode } from "react";
import { Screen, TabStrip } from "../../../components";
import { InventoryList } from "./InventoryList";
import { LadderList } from "./LadderList";
import { RecipeList } from "./RecipeList";

const LISTS = { Recipes: RecipeList, Ladders: LadderList, Inventory: InventoryList };
const LIST_LABELS = Object.keys(LISTS) as (keyof typeof LISTS)[];

export const ReloadingScreen = (): ReactNode => {
  const [activeLabel, setActiveLabel] = useState<keyof typeof LISTS>("Recipes");
  const ActiveList = LISTS[activeLabel];
  return (
    <Screen title="Reloading" isScrollable={false}>
      <TabStrip labels={LIST_LABELS} activeLabel={activeLabel} onSelect={setActiveLabel} />
      <ActiveList />
    </Screen>
  );
};
