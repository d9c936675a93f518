import type { ScreenRegistry } from "../hooks";
import { BALLISTICS_SCREENS } from "../screens/ballistics/routes";
import { CHRONOGRAPH_IMPORT_SCREENS } from "../screens/chronograph-import/routes";
import { EXPORT_SCREENS } from "../screens/export/routes";
import { GEAR_SCREENS } from "../screens/gear/routes";
import { LOAD_COMPARISON_SCREENS } from "../screens/load-comparison/routes";
import { RELOADING_SCREENS } from "../screens/reloading/routes";
import { RECORDING_SCREENS } from "../screens/recording/routes";
import { SETTINGS_SCREENS } from "../screens/settings/routes";
import { STATISTICS_SCREENS } from "../screens/statistics/routes";
import { TARGET_SCREENS } from "../screens/targets/routes";
import { TRIP_SCREENS } from "../screens/trips/routes";
import { UPKEEP_SCREENS } from "../screens/upkeep/routes";
import { HomeTabs } from "./HomeTabs";

/** The first entry is the initial route. */
export const STACK_SCREENS: Required<ScreenRegistry> = {
  Home: () => HomeTabs,
  ...BALLISTICS_SCREENS,
  ...CHRONOGRAPH_IMPORT_SCREENS,
  ...EXPORT_SCREENS,
  ...GEAR_SCREENS,
  ...LOAD_COMPARISON_SCREENS,
  ...RELOADING_SCREENS,
  ...RECORDING_SCREENS,
  ...SETTINGS_SCREENS,
  ...STATISTICS_SCREENS,
  ...TARGET_SCREENS,
  ...TRIP_SCREENS,
  ...UPKEEP_SCREENS,
};
