import { createSubTabSteps, type TourStep } from "./tour-runner";

const LIVE_STRING_STEPS: TourStep[] = [
  { name: "StringEditor", title: "Edit string", open: ["Edit string", "More"] },
  {
    name: "LiveString expanded shot",
    open: ["Shot without reading", /^Shot 4/],
    children: [{ name: "Velocity editor", title: "Shot 4", open: ["Edit velocity"] }],
  },
  {
    name: "LiveString target",
    open: [{ tab: /^Target/ }],
    children: [
      {
        name: "CameraSetup",
        title: "Camera setup",
        open: ["Use camera"],
        children: [
          { name: "CameraAddress", title: "Camera", open: ["Add camera"] },
          {
            name: "CameraSetup marks",
            open: ["Add camera", { fields: { "Camera address": "replay.localhost" } }, "Save camera", { tab: "Scale" }],
          },
        ],
      },
    ],
  },
];

const OPEN_TRIP_STEPS: TourStep[] = [
  { name: "LiveString", title: "Live string", open: [/^String 1/], children: LIVE_STRING_STEPS },
  { name: "NextString", title: "Next string", open: [/^Next string/] },
  { name: "StringEditor rounds", title: "Log rounds", open: ["Log rounds"] },
  { name: "Photo capture", title: "Add photo", open: ["Add photo"] },
  { name: "ChronographImport", title: /^Import/, open: ["Import"] },
  {
    name: "ChronographImport preview",
    open: ["Import", "Paste velocities", { fields: { Velocities: "2701 2712 2695" } }, "Preview"],
    close: [{ radio: ["Measured in", "fps"] }, "Import 1 string"],
  },
];

export const TRIP_STEPS: TourStep[] = [
  {
    name: "TripEditor",
    title: "New trip",
    open: ["New Trip", "Enter by hand", /^Wind from/],
    children: [{ name: "Gun picker", title: "Choose gun", open: [/^Gun: /] }],
  },
  {
    name: "TripDetail closed",
    title: "Trip",
    open: [/^26 Sep 2026/],
    children: [
      { name: "LiveString ended", title: "String", open: [/^Sight-in/, /^Shot 5/] },
      {
        name: "TargetAnalysis",
        title: "Target",
        open: [/^Target 1/],
        children: createSubTabSteps("TargetAnalysis", ["Scale", "Holes", "Groups"]),
      },
      { name: "Delete dialog", open: ["Delete trip"], close: ["Cancel"] },
    ],
  },
  {
    name: "Statistics",
    title: "Statistics",
    open: ["Statistics"],
    children: createSubTabSteps("Statistics", ["By gun", "By ammo"]),
  },
  { name: "Trip filters", open: [/^Filters/], close: [/^Filters/] },
];

export const RECORDING_STEPS: TourStep[] = [
  {
    name: "UnassignedShots",
    title: "Tray",
    open: [/in the tray$/],
    children: [{ name: "String picker", title: "Assign to", open: [/^Assign/] }],
  },
  { name: "TripDetail", title: "Trip", open: [/^3 Oct 2026/], children: OPEN_TRIP_STEPS },
];

export const BALLISTICS_STEPS: TourStep[] = [
  {
    name: "Quick hold",
    open: [{ fields: { Distance: "1000" } }, /^Load profile/, /^Conditions/],
    children: [{ name: "LoadProfileEditor", title: "Load profile", open: ["Edit velocity and zero"] }],
  },
  {
    name: "CompareZeros",
    title: "Compare zeros",
    open: ["Compare zeros", { fields: { "Zero 3": "50", "Zero 4": "300", "Target diameter": "6" } }],
  },
  { name: "TrueVelocity", title: "True velocity", open: ["True velocity", { fields: { "Observed drop": "45" } }] },
  {
    name: "DopeCard",
    title: "Dope card",
    open: ["Dope card"],
    children: [
      { name: "Reticle", title: "Reticle", open: [/^Range 300/] },
      { name: "DopeCard options", open: [/^Card options/] },
    ],
  },
];
