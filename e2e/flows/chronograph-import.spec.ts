import { deriveRecipeAmmoId } from "@cloverleaf/core/schema";
import {
  encodeWorkbook,
  LABRADAR_CSV,
  SHOTVIEW_CSV,
  SHOTVIEW_ROWS,
} from "../../core/src/chronograph/files/test-support/sample-exports";
import {
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  pressButton,
  pressDialogButton,
  selectRadio,
  signIn,
  test,
  waitForSync,
} from "../support";
import { chooseFiles } from "../support/files";

test("imports chronograph files once, with their own times, and again after a deletion", async ({ page, account }) => {
  const gun = await account.insertRow("guns", { name: "Bergara B-14", type: "rifle" });
  await account.insertRow("trips", { date: "2025-05-17" });
  await signIn(page, account);
  await pressButton(page, /^17 May 2025/);
  await pressButton(page, "Import");
  await chooseFiles(page, "Choose files", {
    "cut.csv": LABRADAR_CSV.slice(0, -50),
    "huge.csv": Buffer.alloc(21 * 2 ** 20),
  });
  await expect(getText(page, /^cut\.csv: The file is incomplete/)).toBeVisible();
  await expect(getText(page, /^huge\.csv: .* the limit is 20 MB/)).toBeVisible();

  const files = {
    "sessions.xlsx": encodeWorkbook({ Session: SHOTVIEW_ROWS, Shopping: [["Buy more primers"]] }),
    "session.csv": SHOTVIEW_CSV,
    "SR0042 Report.csv": LABRADAR_CSV,
  };
  await chooseFiles(page, "Choose files", files);
  await expect(getText(page, "No shots found on these sheets: Shopping.")).toBeVisible();
  await expect(getText(page, /^SD reads higher here than on your Garmin Xero/)).toBeVisible();
  await expect(getText(page, "1 repeated string left out.")).toBeVisible();
  await expect(getText(page, "4 Mar 2025 09:15 • 3 shots • 1 failed reading")).toBeVisible();
  await chooseOption(page, "Gun", gun.name);
  await pressButton(page, "Import 1 string");
  await expect(getButton(page, /^Bergara, 41,5 gr • 2 rounds, Bergara B-14, 2700 fps • SD 1.6/)).toBeVisible();

  await pressButton(page, "Import");
  await chooseFiles(page, "Choose files", files);
  await expect(page.getByRole("group", { name: "Bergara, 41,5 gr" })).toContainText("Already imported");
  await page.getByRole("checkbox", { name: "Series 42" }).click();
  await pressButton(page, "Import 1 string");
  await pressButton(page, "Undo");
  await expect(getButton(page, /3 rounds/)).toHaveCount(0);
  await pressButton(page, "Import");
  await chooseFiles(page, "Choose files", files);
  await page.getByRole("checkbox", { name: "Series 42" }).click();
  await pressButton(page, "Import 1 string");
  await expect(getButton(page, /3 rounds, 2847 fps/)).toBeVisible();

  await waitForSync(page);
  expect(await account.listRows("shots")).toHaveLength(5);
  const startedAt = await page.evaluate(() => new Date(2025, 4, 17, 23, 59, 40).getTime());
  expect(await account.listRows("shotStrings")).toContainEqual(
    expect.objectContaining({ gunId: gun.id, startedAt, endedAt: startedAt + 30_000 }),
  );
});

test("a pasted list asks for its unit, joins a ladder and warns about stock", async ({ page, account }) => {
  const primer = await account.insertRow("components", { kind: "primer", name: "CCI 450", unit: "count" });
  await account.insertRow("stockEntries", { itemId: primer.id, kind: "count", quantity: 2, recordedAt: 1 });
  const { id: recipeId, name } = await account.insertRow("recipes", { name: "Match load", primerId: primer.id });
  await account.insertRow("ammo", { name, type: "rifle", recipeId }, deriveRecipeAmmoId(recipeId));
  const { id: ladderTestId } = await account.insertRow("ladderTests", { name: "Spring ladder", recipeId });
  for (const chargeGr of [41, 41.5]) await account.insertRow("ladderSteps", { ladderTestId, chargeGr });
  await account.insertRow("trips", { date: "2025-05-17" });
  await signIn(page, account);
  await pressButton(page, /^17 May 2025/);
  await pressButton(page, "Import");
  await pressButton(page, "Paste velocities");
  await getField(page, "Velocities").fill("823,824");
  await pressButton(page, "Preview");
  await expect(getText(page, /"823,824" can be one velocity or two/)).toBeVisible();
  await getField(page, "Velocities").fill("First: 840 841 842\nSecond: 823,0 824,5 826,0");
  await pressButton(page, "Preview");
  await pressButton(page, "Import 2 strings");
  await expect(getText(page, "Choose the unit of these velocities.")).toBeVisible();

  await chooseOption(page, "Ladder test", "Spring ladder");
  await pressButton(page.getByRole("group", { name: "First" }), "Charge: 41 gr");
  await pressButton(page.getByRole("dialog", { name: "Charge" }), "41.5 gr");
  await selectRadio(page, "Measured in", "m/s");
  await expect(getButton(page.getByRole("group", { name: "Second" }), "Charge: 41 gr")).toBeVisible();
  await pressButton(page, "Import 2 strings");
  await expect(page.getByRole("alertdialog", { name: "Not enough stock" })).toContainText("CCI 450: 4 primers short");
  await pressDialogButton(page, "OK");
  await expect(getButton(page, /^First • 3 rounds, 41.5 gr • Match load, 2759 fps/)).toBeVisible();

  await waitForSync(page);
  const steps = await account.listRows("ladderSteps");
  const shotStrings = await account.listRows("shotStrings");
  expect(
    Object.fromEntries(steps.map((step) => [step.chargeGr, shotStrings.find(({ id }) => id === step.stringId)?.name])),
  ).toEqual({ 41: "Second", 41.5: "First" });
});
