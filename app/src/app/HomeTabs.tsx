import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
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

const Tabs = createBottomTabNavigator<TabParamList>();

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
      <Tabs.Screen name="Trips" getComponent={() => TripListScreen} />
      <Tabs.Screen name="Ballistics" getComponent={() => BallisticsScreen} />
      <Tabs.Screen name="Reloading" getComponent={() => ReloadingScreen} />
      <Tabs.Screen name="Gear" getComponent={() => GearScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
};
