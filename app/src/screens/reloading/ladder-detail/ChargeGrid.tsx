import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, HelpText, Section, useMeasuredWidth } from "../../../components";
import { useGlyphWidth } from "../../../theme";
import type { StepSummary } from "../reloading-text";
import { useLadderStepOpener } from "../useLadderStepOpener";

const CELL_INSET_PX = 20;
const SCREEN_PADDING_PX = 24;

type Props = { summaries: readonly StepSummary[] };

export const ChargeGrid = ({ summaries }: Props): ReactNode => {
  const openStep = useLadderStepOpener();
  const [widthPx, measureWidth] = useMeasuredWidth(SCREEN_PADDING_PX);
  const minCellWidthPx = useGlyphWidth("body") * (summaries.at(-1)?.chargeText.length ?? 0) + CELL_INSET_PX;
  const columnCount = Math.max(Math.min(Math.floor(widthPx / minCellWidthPx), summaries.length), 1);

  return (
    <Section title="Charges" isCompact>
      <View className="-m-1 flex-row flex-wrap pb-1" onLayout={measureWidth}>
        {summaries.map(({ step, chargeText, shotString, roundCount }) => {
          const isRecording = shotString?.state === "recording";
          const status = shotString ? formatCount(roundCount, "shot") : "Start";
          return (
            <View key={step.id} className="p-1" style={{ width: Math.floor(widthPx / columnCount) }}>
              <Pressable
                role="button"
                aria-label={`${chargeText}, ${status}${isRecording ? ", recording" : ""}`}
                onPress={() => openStep(step)}
                className={`min-h-14 grow items-center justify-center border-2 border-foreground py-1 active:opacity-60 ${isRecording ? "bg-foreground" : shotString ? "bg-surface" : ""}`}
              >
                <AppText tone={isRecording ? "inverse" : "primary"}>{chargeText}</AppText>
                <AppText size="help" className="text-center" tone={isRecording ? "inverse" : "primary"}>
                  {status}
                </AppText>
              </Pressable>
            </View>
          );
        })}
      </View>
      {summaries.some(({ shotString }) => !shotString) && (
        <HelpText>Tap a charge to start its string in today's trip.</HelpText>
      )}
    </Section>
  );
};
