import type { ScreenRegistry } from "../../hooks";
import { BoxLabelScreen } from "./box-label/BoxLabelScreen";
import { ComponentDetailScreen } from "./component-detail/ComponentDetailScreen";
import { ComponentEditorScreen } from "./component-editor/ComponentEditorScreen";
import { LadderDetailScreen } from "./ladder-detail/LadderDetailScreen";
import { LadderEditorScreen } from "./ladder-editor/LadderEditorScreen";
import { LadderSheetScreen } from "./ladder-sheet/LadderSheetScreen";
import { LadderStringsScreen } from "./ladder-strings/LadderStringsScreen";
import { RecipeDetailScreen } from "./recipe-detail/RecipeDetailScreen";
import { RecipeEditorScreen } from "./recipe-editor/RecipeEditorScreen";
import { RecipeHistoryScreen } from "./recipe-history/RecipeHistoryScreen";
import { StockEntryEditorScreen } from "./stock-entry-editor/StockEntryEditorScreen";
import { StockHistoryScreen } from "./stock-history/StockHistoryScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    /** `templateId` starts a new recipe as a copy of another. */
    RecipeEditor: { recipeId?: string; templateId?: string };
    RecipeDetail: { recipeId: string };
    RecipeHistory: { recipeId: string };
    BoxLabel: { recipeId: string };
    ComponentEditor: { componentId?: string };
    ComponentDetail: { componentId: string };
    /** `itemId` is a component or factory ammo. */
    StockEntryEditor: { itemId: string; kind: "purchase" | "count"; entryId?: string };
    StockHistory: { itemId: string };
    LadderEditor: { ladderTestId?: string; recipeId?: string };
    LadderDetail: { ladderTestId: string };
    LadderStrings: { ladderTestId: string };
    LadderSheet: { ladderTestId: string };
  }
}

export const RELOADING_SCREENS = {
  RecipeEditor: () => RecipeEditorScreen,
  RecipeDetail: () => RecipeDetailScreen,
  RecipeHistory: () => RecipeHistoryScreen,
  BoxLabel: () => BoxLabelScreen,
  ComponentEditor: () => ComponentEditorScreen,
  ComponentDetail: () => ComponentDetailScreen,
  StockEntryEditor: () => StockEntryEditorScreen,
  StockHistory: () => StockHistoryScreen,
  LadderEditor: () => LadderEditorScreen,
  LadderDetail: () => LadderDetailScreen,
  LadderStrings: () => LadderStringsScreen,
  LadderSheet: () => LadderSheetScreen,
} satisfies ScreenRegistry;
