import type { Page } from "@playwright/test";
import { drawSampleTarget } from "../../server/src/demo/sample-target-image";
import {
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
import { addTargetPhoto, setLetterScale, tracePointerPath } from "../support/targets";

const AIM_POINT = { x: 4.25, y: 5.5 };
/** Their centre is 2.1 in low and 1.05 in right, which is 2 and 1 MOA at 100 yd. */
const HOLES = [
  { x: 4.7, y: 7.9 },
  { x: 5.9, y: 7.9 },
  { x: 5.3, y: 7 },
];

const measureAndLogTarget = async (page: Page, expectedClicks: string) => {
  await addTargetPhoto(page, await drawSampleTarget([AIM_POINT], HOLES, 0.264));
  await setLetterScale(page);
  await pressButton(page, "Next: Holes");
  await expect(getText(page, "3 shots marked")).toBeVisible();
  await pressButton(page, "Next: Groups");
  await tracePointerPath(page, [AIM_POINT]);
  await pressButton(page, "Next: Result");
  await expectValue(page, "Clicks to the aim point", expectedClicks);
  await pressButton(page, "Save analysis");
  await pressButton(page, "Log 3 rounds");
};

test("a hunter zeroes a new rifle with factory ammo and prints a card", async ({ page, account }) => {
  await signIn(page, account);

  await test.step("the first trip adds the rifle, its optic and a factory load", async () => {
    await pressButton(page, "New Trip");
    await fillFields(page, { Distance: "100" });
    await pressButton(page, "Gun: Choose");
    await fillFields(page, { Name: "Tikka T3x", Caliber: "6.5 c", "Sight height": "1.6", "Zero distance": "100" });
    await selectRadio(page, "Suggestions", "6.5 Creedmoor");
    await pressButton(page, "Optic: Choose");
    await fillFields(page, { Name: "VX-3HD" });
    await pressButton(page, "Save optic");
    await pressButton(page, "Save gun");
    await pressButton(page, "Ammo or recipe: Choose");
    await pressButton(page, "Fill from factory loads");
    await fillFields(page, { "Search factory loads": "precision hunter" });
    await pressButton(page, /^Hornady Precision Hunter 143 gr/);
    await pressDialogButton(page, "Use this load");
    await pressButton(page, "Save ammo");
    await pressButton(page, "Save trip");
  });

  await test.step("a target photo gives the scope correction", async () => {
    await measureAndLogTarget(page, "Up 8, Left 4");
    await expectValue(page, "Rounds fired", "3");
    await pressButton(page, "Back");
  });

  await test.step("the point-blank zero is chosen, and the same group gives the clicks to it", async () => {
    await selectTab(page, "Ballistics");
    await pressButton(page, "Compare zeros");
    await fillFields(page, { "Target diameter": "6" });
    await expect(getText(page, /^Sight in 2\.[67] in high at 100 yd/)).toBeVisible();
    await selectRadio(page, "Zero for this load", /^2[34]\d yd$/);
    await pressButton(page, "Back");
    await selectTab(page, "Trips");
    await pressButton(page, /100 yd • Tikka T3x/);
    await pressButton(page, /^Target 1/);
    await expect(page.getByRole("group", { name: /^Clicks to zero at 2[34]\d yd: Up 18, Left 4$/ })).toBeVisible();
    await pressButton(page, "Back");
    await pressButton(page, "Back");
  });

  await test.step("a pocket card prints for that zero", async () => {
    await selectTab(page, "Ballistics");
    await pressButton(page, "Dope card");
    await pressButton(page, /^Card options/);
    await selectRadio(page, "Maximum range (yd)", "500");
    await selectRadio(page, "Print size", "Pocket card");
    await pressButton(page, "Print card");
    const card = page.getByTitle("Printed document").contentFrame();
    await expect(card.getByRole("heading", { name: /^Tikka T3x • Hornady Precision Hunter/ })).toBeVisible();
    await expect(card.locator("body")).toContainText(/2[34]\d yd/);
    await expect(card.locator("tbody tr")).toContainText(["100Down 10", "200Down", "300Up", "400Up", "500Up"]);
    await pressButton(page, "Close");
    await pressButton(page, "Back");
  });

  await selectTab(page, "Gear");
  await expect(getButton(page, "Tikka T3x, 6.5 Creedmoor • VX-3HD, 3 rounds")).toBeVisible();
});

test("a hunter sights in at 50 yd and confirms at 100 yd", async ({ page, account }) => {
  const opticId = (await account.insertRow("optics", { name: "VX-3HD", clickValue: 0.25, clickUnit: "MOA" })).id;
  const gun = await account.insertRow("guns", { name: "Tikka", type: "rifle", caliber: "6.5 Creedmoor", opticId });
  await account.insertRow("trips", { date: "2026-06-01", gunId: gun.id, distanceYd: 50 });
  await signIn(page, account);
  await pressButton(page, /^1 Jun 2026/);
  await measureAndLogTarget(page, "Up 16, Left 8");
  await pressButton(page, "Edit trip");
  await fillFields(page, { Distance: "100" });
  for (const name of ["Save trip", "Dismiss"]) await pressButton(page, name);
  await measureAndLogTarget(page, "Up 8, Left 4");
  await expect(getButton(page, /^String \d/)).toHaveText([/3 rounds.* 50 yd/, /3 rounds.* 100 yd/]);
});
