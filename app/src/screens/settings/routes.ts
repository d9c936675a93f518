import type { ScreenRegistry } from "../../hooks";
import { ChangePasswordScreen } from "./change-password/ChangePasswordScreen";
import { DeleteAccountScreen } from "./delete-account/DeleteAccountScreen";
import { PrivacyScreen } from "./privacy/PrivacyScreen";
import { SyncScreen } from "./sync/SyncScreen";
import { UnitsScreen } from "./units/UnitsScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    ChangePassword: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
    Units: undefined;
  }
}

export const SETTINGS_SCREENS = {
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Privacy: () => PrivacyScreen,
  Sync: () => SyncScreen,
  Units: () => UnitsScreen,
} satisfies ScreenRegistry;
