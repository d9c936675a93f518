import type { Page } from "@playwright/test";
import { ids as factoryLoadIds } from "../../core/src/catalogue/load-columns.json";
import { expect, getField, pressButton, selectTab, signIn, startTripAndString, test } from "../support";

/** Source text that identifies each module in the bundle. */
const MODULE_MARKERS = {
  catalogue: `"${factoryLoadIds[0]}"`,
  spreadsheetReader: "XLSX.version =",
  detectorWeights: '"kernelSize"',
};

/** Returns the keys of `MODULE_MARKERS` whose Metro module function ran during `action`. */
const listEvaluatedModules = async (page: Page, action: () => Promise<void>) => {
  await page.coverage.startJSCoverage();
  await action();
  const scripts = await page.coverage.stopJSCoverage();
  return Object.entries(MODULE_MARKERS).flatMap(([name, marker]) => {
    const script = scripts.find(({ source }) => source.includes(marker));
    expect(script, `script that contains ${marker}`).toBeDefined();
    const moduleOffset = script.source.lastIndexOf("__d(function", script.source.indexOf(marker)) + "__d(".length;
    const hasRun = script.functions.some(({ ranges: [range] }) => range.startOffset === moduleOffset && range.count);
    return hasRun ? name : [];
  });
};

test("the catalogue, the spreadsheet reader and the detector are not evaluated before use", async ({
  page,
  account,
}) => {
  const modulesAfterRecording = await listEvaluatedModules(page, async () => {
    await signIn(page, account);
    for (const tab of ["Ballistics", "Reloading", "Gear", "Ammo", "Settings"]) await selectTab(page, tab);
    for (const name of ["Chronograph, camera and Kestrel", "Scan for chronographs", /^Athlon/, "Back"])
      await pressButton(page, name);
    await selectTab(page, "Trips");
    await startTripAndString(page);
    await page.evaluate(() => window.cloverleafDev.bluetooth.fireShot());
    await pressButton(page, "End string");
  });
  expect(modulesAfterRecording).toEqual([]);

  const modulesAfterSearch = await listEvaluatedModules(page, async () => {
    await page.reload();
    await selectTab(page, "Gear");
    await selectTab(page, "Ammo");
    await pressButton(page, "Factory loads");
    await getField(page, "Search factory loads").fill("308");
  });
  expect(modulesAfterSearch).toEqual(["catalogue"]);
});
