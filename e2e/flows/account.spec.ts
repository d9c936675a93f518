import {
  expect,
  expectValue,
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

test("a guest neither uses nor replaces a member's chronograph and camera", async ({ page, account }) => {
  const openDevices = async () => {
    await selectTab(page, "Settings");
    await pressButton(page, /^Chronograph, camera/);
  };
  const addDevicesAndSignOut = async (chronographName: RegExp, token: string) => {
    await openDevices();
    for (const name of ["Scan for chronographs", chronographName, "Add camera"]) await pressButton(page, name);
    await fillFields(page, { "Camera address": `${account.serverUrl}/snapshot?token=${token}` });
    await pressButton(page, "Save camera");
    await expect(getText(page, `token=${token}`)).toBeVisible();
    await expectValue(page, "Status", "connected");
    for (const name of ["Back", "Sign out"]) await pressButton(page, name);
  };
  await signIn(page, account);
  await addDevicesAndSignOut(/^Athlon/, "member");
  await pressButton(page, "Try as guest");
  await addDevicesAndSignOut(/^BLIPR/, "guest");
  await submitLogin(page, account);
  await openDevices();
  await expect(getText(page, "token=member")).toBeVisible();
  await expect(getText(page, /^Athlon Rangecraft \d/)).toBeVisible();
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
  await expect(getField(secondPage, "Email")).toHaveValue("");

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
