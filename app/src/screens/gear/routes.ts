import type { ScreenRegistry } from "../../hooks";
import { AmmoDetailScreen } from "./ammo-detail/AmmoDetailScreen";
import { GearEditorScreen, type GearTable } from "./gear-editor/GearEditorScreen";
import { GunDetailScreen } from "./gun-detail/GunDetailScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    /** `focusedField` names a number field that opens with the cursor in it. */
    GearEditor: { table: GearTable; rowId?: string; focusedField?: string };
    GunDetail: { gunId: string };
    AmmoDetail: { ammoId: string };
  }
}

export const GEAR_SCREENS = {
  GearEditor: () => GearEditorScreen,
  GunDetail: () => GunDetailScreen,
  AmmoDetail: () => AmmoDetailScreen,
} satisfies ScreenRegistry;
