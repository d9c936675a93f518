import { deriveId } from "@cloverleaf/core/schema";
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
  scrollToRow,
  selectRadio,
  selectTab,
  signIn,
  startTripAndString,
  test,
} from "../support";
import { openBallistics, seedLoad } from "../support/ballistics";

const getGroup = (page: Page, name: RegExp) => page.getByRole("group", { name });

test("acceptance 9: a MIL dope card to 1,000 yards has 100-yard rows with clicks, and prints", async ({
  page,
  account,
}) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, "Dope card");
  await expect(getButton(page, /^Card options/)).toContainText("MIL • every 100 to 1000 yd");
  await scrollToRow(page, getButton(page, /^Range 1000\*? yd, Elev\. Up 119 clicks \(11.94 MIL\)/));

  await pressButton(page, "Print card");
  await expect(page.getByRole("dialog", { name: "Print preview" })).toBeVisible();
  const printedCard = page.getByTitle("Printed document").contentFrame();
  await expect(printedCard.locator("tbody td:first-child")).toHaveText(
    Array.from({ length: 10 }, (_value, index) => new RegExp(`^${index + 1}00\\*?$`)),
  );
  await expect(printedCard.locator("tbody tr").last()).toContainText("Up 119 (11.94)");
  await expect(printedCard.locator("body")).toContainText("59 °F • 29.92 inHg");
  await pressButton(page, "Close");

  await pressButton(page, /^Card options/);
  await selectRadio(page, "Print size", "Pocket card");
  await selectRadio(page, "Step (yd)", "50");
  await pressButton(page, "Share PDF");
  await expect(printedCard.getByRole("heading", { name: "Tikka • 175 Match" })).toHaveCount(2);
});

test("the quick hold, chart and table follow the conditions, and show nothing for invalid text", async ({
  page,
  account,
}) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await fillFields(page, { Distance: "1,000" });
  await expectValue(page, "Elevation", "Up 119 clicks, Up 11.94 MIL");
  await expect(getGroup(page, /^Windage: Right/)).toBeVisible();

  await pressButton(page, /^Conditions From the trip of 1 May 2026/);
  await pressButton(page, /^Wind from/);
  await selectRadio(page, "Wind direction", "9 o'clock");
  await expect(getGroup(page, /^Windage: Left/)).toBeVisible();
  await fillFields(page, { Pressure: "2" });
  await expectValue(page, "Elevation", "--");
  await expectValue(page, "Density altitude", "--");
  await expect(getGroup(page, /: drop /)).toHaveCount(0);
  await expect(getButton(page, "Dope card")).toBeDisabled();
  await page.keyboard.type("4,9");
  await expectValue(page, "Density altitude", "6150 ft");
  await expectValue(page, "Elevation", "Up 104 clicks, Up 10.39 MIL");

  await page.reload();
  await selectTab(page, "Ballistics");
  await expectValue(page, "Elevation", "Up 104 clicks, Up 10.39 MIL");
  await pressButton(page, /^Conditions Edited/);
  await pressButton(page, "Use latest trip");
  await expect(getField(page, "Pressure")).toHaveValue("29.92");
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: 45, longitude: 7 });
  await pressButton(page, "Fetch weather");
  await expect(getField(page, "Pressure")).toHaveValue("29.23");
  await expect(getGroup(page, /^Elevation: Up 117 clicks/)).toBeVisible();
  await fillFields(page, { Distance: "1000x" });
  await expectValue(page, "Elevation", "--");

  await page.getByRole("img", { name: "Drop chart" }).click();
  await expect(getText(page, /^4\d0 yd: [\d.]+ in low$/)).toBeVisible();
  await selectRadio(page, "Maximum range (yd)", "2000");
  await selectRadio(page, "Step (yd)", "1");
  await selectRadio(page, "Table unit", "MOA");
  await scrollToRow(
    page,
    getGroup(page, /^2000 yd: drop Up [\d.]+ MOA, wind Right .*, spin Left .*, subsonic$/),
    200_000,
  );
  expect(await getGroup(page, /: drop /).count()).toBeLessThan(80);
  expect(await account.listRows("loadProfiles")).toEqual([]);
});

test("a handload in a left-twist gun matches an independent solver, and trues back to its velocity", async ({
  page,
  account,
}) => {
  const optic = await account.insertRow("optics", { name: "Scope", clickValue: 0.25, clickUnit: "MOA" });
  const gunFields = { type: "rifle", sightHeightIn: 1.8, zeroYd: 100, twistInPerTurn: 8, twistDir: "L" } as const;
  await account.insertRow("guns", { name: "Bergara", opticId: optic.id, ...gunFields });
  const recipeFields = {
    name: "130 Hybrid",
    type: "rifle",
    bcModel: "G7",
    bulletGr: 130,
    bulletDiameterIn: 0.264,
  } as const;
  const recipe = await account.insertRow("recipes", recipeFields);
  await account.insertRow("ammo", { ...recipeFields, recipeId: recipe.id });
  await openBallistics(page, account);
  for (const [link, label, text, saveLabel] of [
    ["Add BC", "BC", "0.287", "Save recipe"],
    ["Add velocity", "Measured velocity", "2875", "Save load profile"],
    ["Add bullet length", "Bullet length", "1.33", "Save recipe"],
  ]) {
    await pressButton(page, link);
    await expect(getField(page, label)).toBeFocused();
    await fillFields(page, { [label]: text });
    await pressButton(page, saveLabel);
  }
  await pressButton(page, /^Conditions/);
  await fillFields(page, { Temperature: "-20", Pressure: "30.5", Humidity: "60", Distance: "800", Wind: "15" });
  await expect(getField(page, "Wind speed")).toHaveValue("15");
  await fillFields(page, { "O'clock": "135" });
  await expectValue(page, "Windage", "--");
  await fillFields(page, { "O'clock": "4.5" });
  await expect(getText(page, "With wind 15 mph from 4:30, level")).toBeVisible();
  await selectRadio(page, "Unit", "MIL");
  // py-ballisticcalc gives 174.206 in of drop, and 56.028 in of wind and 4.176 in of spin drift to the left.
  await expectValue(page, "Elevation", "Up 83 clicks, Up 6.05 MIL");
  await expectValue(page, "Windage", "Right 29 clicks, Right 2.09 MIL");

  await pressButton(page, "Edit velocity and zero");
  await fillFields(page, { "Measured velocity": "2800" });
  await pressButton(page, "Save load profile");
  await pressButton(page, "True velocity");
  await selectRadio(page, "Drop unit", "in");
  await fillFields(page, { "Observed drop": "174.21" });
  await expectValue(page, "Corrected velocity", "2875 fps");

  await account.insertRow("trips", { date: "2099-01-01", weather: { tempF: 90 } });
  await page.reload();
  await selectTab(page, "Ballistics");
  await expect(getText(page, /latest trip has newer weather/)).toBeVisible();
  await pressButton(page, "Use latest trip");
  await expect(getButton(page, /^Conditions From the trip of 1 Jan 2099 • 90 °F/)).toBeVisible();
  await expect(getField(page, "Wind")).toHaveValue("");
});

test("missing inputs lead to their fields, and the load profile sets the zero in metres", async ({ page, account }) => {
  const gun = await account.insertRow("guns", { name: "Slug gun", type: "shotgun", zeroYd: 50 });
  await account.insertRow("guns", { name: "Other", type: "rifle" });
  const ammo = await account.insertRow("ammo", { name: "Slug", type: "shotgun", bcModel: "G1", velocityFps: 1600 });
  await signIn(page, account);
  await selectTab(page, "Settings");
  await selectRadio(page, "Unit preset", "Metric");
  await selectTab(page, "Ballistics");
  await expect(getText(page, "No load chosen")).toBeVisible();
  await chooseOption(page, "Gun", "Slug gun");
  await pressButton(page, "Add sight height");
  await expect(getField(page, "Sight height")).toBeFocused();
  await fillFields(page, { "Sight height": "2,5" });
  await pressButton(page, "Save gun");
  await pressButton(page, "Add BC");
  await fillFields(page, { BC: "0.07" });
  await pressButton(page, "Save ammo");
  await expect(getText(page, /No spin drift without/)).toBeVisible();
  await fillFields(page, { Distance: "1800" });
  await expect(page.getByRole("alert")).toContainText("no holds beyond that");

  await pressButton(page, "Edit velocity and zero");
  await fillFields(page, { "Zero distance": "3000" });
  await pressButton(page, "Save load profile");
  await expect(page.getByRole("alert")).toContainText("cannot reach that zero");
  await pressButton(page, "Edit velocity and zero");
  await fillFields(page, { "Zero distance": "100", "Height offset": "5", "Side offset": "2" });
  await selectRadio(page, "Left or right", "Left");
  await pressButton(page, "Save load profile");
  await fillFields(page, { Distance: "100" });
  await expectValue(page, "Elevation", "Down 0.50 MIL");
  await expectValue(page, "Windage", "Right 0.20 MIL");
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ id: deriveId(gun.id, ammo.id) }]);
});

test("one tap makes a string's average the velocity, in place of an outdated trued one", async ({ page, account }) => {
  const loadIds = await seedLoad(account);
  await account.insertRow(
    "loadProfiles",
    { ...loadIds, trueVelocityFps: 2550, truedAt: 1_000 },
    deriveId(loadIds.gunId, loadIds.ammoId),
  );
  await account.insertRow("barrelChanges", { gunId: loadIds.gunId, installedAt: 2_000 });
  await openBallistics(page, account);
  await expect(getButton(page, /^Load profile 2550 fps trued, out of date/)).toBeVisible();

  await selectTab(page, "Trips");
  await startTripAndString(page);
  await enterVelocities(page, [2640, 2660]);
  await pressButton(page, "End string");
  await pressButton(page, "Use as measured velocity");
  await expect(getText(page, "The trued velocity was cleared.")).toBeVisible();
  await pressButton(page, "Done");
  await pressButton(page, "Back");
  await selectTab(page, "Ballistics");
  await expect(getButton(page, /^Load profile 2650 fps measured •/)).toBeVisible();
});

test("a custom card counts MOA clicks under MIL holds, and draws a second-focal-plane hold", async ({
  page,
  account,
}) => {
  await seedLoad(account, {
    clickValue: 0.25,
    clickUnit: "MOA",
    reticle: "Mil-Dot",
    reticleUnit: "MIL",
    focalPlane: "second",
    calibrationMagnification: 10,
  });
  await openBallistics(page, account);
  await pressButton(page, "Dope card");
  await pressButton(page, /^Card options/);
  await selectRadio(page, "Unit", "MIL");
  await selectRadio(page, "Rows", "My list");
  await fillFields(page, { "Distances (yd)": "1,000, far" });
  await expect(page.getByRole("alert")).toHaveText('"far": Enter a number in yd.');
  await expect(getButton(page, "Print card")).toBeDisabled();
  await fillFields(page, { "Distances (yd)": "1,000, 285" });
  await pressButton(page, /^Range 1000\*? yd, Elev\. Up 164 clicks \(11.94 MIL\)/);

  await expect(page.getByRole("img", { name: "MIL mil-dot reticle" })).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("off the reticle");
  await fillFields(page, { Magnification: "4" });
  await expect(getText(page, /^Put the target 4.8 below and 1\.\d left of centre/)).toBeVisible();
  // The dots are 28 drawing units apart.
  expect(Number(await page.getByTestId("hold-marker").getAttribute("cy")) / 28).toBeCloseTo(11.94 * 0.4, 2);
  await selectRadio(page, "Pattern", "Tree");
  await selectRadio(page, "Reticle unit", "MOA");
  await expect(page.getByRole("img", { name: "MOA tree reticle" })).toBeVisible();
  await pressButton(page, "Nearer");
  await expect(page.getByRole("heading", { name: "285 yd" })).toBeVisible();
  await fillFields(page, { "Wind speed": "gusty" });
  await expect(page.getByTestId("hold-marker")).toHaveCount(0);
});

test("the reticle leads to the field for a missing calibration power", async ({ page, account }) => {
  await seedLoad(account, { focalPlane: "second" });
  await openBallistics(page, account);
  await pressButton(page, "Dope card");
  await pressButton(page, /^Range 300/);
  await pressButton(page, "Edit optic");
  await expect(getField(page, "True at magnification")).toBeFocused();
  await fillFields(page, { "True at magnification": "10" });
  await pressButton(page, "Save optic");
  await expect(getText(page, /^Put the target 1\.\d below/)).toBeVisible();
});

test("a headwind reads 12 o'clock, and 12:30 is typed either way", async ({ page, account }) => {
  const loadIds = await seedLoad(account);
  await account.insertRow("trips", { date: "2026-06-01", ...loadIds, weather: { windMph: 10, windDirDeg: 0 } });
  await openBallistics(page, account);
  await expect(getButton(page, /^Conditions/)).toContainText("(temperature, pressure, humidity assumed)");
  const hourField = getField(page, "O'clock");
  await expect(hourField).toHaveValue("12");
  for (const text of ["12.5", "0.5"]) {
    await hourField.clear();
    await hourField.pressSequentially(text);
    await expect(getText(page, "With wind 10 mph from 12:30")).toBeVisible();
    await expect(hourField).toHaveValue(text);
  }
});

test("the load's name switches to another load that was used, and deleting the gun opens the pickers", async ({
  page,
  account,
}) => {
  const { gunId } = await seedLoad(account);
  const ammo = await account.insertRow("ammo", {
    name: "Hunting",
    type: "rifle",
    bc: 0.4,
    bcModel: "G1",
    velocityFps: 2800,
  });
  await account.insertRow("trips", { date: "2026-01-01", gunId, ammoId: ammo.id });
  await openBallistics(page, account);
  await pressButton(page, "Switch load: Tikka, 175 Match");
  await pressButton(page, "Tikka, Hunting, 2800 fps published");
  await expect(getButton(page, /^Load profile 2800 fps published • BC 0.400 G1/)).toBeVisible();

  await selectTab(page, "Gear");
  await pressButton(page, /^Tikka/);
  await pressButton(page, "Delete gun");
  await pressDialogButton(page, "Delete");
  await selectTab(page, "Ballistics");
  await expect(getButton(page, "Gun: Choose")).toBeVisible();
});

test("zeros are compared with the point-blank zero", async ({ page, account }) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, "Compare zeros");
  await fillFields(page, { "Zero 3": "50", "Target diameter": "6" });
  await expect(page.getByRole("img", { name: "Paths for zeros: 100 yd, 200 yd, 50 yd, Point blank" })).toBeVisible();
  await expectValue(page, "Near zero", "27 yd");
  await expectValue(page, "Far zero", "224 yd");
  await expectValue(page, "Max range", "262 yd");
  await expect(page.getByRole("row", { name: /^200 [\d.]+ low 0\.0 / })).toBeVisible();

  await selectRadio(page, "Zero for this load", "224 yd");
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ zeroYd: 224 }]);
  await selectRadio(page, "Zero for this load", "100 yd");
  await expect.poll(() => account.listRows("loadProfiles")).toMatchObject([{ zeroYd: null }]);
});

test("a velocity is trued from an angle, clicks or a length, saved and reset", async ({ page, account }) => {
  await seedLoad(account);
  await openBallistics(page, account);
  await pressButton(page, "True velocity");
  await fillFields(page, { Distance: "150", "Observed drop": "0.3" });
  await expect(page.getByRole("alert")).toContainText("too near the zero");
  await fillFields(page, { Distance: "1000", "Observed drop": "115" });
  await expect(page.getByRole("alert")).toContainText("Could not match");
  await expect(getButton(page, "Save to load profile")).toBeDisabled();

  for (const [unit, drop] of [
    ["Clicks", "115"],
    ["in", "414"],
    ["MIL", "11,5"],
  ]) {
    await selectRadio(page, "Drop unit", unit);
    await expect(getField(page, "Observed drop")).toHaveValue("");
    await fillFields(page, { "Observed drop": drop });
    await expectValue(page, "Corrected velocity", "2640 fps");
  }
  await expect(getText(page, /One click \(0\.1 MIL\) of error at this distance is \d+ fps/)).toBeVisible();
  await pressButton(page, "Save to load profile");
  await expect(getButton(page, /^Load profile 2640 fps trued/)).toBeVisible();
  await fillFields(page, { Distance: "1000" });
  await expectValue(page, "Elevation", "Up 115 clicks, Up 11.50 MIL");

  await pressButton(page, "True velocity");
  await pressButton(page, "Reset trued velocity");
  await pressButton(page, "Back");
  await expect(getButton(page, /^Load profile 2600 fps published/)).toBeVisible();
});
