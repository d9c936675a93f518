import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";
import { TabStrip } from "../components";
import type { TabParamList } from "../hooks";
import { BallisticsScreen } from "../screens/ballistics/ballistics-home/BallisticsScreen";
import { GearScreen } from "../screens/gear/gear-home/GearScreen";
import { ReloadingScreen } from "../screens/reloading/reloading-home/ReloadingScreen";
import { useRecipeAmmoRepair } from "../screens/reloading/useRecipeAmmoRepair";
import { SettingsScreen } from "../screens/settings/settings-home/SettingsScreen";
import { useSyncAlerts } from "../screens/settings/sync/useSyncAlerts";
import { TripListScreen } from "../screens/trips/trip-list/TripListScreen";

const Tabs = createBottomTabNavigator();

export const TAB_SCREENS: Record<keyof TabParamList, () => ComponentType> = {
  Trips: () => TripListScreen,
  Ballistics: () => BallisticsScreen,
  Reloading: () => ReloadingScreen,
  Gear: () => GearScreen,
  Settings: () => SettingsScreen,
};

const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <TabStrip
        isBottomBar
        labels={state.routeNames}
        activeLabel={state.routeNames[state.index] ?? ""}
        onSelect={(name) => navigation.navigate(name)}
      />
    </View>
  );
};

export const HomeTabs = (): ReactNode => {
  useSyncAlerts();
  useRecipeAmmoRepair();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_SCREENS).map(([name, getScreen]) => (
        <Tabs.Screen key={name} name={name} getComponent={getScreen} />
      ))}
    </Tabs.Navigator>
  );
};
