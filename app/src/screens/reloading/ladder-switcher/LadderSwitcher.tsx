import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, Button, IconButton } from "../../../components";
import { useAccountValue, useAppNavigation, useLogbookQuery, useRow, useUnits } from "../../../hooks";
import { ACTIVE_STRING_ID, findStringStep } from "../../../services/trips";
import { listStepSummaries, type StepSummary } from "../reloading-text";
import { useLadderStepOpener } from "../useLadderStepOpener";

type Props = { stringId: string };

/** One row that steps through a ladder's charges and wraps around, for round-robin firing. Empty outside a ladder. */
export const LadderSwitcher = ({ stringId }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const units = useUnits();
  const openStep = useLadderStepOpener();
  const [activeStringId, setActiveStringId] = useAccountValue(ACTIVE_STRING_ID);
  const currentString = useRow("shotStrings", stringId);
  const trip = useRow("trips", currentString?.tripId);
  const summaries = useLogbookQuery(
    (logbook) => {
      const step = findStringStep(logbook, stringId);
      return step && listStepSummaries(logbook, step.ladderTestId, units);
    },
    [stringId, units],
  );
  if (!summaries) return null;

  const index = summaries.findIndex(({ step }) => step.stringId === stringId);
  const getSummary = (offset: number): StepSummary => summaries.at((index + offset) % summaries.length)!;
  const [previous, current, next] = [getSummary(-1), getSummary(0), getSummary(1)];
  const position = `${index + 1} of ${summaries.length}`;

  const switchCharge = ({ step, shotString }: StepSummary): void => {
    // A reading fired at an ended string must not join the charge that was just left.
    if (shotString?.state === "ended" && activeStringId === stringId) setActiveStringId(shotString.id);
    // A ladder that is continued on another day belongs in that day's trip, unless its old trip is being logged today.
    const isTripInUse = currentString && isToday(currentString.updatedAt) && !trip?.isClosed;
    openStep(step, isTripInUse ? trip?.id : undefined);
  };

  return (
    <View role="group" aria-label="Ladder charges" className="flex-row gap-2">
      <IconButton
        hasBorder
        icon="chevronLeft"
        label={`Previous charge: ${previous.chargeText}`}
        onPress={() => switchCharge(previous)}
      />
      <Pressable
        role="button"
        aria-label={`Open ladder: ${current.chargeText}, ${position}`}
        onPress={() => navigation.popTo("LadderDetail", { ladderTestId: current.step.ladderTestId })}
        className="min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 bg-surface active:opacity-60"
      >
        <AppText size="input">{current.chargeText}</AppText>
        <AppText size="help">{`${index + 1}/${summaries.length}`}</AppText>
      </Pressable>
      <Button
        label={next.shotString ? "Next ›" : "Start next"}
        accessibleName={`Next charge: ${next.chargeText}`}
        onPress={() => switchCharge(next)}
      />
    </View>
  );
};
