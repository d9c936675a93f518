import { chooseOption, expect, expectValue, getText, pressButton, selectTab, signIn, test } from "../support";
import { insertEndedString } from "../support/seed-rows";

test("two loads are compared by pooled SD, mean radius and temperature", async ({ page, account }) => {
  const gunId = (await account.insertRow("guns", { name: "Tikka", type: "rifle" })).id;
  const match = await account.insertRow("ammo", { name: "Match", type: "rifle" });
  const surplus = await account.insertRow("ammo", { name: "Surplus", type: "rifle" });
  for (const [index, surplusFps] of [2600, 2640, 2610].entries()) {
    const distanceYd = 100 * (index + 1);
    const trip = await account.insertRow("trips", {
      date: `2026-0${index + 1}-10`,
      gunId,
      distanceYd,
      weather: { tempF: 40 + 20 * index },
    });
    for (const [ammoId, averageFps, deviationFps, radiusMoa] of [
      [match.id, 2700 + 10 * index, 10, 0.2],
      [surplus.id, surplusFps, 14, 1],
    ] as const) {
      const velocitiesFps = [averageFps - deviationFps, averageFps, averageFps + deviationFps];
      const stringId = (await insertEndedString(account, trip, { ammoId, velocitiesFps })).id;
      const radiusIn = (radiusMoa * 1.0472 * distanceYd) / 100;
      for (const angle of [0, 0.5, 1, 1.5].map((turn) => turn * Math.PI))
        await account.insertRow("impacts", {
          stringId,
          xIn: radiusIn * Math.cos(angle),
          yIn: radiusIn * Math.sin(angle),
          source: "manual",
        });
    }
  }
  await signIn(page, account);
  await selectTab(page, "Gear");
  await pressButton(page, /^Tikka/);
  await pressButton(page, "Compare loads");
  await expectValue(page, "Match", "10.0 fps, 95% interval: 6.4 to 22.0, Avg 2710 fps • 9 shots in 3 strings");
  await expect(getText(page, "Match has the lowest SD, but its interval overlaps with Surplus.")).toBeVisible();

  await selectTab(page, "Groups");
  await expectValue(page, "Surplus", "1.02 MOA, 95% interval: 0.77 to 1.51, 12 shots in 3 groups • 100 to 300 yd");
  await expect(getText(page, "Match has the smallest mean radius, and its interval overlaps no other.")).toBeVisible();
  await expect(page.getByRole("img", { name: "Composite of Match: 12 shots" })).toBeVisible();

  await selectTab(page, "Temperature");
  await chooseOption(page, "Load", "Match");
  await expectValue(page, "Slope", "+0.50 fps per °F");
  await expect(getText(page, /^Velocity rises with temperature/)).toBeVisible();
  await chooseOption(page, "Load", "Surplus");
  await expect(getText(page, /^The slope is not distinguishable from zero/)).toBeVisible();
});
