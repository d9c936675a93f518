import type { ScreenRegistry } from "../../hooks";
import { BarrelLogScreen } from "./barrel-log/BarrelLogScreen";
import { CleaningLogScreen } from "./cleaning-log/CleaningLogScreen";
import { BarrelEditorScreen } from "./event-editor/BarrelEditorScreen";
import { CleaningEditorScreen } from "./event-editor/CleaningEditorScreen";
import { GunPhotoScreen } from "./gun-photos/GunPhotoScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    CleaningLog: { gunId: string };
    CleaningEditor: { gunId: string; rowId?: string };
    BarrelLog: { gunId: string };
    BarrelEditor: { gunId: string; rowId?: string };
    GunPhoto: { photoId: string };
  }
}

export const UPKEEP_SCREENS = {
  CleaningLog: () => CleaningLogScreen,
  CleaningEditor: () => CleaningEditorScreen,
  BarrelLog: () => BarrelLogScreen,
  BarrelEditor: () => BarrelEditorScreen,
  GunPhoto: () => GunPhotoScreen,
} satisfies ScreenRegistry;
