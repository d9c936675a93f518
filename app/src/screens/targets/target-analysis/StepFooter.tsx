import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Button, DangerZone, Deferred, ErrorText, IconButton } from "../../../components";
import { GroupsPanel } from "./GroupsPanel";
import { HolesPanel } from "./HolesPanel";
import { ResultPanel } from "./ResultPanel";
import { ScalePanel } from "./ScalePanel";
import type { AnalysisEditor } from "./useAnalysisEditor";
import { ANALYSIS_STEPS } from "./useDraftHistory";

const PANELS = { Scale: ScalePanel, Holes: HolesPanel, Groups: GroupsPanel, Result: ResultPanel };

/** Fractions of the window. The height is fixed, so that the photo never moves under the finger. */
const EDIT_PANEL_FRACTION = 0.28;
const RESULT_PANEL_FRACTION = 0.42;

type Props = { editor: AnalysisEditor };

/** The controls of the current step. They are in the screen's footer, which stays above the keyboard. */
export const StepFooter = ({ editor }: Props): ReactNode => {
  const { step, photo, scaleError } = editor;
  const Panel = PANELS[step];
  const nextStep = ANALYSIS_STEPS[ANALYSIS_STEPS.indexOf(step) + 1];
  const height = Math.round(useWindowDimensions().height * (nextStep ? EDIT_PANEL_FRACTION : RESULT_PANEL_FRACTION));
  return (
    <>
      <View className="gap-2" style={{ height }}>
        <ScrollView key={step} style={{ flex: 1 }} keyboardShouldPersistTaps="handled" persistentScrollbar>
          <View className="gap-2">
            <Panel editor={editor} />
            {(step === "Scale" || step === "Result") && (
              <Deferred>
                <View className="pt-5">
                  <DangerZone
                    noun="photo"
                    recordName="this photo"
                    consequence="Its holes and groups are deleted too."
                    deleteRecord={(transaction) => transaction.deleteRow("targetPhotos", photo)}
                    onDeleted={editor.closeEditor}
                  />
                </View>
              </Deferred>
            )}
          </View>
        </ScrollView>
        {scaleError !== null && <ErrorText aria-live="assertive">{scaleError}</ErrorText>}
      </View>
      <View className="-mx-4 -mt-2 flex-row gap-2 border-t-2 border-outline px-4 pt-2">
        <IconButton hasBorder icon="undo" label="Undo edit" isDisabled={!editor.canUndo} onPress={editor.undoEdit} />
        <Button
          variant="primary"
          className="flex-1"
          label={nextStep ? `Next: ${nextStep}` : "Save analysis"}
          onPress={nextStep ? () => editor.openStep(nextStep) : editor.saveAnalysis}
        />
      </View>
    </>
  );
};
