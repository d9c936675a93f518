import {
  expect,
  expectValue,
  getText,
  pressButton,
  selectTab,
  signIn,
  submitLogin,
  test,
  waitForSync,
} from "../support";

test("acceptance 1: an empty account shows No trips yet", async ({ page, account }) => {
  await signIn(page, account);
  await expect(getText(page, "No trips yet")).toBeVisible();
});

test("Connect names each failure, then accepts an address and email as people type them", async ({
  page,
  account,
  appUrl,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await page.goto("/");
  await pressButton(page, "Sign in");
  await expect(getText(page, "Server address is required.")).toBeVisible();

  await page.context().setOffline(true);
  await submitLogin(page, account);
  await expect(getText(page, "Server not reachable")).toBeInViewport({ ratio: 1 });
  await page.context().setOffline(false);

  await submitLogin(page, { ...account, serverUrl: appUrl });
  await expect(getText(page, "Not a logbook server")).toBeVisible();

  await submitLogin(page, { ...account, password: "incorrect" });
  await expect(getText(page, "Wrong email or password")).toBeInViewport({ ratio: 1 });

  await submitLogin(page, {
    ...account,
    serverUrl: ` ${account.serverUrl.replace("http://", "")}/ `,
    email: account.email.toUpperCase(),
  });
  await waitForSync(page);
  await selectTab(page, "Settings");
  await expectValue(page, "Account", account.email);
});
