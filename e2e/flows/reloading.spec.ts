import { deriveRecipeAmmoId } from "@cloverleaf/core/schema";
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
import { insertEndedString } from "../support/seed-rows";

const seedRecipe = async (account, primerCount: number, recipeFields = {}) => {
  const primer = await account.insertRow("components", { kind: "primer", name: "Test primer", unit: "count" });
  const bullet = await account.insertRow("components", { kind: "bullet", name: "Untracked bullet", unit: "count" });
  await account.insertRow("stockEntries", { itemId: primer.id, kind: "count", quantity: primerCount, recordedAt: 1 });
  const recipe = await account.insertRow("recipes", {
    name: "Test load",
    primerId: primer.id,
    bulletId: bullet.id,
    ...recipeFields,
  });
  await account.insertRow(
    "ammo",
    { name: recipe.name, type: "rifle", recipeId: recipe.id },
    deriveRecipeAmmoId(recipe.id),
  );
  return recipe;
};

const getResultRow = (scope, chargeText: string) =>
  scope.getByRole("row").filter({ hasText: new RegExp(`^\\s*${chargeText}`) });

test("acceptance 11: a recipe string of 5 shots leaves 0 primers at 0, with a warning", async ({ page, account }) => {
  await seedRecipe(account, 0);
  await signIn(page, account);
  await pressButton(page, "New Trip");
  await chooseOption(page, "Ammo or recipe", "Test load");
  await pressButton(page, "Save trip");
  await pressButton(page, "Start string");
  await enterVelocities(page, [2700, 2710, 2690, 2705, 2695]);
  await pressButton(page, "End string");
  const warning = page.getByRole("alertdialog", { name: "Not enough stock" });
  await expect(warning).toContainText("Test primer: 5 primers short");
  await expect(warning).not.toContainText("Untracked bullet");
  await pressDialogButton(page, "OK");
  await pressButton(page, "Done");
  await pressButton(page, "Back");

  await selectTab(page, "Reloading");
  await selectTab(page, "Inventory");
  await expect(getButton(page, "Untracked bullet, Bullet, Not tracked")).toBeVisible();
  await selectRadio(page, "Stock filter", "In stock");
  await expect(getText(page, "Nothing in stock")).toBeVisible();
  await selectRadio(page, "Stock filter", "Depleted");
  await pressButton(page, "Test primer, Primer, 0 primers, Depleted");
  await pressButton(page, "Add purchase");
  await fillFields(page, { Quantity: "1,000", "Total price": "89,90" });
  await pressButton(page, "Save purchase");
  await expectValue(page, "On hand", "1000 primers");
  await expectValue(page, "Price of 100 primers", "8.99 USD");
});

test("a recipe with new components gives cost, capacity, a label, a copy and its own ammo", async ({
  page,
  account,
}) => {
  await account.insertRow("guns", { name: "Rifle", type: "rifle" });
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await pressButton(page, "Add recipe");
  await fillFields(page, { Name: "Match <load>", Charge: "40", "Overall length": "2.8" });
  for (const [label, quantity, price] of [
    ["Powder", "1", "70"],
    ["Primer", "1000", "100"],
    ["Bullet", "500", "250"],
  ]) {
    await pressButton(page, `New ${label.toLowerCase()}`);
    const form = page.getByRole("dialog", { name: label });
    await fillFields(form, { Name: `${label} X`, Lot: "L7", "On hand": quantity, "Total price": price });
    if (label === "Powder") {
      for (const unit of ["kg", "lb"]) {
        await selectRadio(page, "Unit", unit);
        await expect(getField(form, "On hand")).toHaveValue("1");
      }
    }
    await pressButton(page, `Save ${label.toLowerCase()}`);
  }
  await pressButton(page, "Save recipe");
  await expectValue(page, "Cost per round", "1.00 USD");
  await expectValue(page, "Stock allows", "175 rounds");
  await expectValue(page, "Runs out first", "Powder X");

  await pressButton(page, "Powder: Powder X");
  await pressButton(page, "Recount");
  await selectRadio(page, "Unit", "g");
  await fillFields(page, { "On hand": "100" });
  await pressButton(page, "Save count");
  await expectValue(page, "On hand", "0.22 lb");
  await pressButton(page, "Back");
  await expectValue(page, "Stock allows", "38 rounds");

  await pressButton(page, "Box label");
  await pressButton(page, "Print label");
  await expect(page.frameLocator("iframe").locator(".label")).toContainText(
    /Match <load>.*40 gr.*Powder X, lot L7.*2.800 in/s,
  );
  await pressButton(page, "Close");
  await pressButton(page, "Back");

  await pressButton(page, "Duplicate");
  await pressButton(page, "Save recipe");
  await expectValue(page, "Runs out first", "Powder X");
  await pressButton(page, "Delete recipe");
  await expect(page.getByRole("alertdialog")).toContainText("Match <load> copy");
  await pressDialogButton(page, "Delete");
  await pressButton(page, "Back");

  await selectTab(page, "Gear");
  await selectTab(page, "Ammo");
  await pressButton(page, /^Match <load>/);
  await expectValue(page, "Charge", "40 gr");
  await pressButton(page, "Back");
  await selectTab(page, "Ballistics");
  await pressButton(page, "Add BC");
  await expect(getField(page, "BC")).toBeFocused();
  await fillFields(page, { Name: "Renamed", BC: "0.5" });
  await pressButton(page, "Save recipe");
  await expect.poll(() => account.listRows("ammo")).toMatchObject([{ name: "Renamed", bc: 0.5, bcModel: "G1" }]);
});

test("an eight-charge ladder goes from the bench, round robin, to a printed chart", async ({ page, account }) => {
  await seedRecipe(account, 100);
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await selectTab(page, "Ladders");
  await pressButton(page, "Add ladder test");
  await fillFields(page, { Start: "40", Step: "0,3" });
  await pressButton(page, "Save ladder");
  await expect(getText(page, "Number of charges is required.")).toBeVisible();
  await fillFields(page, { "Number of charges": "8" });
  await pressButton(page, "Save ladder");

  await pressButton(page, "40.0 gr, Start");
  for (const offsetFps of [0, 10, -10]) {
    for (let index = 0; index < 8; index++) {
      await expect(
        getButton(page, `Open ladder: ${(40 + 0.3 * index).toFixed(1)} gr, ${index + 1} of 8`),
      ).toBeVisible();
      await enterVelocities(page, [2600 + 20 * index + offsetFps]);
      await pressButton(page, /^Next charge/);
    }
  }
  await pressButton(page, "Back");
  await pressButton(page, "End 8 strings");
  const expectedRow = /42\.1\s*3 shots\s*2740\s*±25\s*10\.0\s*5\.2-62\.8\s*20/;
  await expect(getResultRow(page, "42.1")).toContainText(expectedRow);
  await expect(page.getByRole("img", { name: "Velocity (fps) by charge" })).toContainText("3 shots a charge");

  await pressButton(page, "Print ladder");
  const report = page.frameLocator("iframe");
  await expect(getResultRow(report, "42.1")).toContainText(expectedRow);
  await expect(report.getByRole("img", { name: "Velocity (fps) by charge" }).locator(".estimate")).toHaveCount(8);
  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await selectTab(page, "Inventory");
  await expect(getButton(page, "Test primer, Primer, 76 primers")).toBeVisible();
  await expect.poll(() => account.listRows("trips")).toHaveLength(1);
});

test("a typed ladder links a logged string and a sheet's groups, and factory stock follows", async ({
  page,
  account,
}) => {
  await seedRecipe(account, 100);
  const ammo = await account.insertRow("ammo", { name: "Factory", type: "rifle" });
  await account.insertRow("stockEntries", { itemId: ammo.id, kind: "purchase", quantity: 20, recordedAt: 1 });
  const { id: tripId } = await account.insertRow("trips", { date: "2026-05-01" });
  await account.insertRow("shotStrings", {
    tripId,
    ammoId: ammo.id,
    state: "ended",
    startedAt: 2,
    unmeasuredRoundCount: 3,
  });
  const scale = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 }, lengthIn: 10 };
  const { id: photoId } = await account.insertRow("targetPhotos", {
    tripId,
    fileRef: tripId,
    widthPx: 900,
    heightPx: 900,
    takenAt: 2,
    scale,
  });
  for (const index of [0, 1]) {
    const { id: groupId } = await account.insertRow("groups", { photoId, index });
    for (const x of [0.1, 0.2 + index / 10])
      await account.insertRow("impacts", { photoId, groupId, x, y: 0.2 + index / 2, source: "manual" });
  }
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await selectTab(page, "Inventory");
  await expect(getButton(page, "Factory, Factory ammo, 17 rounds")).toBeVisible();
  await selectTab(page, "Ladders");
  await pressButton(page, "Add ladder test");
  await selectRadio(page, "Charge entry", "Typed list");
  await fillFields(page, { "Charge list": "41,5; 41" });
  await pressButton(page, "Save ladder");

  await pressButton(page, "Link strings");
  await chooseOption(page, "41.0 gr", "String 1");
  await pressDialogButton(page, "Link");
  await expect(getButton(page, "41.0 gr: String 1")).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Link groups");
  await chooseOption(page, "41.0 gr", "Group 2");
  await pressButton(page, "Save links");
  await pressButton(page, "Edit ladder");
  await fillFields(page, { "Charge list": "41 41.5 42" });
  await pressButton(page, "Save ladder");
  await expect(page.getByRole("row")).toHaveText([/^Charge/, /^41\.0.*2\.002 holes/, /^41\.5.*1\.002 holes/, /^42\.0/]);

  await pressButton(page, "Back");
  await selectTab(page, "Inventory");
  await expect(getButton(page, "Test primer, Primer, 97 primers")).toBeVisible();
  await pressButton(page, /^Factory/);
  await expectValue(page, "On hand", "20 rounds");
});

test("saving a deleted recipe restores its ammo, and a new charge offers to clear the old velocity", async ({
  page,
  account,
}) => {
  const recipe = await seedRecipe(account, 100, { chargeGr: 40 });
  const gun = await account.insertRow("guns", { name: "Rifle", type: "rifle" });
  await account.insertRow("loadProfiles", {
    gunId: gun.id,
    ammoId: deriveRecipeAmmoId(recipe.id),
    trueVelocityFps: 2600,
  });
  await account.insertRow("ladderTests", { name: "Old ladder", recipeId: recipe.id });
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await selectTab(page, "Ladders");
  await pressButton(page, /^Old ladder/);
  await pressButton(page, "Recipe: Test load");
  await pressButton(page, "Delete recipe");
  await pressDialogButton(page, "Delete");
  await expect.poll(() => account.listRows("ammo")).toEqual([]);

  await pressButton(page, "Recipe: Test load");
  await expect(getText(page, /^Deleted$/)).toBeVisible();
  await pressButton(page, "Edit recipe");
  await fillFields(page, { Charge: "41" });
  await pressButton(page, "Save recipe");
  await expect(page.getByRole("alertdialog")).toContainText("a velocity from the 40 gr charge");
  await pressDialogButton(page, "Clear");
  await expect.poll(() => account.listRows("ammo")).toMatchObject([{ name: "Test load" }]);
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ trueVelocityFps: null }]);
});

test("the recipe's own charge supplies its first velocity, which no other charge inherits", async ({
  page,
  account,
}) => {
  const recipe = await seedRecipe(account, 100, { chargeGr: 40 });
  const gun = await account.insertRow("guns", { name: "Rifle", type: "rifle" });
  const trip = await account.insertRow("trips", {
    date: "2026-05-01",
    gunId: gun.id,
    ammoId: deriveRecipeAmmoId(recipe.id),
  });
  const shotString = await insertEndedString(account, trip, { chargeGr: 40, velocitiesFps: [2600, 2620] });
  const ladderTest = await account.insertRow("ladderTests", { name: "May ladder", recipeId: recipe.id });
  await account.insertRow("ladderSteps", { ladderTestId: ladderTest.id, chargeGr: 40, stringId: shotString.id });
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await pressButton(page, /^Test load/);
  await pressButton(page, /^May ladder/);
  await chooseOption(page, "Use in recipe", "40.0 gr");
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ measuredVelocityFps: 2610 }]);
  await chooseOption(page, "Use in recipe", "40.0 gr");
  await expect(getText(page, "The recipe is already 40.0 gr")).toBeVisible();
  await pressButton(page, "Back");

  for (const editorButton of ["Duplicate", "Edit recipe"]) {
    await expectValue(page, "Velocity", "2610 fps");
    await pressButton(page, editorButton);
    await fillFields(page, { Charge: "41" });
    await pressButton(page, "Save recipe");
    await pressDialogButton(page, "Clear");
    await pressButton(page, "Back");
  }
  await expect.poll(() => account.listRows("ammo")).toMatchObject([{ velocityFps: null }, { velocityFps: null }]);
});
