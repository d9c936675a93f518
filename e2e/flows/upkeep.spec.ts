import { deriveId } from "@cloverleaf/core/schema";
import { drawSampleTarget } from "../../server/src/demo/sample-target-image";
import {
  enterVelocities,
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
  startTripAndString,
  test,
} from "../support";
import { insertEndedString } from "../support/seed-rows";
import { chooseLibraryFile } from "../support/targets";

const selectDate = async (page, date) => {
  await pressButton(page, /^Date: /);
  await page.getByLabel("Calendar").fill(date);
};

const seedGun = async (account) => {
  const gunId = (
    await account.insertRow("guns", {
      name: "Tikka",
      type: "rifle",
      sightHeightIn: 1.8,
      zeroYd: 100,
      initialRoundCount: 1000,
    })
  ).id;
  const ammoId = (
    await account.insertRow("ammo", {
      name: "ELD",
      type: "rifle",
      bulletGr: 140,
      bc: 0.3,
      bcModel: "G7",
      velocityFps: 2700,
    })
  ).id;
  const trip = await account.insertRow("trips", { date: "2026-06-01", gunId, ammoId, distanceYd: 100, isClosed: true });
  const firstString = await insertEndedString(account, trip, { unmeasuredRoundCount: 20, time: "09:00" });
  await insertEndedString(account, trip, { unmeasuredRoundCount: 28, time: "14:00" });
  await account.insertRow(
    "loadProfiles",
    { gunId, ammoId, measuredVelocityFps: 2718, measuredAt: firstString.endedAt },
    deriveId(gunId, ammoId),
  );
  return gunId;
};

test("a cleaning between two strings falls due as rounds are fired, and the suppressor counts them too", async ({
  page,
  account,
}) => {
  const gunId = await seedGun(account);
  await account.insertRow("suppressors", { name: "Ultra 7", gunId, initialRoundCount: 300 });
  await signIn(page, account);
  await selectTab(page, "Gear");
  await pressButton(page, "Tikka, 1048 rounds");
  await pressButton(page, "Cleaning");
  await expectValue(page, "Rounds since cleaning", "1048");
  await pressButton(page, "Log cleaning");
  await selectDate(page, "2999-01-01");
  await pressButton(page, "Save cleaning");
  await expect(getText(page, "Choose today or an earlier date.")).toBeVisible();
  await selectDate(page, "2026-06-01");
  await expect(getText(page, "That day: 48 rounds before the cleaning, 0 after.")).toBeVisible();
  await selectRadio(page, "When that day", "After 20 rounds");
  await pressButton(page, "Save cleaning");
  await expectValue(page, "Rounds since cleaning", "28");
  await expect(getButton(page, "1 Jun 2026, First logged, at 1020 rounds")).toBeVisible();
  await pressButton(page, "Clean every: Not set");
  await fillFields(page, { "Clean every": "30" });
  await pressButton(page, "Save gun");
  await expect(getText(page, /^2 rounds left/)).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await selectTab(page, "Trips");
  await startTripAndString(page);
  await enterVelocities(page, [2700, 2710]);
  await pressButton(page, "End string");
  await expect
    .poll(async () => (await account.listRows("shotStrings")).filter(({ state }) => state === "ended").length)
    .toBe(3);
  await page.reload();
  await selectTab(page, "Gear");
  await selectTab(page, "Suppressors");
  await expect(getButton(page, "Ultra 7, Tikka, 302 rounds")).toBeVisible();
  await selectTab(page, "Guns");
  await pressButton(page, "Tikka, 1050 rounds • Cleaning due, Due");
  await expect(getText(page, /^Due$/)).toBeVisible();
  await pressButton(page, "Cleaning: Due, 30 of 30 rounds");
  await pressButton(page, "Log cleaning");
  await pressButton(page, "Save cleaning");
  await expectValue(page, "Rounds since cleaning", "0");
  await expect(getText(page, /^Due$/)).toHaveCount(0);
});

test("a gun gets a photo and a new barrel, which makes its measured velocity out of date", async ({
  page,
  account,
}) => {
  await seedGun(account);
  await signIn(page, account);
  await selectTab(page, "Gear");
  await pressButton(page, /^Tikka/);
  await pressButton(page, "Add photo");
  await chooseLibraryFile(page, await drawSampleTarget([], [], 0.308));
  await expect.poll(() => account.listRows("gunPhotos")).toHaveLength(1);
  await pressButton(page, "Photo 1");
  await expect(page.getByRole("img", { name: "Photo of Tikka" })).toBeVisible();
  await pressButton(page, "Delete photo");
  await pressDialogButton(page, "Delete");
  await expect.poll(() => account.listRows("gunPhotos")).toHaveLength(0);

  await pressButton(page, "Barrel life");
  await pressButton(page, "New barrel");
  await fillFields(page, { Name: "Bartlein" });
  await selectDate(page, "2026-06-01");
  await pressButton(page, "Save barrel");
  await expectValue(page, "Rounds on this barrel", "48");
  await expect(getText(page, /out of date/)).toHaveCount(0);

  await pressButton(page, /^Bartlein/);
  await selectRadio(page, "When that day", "After shooting");
  await pressButton(page, "Save barrel");
  await expectValue(page, "Rounds on this barrel", "0");
  await expect(getButton(page, "Original barrel, Replaced 1 Jun 2026, 1048 rounds")).toBeVisible();
  await expect(getText(page, /^Velocity out of date since the new barrel: ELD/)).toBeVisible();
  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await selectTab(page, "Ballistics");
  await expect(getText(page, /^The measured velocity is out of date/)).toBeVisible();
});
