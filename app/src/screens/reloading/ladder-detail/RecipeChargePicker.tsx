import type { Row } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { HelpText, SelectInput } from "../../../components";
import { offerUndo, showToast, useCommit, useSession, useUnits } from "../../../hooks";
import { adoptLadderCharge, listVelocityProfiles } from "../../../services/reloading";
import { describeString } from "../../trips/trip-text";
import type { StepSummary } from "../reloading-text";

type Props = { recipe: Row<"recipes">; summaries: readonly StepSummary[] };

export const RecipeChargePicker = ({ recipe, summaries }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const adoptedStepId = summaries.find(
    ({ step }) => units.formatValue("weight", step.chargeGr) === units.formatValue("weight", recipe.chargeGr),
  )?.step.id;

  const adoptCharge = (stepId: string | null): void => {
    const summary = summaries.find(({ step }) => step.id === stepId);
    if (!summary) return;
    const hasAverage = summary.shotString && store.getShotSummary(summary.shotString.id).avgFps !== null;
    // Choosing the recipe's own charge may supply its first measurement, but must not discard a velocity of any gun.
    if (stepId === adoptedStepId && (!hasAverage || listVelocityProfiles(store, recipe.id).length > 0))
      return showToast(`The recipe is already ${summary.chargeText}, and keeps its velocity.`);
    const adoption = commit(`Edit recipe: ${recipe.name}`, (transaction) =>
      adoptLadderCharge(transaction, store, recipe, summary.step),
    );
    if (!adoption) return;
    const { velocityFps } = adoption.result;
    const velocityText =
      velocityFps == null ? ", with no velocity yet" : ` at ${units.formatQuantity("velocity", velocityFps)}`;
    offerUndo(`The recipe is now ${summary.chargeText}${velocityText}.`, adoption);
  };

  return (
    <View className="gap-1">
      <SelectInput
        label="Use in recipe"
        options={summaries.map(({ step, chargeText, shotString, roundCount }) => ({
          id: step.id,
          title: chargeText,
          metadata: [formatCount(roundCount, "shot")],
          quantity: shotString && describeString(store, shotString, units).quantity,
        }))}
        value={adoptedStepId}
        onChange={adoptCharge}
      />
      <HelpText>
        Your choice becomes the recipe's charge, and its average replaces the velocities in Ballistics.
      </HelpText>
    </View>
  );
};
