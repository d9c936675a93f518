import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, type ComponentType, type ReactNode } from "react";
import { useStore } from "zustand";
import { closeDialog, dismissToast, useRuntime } from "../hooks";
import { ConnectScreen } from "../screens/connect/ConnectScreen";
import { useTheme } from "../theme";
import { STACK_SCREENS } from "./routes";
import { SessionProvider } from "./SessionProvider";

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  // `Screen` draws the header, so that stack screens, tabs and modals share it.
  headerShown: false,
  // From iOS 26 a rightward drag anywhere goes back by default, which competes with dragging on a target or a chart.
  fullScreenGestureEnabled: false,
};

export const RootNavigator = (): ReactNode => {
  const { services, sessionManager } = useRuntime();
  const { isDark, colors } = useTheme();
  const session = useStore(sessionManager.state, (state) => (state.status === "signed-in" ? state.session : null));
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      dark: isDark,
      colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
    }),
    [isDark, colors],
  );

  // An Undo or a confirmation must not outlive the account that it acts on.
  useEffect(() => {
    if (!session) return;
    return () => {
      dismissToast();
      closeDialog(false);
    };
  }, [session]);

  return (
    <NavigationContainer
      key={session?.account.user.id}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={services.hideSplashScreen}
    >
      {session ? (
        <SessionProvider session={session}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(STACK_SCREENS).map(([name, getScreen]) => (
              <Stack.Screen key={name} name={name} getComponent={getScreen as () => ComponentType} />
            ))}
          </Stack.Navigator>
        </SessionProvider>
      ) : (
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Connect" component={ConnectScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
};
