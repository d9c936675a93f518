import type { PlatformServices } from "@cloverleaf/app/services/platform";
import type { DevelopmentControls } from "./controls";

type Hardware = Pick<PlatformServices, "barometer" | "biometrics" | "haptics" | "speech" | "keepAwake">;

export const createFakeHardware = (controls: DevelopmentControls): Hardware => ({
  barometer: { readPressureHpa: async () => controls.pressureHpa },
  biometrics: {
    isAvailable: async () => controls.biometrics !== "unavailable",
    authenticateUser: async () => controls.biometrics === "accepting",
  },
  haptics: { playPattern: (pattern) => void controls.hapticPatterns.push(pattern) },
  speech: { speakText: (text) => void controls.spokenTexts.push(text) },
  keepAwake: {
    acquireLock: () => {
      controls.keepAwakeLockCount++;
      return () => void controls.keepAwakeLockCount--;
    },
  },
});
