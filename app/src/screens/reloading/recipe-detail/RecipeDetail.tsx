import { joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import {
  AppText,
  Button,
  ButtonRow,
  DangerZone,
  Deferred,
  KeyNumber,
  MissingRecordScreen,
  RecordHeading,
  Screen,
  Section,
  ValueRow,
} from "../../../components";
import { useAppNavigation, useIsDeleted, useRow, useSession, useUnits } from "../../../hooks";
import { archiveRecipe } from "../../../services/reloading";
import { formatBallisticCoefficient } from "../../gear/gear-text";
import { RecipeActivity } from "./RecipeActivity";
import { RecipeComponents } from "./RecipeComponents";
import { RecipeStock } from "./RecipeStock";

type Props = { recipeId: string };

export const RecipeDetail = ({ recipeId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const units = useUnits();
  const recipe = useRow("recipes", recipeId);
  const isArchived = useIsDeleted("recipes", recipeId);
  if (!recipe) return <MissingRecordScreen noun="recipe" />;

  return (
    <Screen
      title="Recipe"
      footer={
        <Button
          variant="primary"
          label="Edit recipe"
          onPress={() => navigation.navigate("RecipeEditor", { recipeId })}
        />
      }
    >
      <RecordHeading
        title={recipe.name}
        subtitle={joinMetadata([
          recipe.caliber,
          recipe.bulletGr != null && `${units.formatQuantity("weight", recipe.bulletGr)} bullet`,
        ])}
        tag={isArchived ? "Deleted" : undefined}
      />
      <KeyNumber label="Charge" value={units.formatQuantity("weight", recipe.chargeGr)} />
      <Section title="Load" isCompact>
        <RecipeComponents recipe={recipe} />
        <ValueRow label="Overall length" value={units.formatQuantity("fineLength", recipe.coalIn)} />
        <ValueRow label="Base to ogive" value={units.formatQuantity("fineLength", recipe.baseToOgiveIn)} />
        <ValueRow label="BC" value={formatBallisticCoefficient(recipe, units)} />
        {recipe.velocityFps != null && (
          <ValueRow label="Velocity" value={units.formatQuantity("velocity", recipe.velocityFps)} />
        )}
        {recipe.notes ? <AppText className="pt-2">{recipe.notes}</AppText> : null}
      </Section>
      <ButtonRow>
        <Button label="Duplicate" onPress={() => navigation.navigate("RecipeEditor", { templateId: recipeId })} />
        <Button label="Box label" onPress={() => navigation.navigate("BoxLabel", { recipeId })} />
      </ButtonRow>
      <Deferred>
        <RecipeStock recipe={recipe} />
        <RecipeActivity recipeId={recipeId} />
        {!isArchived && (
          <DangerZone
            noun="recipe"
            recordName={recipe.name}
            consequence="It leaves your recipes and your ammo. Old trips and ladder tests still name it."
            deleteRecord={(transaction) => archiveRecipe(transaction, store, recipe)}
            onDeleted={navigation.goBack}
          />
        )}
      </Deferred>
    </Screen>
  );
};
