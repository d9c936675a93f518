import { computeHold, solveAtRange, type TrajectoryInputs } from "@cloverleaf/core/ballistics";
import { deriveId, deriveRecipeAmmoId, type RowFields } from "@cloverleaf/core/schema";
import type { Page } from "@playwright/test";
import {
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
  test,
  type TestAccount,
} from "../support";
import { openBallistics, seedLoad } from "../support/ballistics";

const DISTANCE_YD = 800;
const SEEDED_INPUTS: TrajectoryInputs = {
  bc: 0.243,
  bcModel: "G7",
  muzzleVelocityFps: 2600,
  sightHeightIn: 1.75,
  zeroYd: 100,
  tempF: 59,
  pressureInHg: 29.92,
  humidityPct: 0,
  windMph: 10,
  windDirDeg: 90,
};

/** Asserts that the quick hold equals a direct solver call with `changedInputs`. */
const expectElevation = async (page: Page, changedInputs: Partial<TrajectoryInputs>) => {
  const row = solveAtRange({ ...SEEDED_INPUTS, ...changedInputs }, DISTANCE_YD);
  const { clicksUp, elevation } = computeHold(row, "MIL", { clickValue: 0.1, clickUnit: "MIL" });
  await selectTab(page, "Ballistics");
  await fillFields(page, { Distance: String(DISTANCE_YD) });
  await expectValue(page, "Elevation", `Up ${clicksUp} clicks, Up ${elevation.toFixed(2)} MIL`);
};

const seedProfile = async (account: TestAccount, fields: Partial<RowFields<"loadProfiles">>) => {
  const { gunId, ammoId } = await seedLoad(account);
  await account.insertRow("loadProfiles", { gunId, ammoId, ...fields }, deriveId(gunId, ammoId));
};

const editGear = async (page: Page, noun: "gun" | "ammo", textsByLabel: Record<string, string>) => {
  await selectTab(page, "Gear");
  await selectTab(page, noun === "gun" ? "Guns" : "Ammo");
  await pressButton(page, noun === "gun" ? /^Tikka/ : /^175 Match/);
  await pressButton(page, `Edit ${noun}`);
  await fillFields(page, textsByLabel);
  await pressButton(page, `Save ${noun}`);
};

test("an undone truing stays undone when the load profile is saved again", async ({ page, account }) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, "True velocity");
  await fillFields(page, { Distance: "1000", "Observed drop": "15.1" });
  await pressButton(page, "Save to load profile");
  await pressButton(page, "Undo");
  await expectElevation(page, {});

  await pressButton(page, "Compare zeros");
  await selectRadio(page, "Zero for this load", "200 yd");
  await pressButton(page, "Back");
  await expectElevation(page, { zeroYd: 200 });
});

test("a second truing corrects a mistaken one without a warning", async ({ page, account }) => {
  await seedProfile(account, { trueVelocityFps: 2000 });
  await openBallistics(page, account);
  await pressButton(page, "True velocity");
  await fillFields(page, { Distance: "1000", "Observed drop": "11.5" });
  await expect(getText(page, "40 fps faster than 2600 fps published.")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a recipe's new BC offers to reset the velocity trued with the old one", async ({ page, account }) => {
  const gun = await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  const fields = { name: "Match load", type: "rifle", bc: 0.243, bcModel: "G7" } as const;
  const recipe = await account.insertRow("recipes", fields);
  const ammo = await account.insertRow("ammo", { ...fields, recipeId: recipe.id }, deriveRecipeAmmoId(recipe.id));
  await account.insertRow(
    "loadProfiles",
    { gunId: gun.id, ammoId: ammo.id, trueVelocityFps: 2650 },
    deriveId(gun.id, ammo.id),
  );
  await openBallistics(page, account);
  await selectTab(page, "Reloading");
  for (const name of [/^Match load/, "Edit recipe", /^Ballistics/]) await pressButton(page, name);
  await fillFields(page, { BC: "0.26" });
  await pressButton(page, "Save recipe");
  await pressDialogButton(page, "Reset");
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ trueVelocityFps: null }]);
});

test("typing a wind leaves the air to the trip, and keeps the notice about older typed air", async ({
  page,
  account,
}) => {
  const editTrip = async (textsByLabel: Record<string, string>) => {
    await selectTab(page, "Trips");
    await pressButton(page, /^1 May 2026/);
    await pressButton(page, "Edit trip");
    await fillFields(page, textsByLabel);
    await pressButton(page, "Save trip");
    await pressButton(page, "Back");
  };
  const notice = getText(page, /latest trip has newer weather/);
  await seedLoad(account);
  await openBallistics(page, account);
  await fillFields(page, { Wind: "5" });
  await editTrip({ Temperature: "20", Pressure: "22" });
  await expectElevation(page, { windMph: 5, tempF: 20, pressureInHg: 22 });
  await expect(notice).toHaveCount(0);

  await pressButton(page, /^Conditions/);
  await expect(getField(page, "Pressure")).toHaveValue("22");
  await fillFields(page, { Temperature: "90" });
  await editTrip({ Temperature: "0" });
  await selectTab(page, "Ballistics");
  await fillFields(page, { Wind: "8" });
  await expectElevation(page, { windMph: 8, tempF: 90, pressureInHg: 22 });
  await expect(notice).toBeVisible();
  await pressButton(page, "Use latest trip");
  await expectElevation(page, { tempF: 0, pressureInHg: 22 });
});

test("a card's distances and winds keep their meaning in other units", async ({ page, account }) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, "Dope card");
  await pressButton(page, /^Card options/);
  await selectRadio(page, "Rows", "My list");
  await fillFields(page, { "Distances (yd)": "1000", "Wind columns (mph)": "10" });
  await pressButton(page, "Back");
  await selectTab(page, "Settings");
  await selectRadio(page, "Unit preset", "Metric");
  await selectTab(page, "Ballistics");
  await pressButton(page, "Dope card");
  await expect(getButton(page, /^Range 914\.4\*? m, Elev\. Up 119 clicks .*, 4\.5 m\/s \d+ clicks/)).toBeVisible();
});

test("text that was out of range is accepted once its unit is chosen", async ({ page, account }) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, /^Conditions/);
  await fillFields(page, { Pressure: "965" });
  await selectTab(page, "Settings");
  await selectRadio(page, "Unit preset", "Metric");
  await selectTab(page, "Ballistics");
  await pressButton(page, "Dope card");
  await expect(getText(page, "15 °C • 965 hPa")).toBeVisible();
});

test("a deleted optic gives no clicks, and its replacement brings its own unit and reticle", async ({
  page,
  account,
}) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await selectRadio(page, "Unit", "MOA");
  await selectRadio(page, "Unit", "MIL");
  await fillFields(page, { Distance: "1000" });
  for (const name of ["Dope card", /^Range 300/]) await pressButton(page, name);
  await selectRadio(page, "Pattern", "Tree");
  for (const name of ["Back", "Back"]) await pressButton(page, name);
  for (const name of ["Gear", "Optics"]) await selectTab(page, name);
  for (const name of [/^Scope/, "Delete optic"]) await pressButton(page, name);
  await pressDialogButton(page, "Delete");
  await selectTab(page, "Ballistics");
  await expect(page.getByRole("group", { name: /^Elevation: Up 41\.\d\d MOA$/ })).toBeVisible();
  await expect(getText(page, "the gun's optic was deleted")).toBeVisible();

  await selectTab(page, "Gear");
  await selectTab(page, "Guns");
  await pressButton(page, /^Tikka/);
  await expect(getButton(page, "Optic: Scope (deleted)")).toBeVisible();
  for (const name of ["Edit gun", "New optic"]) await pressButton(page, name);
  await fillFields(page, { Name: "Hunting scope" });
  for (const name of ["Save optic", "Save gun", "Back"]) await pressButton(page, name);
  await selectTab(page, "Ballistics");
  await expect(page.getByRole("group", { name: /^Elevation: Up 164 clicks, Up 41\.\d\d MOA$/ })).toBeVisible();
  for (const name of ["Dope card", /^Range 300/]) await pressButton(page, name);
  await expect(page.getByRole("img", { name: "MOA hash reticle" })).toBeVisible();
});

test("editing the gear offers to clear the zero and the velocities that depend on its old values", async ({
  page,
  account,
}) => {
  await seedProfile(account, { measuredVelocityFps: 2650, trueVelocityFps: 2500, zeroYd: 224, zeroOffsetYIn: 1.5 });
  await openBallistics(page, account);

  await editGear(page, "gun", { "Zero distance": "200", "Sight height": "2" });
  await expect(page.getByRole("alertdialog")).toContainText("175 Match");
  await pressDialogButton(page, "Use the new zero");
  await pressDialogButton(page, "Keep");
  await pressButton(page, "Back");
  await expectElevation(page, { zeroYd: 200, sightHeightIn: 2, muzzleVelocityFps: 2500 });

  await editGear(page, "ammo", { BC: "0.22" });
  await pressDialogButton(page, "Reset");
  await pressButton(page, "Back");
  await expectElevation(page, { zeroYd: 200, sightHeightIn: 2, muzzleVelocityFps: 2650, bc: 0.22 });

  await editGear(page, "ammo", { "Bullet weight": "150", Velocity: "2820" });
  await pressDialogButton(page, "Clear");
  await pressButton(page, "Back");
  await expectElevation(page, { zeroYd: 200, sightHeightIn: 2, muzzleVelocityFps: 2820, bc: 0.22 });
});
