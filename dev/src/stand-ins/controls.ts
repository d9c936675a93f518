import type { HapticPattern } from "@cloverleaf/app/services/platform";
import type { BluetoothControls } from "../bluetooth";
import { SERVER_PORT } from "../ports";

/** State of the stand-ins, which a flow or the console reads and assigns through `window.cloverleafDev`. */
export interface DevelopmentControls {
  /** Read once, at start. */
  demoServerUrl: string | null;
  /** Null is a phone without a barometer. */
  pressureHpa: number | null;
  biometrics: "unavailable" | "accepting" | "rejecting";
  hapticPatterns: HapticPattern[];
  spokenTexts: string[];
  keepAwakeLockCount: number;
  bluetooth: BluetoothControls;
}

declare global {
  interface Window {
    cloverleafDev: DevelopmentControls;
  }
}

/** Publishes the controls. Values that an init script assigned to `window.cloverleafDev` override the defaults. */
export const installControls = (): DevelopmentControls => {
  const defaults = {
    demoServerUrl: `http://127.0.0.1:${SERVER_PORT}`,
    pressureHpa: 990,
    biometrics: "unavailable",
    hapticPatterns: [],
    spokenTexts: [],
    keepAwakeLockCount: 0,
  } satisfies Partial<DevelopmentControls>;
  window.cloverleafDev = Object.assign(defaults, window.cloverleafDev);
  return window.cloverleafDev;
};
