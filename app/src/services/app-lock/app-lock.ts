import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Observable } from "../observable";
import type { KeyValueStorage, PlatformServices } from "../platform";
import { defineStoredValue, openStoredValue } from "../stored-value";

export const LOCK_PREFERENCE = defineStoredValue("lock", z.boolean(), true);
export const LOCK_DELAY_MS = 60_000;

export type AppLock = {
  /** `covered` hides the content from the app switcher and needs no authentication. */
  state: Observable<"open" | "covered" | "locked">;
  isAvailable: boolean;
  /** Shows the system prompt. Never rejects. */
  unlockApp(): Promise<void>;
};

type Options = Pick<PlatformServices, "biometrics" | "lifecycle"> & {
  deviceStorage: KeyValueStorage;
  isMemberSignedIn(): boolean;
};

/** Locks a member's logbook at launch and after `LOCK_DELAY_MS` in the background. */
export const createAppLock = async ({
  biometrics,
  lifecycle,
  deviceStorage,
  isMemberSignedIn,
}: Options): Promise<AppLock> => {
  const isAvailable = await biometrics.isAvailable();
  const preference = openStoredValue(deviceStorage, LOCK_PREFERENCE);
  const isEnabled = (): boolean => isAvailable && preference.getState() && isMemberSignedIn();
  const state = createStore<ReturnType<AppLock["state"]["getState"]>>(() => (isEnabled() ? "locked" : "open"));
  let backgroundedAt: number | null = null;
  let isAuthenticating = false;

  const unlockApp = async (): Promise<void> => {
    if (isAuthenticating) return;
    isAuthenticating = true;
    const isAuthenticated = await biometrics.authenticateUser("Unlock Cloverleaf").catch(() => false);
    // Removing the phone's passcode needs that passcode, and would otherwise lock the logbook for good.
    if (isAuthenticated || !(await biometrics.isAvailable().catch(() => true))) state.setState("open");
    isAuthenticating = false;
  };

  lifecycle.onStateChange((lifecycleState) => {
    // The system prompt itself takes the app out of the foreground.
    if (state.getState() === "locked") return;
    if (lifecycleState !== "active") {
      if (lifecycleState === "background") backgroundedAt ??= Date.now();
      if (isEnabled()) state.setState("covered");
      return;
    }
    const elapsedMs = Date.now() - (backgroundedAt ?? Date.now());
    const isExpired = backgroundedAt !== null && (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) && isEnabled();
    backgroundedAt = null;
    state.setState(isExpired ? "locked" : "open");
    if (isExpired) void unlockApp();
  });

  if (state.getState() === "locked") void unlockApp();
  return { state, isAvailable, unlockApp };
};
