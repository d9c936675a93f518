import type { Page } from "@playwright/test";
import {
  enterVelocities,
  expect,
  expectValue,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  selectTab,
  signIn,
  test,
  waitForSync,
} from "../support";

test.use({ locale: "de-DE" });

const openGun = async (page: Page) => {
  await selectTab(page, "Gear");
  await pressButton(page, /^Sauer 100/);
};

test("a metric shooter logs trips offline on two devices, which then agree", async ({
  page,
  account,
  openSecondDevice,
}) => {
  await signIn(page, account);

  await test.step("the empty Ballistics tab leads to a hold in metres", async () => {
    await selectTab(page, "Ballistics");
    await pressButton(page, "Gun: Choose");
    await fillFields(page, {
      Name: "Sauer 100",
      "Sight height": "4,5",
      "Zero distance": "100",
      "Round count": "1.200",
    });
    await pressButton(page, "Optic: Choose");
    await expect(getField(page, "Click value")).toHaveValue("0,1");
    await expect(getText(page, "1/4 MOA is 0,25.")).toBeVisible();
    await fillFields(page, { "Click value": "10" });
    await expect(page.getByRole("alert")).toHaveText("Enter a value from 0,01 to 5 MIL.");
    await fillFields(page, { Name: "Zeiss V4", "Click value": "0,1" });
    await pressButton(page, "Save optic");
    await pressButton(page, "Save gun");
    await pressButton(page, "Ammo or recipe: Choose");
    await fillFields(page, { Name: "Übung 10,9 g", Velocity: "800", BC: "0,462", "Bullet weight": "168 gr" });
    await expect(getText(page, "That is 10,886 g.")).toBeVisible();
    await pressButton(page, "Save ammo");
    await fillFields(page, { Distance: "300" });
    await expect(page.getByRole("group", { name: /^Elevation: Up 1\d clicks, Up 1,\d\d MIL$/ })).toBeVisible();
    await waitForSync(page);
  });

  const secondPage = await openSecondDevice();
  await signIn(secondPage, account);
  const pages = [page, secondPage];
  for (const devicePage of pages) await devicePage.context().setOffline(true);

  await test.step("the first device records velocities with decimal commas", async () => {
    await selectTab(page, "Trips");
    await pressButton(page, "New Trip");
    await pressButton(page, "Enter by hand");
    await fillFields(page, { Distance: "100", Temperature: "-4", Pressure: "965,0", "Wind speed": "2,5" });
    await pressButton(page, "Save trip");
    await expect(page.getByRole("group", { name: /^Weather: -4 °C • 965 hPa • wind 2,5 m\/s$/ })).toBeVisible();
    await pressButton(page, "Start string");
    for (const key of [..."801,5", "Add shot"]) await pressButton(page, key);
    await enterVelocities(page, ["804", "806,5"]);
    await pressButton(page, "End string");
    await expectValue(page, "Average", "804,0");
    await expectValue(page, "SD", "2,5");
    await pressButton(page, "Use as measured velocity");
    await pressButton(page, "Done");
    await pressButton(page, "Back");
    await openGun(page);
    await expectValue(page, "Rounds fired", "1203");
  });

  await test.step("the second device logs a round count with the same gun", async () => {
    await pressButton(secondPage, "New Trip");
    await fillFields(secondPage, { Distance: "300" });
    await pressButton(secondPage, "Save trip");
    await pressButton(secondPage, "Log rounds");
    await fillFields(secondPage, { "Rounds fired": "20" });
    await pressButton(secondPage, "Save rounds");
    await pressButton(secondPage, "Back");
    await openGun(secondPage);
    await expectValue(secondPage, "Rounds fired", "1220");
  });

  expect(await account.listRows("trips")).toEqual([]);
  for (const devicePage of pages) {
    await devicePage.context().setOffline(false);
    await waitForSync(devicePage);
  }
  // The first device synced before the second, and would otherwise wait for its next poll.
  for (const name of [/^Sync: /, "Sync now", "Back"]) await pressButton(page, name);

  for (const devicePage of pages) {
    await expectValue(devicePage, "Rounds fired", "1223");
    await expectValue(devicePage, "Sight height", "4,5 cm");
    await expect(getButton(devicePage, /[13]00 m • Sauer 100, 1 string$/)).toHaveCount(2);
    await expect(getButton(devicePage, "Sync: online")).toBeVisible();
    await pressButton(devicePage, "Back");
    await selectTab(devicePage, "Ballistics");
    await expect(getText(devicePage, /^804,0 m\/s measured/)).toBeVisible();
  }
});
