import "../../global.css";
import { VT323_400Regular } from "@expo-google-fonts/vt323";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState, type ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary, WindowRoot } from "../components";
import { RuntimeContext, type Runtime } from "../hooks";
import { createAppLock } from "../services/app-lock";
import type { PlatformServices } from "../services/platform";
import { createSessionManager } from "../services/session";
import { FONT_FAMILY } from "../theme";
import { PreferencesProvider } from "./PreferencesProvider";
import { RootNavigator } from "./RootNavigator";

const DEVICE_STORAGE_ID = "preferences";

type Props = { services: PlatformServices };

const createRuntime = async (services: PlatformServices): Promise<Runtime> => {
  const [sessionManager, deviceStorage] = await Promise.all([
    createSessionManager(services),
    services.keyValueDatabase.openStorage(DEVICE_STORAGE_ID),
    loadFonts({ [FONT_FAMILY]: VT323_400Regular }),
  ]);
  const isMemberSignedIn = (): boolean => {
    const state = sessionManager.state.getState();
    return state.status === "signed-in" && !state.session.account.user.isGuest;
  };
  const appLock = await createAppLock({ ...services, deviceStorage, isMemberSignedIn });
  return { services, sessionManager, deviceStorage, appLock };
};

const runtimes = new WeakMap<PlatformServices, Promise<Runtime>>();

/**
 * Android mounts the root again in the same JavaScript runtime when it recreates the activity, as after a change of text
 * size. A second `Runtime` would write to the storage that the first one's sync engine still uses.
 */
const getRuntime = (services: PlatformServices): Promise<Runtime> => {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  runtime.catch(() => runtimes.delete(services));
  return runtime;
};

/** Renders nothing, under the splash screen, until the stored session is open. */
const RuntimeLoader = ({ services }: Props): ReactNode => {
  const [outcome, setOutcome] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);
  useEffect(() => {
    getRuntime(services).then(
      (runtime) => setOutcome({ runtime }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services]);

  if (!outcome) return null;
  if ("error" in outcome) throw outcome.error;
  return (
    <RuntimeContext value={outcome.runtime}>
      <PreferencesProvider>
        <ErrorBoundary onError={services.hideSplashScreen}>
          <WindowRoot>
            <RootNavigator />
          </WindowRoot>
        </ErrorBoundary>
      </PreferencesProvider>
    </RuntimeContext>
  );
};

export const App = ({ services }: Props): ReactNode => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <KeyboardProvider>
      <ErrorBoundary onError={services.hideSplashScreen}>
        <RuntimeLoader services={services} />
      </ErrorBoundary>
    </KeyboardProvider>
  </SafeAreaProvider>
);
