import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import type { AppLifecycle, NetworkMonitor } from "../services/platform";

export const network: NetworkMonitor = {
  onConnectionChange: (listener) => {
    // `isInternetReachable` would hide a club's server on a Wi-Fi network without internet access.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === true));
    return () => subscription.remove();
  },
};

export const lifecycle: AppLifecycle = {
  onStateChange: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive"),
    );
    return () => subscription.remove();
  },
};
