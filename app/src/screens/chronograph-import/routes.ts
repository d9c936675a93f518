import type { ScreenRegistry } from "../../hooks";
import { ChronographImportScreen } from "./ChronographImportScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    ChronographImport: { tripId: string };
  }
}

export const CHRONOGRAPH_IMPORT_SCREENS = {
  ChronographImport: () => ChronographImportScreen,
} satisfies ScreenRegistry;
