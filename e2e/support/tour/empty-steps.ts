import { createSubTabSteps, createTabStep, type TourStep } from "./tour-runner";

const NO_RECORD_STEPS: TourStep[] = [
  createTabStep("Trips", [
    {
      name: "TripEditor",
      title: "New trip",
      open: ["New Trip"],
      children: [{ name: "First gun form", title: "New gun", open: ["Gun: Choose"] }],
    },
  ]),
  createTabStep("Ballistics", []),
  createTabStep("Reloading", [
    { name: "RecipeEditor", title: "New recipe", open: ["Add recipe"] },
    ...createSubTabSteps("Reloading", ["Inventory", "Ladders"]),
    { name: "LadderEditor", title: "New ladder", open: ["Add ladder test"] },
  ]),
  createTabStep("Gear", [
    ...createSubTabSteps("Gear", ["Optics", "Suppressors", "Magazines", "Ranges", "Notes", "Ammo"]),
    { name: "GearEditor ammo", title: "New ammo", open: ["Add ammo"] },
  ]),
];

const FIRST_GEAR_STEPS: TourStep[] = [
  { name: "AmmoDetail", title: "Ammo", open: ["Add ammo", { fields: { Name: "Match" } }, "Save ammo", /^Match/] },
  {
    name: "GunDetail",
    title: "Gun",
    open: [{ tab: "Guns" }, "Add gun", { fields: { Name: "Rifle" } }, "Save gun", /^Rifle, 0 rounds/],
    children: [
      {
        name: "CompareLoads",
        title: "Compare loads",
        open: ["Compare loads"],
        children: createSubTabSteps("CompareLoads", ["Groups", "Temperature"]),
      },
      { name: "CleaningLog", title: "Cleaning", open: ["Cleaning"] },
      { name: "BarrelLog", title: "Barrel life", open: [/^Barrel life/] },
    ],
  },
];

const FIRST_LOAD_STEPS: TourStep[] = [
  { name: "Ballistics missing values", open: [{ tab: "Ballistics" }] },
  {
    name: "Ballistics first load",
    open: [
      "Add sight height",
      { fields: { "Sight height": "1.6", "Zero distance": "100" } },
      "Save gun",
      "Add BC",
      { fields: { BC: "0.45", Velocity: "2700" } },
      "Save ammo",
    ],
  },
  { name: "Load switcher", title: "Switch load", open: [/^Switch load/], close: ["Go back"] },
  { name: "CompareZeros", title: "Compare zeros", open: ["Compare zeros"] },
  { name: "TrueVelocity", title: "True velocity", open: ["True velocity"] },
  {
    name: "DopeCard",
    title: "Dope card",
    open: ["Dope card"],
    children: [{ name: "Reticle", title: "Reticle", open: [/^Range 200/] }],
  },
];

const FIRST_TRIP_STEPS: TourStep[] = [
  {
    name: "TripDetail",
    title: "Trip",
    open: ["New Trip", "Save trip"],
    children: [
      { name: "NextString", title: "Next string", open: [/^Next string/] },
      { name: "StringEditor rounds", title: "Log rounds", open: ["Log rounds"] },
      {
        name: "LiveString",
        title: "Live string",
        open: ["Start string"],
        children: [{ name: "LiveString target", open: [{ tab: /^Target/ }] }],
      },
    ],
  },
  { name: "Statistics", title: "Statistics", open: ["Statistics"], close: ["Open trips"] },
];

const FIRST_HANDLOAD_STEPS: TourStep[] = [
  {
    name: "ComponentDetail",
    title: "Powder",
    open: [
      { tab: "Reloading" },
      { tab: "Inventory" },
      "Add component",
      { fields: { Name: "H4350" } },
      "Save component",
      /^H4350/,
    ],
  },
  {
    name: "RecipeDetail",
    title: "Recipe",
    open: [{ tab: "Recipes" }, "Add recipe", { fields: { Name: "Handload" } }, "Save recipe"],
    close: [],
    children: [
      { name: "BoxLabel", title: "Box label", open: ["Box label"], close: ["Edit recipe", "Back", "Back"] },
      {
        name: "LadderDetail",
        title: "Ladder",
        open: ["Add ladder test", { fields: { Start: "40", Step: "0.3", "Number of charges": "3" } }, "Save ladder"],
        close: [],
        children: [
          { name: "LadderSheet", title: "Link groups", open: ["Link groups"] },
          {
            name: "LadderStrings",
            title: "Link strings",
            open: ["Link strings"],
            close: [],
            children: [
              { name: "Ladder string picker", title: /^String for/, open: [/^40.0 gr/], close: ["Open trips"] },
            ],
          },
        ],
      },
    ],
  },
];

/** The screens of an empty logbook, and then those of its first records, which have only their required fields. */
export const EMPTY_TOUR: TourStep[] = [
  ...NO_RECORD_STEPS,
  ...FIRST_GEAR_STEPS,
  ...FIRST_LOAD_STEPS,
  ...FIRST_HANDLOAD_STEPS,
  ...FIRST_TRIP_STEPS,
];
