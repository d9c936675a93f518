import type { ScreenRegistry } from "../../hooks";
import { ArchiveImportScreen } from "./archive-import/ArchiveImportScreen";
import { ExportScreen } from "./export-home/ExportScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    Export: undefined;
    ArchiveImport: undefined;
  }
}

export const EXPORT_SCREENS = {
  Export: () => ExportScreen,
  ArchiveImport: () => ArchiveImportScreen,
} satisfies ScreenRegistry;
