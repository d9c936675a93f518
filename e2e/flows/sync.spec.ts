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
