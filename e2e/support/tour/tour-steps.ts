import { GEAR_STEPS, RELOADING_STEPS } from "./equipment-steps";
import { BALLISTICS_STEPS, RECORDING_STEPS, TRIP_STEPS } from "./range-steps";
import { BALLISTICS_STATE_STEPS, RELOADING_STATE_STEPS } from "./state-steps";
import { createTabStep, type TourStep } from "./tour-runner";

const SETTINGS_STEPS: TourStep[] = [
  { name: "Units", title: "Units", open: [/^Each unit/] },
  { name: "Currency picker", title: "Currency", open: [/^Currency/] },
  { name: "Devices", title: "Devices", open: ["Chronograph, camera and Kestrel", "Scan for chronographs"] },
  { name: "Export", title: "Export", open: [/^Export/] },
  { name: "ArchiveImport", title: /^Import/, open: ["Import archive"] },
  { name: "Privacy", title: "Privacy", open: ["Who can see your data"] },
  { name: "Sync", title: "Sync", open: ["Pending changes and notices"] },
  { name: "ChangePassword", title: "Password", open: ["Change password"] },
  { name: "DeleteAccount", title: "Delete account", open: ["Delete account"] },
  { name: "Connect", title: "Cloverleaf", open: ["Sign out"], close: [] },
  { name: "Connect error", open: [/^Signed-out accounts/, "Sign in"] },
  { name: "Guest home", title: "Trips", open: ["Try as guest"], close: [] },
  { name: "Sync guest", title: "Sync", open: ["Sync: guest"] },
  { name: "ArchiveImport guest", title: /^Import/, open: [{ tab: "Settings" }, "Import archive"], close: [] },
  { name: "Connect after guest", title: "Cloverleaf", open: ["Leave and sign in"], close: [] },
];

/** Every route, tab and main modal, on the logbook of `seedTourLogbook`. Each section starts on any home tab. */
export const TOUR_SECTIONS: Record<string, TourStep[]> = {
  trips: [createTabStep("Trips", TRIP_STEPS)],
  recording: [createTabStep("Trips", RECORDING_STEPS)],
  ballistics: [createTabStep("Ballistics", BALLISTICS_STEPS)],
  reloading: [createTabStep("Reloading", RELOADING_STEPS)],
  gear: [createTabStep("Gear", GEAR_STEPS)],
  settings: [createTabStep("Settings", SETTINGS_STEPS)],
  "errors and extremes": [
    createTabStep("Ballistics", BALLISTICS_STATE_STEPS),
    createTabStep("Reloading", RELOADING_STATE_STEPS),
  ],
};
