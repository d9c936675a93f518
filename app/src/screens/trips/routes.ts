import type { ScreenRegistry } from "../../hooks";
import { LiveStringScreen } from "./live-string/LiveStringScreen";
import { NextStringScreen } from "./string-editor/NextStringScreen";
import { StringEditorScreen } from "./string-editor/StringEditorScreen";
import { TripDetailScreen } from "./trip-detail/TripDetailScreen";
import { TripEditorScreen } from "./trip-editor/TripEditorScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    TripEditor: { tripId?: string };
    TripDetail: { tripId: string };
    NextString: { tripId: string };
    LiveString: { stringId: string };
    /** Without `stringId`, logs a plain round count as an ended string. */
    StringEditor: { tripId: string; stringId?: string };
  }
}

export const TRIP_SCREENS = {
  TripEditor: () => TripEditorScreen,
  TripDetail: () => TripDetailScreen,
  NextString: () => NextStringScreen,
  LiveString: () => LiveStringScreen,
  StringEditor: () => StringEditorScreen,
} satisfies ScreenRegistry;
