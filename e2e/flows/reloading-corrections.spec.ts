import { deriveRecipeAmmoId } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import {
  chooseOption,
  expect,
  expectValue,
  fillFields,
  getButton,
  getText,
  pressButton,
  pressDialogButton,
  selectRadio,
  selectTab,
  signIn,
  test,
} from "../support";
import { insertEndedString } from "../support/seed-rows";

/** A 40 gr recipe with 100 primers, which is their low-stock level, and a trip that uses it. */
const seedLogbook = async (account, recipeFields = {}) => {
  const primer = await account.insertRow("components", {
    kind: "primer",
    name: "CCI",
    unit: "count",
    lowStockQuantity: 100,
  });
  await account.insertRow("stockEntries", { itemId: primer.id, kind: "purchase", quantity: 100, recordedAt: 1 });
  const snapshot = { primerId: primer.id, chargeGr: 40 };
  const recipe = await account.insertRow("recipes", { name: "Match", ...snapshot, ...recipeFields });
  const ammoId = deriveRecipeAmmoId(recipe.id);
  await account.insertRow("ammo", { name: recipe.name, type: "rifle", recipeId: recipe.id }, ammoId);
  const gun = await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  const trip = await account.insertRow("trips", { date: "2026-05-01", gunId: gun.id, ammoId, distanceYd: 100 });
  return { recipe, gun, trip, addString: (fields) => insertEndedString(account, trip, { ...snapshot, ...fields }) };
};

test("correcting a fired ladder's charges and distance moves its results and strings", async ({ page, account }) => {
  const { recipe, addString } = await seedLogbook(account);
  const { id: ladderTestId } = await account.insertRow("ladderTests", { name: "May", recipeId: recipe.id });
  for (const chargeGr of [41, 42]) {
    const { id: stringId } = await addString({ chargeGr, velocitiesFps: [2600 + chargeGr] });
    await account.insertRow("ladderSteps", { ladderTestId, chargeGr, stringId });
  }
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await selectTab(page, "Ladders");
  await pressButton(page, /^May/);
  await pressButton(page, "Edit ladder");
  await fillFields(page, { "Charge list": "42 43", Distance: "300" });
  await pressButton(page, "Save ladder");
  await expect(page.getByRole("alertdialog")).toContainText("41 gr to 42 gr 42 gr to 43 gr");
  await pressDialogButton(page, "Move");
  await expect(page.getByRole("row")).toHaveText([/^Charge/, /^42\.0.*2641/, /^43\.0.*2642/]);
  await pressButton(page, "Change");
  await expect
    .poll(async () => (await account.listRows("shotStrings")).map((row) => [row.chargeGr, row.distanceYd]).sort())
    .toEqual([
      [42, 300],
      [43, 300],
    ]);
});

test("a ladder that is continued on another day starts its next charge in a new trip", async ({ page, account }) => {
  const { recipe, addString } = await seedLogbook(account);
  const { id: ladderTestId } = await account.insertRow("ladderTests", { name: "May", recipeId: recipe.id });
  const { id: stringId } = await addString({ chargeGr: 41, velocitiesFps: [2700] });
  await account.insertRow("ladderSteps", { ladderTestId, chargeGr: 41, stringId });
  await account.insertRow("ladderSteps", { ladderTestId, chargeGr: 42 });
  await signIn(page, account);
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await selectTab(page, "Reloading");
  await selectTab(page, "Ladders");
  await pressButton(page, /^May/);
  await pressButton(page, "41.0 gr, 1 shot");
  await pressButton(page, /^Next charge/);
  await expect(getText(page, "String 1 • Tikka • 100 yd • 42 gr")).toBeVisible();
  await pressButton(page, "Open ladder: 42.0 gr, 2 of 2");
  await expect(getButton(page, /^Trip: /)).toHaveCount(2);
});

test("a component added after firing reaches the stock, and a replaced one offers to clear the velocity", async ({
  page,
  account,
}) => {
  const { addString } = await seedLogbook(account, { velocityFps: 2700 });
  await addString({ unmeasuredRoundCount: 10 });
  for (const name of ["Scenar", "Berger"]) {
    const { id: itemId } = await account.insertRow("components", { kind: "bullet", name, unit: "count" });
    await account.insertRow("stockEntries", { itemId, kind: "count", quantity: 50, recordedAt: 1 });
  }
  const changeBullet = async (name: string) => {
    await pressButton(page, "Edit recipe");
    await chooseOption(page, "Bullet", name);
    await pressButton(page, "Save recipe");
  };
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await pressButton(page, /^Match/);
  await changeBullet("Scenar");
  await expectValue(page, "Stock allows", "at most 50 rounds");
  await pressButton(page, "Change");
  await expectValue(page, "Stock allows", "at most 40 rounds");
  await changeBullet("Berger");
  await expect(page.getByRole("alertdialog")).toContainText("a velocity from the previous bullet");
  await pressDialogButton(page, "Clear");
  await expect(getText(page, "Velocity cleared.")).toBeVisible();
});

test("a purchase is called superseded only while its date precedes the count", async ({ page, account }) => {
  await seedLogbook(account);
  await signIn(page, account);
  await selectTab(page, "Reloading");
  await selectTab(page, "Inventory");
  await pressButton(page, /^CCI/);
  await pressButton(page, "Recount");
  await fillFields(page, { "On hand": "80" });
  await pressButton(page, "Save count");
  await pressButton(page, /^Bought/);
  for (const [date, bannerCount] of [
    ["2026-05-01", 1],
    [getCalendarDate(Date.now()), 0],
  ] as const) {
    await pressButton(page, /^Date: /);
    await page.getByLabel("Calendar").fill(date);
    await expect(getText(page, /already includes this purchase/)).toHaveCount(bannerCount);
  }
  await pressButton(page, "Save purchase");
  await expectValue(page, "On hand", "180 primers");
});

test("an import and an assigned reading can be undone while the stock is low", async ({ page, account }) => {
  const { addString } = await seedLogbook(account);
  await addString({ velocitiesFps: [2700] });
  await account.insertRow("shots", { stringId: null, firedAt: 2, velocityFps: 2710, source: "chrono" });
  await signIn(page, account);
  await pressButton(page, "1 reading in the tray");
  await pressButton(page, "Assign 1 reading");
  await pressButton(page, /^String 1/);
  await expect(getText(page, "Assigned 1 reading. Low stock: CCI (98 primers)")).toBeVisible();
  await pressButton(page, "Undo");
  await expect(getButton(page, "1 reading in the tray")).toBeVisible();

  await pressButton(page, /^1 May 2026/);
  await pressButton(page, "Import");
  await pressButton(page, "Paste velocities");
  await fillFields(page, { Velocities: "2700 2710 2720" });
  await pressButton(page, "Preview");
  await selectRadio(page, "Measured in", "fps");
  await pressButton(page, "Import 1 string");
  await expect(getText(page, "Imported 1 string. Low stock: CCI (96 primers)")).toBeVisible();
  await pressButton(page, "Undo");
  await expectValue(page, "Rounds fired", "1");
});

test("the tray's strings, stock history, target sheets, cleanings and barrels can be searched", async ({
  page,
  account,
}) => {
  const { recipe, gun, trip, addString } = await seedLogbook(account);
  await account.insertRow("ladderTests", { name: "May", recipeId: recipe.id });
  await account.insertRow("shots", { stringId: null, firedAt: 2, velocityFps: 2710, source: "chrono" });
  for (let index = 1; index <= 7; index++) {
    const name = `Entry${index}`;
    await addString({ name, unmeasuredRoundCount: 1 });
    await account.insertRow("gunCleanings", { gunId: gun.id, cleanedAt: index, notes: name });
    await account.insertRow("barrelChanges", { gunId: gun.id, installedAt: index, name });
    const { id: tripId } = await account.insertRow("trips", { date: `201${index}-01-01` });
    const photo = await account.insertRow("targetPhotos", {
      tripId,
      fileRef: trip.id,
      widthPx: 9,
      heightPx: 9,
      takenAt: 1,
    });
    await account.insertRow("groups", { photoId: photo.id, index: 0 });
  }
  const expectOneMatch = async (label: string, query: string, cardName: RegExp) => {
    await fillFields(page, { [label]: query });
    await expect(getButton(page, cardName)).toHaveText([new RegExp(query)]);
    await getButton(page, /^(Back|Close)$/)
      .last()
      .click();
    await pressButton(page, "Back");
  };
  await signIn(page, account);
  await pressButton(page, "1 reading in the tray");
  await pressButton(page, "Assign 1 reading");
  await expectOneMatch("Search strings", "Entry3", /^Entry/);

  await selectTab(page, "Reloading");
  await selectTab(page, "Inventory");
  await pressButton(page, /^CCI/);
  await pressButton(page, /^Show all/);
  await expectOneMatch("Search history", "Bought", /^(Bought|Used)/);
  await selectTab(page, "Ladders");
  await pressButton(page, /^May/);
  await pressButton(page, "Link groups");
  await expectOneMatch("Search sheets", "2013", /1 group$/);

  await selectTab(page, "Gear");
  for (const [link, label] of [
    [/^Cleaning/, "Search cleanings"],
    [/^Barrel life/, "Search barrels"],
  ] as const) {
    await pressButton(page, /^Tikka/);
    await pressButton(page, link);
    await expectOneMatch(label, "Entry3", /Entry/);
  }
});
