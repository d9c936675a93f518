import { formatCalendarDate, formatCount } from "@cloverleaf/core/units";
import type { CardContent } from "../../../components";
import { useAppNavigation, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { listRecipeHistory, type RecipeHistoryEntry } from "../../../services/reloading";
import { formatGroupSize, getLoggedGroup, listStringGroups, type LoggedGroup } from "../../../services/targets";
import { describeDatedString } from "../../trips/trip-text";

type RecipeHistory = {
  items: RecipeHistoryEntry[];
  describeItem(entry: RecipeHistoryEntry): CardContent;
  onPressItem(entry: RecipeHistoryEntry): void;
};

/** Returns the `CardList` props for everything fired with a recipe. */
export const useRecipeHistory = (recipeId: string): RecipeHistory => {
  const { store } = useSession();
  const navigation = useAppNavigation();
  const units = useUnits();
  const formatGroup = (group: LoggedGroup): string =>
    `Group ${formatGroupSize(group, units)} • ${formatCount(group.holeCount, "hole")}`;

  return {
    items: useLogbookQuery((logbook) => listRecipeHistory(logbook, recipeId), [recipeId]),
    describeItem: (entry) => {
      if (entry.kind === "string") {
        // Every card would repeat the name of the recipe.
        const content = describeDatedString(store, { ...entry.shotString, ammoId: null }, units);
        const lines = [content.quantity, ...listStringGroups(store, entry.id).map(formatGroup)];
        return { ...content, quantity: lines.filter(Boolean).join("\n") };
      }
      const trip = store.getRow("trips", entry.tripId);
      return {
        title: "Target photo",
        metadata: [
          trip && formatCalendarDate(trip.date),
          store.getRow("guns", store.getRow("targetPhotos", entry.id)?.gunId ?? trip?.gunId)?.name,
        ],
        quantity: entry.groupIds
          .flatMap((groupId) => getLoggedGroup(store, groupId) ?? [])
          .map(formatGroup)
          .join("\n"),
      };
    },
    onPressItem: ({ kind, id }) =>
      kind === "string"
        ? navigation.navigate("LiveString", { stringId: id })
        : navigation.navigate("TargetAnalysis", { photoId: id }),
  };
};
