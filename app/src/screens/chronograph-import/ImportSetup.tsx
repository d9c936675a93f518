import type { PropsWithChildren, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { HelpText, NumberField, Section, SelectInput } from "../../components";
import { useRows, useSession, type Editor } from "../../hooks";
import { getRecipeAmmoId } from "../../services/reloading";
import { GunAmmoFields } from "../gear/forms";
import type { ImportValues } from "./import-form";

type Props = PropsWithChildren<{ editor: Editor<ImportValues>; hasFreeSteps: boolean }>;

export const ImportSetup = ({ editor: { control, form }, hasFreeSteps, children }: Props): ReactNode => {
  const { store } = useSession();
  const ladderTestId = useWatch({ control, name: "ladderTestId" });
  const ladderOptions = [...useRows("ladderTests")]
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .map(({ id, name, recipeId }) => ({ id, title: name, metadata: [store.getRow("recipes", recipeId)?.name] }));

  const chooseLadder = (chosenId: string | null): void => {
    form.setValue("ladderTestId", chosenId);
    const ladderTest = store.getRow("ladderTests", chosenId);
    if (!ladderTest) return;
    form.setValue("ammoId", getRecipeAmmoId(store, ladderTest.recipeId));
    if (ladderTest.gunId) form.setValue("gunId", ladderTest.gunId);
    if (ladderTest.distanceYd) form.setValue("distanceYd", ladderTest.distanceYd, { shouldValidate: true });
  };

  return (
    <Section title="Fired with">
      <GunAmmoFields control={control} />
      <NumberField control={control} name="distanceYd" label="Distance" unit="distance" />
      {ladderOptions.length > 0 && (
        <SelectInput
          label="Ladder test"
          blankLabel="None"
          options={ladderOptions}
          value={ladderTestId}
          onChange={chooseLadder}
        />
      )}
      {ladderTestId ? (
        <HelpText>
          {hasFreeSteps
            ? "Check the charge of each string above. A string with a charge takes the ladder's recipe."
            : "Every charge of this ladder already has a string. Unlink one in the ladder first."}
        </HelpText>
      ) : null}
      {children}
    </Section>
  );
};
