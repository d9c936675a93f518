import { createSubTabSteps, type TourStep } from "./tour-runner";

export const RELOADING_STEPS: TourStep[] = [
  {
    name: "RecipeDetail",
    title: "Recipe",
    open: [/^Sample recipe/],
    children: [
      { name: "RecipeEditor", title: "Edit recipe", open: ["Edit recipe", /^Ballistics/] },
      { name: "BoxLabel", title: "Box label", open: ["Box label"] },
      { name: "RecipeHistory", title: "Strings", open: [/^Show all/] },
    ],
  },
  {
    name: "Ladder list",
    open: [{ tab: "Ladders" }],
    children: [
      { name: "LadderEditor", title: "New ladder", open: ["Add ladder test"] },
      {
        name: "LadderDetail",
        title: "Ladder",
        open: [/^Sample ladder/],
        children: [
          { name: "LadderStrings", title: "Link strings", open: ["Link strings"] },
          { name: "LadderSheet", title: "Link groups", open: ["Link groups"] },
          { name: "LiveString ladder", title: "String", open: [/, 5 shots$/] },
        ],
      },
    ],
  },
  {
    name: "Inventory",
    open: [{ tab: "Inventory" }],
    children: [
      { name: "ComponentEditor", title: "New component", open: ["Add component"] },
      {
        name: "ComponentDetail",
        title: "Powder",
        open: [/^Sample Moondust/],
        children: [
          { name: "StockEntryEditor count", title: "New count", open: ["Recount"] },
          { name: "StockEntryEditor purchase", title: "New purchase", open: ["Add purchase"] },
          { name: "StockHistory", title: "History", open: [/^Show all/] },
        ],
      },
    ],
  },
];

const GUN_STEPS: TourStep[] = [
  { name: "GearEditor gun", title: "Edit gun", open: ["Edit gun", "Upkeep"] },
  { name: "GunPhoto", title: "Photo", open: ["Photo 1"] },
  {
    name: "CompareLoads",
    title: "Compare loads",
    open: ["Compare loads"],
    children: createSubTabSteps("CompareLoads", ["Groups", "Temperature"]),
  },
  {
    name: "CleaningLog",
    title: "Cleaning",
    open: [/^Cleaning/],
    children: [{ name: "CleaningEditor", title: "New cleaning", open: ["Log cleaning"] }],
  },
  {
    name: "BarrelLog",
    title: "Barrel life",
    open: [/^Barrel life/],
    children: [{ name: "BarrelEditor", title: "New barrel", open: ["New barrel"] }],
  },
];

export const GEAR_STEPS: TourStep[] = [
  { name: "GunDetail", title: "Gun", open: [/^Sample match rifle/], children: GUN_STEPS },
  {
    name: "Ammo list",
    open: [{ tab: "Ammo" }],
    children: [
      {
        name: "AmmoDetail",
        title: "Ammo",
        open: [/^Sample 120 gr/],
        children: [{ name: "GearEditor ammo", title: "Edit ammo", open: ["Edit ammo"] }],
      },
      {
        name: "Catalogue",
        title: "Factory loads",
        open: ["Factory loads"],
        children: [{ name: "Catalogue dialog", open: [/ • BC /], close: ["Cancel"] }],
      },
    ],
  },
  ...["Optic", "Suppressor", "Magazine", "Range", "Note"].map((label): TourStep => {
    const noun = label.toLowerCase();
    const editorStep = { name: `GearEditor ${noun}`, title: `New ${noun}`, open: [`Add ${noun}`] };
    return { name: `${label} list`, open: [{ tab: `${label}s` }], children: [editorStep] };
  }),
];
