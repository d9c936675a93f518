import { STOCK_KIND_TEXTS } from "@cloverleaf/core/inventory";
import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  AppText,
  Artwork,
  Button,
  Deferred,
  LinkRow,
  MissingRecordScreen,
  RecordHeading,
  RowDangerZone,
  Screen,
  Section,
  sortByName,
} from "../../../components";
import { useIsDeleted, useRow, useRows, type ScreenProps } from "../../../hooks";
import { StockSections } from "../stock/StockSections";

export const ComponentDetailScreen = ({ route, navigation }: ScreenProps<"ComponentDetail">): ReactNode => {
  const { componentId } = route.params;
  const component = useRow("components", componentId);
  const isArchived = useIsDeleted("components", componentId);
  const allRecipes = useRows("recipes");
  if (!component) return <MissingRecordScreen noun="component" />;

  const { kind, name, lot, notes } = component;
  const recipes = sortByName(allRecipes.filter((recipe) => recipe[`${kind}Id`] === componentId));
  return (
    <Screen
      title={STOCK_KIND_TEXTS[kind].label}
      footer={
        <Button
          variant="primary"
          label={`Edit ${kind}`}
          onPress={() => navigation.navigate("ComponentEditor", { componentId })}
        />
      }
    >
      <RecordHeading
        title={name}
        subtitle={joinMetadata([lot && `Lot ${lot}`, kind === "brass" && "Reused, so firing takes none"])}
        tag={isArchived ? "Deleted" : undefined}
      />
      <Artwork name={kind} size="large" />
      <StockSections itemId={componentId} />
      <Deferred>
        {recipes.length > 0 && (
          <Section title="Recipes" isCompact>
            {recipes.map((recipe) => (
              <LinkRow
                key={recipe.id}
                label={recipe.name}
                onPress={() => navigation.navigate("RecipeDetail", { recipeId: recipe.id })}
              />
            ))}
          </Section>
        )}
        {notes ? (
          <Section title="Notes">
            <AppText>{notes}</AppText>
          </Section>
        ) : null}
        <RowDangerZone
          table="components"
          row={component}
          noun={kind}
          consequence="It leaves your inventory. Recipes and old strings still name it."
          onDeleted={navigation.goBack}
        />
      </Deferred>
    </Screen>
  );
};
