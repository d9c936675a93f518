import type { ScreenRegistry } from "../../hooks";
import { CompareLoadsScreen } from "./compare-loads/CompareLoadsScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    CompareLoads: { gunId: string };
  }
}

export const LOAD_COMPARISON_SCREENS = { CompareLoads: () => CompareLoadsScreen } satisfies ScreenRegistry;
