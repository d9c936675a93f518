import type { ScreenRegistry } from "../../hooks";
import { SyncScreen } from "./sync/SyncScreen";
import { UnitsScreen } from "./units/UnitsScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    Units: undefined;
  }
}

export const SETTINGS_SCREENS = {
  Sync: () => SyncScreen,
  Units: () => UnitsScreen,
} satisfies ScreenRegistry;
