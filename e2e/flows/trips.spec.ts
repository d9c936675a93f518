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
  startTripAndString,
  test,
} from "../support";

test("acceptance 4: typed velocities give average 2700, ES 20 and SD 10", async ({ page, account }) => {
  await signIn(page, account);
  await startTripAndString(page);
  for (const velocity of ["2700", "2710", "2690"]) {
    for (const digit of velocity) await pressButton(page, digit);
    await pressButton(page, "Add shot");
  }
  await pressButton(page, "End string");
  await expectValue(page, "Average", "2700");
  await expectValue(page, "ES", "20");
  await expectValue(page, "SD", "10.0");
  await pressButton(page, "Done");
  await expect(getButton(page, /3 rounds.*2700 fps • SD 10.0 • ES 20/)).toBeVisible();
});

test("acceptance 12: without location permission, Fetch weather opens the manual form", async ({ page, account }) => {
  await signIn(page, account);
  await page.context().grantPermissions([]);
  await pressButton(page, "New Trip");
  await expect(getField(page, "Temperature")).toHaveCount(0);
  await pressButton(page, "Fetch weather");
  await expect(getText(page, "Location permission is denied")).toBeVisible();
  await fillFields(page, { Temperature: "-5", "Wind speed": "8" });
  await pressButton(page, /^Wind from/);
  await selectRadio(page, "Wind direction", "3 o'clock");
  await pressButton(page, "Save trip");
  await expectValue(page, "Weather", "-5 °F • wind 8 mph from 3 o'clock");
});

test("Fetch weather reads the barometer and stores no coordinates", async ({ page, context, account }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 46.1, longitude: 7.2 });
  await signIn(page, account);
  await pressButton(page, "New Trip");
  await pressButton(page, "Fetch weather");
  await expect(getField(page, "Pressure")).toHaveValue("29.23");
  await pressButton(page, "Save trip");
  await expect
    .poll(async () => (await account.listRows("trips"))[0]?.weather)
    .toEqual({ pressureInHg: 29.23, source: "location" });
});

test("shots are excluded, swiped away and restored, and the string survives a restart", async ({ page, account }) => {
  await signIn(page, account);
  await startTripAndString(page);
  await enterVelocities(page, ["2,700", 2720, 1400, 27100]);
  await expect(page.getByRole("alert")).toHaveText("Enter a value from 30 to 10000 fps.");
  await pressButton(page, /^Shot 3,/);
  await pressButton(page, "Exclude from stats");
  await pressButton(page, "Shot without reading");
  await expectValue(page, "Average", "2710");
  await expectValue(page, "Rounds", "4");

  const row = await getButton(page, /^Shot 4,/).boundingBox();
  await page.mouse.move(300, row.y + 20);
  await page.mouse.down();
  await page.mouse.move(60, row.y + 20, { steps: 12 });
  await page.mouse.up();
  await expectValue(page, "Rounds", "3");
  await pressButton(page, "Undo");

  await page.reload();
  await pressButton(page, "Resume string");
  await expectValue(page, "Rounds", "4");
  await pressButton(page, "End string");
  await pressButton(page, "Reopen string");
  await enterVelocities(page, [2740]);
  await expectValue(page, "Average", "2720");
});

test("a plain round count with another gun adds to that gun until it is deleted", async ({ page, account }) => {
  const rifle = await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  await account.insertRow("guns", { name: "Shadow", type: "pistol", initialRoundCount: 50 });
  await account.insertRow("trips", { date: "2026-06-01", gunId: rifle.id, distanceYd: 100 });
  await signIn(page, account);
  await pressButton(page, /^1 Jun 2026/);
  await pressButton(page, "Log rounds");
  await fillFields(page, { "Rounds fired": "200", Distance: "25" });
  await chooseOption(page, "Gun", "Shadow");
  await pressButton(page, "Save rounds");
  await expectValue(page, "Rounds fired", "200");
  await pressButton(page, "Back");
  await selectTab(page, "Gear");
  await pressButton(page, "Shadow, 250 rounds");

  await pressButton(page, /^1 Jun 2026, 25 yd/);
  await pressButton(page, /^String 1/);
  await pressButton(page, "Edit string");
  await pressButton(page, "Delete string");
  await pressDialogButton(page, "Delete");
  await expectValue(page, "Rounds fired", "0");
  await pressButton(page, "Back");
  await expectValue(page, "Rounds fired", "50");
});

test("trips are searched by text and filtered by gun", async ({ page, account }) => {
  const gun = await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  for (let day = 1; day <= 8; day++) {
    await account.insertRow("trips", {
      date: `2026-06-0${day}`,
      gunId: day < 3 ? gun.id : null,
      notes: day === 5 ? "Heavy mirage" : null,
    });
  }
  await signIn(page, account);
  await getField(page, "Search trips").fill("MIRAGE");
  await expect(getButton(page, /Jun 2026/)).toHaveText([/^5 Jun/]);
  await pressButton(page, "Clear search");
  await pressButton(page, /^Filters/);
  await chooseOption(page, "Gun", "Tikka");
  await expect(getButton(page, /Jun 2026/)).toHaveCount(2);
});

test("corrections to a trip reach its strings on request, and a string keeps its own charge", async ({
  page,
  account,
}) => {
  await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  await account.insertRow("ammo", { name: "Factory", type: "rifle" });
  const recipe = await account.insertRow("recipes", { name: "Handload", chargeGr: 40 });
  const ammoId = (await account.insertRow("ammo", { name: "Handload", type: "rifle", recipeId: recipe.id })).id;
  const tripId = (await account.insertRow("trips", { date: "2026-06-01", ammoId })).id;
  await account.insertRow("shotStrings", { tripId, ammoId, chargeGr: 41.2, state: "ended", startedAt: 1, endedAt: 2 });
  await signIn(page, account);
  await pressButton(page, /^1 Jun 2026/);
  await pressButton(page, "Edit trip");
  await chooseOption(page, "Gun", "Tikka");
  await pressButton(page, "Save trip");
  await expect(getText(page, "Change 1 earlier string too?")).toBeVisible();
  await pressButton(page, "Change");
  await pressButton(page, "Close trip");
  await expect(getButton(page, "Log rounds")).toHaveCount(0);

  await pressButton(page, /^String 1.*Tikka/);
  await pressButton(page, "Edit string");
  await pressButton(page, "More");
  for (const ammoName of ["Handload", "Factory", "Handload"]) {
    await chooseOption(page, "Ammo or recipe", ammoName);
    await expect(getField(page, "Charge")).toHaveValue(ammoName === "Factory" ? "" : "41.2");
  }
});

test("a double tap does not press the next screen's button", async ({ page, account }) => {
  await signIn(page, account);
  for (const [name, nextName] of [
    ["New Trip", "Save trip"],
    ["Save trip", "Start string"],
    ["Start string", "End string"],
    ["End string", "Done"],
  ]) {
    const { width } = await getButton(page, name).boundingBox();
    await getButton(page, name).dblclick({ position: { x: width - 20, y: 20 }, delay: 20 });
    await getButton(page, nextName).hover();
  }
  await expect(page.getByRole("heading", { level: 1, name: "String", exact: true })).toBeVisible();
});

test("Start string, Next string and Log rounds reuse a string that was left empty", async ({ page, account }) => {
  await signIn(page, account);
  await startTripAndString(page);
  for (const name of ["Back", "Start string"]) await pressButton(page, name);
  await enterVelocities(page, [2700]);
  for (const name of ["Back", "Start string", "Back", /^Next string/, "Start string", "Back"])
    await pressButton(page, name);
  await expect(getButton(page, /^String \d/)).toHaveText([/1 round/, /0 rounds/]);

  await pressButton(page, "Log rounds");
  await fillFields(page, { "Rounds fired": "5" });
  await pressButton(page, "Save rounds");
  await expect(getButton(page, /^String \d/)).toHaveText([/1 round/, /5 rounds$/]);
});

test("choosing a gun replaces ammo of another caliber", async ({ page, account }) => {
  for (const [name, caliber, date] of [
    ["CZ", ".22 LR", "2026-05-01"],
    ["Tikka", "6.5 Creedmoor", "2026-06-01"],
  ]) {
    const gunId = (await account.insertRow("guns", { name, caliber, type: "rifle" })).id;
    const ammoId = (await account.insertRow("ammo", { name: `${name} load`, caliber, type: "rifle" })).id;
    await account.insertRow("trips", { date, gunId, ammoId });
  }
  await signIn(page, account);
  await pressButton(page, "New Trip");
  await chooseOption(page, "Gun", "CZ");
  await expect(getButton(page, "Ammo or recipe: CZ load")).toBeVisible();
  await pressButton(page, "New gun");
  await fillFields(page, { Name: "Bergara", Caliber: ".308 Winchester" });
  await pressButton(page, "Save gun");
  await expect(getButton(page, "Ammo or recipe: Choose")).toBeVisible();
  await chooseOption(page, "Gun", "Tikka");
  await expect(getButton(page, "Ammo or recipe: Tikka load")).toBeVisible();
  await chooseOption(page, "Gun", "Bergara");
  await chooseOption(page, "Ammo or recipe", "CZ load");
  await pressButton(page, "Save trip");
  await expectValue(page, "Ammo", "CZ load");
});
