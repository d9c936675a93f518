import {
  chooseOption,
  expect,
  expectValue,
  getField,
  getText,
  pressButton,
  selectRadio,
  selectTab,
  signIn,
  test,
} from "../support";
import { insertEndedString } from "../support/seed-rows";

test("statistics give rounds and cost by month, gun and ammo in the chosen currency", async ({ page, account }) => {
  const rifle = await account.insertRow("guns", { name: "Tikka", type: "rifle" });
  const pistol = await account.insertRow("guns", { name: "Shadow", type: "pistol" });
  const ammoId = (await account.insertRow("ammo", { name: "Match", type: "rifle", lot: "A7" })).id;
  await account.insertRow("stockEntries", {
    itemId: ammoId,
    kind: "purchase",
    quantity: 100,
    totalPrice: 150,
    recordedAt: 0,
  });
  for (const [unmeasuredRoundCount, fields] of [
    [20, { date: "2024-12-31", gunId: rifle.id, ammoId }],
    [30, { date: "2025-01-01", gunId: rifle.id, ammoId }],
    [100, { date: "2025-03-15", gunId: pistol.id }],
  ] as const)
    await insertEndedString(account, await account.insertRow("trips", fields), { unmeasuredRoundCount });

  await signIn(page, account);
  await selectTab(page, "Settings");
  await pressButton(page, /^Currency: /);
  await getField(page, "Search").fill("swiss");
  await pressButton(page, /^CHF/);
  await selectTab(page, "Trips");
  await pressButton(page, "Statistics");
  await expectValue(page, "Rounds", "150");
  await expectValue(page, "Cost", "at least 75.00 CHF");
  await expect(getText(page, "Cost covers only 50 of 150 rounds.")).toBeVisible();
  await expectValue(page, "Jan 2025", "30 rounds • 45.00 CHF");
  await selectRadio(page, "Measure", "Cost");
  await expect(page.getByRole("img", { name: "Cost (CHF) by month" })).toBeVisible();
  await selectTab(page, "By gun");
  await expectValue(page, "Shadow", "100 rounds • No price");
  await selectTab(page, "By ammo");
  await expectValue(page, "Match, lot A7", "50 rounds • 75.00 CHF");

  await chooseOption(page, "Period", "2024");
  await expectValue(page, "Cost", "30.00 CHF");
  await expect(getText(page, "Cost covers only")).toHaveCount(0);
  await chooseOption(page, "Period", "This month");
  await pressButton(page, "Show all time");
  await expectValue(page, "Trips", "3");
});

test("a long ranking can be searched beyond its first page", async ({ page, account }) => {
  const trip = await account.insertRow("trips", { date: "2025-01-01" });
  for (let roundCount = 1; roundCount <= 14; roundCount++) {
    const ammo = await account.insertRow("ammo", {
      name: roundCount > 1 ? `Match ${roundCount}` : "Subsonic",
      type: "rifle",
    });
    await insertEndedString(account, trip, { ammoId: ammo.id, unmeasuredRoundCount: roundCount });
  }
  await signIn(page, account);
  await pressButton(page, "Statistics");
  await selectTab(page, "By ammo");
  await expectValue(page, "Match 14", "14 rounds");
  await expect(getText(page, "Subsonic")).toHaveCount(0);
  await getField(page, "Search").fill("subs");
  await expectValue(page, "Subsonic", "1 round");
  await expect(getText(page, "Match 14")).toHaveCount(0);
});
