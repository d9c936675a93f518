import { bulletDiameterInSchema, type ImagePoint } from "@cloverleaf/core/schema";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, Button, ButtonRow, FieldRow, NumberInput, Screen, TabStrip } from "../../../components";
import { useAccountValue, useAppNavigation, useDiscardGuard, useRecorder, useSession } from "../../../hooks";
import type { CameraFrame } from "../../../services/camera";
import { MediaError } from "../../../services/media";
import { WATCHED_SHEET, type ShotString } from "../../../services/recording";
import { scaleLengthInSchema } from "../../../services/targets";
import { createSetupDraft, SETUP_STEPS, validateSetup, type SetupDraft, type SetupStep } from "./setup-draft";
import { SetupCanvas } from "./SetupCanvas";

const INSTRUCTIONS: Record<SetupStep, string> = {
  Scale: "Drag the marks onto two points a known distance apart.",
  Aim: "Tap the point you aim at.",
  Region: "Drag the corners around the area to watch.",
};

type Props = { shotString: ShotString; latestFrame: CameraFrame; linkProblem: string | null };

export const SheetSetupForm = ({ shotString, latestFrame, linkProblem }: Props): ReactNode => {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const { cameraWatcher } = useRecorder();
  const [previousSheet] = useAccountValue(WATCHED_SHEET);
  const [initialDraft] = useState(() => createSetupDraft(store, shotString, previousSheet));
  const [draft, setDraft] = useState(initialDraft);
  const [step, setStep] = useState<SetupStep>(draft.isInherited ? "Aim" : "Scale");
  // The first mark freezes the picture, so that every mark lies on the reference frame.
  const [frozenFrame, setFrozenFrame] = useState<CameraFrame | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const allowLeaving = useDiscardGuard(draft !== initialDraft);
  const frame = frozenFrame ?? latestFrame;
  const nextStep = draft.isInherited ? undefined : SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1];
  const warningMessage = errorMessage ?? linkProblem;

  const editDraft = (fields: Partial<SetupDraft>): void => {
    setDraft((previous) => ({ ...previous, ...fields }));
    setErrorMessage(null);
  };
  const moveMark = (markId: string, point: ImagePoint): void => {
    setFrozenFrame(frame);
    editDraft({ [markId]: point });
  };

  const submitStep = async (): Promise<void> => {
    const result = validateSetup(draft, frame);
    if (nextStep && ("setup" in result || result.step !== step)) return setStep(nextStep);
    if (!("setup" in result)) {
      setStep(result.step);
      return setErrorMessage(result.message);
    }
    setIsSaving(true);
    try {
      await cameraWatcher.startWatching(shotString, frame, result.setup);
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setErrorMessage(
        error instanceof MediaError ? error.message : "Could not save. Free some space on the phone and try again.",
      );
      setIsSaving(false);
    }
  };

  const footer = (
    <>
      {warningMessage !== null && <Banner isWarning message={warningMessage} />}
      {step === "Scale" && (
        <FieldRow>
          <NumberInput
            label="Mark distance"
            unit="length"
            schema={scaleLengthInSchema}
            value={draft.lengthIn}
            onChange={(lengthIn) => editDraft({ lengthIn })}
          />
          <NumberInput
            label="Bullet diameter"
            unit="fineLength"
            schema={bulletDiameterInSchema}
            value={draft.bulletDiameterIn}
            onChange={(bulletDiameterIn) => editDraft({ bulletDiameterIn })}
          />
        </FieldRow>
      )}
      <ButtonRow>
        {frozenFrame && <Button label="New picture" onPress={() => setFrozenFrame(null)} />}
        <Button
          variant="primary"
          label={nextStep ? "Next" : "Start watching"}
          isDisabled={isSaving}
          onPress={submitStep}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Camera setup" hasSyncBadge={false} isScrollable={false} footer={footer}>
      <TabStrip labels={SETUP_STEPS} activeLabel={step} onSelect={setStep} />
      <AppText aria-live="polite" className="px-2 py-1 text-center">
        {INSTRUCTIONS[step]}
      </AppText>
      {/* The margin keeps the region's corners clear of the system's edge gestures. */}
      <View className="flex-1 px-4">
        <SetupCanvas frame={frame} step={step} draft={draft} onMoveMark={moveMark} />
      </View>
    </Screen>
  );
};
