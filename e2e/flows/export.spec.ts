import { MEDIA_TABLES, TABLE_NAMES } from "@cloverleaf/core/schema";
import { startDevelopmentServer, TEST_LOGINS } from "../../dev/src/server";
import {
  chooseOption,
  connectAccount,
  expect,
  expectValue,
  getButton,
  getText,
  pressButton,
  pressDialogButton,
  selectTab,
  signIn,
  test,
  waitForSync,
} from "../support";
import { chooseFiles, receiveSharedFile } from "../support/files";

/** Returns the live rows by id and the photos as the server holds them. */
const readServerContent = async (account) => {
  const { serverUrl, email, password } = account;
  const body = JSON.stringify({ email, password });
  const response = await fetch(`${serverUrl}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body,
  });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  const content = { rows: {}, photos: {} };
  for (const table of TABLE_NAMES) {
    for (const row of await account.listRows(table)) {
      content.rows[row.id] = { ...row, table };
      if (!MEDIA_TABLES.includes(table)) continue;
      const photo = await fetch(`${serverUrl}/media/${row.fileRef}`, { headers });
      expect(photo.status).toBe(200);
      content.photos[row.fileRef] = Buffer.from(await photo.arrayBuffer()).toString("base64");
    }
  }
  return content;
};

test("an archive imported into an empty account on another server gives the same rows and photos", async ({
  page,
  account,
  openSecondDevice,
}) => {
  const sourceServer = await startDevelopmentServer({ port: 0 });
  const sourceAccount = connectAccount({ serverUrl: sourceServer.url, ...TEST_LOGINS.sample });
  const sourcePage = await openSecondDevice();
  await signIn(sourcePage, sourceAccount);
  await selectTab(sourcePage, "Settings");
  await pressButton(sourcePage, /^Export/);
  const archive = await receiveSharedFile(sourcePage, "Export archive");
  const expectedContent = await readServerContent(sourceAccount);
  const rowCount = Object.keys(expectedContent.rows).length;
  expect(Object.keys(expectedContent.photos).length).toBeGreaterThan(0);
  await expect(getText(sourcePage, `The archive holds ${rowCount} records`)).toBeVisible();
  await sourcePage.close();
  await sourceServer.close();

  await signIn(page, account);
  await selectTab(page, "Settings");
  await pressButton(page, "Import archive");
  const damagedArchive = Buffer.from(archive);
  damagedArchive[archive.indexOf("photos/") + 1_000] ^= 1;
  await chooseFiles(page, "Choose archive", { "damaged.zip": damagedArchive });
  await expect(getText(page, /This archive is damaged: photos.* Nothing was changed/)).toBeVisible();
  await waitForSync(page);
  expect(await account.listRows("guns")).toEqual([]);

  await chooseFiles(page, "Choose archive", { "logbook.zip": archive });
  await expectValue(page, "New", String(rowCount));
  await page.context().setOffline(true);
  await pressButton(page, "Import");
  await expect(getText(page, /must sync first/)).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, "Import");
  await pressButton(page, "Open trips");
  await expect(getButton(page, /strings/).first()).toBeVisible();
  await waitForSync(page);
  expect(await readServerContent(account)).toEqual(expectedContent);

  await selectTab(page, "Settings");
  await pressButton(page, "Import archive");
  await chooseFiles(page, "Choose archive", { "logbook.zip": archive });
  await expectValue(page, "Already here", String(rowCount));
  await pressButton(page, "Import");
  await expect(getText(page, "No record needed adding or changing.")).toBeVisible();
});

test("the preview offers to bring back what another device has just deleted", async ({
  page,
  account,
  openSecondDevice,
}) => {
  await account.insertRow("trips", { date: "2026-06-01" });
  await signIn(page, account);
  await selectTab(page, "Settings");
  await pressButton(page, /^Export/);
  const archive = await receiveSharedFile(page, "Export archive");
  const secondPage = await openSecondDevice();
  await signIn(secondPage, account);
  for (const name of [/^1 Jun/, "Delete trip"]) await pressButton(secondPage, name);
  await pressDialogButton(secondPage, "Delete");
  await expect.poll(() => account.listRows("trips")).toEqual([]);

  for (const name of ["Back", "Import archive"]) await pressButton(page, name);
  await chooseFiles(page, "Choose archive", { "logbook.zip": archive });
  await page.getByRole("checkbox", { name: "Bring back 1 deleted record" }).click();
  await pressButton(page, "Import");
  await expect.poll(() => account.listRows("trips")).toHaveLength(1);
});

test("exports shots as CSV with names and units, and formulas as text", async ({ page, account }) => {
  const gun = await account.insertRow("guns", { name: "=1+1", type: "rifle" });
  const trip = await account.insertRow("trips", { date: "2026-05-01" });
  const shotString = await account.insertRow("shotStrings", {
    tripId: trip.id,
    gunId: gun.id,
    state: "ended",
    startedAt: 1,
  });
  await account.insertRow("shots", { stringId: shotString.id, firedAt: 1, velocityFps: 2701.4, source: "chrono" });
  await signIn(page, account);
  await selectTab(page, "Settings");
  await pressButton(page, /^Export/);
  await chooseOption(page, "Sheet", "Shots");
  const [header, line] = (await receiveSharedFile(page, "Export CSV")).toString().split("\r\n");
  expect(header).toContain("Velocity (fps)");
  expect(line).toMatch(/^2026-05-01,'=1\+1,.*String 1.*,2701\.4,/);
});
