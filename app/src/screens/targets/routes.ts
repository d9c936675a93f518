import type { ScreenRegistry } from "../../hooks";
import { TargetAnalysisScreen } from "./target-analysis/TargetAnalysisScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    TargetAnalysis: { photoId: string };
  }
}

export const TARGET_SCREENS = { TargetAnalysis: () => TargetAnalysisScreen } satisfies ScreenRegistry;
