import { useEffect } from "react";
import { showAlert, showToast, SPEECH_PREFERENCE, useDeviceValue, useServices, useUnits } from "../hooks";
import type { Recorder } from "../services/recording";

const STORAGE_ADVICE = "If the phone's storage is full, free some space.";

/** Announces the events of `recorder` on whichever screen is open. */
export const useRecorderFeedback = (recorder: Recorder): void => {
  const { haptics, speech } = useServices();
  const units = useUnits();
  const [isSpeechEnabled] = useDeviceValue(SPEECH_PREFERENCE);

  useEffect(() => {
    const showFailure = (title: string, advice: string, error: unknown): void => {
      haptics.playPattern("warning");
      showAlert(title, `${advice}\n\n${String(error)}`);
    };
    const describeShot = (velocityFps: number | null): string =>
      velocityFps === null ? "A shot without a reading" : units.formatQuantity("velocity", velocityFps);

    return recorder.onEvent((event) => {
      switch (event.kind) {
        case "reading": {
          const { velocityFps, isAssigned, isRecovered } = event;
          haptics.playPattern("tick");
          if (isSpeechEnabled && !isRecovered)
            speech.speakText(velocityFps === null ? "No reading" : units.formatValue("velocity", velocityFps));
          if (!isAssigned) showToast(`${describeShot(velocityFps)} went to the tray, in Trips.`);
          return;
        }
        case "hit":
          return haptics.playPattern("tick");
        case "reading-failed":
          return showFailure(
            "Shot not saved",
            `${describeShot(event.velocityFps)} is not in your logbook. ${STORAGE_ADVICE}`,
            event.error,
          );
        case "hit-failed":
          return showFailure("Hit not saved", `${STORAGE_ADVICE} Then mark the hit by hand.`, event.error);
        case "camera-failed":
          return showFailure(
            "Camera problem",
            `The camera's picture or settings could not be stored or read. ${STORAGE_ADVICE}`,
            event.error,
          );
      }
    });
  }, [haptics, isSpeechEnabled, recorder, speech, units]);
};
