import type { ScreenRegistry } from "../../hooks";
import { StatisticsScreen } from "./shooting-statistics/StatisticsScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    Statistics: undefined;
  }
}

export const STATISTICS_SCREENS = { Statistics: () => StatisticsScreen } satisfies ScreenRegistry;
