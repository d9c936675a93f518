import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressDialogButton,
  selectTab,
  signIn,
  submitLogin,
  test,
  waitForSync,
} from "../support";

test("acceptance 10: a guest's gun is gone after signing in again", async ({ page, context }) => {
  const openGuestGear = async () => {
    await pressButton(page, "Try as guest");
    await selectTab(page, "Gear");
    await expect(getButton(page, /^Sample match rifle/)).toBeVisible();
  };
  await page.goto("/");
  await openGuestGear();
  await pressButton(page, "Add gun");
  await fillFields(page, { Name: "Borrowed rifle" });
  await pressButton(page, "Save gun");
  await expect(getButton(page, /^Borrowed rifle/)).toBeVisible();
  await expect(getButton(page, "Sync: guest")).toBeVisible();
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(/Borrowed|Sample/);

  await selectTab(page, "Settings");
  await pressButton(page, "Sign out");
  await openGuestGear();
  await expect(getButton(page, /^Borrowed rifle/)).toHaveCount(0);
});

test("changing the password signs out other devices, and deleting the account ends it", async ({
  page,
  account,
  openSecondDevice,
}) => {
  const secondPage = await openSecondDevice();
  await signIn(secondPage, account);
  await signIn(page, account);
  await selectTab(page, "Settings");
  await pressButton(page, "Change password");
  await fillFields(page, {
    "Current password": "incorrect",
    "New password": "a new password",
    "New password again": "a new password",
  });
  await pressButton(page, "Save password");
  await expect(page.getByRole("alert")).toContainText(/password/i);
  await fillFields(page, { "Current password": account.password });
  await pressButton(page, "Save password");
  await expect(getText(page, "Password changed")).toBeVisible();

  await secondPage.reload();
  await expect(getText(secondPage, "The server signed you out")).toBeVisible();
  await pressButton(secondPage, /^Signed-out accounts/);
  await pressButton(secondPage, "Remove from this phone");
  await pressDialogButton(secondPage, "Remove");
  await expect(getText(secondPage, "Removed from this phone")).toBeVisible();
  await expect(getButton(secondPage, /^Signed-out accounts/)).toHaveCount(0);

  await waitForSync(page);
  await pressButton(page, "Delete account");
  await fillFields(page, { Password: "a new password" });
  await pressButton(page, "Delete my account");
  await pressDialogButton(page, "Delete");
  await submitLogin(page, { ...account, password: "a new password" });
  await expect(getText(page, "Wrong email or password")).toBeVisible();
});

test("the lock is on by default and covers an open form without losing it", async ({ page, account }) => {
  await page.addInitScript(() => {
    window.cloverleafDev = { ...window.cloverleafDev, biometrics: "rejecting" };
  });
  await signIn(page, account);
  await pressButton(page, "New Trip");
  await pressButton(page, "New range");
  await fillFields(page, { Name: "Quarry" });

  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, "visibilityState", { value: state, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  await setVisibility("hidden");
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setVisibility("visible");
  await pressButton(page, "Unlock");
  await expect(getField(page, "Name")).toHaveCount(0);

  await page.evaluate(() => (window.cloverleafDev.biometrics = "accepting"));
  await pressButton(page, "Unlock");
  await expect(getField(page, "Name")).toHaveValue("Quarry");
});
