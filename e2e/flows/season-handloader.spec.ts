import type { Page } from "@playwright/test";
import {
  chooseOption,
  enterVelocities,
  expect,
  expectValue,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressDialogButton,
  selectRadio,
  selectTab,
  signIn,
  test,
} from "../support";

const COMPONENTS = {
  Powder: { Name: "H4350", "On hand": "1", "Total price": "52.50" },
  Primer: { Name: "BR-2", "On hand": "100", "Total price": "9.50", "Low stock at": "80" },
  Brass: { Name: "Lapua", "On hand": "100", "Total price": "110", "Firings per case": "10" },
  Bullet: { Name: "140 ELD-M", "On hand": "250", "Total price": "120" },
};
/** In firing order: three passes over 40.6, 40.9 and 41.2 gr. */
const LADDER_VELOCITIES_FPS = [2681, 2704, 2731, 2690, 2712, 2722, 2672, 2699, 2745];

const getDialog = (page: Page, name: string) => page.getByRole("dialog", { name, exact: true });

const writeRecipe = async (page: Page) => {
  await selectTab(page, "Reloading");
  await pressButton(page, "Add recipe");
  await fillFields(page, { Name: "Match load", Caliber: "6.5 Creedmoor", "Bullet weight": "140" });
  for (const [label, fields] of Object.entries(COMPONENTS)) {
    await pressButton(page, `New ${label.toLowerCase()}`);
    await fillFields(getDialog(page, label), fields);
    await pressButton(page, `Save ${label.toLowerCase()}`);
  }
  await pressButton(page, /^Ballistics/);
  await fillFields(page, { BC: "0.326" });
  await selectRadio(page, "Drag model", "G7");
  await pressButton(page, "Save recipe");
  await expectValue(page, "Stock allows", "at most 100 rounds");
};

const runLadder = async (page: Page) => {
  await pressButton(page, "Add ladder test");
  await pressButton(page, "New gun");
  await expect(getField(getDialog(page, "Gun"), "Caliber")).toHaveValue("6.5 Creedmoor");
  await pressButton(page, "New optic");
  await fillFields(getDialog(page, "Optic"), { Name: "Mark 5" });
  await selectRadio(page, "Click unit", "MIL");
  await pressButton(page, "Save optic");
  await fillFields(getDialog(page, "Gun"), { Name: "Tikka", "Sight height": "1.9", "Zero distance": "100" });
  await pressButton(page, "Save gun");
  await fillFields(page, { Distance: "100", Start: "40.6", Step: "0.3", "Number of charges": "3" });
  await pressButton(page, "Save ladder");

  await pressButton(page, "40.6 gr, Start");
  for (const [index, velocityFps] of LADDER_VELOCITIES_FPS.entries()) {
    if (index > 0) await pressButton(page, /^Next charge/);
    await expect(getButton(page, new RegExp(`^Open ladder: .*, ${(index % 3) + 1} of 3`))).toBeVisible();
    await enterVelocities(page, [velocityFps]);
  }
  await pressButton(page, /^Open ladder/);
  await pressButton(page, "End 3 strings");
  await expect(page.getByRole("row").nth(2)).toContainText(/40\.9\s*3 shots\s*2705\s*±16\s*6\.6\s*3\.4-41\.2\s*13/);
};

const correctLadderDistance = async (page: Page) => {
  await pressButton(page, "Edit ladder");
  await fillFields(page, { Distance: "200" });
  for (const name of ["Save ladder", "Change", /^40\.6 gr/]) await pressButton(page, name);
  await expect(getText(page, "String 1 • Tikka • 200 yd • 40.6 gr • Match load")).toBeVisible();
  await pressButton(page, "Done");
};

const adoptCharge = async (page: Page) => {
  await chooseOption(page, "Use in recipe", "40.9 gr");
  await expect(getText(page, "The recipe is now 40.9 gr at 2705 fps.")).toBeVisible();
};

const measureLoad = async (page: Page) => {
  await pressButton(page, /^Trip: /);
  await pressButton(page, "Start string");
  await enterVelocities(page, [2708, 2715, 2703, 2719, 2715]);
  await pressButton(page, "End string");
  await pressButton(page, "Use as measured velocity");
  await pressButton(page, "Done");
  await pressButton(page, "Close trip");
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  // 40.9 × 52.50 / 7000 + 9.50 / 100 + 110 / 100 / 10 + 120 / 250 = 0.99175
  await expectValue(page, "Cost per round", "0.99 USD");
  await expectValue(page, "Stock allows", "86 rounds");
  await expectValue(page, "Runs out first", "BR-2");
  await pressButton(page, "Back");
};

const trueLoad = async (page: Page) => {
  await selectTab(page, "Ballistics");
  await expect(getButton(page, /2712 fps measured/)).toBeVisible();
  await fillFields(page, { Distance: "800" });
  await pressButton(page, "True velocity");
  await fillFields(page, { "Observed drop": "6.3" });
  await pressButton(page, "Save to load profile");
  await expectValue(page, "Elevation", "Up 63 clicks, Up 6.30 MIL");
};

const fireString = async (page: Page, velocitiesFps: number[]) => {
  await pressButton(page, "Start string");
  await enterVelocities(page, velocitiesFps);
  await pressButton(page, "End string");
};

const shootTwoGuns = async (page: Page) => {
  await selectTab(page, "Trips");
  await pressButton(page, "New Trip");
  await pressButton(page, "Save trip");
  await fireString(page, [2710, 2716]);
  await pressButton(page, "Done");

  await pressButton(page, "Next string: 100 yd • Tikka • Match load");
  await fillFields(page, { Distance: "600" });
  await fireString(page, [2707, 2713]);
  await pressButton(page, "Done");

  await pressButton(page, "Next string: 600 yd • Tikka • Match load");
  await pressButton(page, "New gun");
  await fillFields(getDialog(page, "Gun"), { Name: "Bergara" });
  await pressButton(page, "Save gun");
  await fillFields(page, { Distance: "300" });
  await fireString(page, [2655, 2661]);
  await expect(getText(page, "Low stock: BR-2 (80 primers)")).toBeVisible();
  await pressButton(page, "Done");
  await expect(getButton(page, /^String \d/)).toHaveText([
    /Tikka • 100 yd • 40\.9 gr/,
    /Tikka • 600 yd • 40\.9 gr/,
    /Bergara • 300 yd • 40\.9 gr/,
  ]);
};

const exceedStock = async (page: Page) => {
  await pressButton(page, /^String 3/);
  await pressButton(page, "Edit string");
  await fillFields(page, { "Extra rounds": "83" });
  await pressButton(page, "Save string");
  await expect(page.getByRole("alertdialog")).toContainText("BR-2: 3 primers short");
  await pressDialogButton(page, "OK");
  await pressButton(page, "Done");
  await pressButton(page, "Back");

  await selectTab(page, "Reloading");
  await selectTab(page, "Inventory");
  // 7000 - 3 × (40.6 + 40.9 + 41.2) - 94 × 40.9 = 2787.3 gr
  for (const name of [/^H4350.* 0\.398 lb/, /^BR-2.* 0 primers/, /^Lapua.* 100 cases/, /^140 ELD-M.* 147 bullets/])
    await expect(getButton(page, name)).toBeVisible();
  await selectTab(page, "Gear");
  for (const name of [/^Tikka.* 18 rounds/, /^Bergara.* 85 rounds/]) await expect(getButton(page, name)).toBeVisible();
};

test("a handloader's season, from an empty account", async ({ page, account }) => {
  test.slow();
  await signIn(page, account);
  for (const runStep of [
    writeRecipe,
    runLadder,
    correctLadderDistance,
    adoptCharge,
    measureLoad,
    trueLoad,
    shootTwoGuns,
    exceedStock,
  ])
    await test.step(runStep.name, () => runStep(page));
});
