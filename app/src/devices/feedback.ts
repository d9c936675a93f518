import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { speak, stop } from "expo-speech";
import type { HapticPattern, Haptics, KeepAwake, Speech } from "../services/platform";

/** These calls reject while Android has no activity, and the recording of a shot must not depend on them. */
const ignoreRejection = (promise: Promise<unknown>): void => void promise.catch(() => {});

const HAPTIC_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = { playPattern: (pattern) => ignoreRejection(HAPTIC_EFFECTS[pattern]()) };

// With its own audio session, iOS lowers other audio during speech instead of stopping it.
const SPEECH_OPTIONS = { language: "en", useApplicationAudioSession: false };

export const speech: Speech = { speakText: (text) => ignoreRejection(stop().then(() => speak(text, SPEECH_OPTIONS))) };

let nextLockId = 0;

export const keepAwake: KeepAwake = {
  acquireLock: () => {
    const tag = `lock-${nextLockId++}`;
    const activation = activateKeepAwakeAsync(tag);
    ignoreRejection(activation);
    return () => ignoreRejection(activation.then(() => deactivateKeepAwake(tag)));
  },
};
