import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import type { Biometrics } from "../services/platform";

export const biometrics: Biometrics = {
  // The passcode counts too: iOS reports only that level after failed attempts, which must not disable the lock.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
