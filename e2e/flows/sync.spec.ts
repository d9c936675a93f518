import { openPostgresStore } from "@cloverleaf/server";
import { createTestDatabase } from "@cloverleaf/server/test-support";
import { startDevelopmentServer, TEST_LOGINS } from "../../dev/src/server";
import {
  connectAccount,
  enterVelocities,
  expect,
  expectValue,
  fillFields,
  getButton,
  getText,
  pressButton,
  pressDialogButton,
  selectTab,
  signIn,
  submitLogin,
  test,
  waitForSync,
  type TestAccount,
} from "../support";
import { insertEndedString } from "../support/seed-rows";

const postgresTest = test.extend<{ postgresAccount: TestAccount }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  postgresAccount: async ({}, use) => {
    const database = await createTestDatabase();
    const store = await openPostgresStore(database.url);
    const server = await startDevelopmentServer({ port: 0, store });
    await use(connectAccount({ serverUrl: server.url, ...TEST_LOGINS.empty }));
    await server.close();
    await store.close();
    await database.drop();
  },
});

postgresTest(
  "acceptance 8: a trip logged offline reaches PostgreSQL and a second device",
  async ({ page, context, postgresAccount: account, openSecondDevice }) => {
    await signIn(page, account);
    await context.setOffline(true);
    await expect(getButton(page, "Sync: offline")).toBeVisible();
    await pressButton(page, "New Trip");
    for (const [noun, name] of [
      ["range", "Quarry"],
      ["gun", "Tikka"],
      ["ammo", "Match 140"],
    ]) {
      await pressButton(page, `New ${noun}`);
      await fillFields(page, { Name: name });
      await pressButton(page, `Save ${noun}`);
    }
    await fillFields(page, { Distance: "100" });
    await pressButton(page, "Save trip");
    await expect(getButton(page, "Sync: 1 pending")).toBeVisible();
    expect(await account.listRows("trips")).toEqual([]);
    await context.setOffline(false);
    await waitForSync(page);
    expect(await account.listRows("trips")).toMatchObject([{ distanceYd: 100 }]);

    await context.setOffline(true);
    await pressButton(page, "Start string");
    await enterVelocities(page, [2700, 2710]);
    await pressButton(page, "End string");
    await expect(getButton(page, "Sync: 4 pending")).toBeVisible();
    await context.setOffline(false);
    await waitForSync(page);

    const secondPage = await openSecondDevice();
    await signIn(secondPage, account);
    await pressButton(secondPage, /Quarry • 100 yd • Tikka, 1 string/);
    await expect(getButton(secondPage, /2 rounds.*Match 140, 2705 fps/)).toBeVisible();
  },
);

test("a conflict raises a notice that restores the losing edit", async ({ page, context, account }) => {
  const note = await account.insertRow("notes", { title: "Torque", body: "Original" });
  await signIn(page, account);
  await context.setOffline(true);
  await selectTab(page, "Gear");
  await selectTab(page, "Notes");
  await pressButton(page, /^Torque/);
  await fillFields(page, { Text: "Earlier edit" });
  await pressButton(page, "Save note");
  await expect(getButton(page, "Sync: 1 pending")).toBeVisible();
  await account.insertRow("notes", { title: "Torque", body: "Later edit" }, note.id);
  await context.setOffline(false);

  await expect(getButton(page, "Torque, Later edit")).toBeVisible();
  await pressButton(page, "Sync: online, 1 notice");
  await expect(page.getByRole("group", { name: "Note: Torque" })).toContainText("Other: Earlier edit");
  await pressButton(page, "Restore");
  await expect.poll(() => account.listRows("notes")).toMatchObject([{ body: "Earlier edit" }]);
  await pressButton(page, "Undo");
  await expect.poll(() => account.listRows("notes")).toMatchObject([{ body: "Later edit" }]);
});

test("a notice of a losing deletion asks before it deletes, and can be undone", async ({
  page,
  context,
  account,
  openSecondDevice,
}) => {
  await account.insertRow("trips", { date: "2026-06-01" });
  await signIn(page, account);
  await context.setOffline(true);
  const secondPage = await openSecondDevice();
  await signIn(secondPage, account);
  for (const name of [/^1 Jun/, "Delete trip"]) await pressButton(secondPage, name);
  await pressDialogButton(secondPage, "Delete");
  await expect.poll(() => account.listRows("trips")).toEqual([]);

  for (const name of [/^1 Jun/, "Start string"]) await pressButton(page, name);
  await enterVelocities(page, [2800]);
  for (const name of ["End string", "Done", "Close trip"]) await pressButton(page, name);
  await context.setOffline(false);
  await pressButton(page, "Review");
  await expect(getText(page, "What was deleted with it stays deleted.")).toBeVisible();
  await expect(getButton(page, "Restore")).toHaveCount(0);
  await pressButton(page, "Delete");
  await pressDialogButton(page, "Delete");
  await expect.poll(() => account.listRows("shots")).toEqual([]);
  await pressButton(page, "Undo");
  await expect.poll(() => account.listRows("shots")).toMatchObject([{ velocityFps: 2800 }]);
  await pressButton(page, "Back");
  await expectValue(page, "Rounds fired", "1");
});

test("an open form does not take another device's change for the user's own", async ({ page, context, account }) => {
  const trip = await account.insertRow("trips", { date: "2026-06-01", distanceYd: 100 });
  await insertEndedString(account, trip, { velocitiesFps: [2700] });
  await signIn(page, account);
  await context.setOffline(true);
  for (const name of [/^1 Jun/, "Edit trip"]) await pressButton(page, name);
  await account.insertRow("trips", { ...trip, distanceYd: 300 }, trip.id);
  await Promise.all([
    page.waitForEvent("requestfinished", (request) => request.url().includes("/sync")),
    context.setOffline(false),
  ]);
  await fillFields(page, { Notes: "Mirage" });
  await pressButton(page, "Save trip");
  await expectValue(page, "Distance", "300 yd");
  // An assertion that retries would outlast the toast.
  expect(await getText(page, "Change 1 earlier string too?").count()).toBe(0);
});

test("a failed first sync is not shown as an empty logbook", async ({ page, account }) => {
  await account.insertRow("trips", { date: "2026-06-01" });
  await page.route("**/sync*", (route) => route.abort());
  await page.goto("/");
  await submitLogin(page, account);
  await expect(getText(page, "Not loaded yet")).toBeVisible();
  await page.unroute("**/sync*");
  await expect(getButton(page, /^1 Jun/)).toBeVisible();
});

test("pending changes survive a server error, a sign-out and a 401", async ({ page, server, account }) => {
  await signIn(page, account);
  try {
    server.setFaults({ status: 500 });
    await pressButton(page, "New Trip");
    await pressButton(page, "Save trip");
    await pressButton(page, "Sync: 1 pending");
    await expect(getText(page, "HTTP 500")).toBeVisible();
    await expect(getText(page, "Add trip")).toBeVisible();

    await page.reload();
    await selectTab(page, "Settings");
    await pressButton(page, "Sign out");
    await expect(getText(page, "Sign out with 1 unsent change?")).toBeVisible();
    await pressDialogButton(page, "Sign out");
    server.setFaults({});
    await page.route("**/sync*", (route) => route.abort());
    await submitLogin(page, account);
    await pressButton(page, "Sync: 1 pending");
    await expectValue(page, "Connection", "Offline");

    server.setFaults({ status: 401 });
    await page.unroute("**/sync*");
    await page.reload();
    await expect(getText(page, "The server signed you out")).toBeVisible();
  } finally {
    server.setFaults({});
  }
  await submitLogin(page, account);
  await waitForSync(page);
  expect(await account.listRows("trips")).toHaveLength(1);
});
