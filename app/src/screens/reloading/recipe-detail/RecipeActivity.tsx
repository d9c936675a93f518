import type { ReactNode } from "react";
import { AppText, Button, ListCard, Section, sortByName, ValueRow } from "../../../components";
import { useAppNavigation, useLogbookQuery, useUnits } from "../../../hooks";
import { getRecipeAmmoId, listRecipeLadders } from "../../../services/reloading";
import { countLoggedRounds } from "../../../services/round-counts";
import { describeLadder } from "../reloading-text";
import { useRecipeHistory } from "../recipe-history/useRecipeHistory";

const RECENT_ENTRY_COUNT = 3;

type Props = { recipeId: string };

export const RecipeActivity = ({ recipeId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { items, describeItem, onPressItem } = useRecipeHistory(recipeId);
  const { ladderCards, roundCount } = useLogbookQuery(
    (logbook) => ({
      ladderCards: sortByName(listRecipeLadders(logbook, recipeId)).map((ladderTest) => ({
        ladderTestId: ladderTest.id,
        content: describeLadder(logbook, ladderTest, units),
      })),
      roundCount: countLoggedRounds(logbook, "ammoId", getRecipeAmmoId(logbook, recipeId)),
    }),
    [recipeId, units],
  );

  return (
    <>
      <Section title="Ladder tests">
        {ladderCards.map(({ ladderTestId, content }) => (
          <ListCard
            key={ladderTestId}
            {...content}
            onPress={() => navigation.navigate("LadderDetail", { ladderTestId })}
          />
        ))}
        <Button label="Add ladder test" onPress={() => navigation.navigate("LadderEditor", { recipeId })} />
      </Section>
      <Section title="Strings and groups">
        {items.length === 0 ? (
          <AppText tone="secondary">Not fired yet. Choose it as the ammo of a trip.</AppText>
        ) : (
          <ValueRow label="Rounds fired" value={String(roundCount)} />
        )}
        {items.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
          <ListCard key={entry.id} {...describeItem(entry)} onPress={() => onPressItem(entry)} />
        ))}
        {items.length > RECENT_ENTRY_COUNT && (
          <Button
            label={`Show all ${items.length}`}
            onPress={() => navigation.navigate("RecipeHistory", { recipeId })}
          />
        )}
      </Section>
    </>
  );
};
