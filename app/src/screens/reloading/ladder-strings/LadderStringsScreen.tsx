import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, IconButton, LinkRow, MissingRecordScreen, Screen, ScreenModal, Section } from "../../../components";
import { useCommit, useRow, useSession, type ScreenProps } from "../../../hooks";
import { getRecipeAmmoId, unlinkLadderString } from "../../../services/reloading";
import { getStringName } from "../../../services/trips";
import type { StepSummary } from "../reloading-text";
import { useStepSummaries } from "../useStepSummaries";
import { StringChoices } from "./StringChoices";

export const LadderStringsScreen = ({ route }: ScreenProps<"LadderStrings">): ReactNode => {
  const { ladderTestId } = route.params;
  const { store } = useSession();
  const commit = useCommit();
  const ladderTest = useRow("ladderTests", ladderTestId);
  const summaries = useStepSummaries(ladderTestId);
  const [openStepId, setOpenStepId] = useState<string | null>(null);
  if (!ladderTest) return <MissingRecordScreen noun="ladder" />;

  const openSummary = summaries.find(({ step }) => step.id === openStepId);
  const closeChoices = (): void => setOpenStepId(null);
  const unlinkString = ({ step, chargeText }: StepSummary): unknown =>
    commit("Unlink string from ladder", (transaction) => unlinkLadderString(transaction, store, step), {
      undoMessage: `Unlinked ${chargeText}`,
    });

  return (
    <Screen title="Link strings">
      <AppText tone="secondary">
        Choose the string of each charge. It takes the ladder's recipe and that charge.
      </AppText>
      <Section title="Charges" isCompact>
        {summaries.map((summary) => {
          const { step, chargeText, shotString } = summary;
          return (
            <View key={step.id} className="flex-row items-center">
              <View className="flex-1">
                <LinkRow
                  label={chargeText}
                  value={shotString ? getStringName(store, shotString) : "No string"}
                  onPress={() => setOpenStepId(step.id)}
                />
              </View>
              <IconButton
                icon="close"
                label={`Unlink ${chargeText}`}
                isDisabled={!shotString}
                onPress={() => unlinkString(summary)}
              />
            </View>
          );
        })}
      </Section>
      {openSummary && (
        <ScreenModal label={openSummary.chargeText} onClose={closeChoices}>
          <StringChoices
            summary={openSummary}
            summaries={summaries}
            ammoId={getRecipeAmmoId(store, ladderTest.recipeId)}
            onLinked={closeChoices}
          />
        </ScreenModal>
      )}
    </Screen>
  );
};
