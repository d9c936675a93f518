import type { ScreenRegistry } from "../hooks";
import { BALLISTICS_SCREENS } from "../screens/ballistics/routes";
import { GEAR_SCREENS } from "../screens/gear/routes";
import { RELOADING_SCREENS } from "../screens/reloading/routes";
import { RECORDING_SCREENS } from "../screens/recording/routes";
import { SETTINGS_SCREENS } from "../screens/settings/routes";
import { TARGET_SCREENS } from "../screens/targets/routes";
import { TRIP_SCREENS } from "../screens/trips/routes";
import { HomeTabs } from "./HomeTabs";

/** The first entry is the initial route. */
export const STACK_SCREENS: Required<ScreenRegistry> = {
  Home: () => HomeTabs,
  ...BALLISTICS_SCREENS,
  ...GEAR_SCREENS,
  ...RELOADING_SCREENS,
  ...RECORDING_SCREENS,
  ...SETTINGS_SCREENS,
  ...TARGET_SCREENS,
  ...TRIP_SCREENS,
};
