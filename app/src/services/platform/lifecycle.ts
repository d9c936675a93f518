import type { Unsubscribe } from "../observable";

export type NetworkMonitor = {
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
};

/** `inactive` is the iOS app switcher or a system prompt over the app. */
export type LifecycleState = "active" | "inactive" | "background";

export type AppLifecycle = {
  onStateChange(listener: (state: LifecycleState) => void): Unsubscribe;
};
