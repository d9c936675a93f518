import { listBoxLabelFacts, renderBoxLabel } from "@cloverleaf/core/reports";
import { calendarDateSchema, createRangeSchema } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import {
  AppText,
  DateField,
  FieldRow,
  LinkRow,
  MissingRecordScreen,
  NumberField,
  PrintButtons,
  RecordHeading,
  Screen,
  Section,
  ValueRow,
} from "../../../components";
import { EditorContext, useEditor, useRow, useSession, useUnits, type ScreenProps } from "../../../hooks";
import { getHandloadComponents } from "../../../services/reloading";

const labelSchema = z.object({
  loadedDate: calendarDateSchema,
  roundCount: createRangeSchema(1, 10_000).int().nullish(),
  copyCount: createRangeSchema(1, 40).int().nullish(),
});

export const BoxLabelScreen = ({ route, navigation }: ScreenProps<"BoxLabel">): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const recipe = useRow("recipes", route.params.recipeId);
  const [today] = useState(() => getCalendarDate(Date.now()));
  const editor = useEditor(labelSchema, { loadedDate: today, copyCount: 1 });
  const { control, form } = editor;
  const isValid = useWatch({ control, compute: (values) => labelSchema.safeParse(values).success });
  if (!recipe) return <MissingRecordScreen noun="recipe" />;

  const load = { recipe, components: getHandloadComponents(store, recipe) };
  const facts = listBoxLabelFacts(load, units).flatMap(([label, value]) => (value ? { label, value } : []));
  const footer = (
    <PrintButtons
      isPrimary
      printLabel="Print label"
      documentName={`${recipe.name} label`}
      isDisabled={!isValid}
      renderHtml={() =>
        renderBoxLabel({ ...load, ...form.getValues(), copyCount: form.getValues("copyCount") ?? 1 }, units)
      }
    />
  );
  return (
    <Screen title="Box label" footer={footer}>
      <RecordHeading title={recipe.name} />
      <EditorContext value={editor}>
        <Section title="This box">
          <DateField control={control} name="loadedDate" label="Loaded" />
          <FieldRow>
            <NumberField control={control} name="roundCount" label="Rounds" />
            <NumberField control={control} name="copyCount" label="Labels" placeholder="1" />
          </FieldRow>
        </Section>
      </EditorContext>
      <Section title="On the label" isCompact>
        {facts.map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
        {facts.length === 0 && (
          <>
            <AppText tone="secondary">The recipe has no components or charge to print yet.</AppText>
            <LinkRow label="Edit recipe" onPress={() => navigation.navigate("RecipeEditor", { recipeId: recipe.id })} />
          </>
        )}
      </Section>
    </Screen>
  );
};
