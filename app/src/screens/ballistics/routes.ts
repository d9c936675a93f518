import type { ScreenRegistry } from "../../hooks";
import { CompareZerosScreen } from "./compare-zeros/CompareZerosScreen";
import { DopeCardScreen } from "./dope-card/DopeCardScreen";
import { LoadProfileEditorScreen } from "./load-profile-editor/LoadProfileEditorScreen";
import { ReticleScreen } from "./reticle/ReticleScreen";
import { TrueVelocityScreen } from "./true-velocity/TrueVelocityScreen";

declare module "../../hooks/useAppNavigation" {
  interface RouteParams {
    LoadProfileEditor: { gunId: string; ammoId: string; focusedField?: "measuredVelocityFps" };
    CompareZeros: undefined;
    DopeCard: undefined;
    /** `rangesYd` are the rows of the dope card. */
    Reticle: { rangesYd: number[]; rowIndex: number };
    TrueVelocity: undefined;
  }
}

export const BALLISTICS_SCREENS = {
  LoadProfileEditor: () => LoadProfileEditorScreen,
  CompareZeros: () => CompareZerosScreen,
  DopeCard: () => DopeCardScreen,
  Reticle: () => ReticleScreen,
  TrueVelocity: () => TrueVelocityScreen,
} satisfies ScreenRegistry;
