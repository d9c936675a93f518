import type { ScreenRegistry } from "../../hooks";
import { CameraAddressScreen } from "./camera-address/CameraAddressScreen";
import { CameraSetupScreen } from "./camera-setup/CameraSetupScreen";
import { DevicesScreen } from "./devices/DevicesScreen";
import { UnassignedShotsScreen } from "./unassigned-shots/UnassignedShotsScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    CameraAddress: undefined;
    CameraSetup: { stringId: string };
    Devices: undefined;
    UnassignedShots: undefined;
  }
}

export const RECORDING_SCREENS = {
  CameraAddress: () => CameraAddressScreen,
  CameraSetup: () => CameraSetupScreen,
  Devices: () => DevicesScreen,
  UnassignedShots: () => UnassignedShotsScreen,
} satisfies ScreenRegistry;
