import { GEAR_STEPS, RELOADING_STEPS } from "./equipment-steps";
import { BALLISTICS_STEPS, RECORDING_STEPS, TRIP_STEPS } from "./range-steps";
import { BALLISTICS_STATE_STEPS, RELOADING_STATE_STEPS } from "./state-steps";
import { createSubTabSteps, type TourStep } from "./tour-runner";

const createTabStep = (tab: string, children: TourStep[]): TourStep => ({
  name: `Home ${tab}`,
  title: tab,
  open: [{ tab }],
  close: [],
  children,
});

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

/** The tabs of an empty logbook, and then the screens of its first gun and trip. */
export const EMPTY_TOUR: TourStep[] = [
  createTabStep("Trips", []),
  createTabStep("Ballistics", []),
  createTabStep("Reloading", createSubTabSteps("Reloading", ["Ladders", "Inventory"])),
  createTabStep("Gear", createSubTabSteps("Gear", ["Ammo", "Guns"])),
  {
    name: "GunDetail",
    title: "Gun",
    open: ["Add gun", { fields: { Name: "Rifle" } }, "Save gun", /^Rifle, 0 rounds/],
    children: [
      { name: "CompareLoads", title: "Compare loads", open: ["Compare loads"] },
      { name: "CleaningLog", title: "Cleaning", open: ["Cleaning"] },
    ],
  },
  {
    name: "TripDetail",
    title: "Trip",
    open: [{ tab: "Trips" }, "New Trip", "Save trip"],
    children: [{ name: "LiveString", title: "Live string", open: ["Start string"] }],
  },
  { name: "Statistics", title: "Statistics", open: ["Statistics"], close: ["Open trips"] },
];
