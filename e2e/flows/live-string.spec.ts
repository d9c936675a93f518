import type { Page } from "@playwright/test";
import { computeLayout, convertToViewPoint, FULL_VIEWPORT } from "../../app/src/components/target-canvas/viewport";
import { startFakeHttpCamera } from "../../dev/src/camera/fake-http-camera";
import {
  enterVelocities,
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
  startTripAndString,
  test,
  waitForSync,
} from "../support";
import { listAxeViolations } from "../support/tour";

test.use({ viewport: { width: 360, height: 640 } });

const fireShot = (page: Page, velocityFps: number) =>
  page.evaluate((fps) => window.cloverleafDev.bluetooth.fireShot(fps), velocityFps);
const readControl = (page: Page, name: string) => page.evaluate((key) => window.cloverleafDev[key], name);
const expectTab = (page: Page, name: string) => expect(page.getByRole("tab", { name, exact: true })).toBeVisible();
const getCanvas = (page: Page) => page.getByRole("img", { name: /^(Target with|Camera picture)/ });
const expectHitCount = (page: Page, hitCount: number) =>
  expect(getCanvas(page)).toHaveAccessibleName(new RegExp(`^Target with ${hitCount} hit`));

const measureLabelGapPx = async (page: Page) => {
  const [first, second] = await Promise.all(
    ["1", "2"].map((label) => page.getByTestId("target-canvas").getByText(label).boundingBox()),
  );
  return Math.hypot(first.x - second.x, first.y - second.y);
};

const pairDevice = async (page: Page, scanLabel: string, deviceName: RegExp) => {
  await selectTab(page, "Settings");
  await pressButton(page, "Chronograph, camera and Kestrel");
  await pressButton(page, scanLabel);
  await pressButton(page, deviceName);
};

const returnToTrips = async (page: Page) => {
  await pressButton(page, "Back");
  await selectTab(page, "Trips");
};

/** Taps the image fraction `start`, or drags from it to `end`. */
const touchCanvas = async (page: Page, aspectRatio: number, start, end?) => {
  await getCanvas(page).hover({ trial: true });
  const box = await getCanvas(page).boundingBox();
  const moveMouse = (point, steps) => {
    const { x, y } = convertToViewPoint(computeLayout(box, aspectRatio), FULL_VIEWPORT, point);
    return page.mouse.move(box.x + x, box.y + y, { steps });
  };
  await moveMouse(start, 1);
  await page.mouse.down();
  if (end) await moveMouse(end, 4);
  await page.mouse.up();
};

test("acceptance 5: a chronograph reading appears within 2 seconds with source chrono", async ({ page, account }) => {
  await page.clock.install();
  await signIn(page, account);
  await pairDevice(page, "Scan for chronographs", /^Athlon Rangecraft/);
  await page.getByRole("checkbox", { name: "Speak each velocity" }).click();
  await returnToTrips(page);
  await startTripAndString(page);
  await expectTab(page, "Shots, Chrono: connected");

  // The 2 seconds pass on the page's paused clock, so the machine's speed cannot fail the check.
  await page.clock.pauseAt(Date.now() + 60_000);
  await fireShot(page, 2712);
  await page.clock.runFor(2000);
  await expect(getButton(page, "Shot 1, 2712 fps, chrono")).toBeInViewport();
  await page.clock.resume();
  await expectValue(page, "Last velocity", "2712");
  expect(await readControl(page, "spokenTexts")).toEqual(["2712"]);
  expect(await readControl(page, "hapticPatterns")).toEqual(["tick"]);
  expect(await readControl(page, "keepAwakeLockCount")).toBe(1);

  await test.step("a dropped link opens the keypad, and the recovered shot replaces the typed one", async () => {
    await page.evaluate(() => window.cloverleafDev.bluetooth.dropLink());
    await expectTab(page, "Shots, Chrono: link lost");
    await fireShot(page, 2700);
    await enterVelocities(page, [2700]);
    await page.evaluate(() => window.cloverleafDev.bluetooth.restoreLink());
    await expect(getButton(page, /^Shot \d, 2700 fps, chrono$/)).toBeVisible();
    for (const velocityFps of [2706, 2695, 2709, 2400]) await fireShot(page, velocityFps);
    await expect(getButton(page, "Shot 6, 2400 fps, chrono, outlier")).toBeVisible();
  });

  await test.step("later readings wait in the tray through a restart", async () => {
    await pressButton(page, "End string");
    await expect.poll(() => readControl(page, "keepAwakeLockCount")).toBe(0);
    for (const velocityFps of [2650, 900]) await fireShot(page, velocityFps);
    await expect(getButton(page, "2 readings in the tray")).toBeVisible();
    await page.reload();
    await pressButton(page, "2 readings in the tray");
    await page.getByRole("checkbox", { name: "2650 fps" }).click();
    await pressButton(page, "Discard");
    await page.getByRole("checkbox", { name: "All readings" }).click();
    await pressButton(page, "Assign 1 reading");
    await pressButton(page, "New string");
    await expectTab(page, "Shots, Chrono: connected");
    await pressButton(page, "Back");
    await fireShot(page, 2660);
    await pressButton(page, "Resume string");
    await expectValue(page, "Average", "2655");
  });

  await test.step("assigning a reading to an ended string leaves the next string active", async () => {
    await pressButton(page, "End string");
    await pressButton(page, "Done");
    await fireShot(page, 2670);
    await pressButton(page, /2 strings/);
    await pressButton(page, "Start string");
    await pressButton(page, "1 reading in the tray");
    await pressButton(page, "Assign 1 reading");
    await pressButton(page.getByRole("dialog"), /^String 2/);
    await expectValue(page, "Rounds", "0");
    await fireShot(page, 2680);
    await expect(getButton(page, "Shot 1, 2680 fps, chrono")).toBeVisible();
    await pressButton(page, "Back");
    await pressButton(page, /^String 2/);
    await expectValue(page, "Average", "2660");
    await expect(getButton(page, "Reopen string")).toBeVisible();
  });
});

test("a string whose shots are still on the chronograph is not reused", async ({ page, account }) => {
  await page.clock.install();
  await signIn(page, account);
  await pairDevice(page, "Scan for chronographs", /^Athlon Rangecraft/);
  await returnToTrips(page);
  await startTripAndString(page);
  await expectTab(page, "Shots, Chrono: connected");
  await page.evaluate(() => window.cloverleafDev.bluetooth.dropLink());
  await page.clock.fastForward(60_000);
  await fireShot(page, 2500);
  await pressButton(page, "Back");
  await page.clock.fastForward(60_000);
  await pressButton(page, "Start string");
  await page.evaluate(() => window.cloverleafDev.bluetooth.restoreLink());
  await expectTab(page, "Shots, Chrono: connected");
  await fireShot(page, 2700);
  await pressButton(page, "Back");
  for (const name of [/^String 1.*2500 fps/, /^String 2.*2700 fps/]) await expect(getButton(page, name)).toBeVisible();
});

test("five shots pair with five hits from the HTTP camera across a dropped link", async ({ page, account }) => {
  const camera = await startFakeHttpCamera({ port: 0, credentials: { username: "range", password: "secret" } });
  page.on("close", () => void camera.close());
  const fireAtTarget = async (velocityFps: number) => {
    camera.fireShot();
    await fireShot(page, velocityFps);
  };
  await signIn(page, account);
  await pairDevice(page, "Scan for chronographs", /^BLIPR/);
  await returnToTrips(page);
  await startTripAndString(page);
  await selectTab(page, "Target, Camera: off");
  await pressButton(page, "Use camera");
  await pressButton(page, "Add camera");
  await fillFields(page, { "Camera address": camera.snapshotUrl, "User name": "range", "Camera password": "wrong" });
  await pressButton(page, "Save camera");
  await expect(getText(page, "Wrong camera user name or password.")).toBeVisible();
  await pressButton(page, "Edit camera");
  await fillFields(page, { "Camera password": "secret" });
  await pressButton(page, "Save camera");

  await fillFields(page, { "Mark distance": "10", "Bullet diameter": ".308" });
  await pressButton(page, "Next");
  await expect(getText(page, "First drag the two marks.")).toBeVisible();
  await touchCanvas(page, 4 / 3, { x: 0.3, y: 0.5 }, { x: 150 / 800, y: 0.5 });
  await touchCanvas(page, 4 / 3, { x: 0.7, y: 0.5 }, { x: 650 / 800, y: 0.5 });
  await pressButton(page, "Next");
  await pressButton(page, "Next");
  await pressButton(page, "Start watching");
  await expectTab(page, "Target, Camera: watching");
  for (const [index, velocityFps] of [2700, 2710].entries()) {
    await fireAtTarget(velocityFps);
    await expectHitCount(page, index + 1);
  }

  await pressButton(page, "Stop camera");
  await expectTab(page, "Target, Camera: off");
  await pressButton(page, "Undo");
  await expectTab(page, "Target, Camera: watching");

  // The banner resizes the canvas, which must keep the user's zoom.
  const fittedGapPx = await measureLabelGapPx(page);
  for (let count = 0; count < 2; count++) await pressButton(page, "Zoom in");
  camera.setLinkUp(false);
  await expect(page.getByRole("alert")).toContainText("Camera link lost");
  expect(await listAxeViolations(page)).toEqual([]);
  expect(await measureLabelGapPx(page)).toBeGreaterThan(1.5 * fittedGapPx);
  for (let count = 0; count < 2; count++) await pressButton(page, "Zoom out");
  await fireAtTarget(2690);
  await touchCanvas(page, 4 / 3, { x: 0.6, y: 0.4 });
  await expectHitCount(page, 3);
  await fireAtTarget(2705);
  await fireAtTarget(2695);
  const restoredAt = Date.now();
  camera.setLinkUp(true);
  await expectHitCount(page, 5);
  await expect(page.getByRole("group", { name: /^Group size: 1\.[23]\d in$/ })).toBeVisible();

  await page.reload();
  await pressButton(page, "Resume string");
  await expectTab(page, "Target, Camera: watching");
  await pressButton(page, /^Shot 5, 2695 fps, chrono, .* low.*check pairing$/);
  await pressButton(page, "Change pairing");
  await expect(getButton(page.getByRole("dialog"), /^Shot 4/)).toBeVisible();
  expect(await listAxeViolations(page)).toEqual([]);
  await pressButton(page.getByRole("dialog"), /^Shot 4/);
  await pressButton(page, "End string");
  await expectValue(page, "Rounds", "5");
  await pressButton(page, "Done");
  await pressButton(page, /1 string/);
  await expect(getButton(page, /^Target 1: 1\.[23]\d in, 5 shots$/)).toBeVisible();

  await expect.poll(async () => (await account.listRows("targetPhotos"))[0].takenAt).toBeGreaterThan(restoredAt);
  const [shots, impacts] = [await account.listRows("shots"), await account.listRows("impacts")];
  expect(shots.map(({ velocityFps }) => Math.round(velocityFps)).sort()).toEqual([2690, 2695, 2700, 2705, 2710]);
  expect(impacts.map(({ shotId }) => shotId).sort()).toEqual(shots.map(({ id }) => id).sort());
});

test("a Kestrel fills the weather, and without Bluetooth permission shots are typed and marked by hand", async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await pairDevice(page, "Scan for a Kestrel", /^Kestrel 2451093/);
  await pressButton(page, "Scan for chronographs");
  await pressButton(page, /^FX Pocket Pro/);
  await expectValue(page, "Status", "connected");
  await returnToTrips(page);
  await pressButton(page, "New Trip");
  await pressButton(page, "Fetch weather");
  await expect(getText(page, "Read from the Kestrel. Left to type: wind direction.")).toBeVisible();
  await pressButton(page, "Save trip");
  await expect
    .poll(async () => (await account.listRows("trips"))[0]?.weather)
    .toEqual({ tempF: 63.5, pressureInHg: 28.6, humidityPct: 42, windMph: 6.9, source: "meter" });

  await page.evaluate(() => {
    window.cloverleafDev.bluetooth.availability = "permission-denied";
    window.cloverleafDev.bluetooth.dropLink();
  });
  await pressButton(page, "Start string");
  await expectTab(page, "Shots, Manual entry only");
  await enterVelocities(page, [2700]);
  await expect(getButton(page, "Shot 1, 2700 fps, manual")).toBeInViewport();
  await selectTab(page, "Target, Camera: off");
  await touchCanvas(page, 1, { x: 0.4, y: 0.6 });
  await expectHitCount(page, 1);
  await touchCanvas(page, 1, { x: 0.6, y: 0.6 });
  await expectHitCount(page, 2);
  await touchCanvas(page, 1, { x: 0.6, y: 0.6 }, { x: 0.7, y: 0.6 });
  await expectValue(page, "Group size", "3.00 in");
  await touchCanvas(page, 1, { x: 0.2, y: 0.2 });
  await expectHitCount(page, 3);
  await pressButton(page, "Delete hit");
  await selectTab(page, "Shots, Manual entry only");
  await expect(getField(page, "Velocity")).toHaveAttribute("placeholder", "Velocity of shot 2");
  await getField(page, "Velocity").fill("2720");
  for (const name of ["End string", "Back"]) {
    await pressButton(page, name);
    await pressDialogButton(page, "Keep editing");
  }
  await pressButton(page, "Add shot");
  await expect(getButton(page, "Shot 2, 2720 fps, manual, 1.00 in low, 2.00 in right")).toBeVisible();

  await pressButton(page, /^Shot 1, 2700 fps/);
  await expect(getButton(page, "Delete shot")).toBeInViewport({ ratio: 1 });
  await pressButton(page, "Edit velocity");
  await fillFields(page, { "Shot velocity": "2710" });
  await pressButton(page, "Save shot");
  await expect(getButton(page, "Shot 1, 2710 fps, manual, 1.00 in low, 1.00 in left")).toBeVisible();
  await expectValue(page, "Rounds", "2");
});

test("Undo of a hit's deletion, a pairing or an assignment ends with the next shot or hit", async ({
  page,
  account,
}) => {
  await account.insertRow("shots", { stringId: null, firedAt: 1, velocityFps: 2700, source: "chrono" });
  await signIn(page, account);
  await startTripAndString(page);
  // Undo also times out, so its absence is read once instead of polled.
  const expectUndoToExpire = async (changeRound: () => Promise<void>) => {
    await waitForSync(page);
    await expect(getButton(page, "Undo")).toBeVisible();
    await changeRound();
    expect(await getButton(page, "Undo").count()).toBe(0);
  };
  const markHit = async () => {
    await touchCanvas(page, 1, { x: 0.4, y: 0.6 });
    await expectHitCount(page, 1);
  };

  await selectTab(page, "Target, Camera: off");
  await pressButton(page, "1 reading in the tray");
  await pressButton(page, "Assign 1 reading");
  await pressButton(page.getByRole("dialog"), /^String 1/);
  await expectUndoToExpire(markHit);
  await pressButton(page, "Delete hit");
  await expectUndoToExpire(markHit);
  await pressButton(page, "Change pairing");
  await pressButton(page, "Its own round");
  await selectTab(page, "Shots, Chrono: not paired");
  await expectUndoToExpire(async () => {
    await enterVelocities(page, [2720]);
    await expectValue(page, "Average", "2710");
  });
});

test("readings arrive behind the lock, and the tray and keypad leave the statistics in view", async ({
  page,
  account,
}) => {
  await page.addInitScript(() => {
    window.cloverleafDev = { ...window.cloverleafDev, biometrics: "rejecting" };
  });
  await account.insertRow("shots", { stringId: null, firedAt: 1, velocityFps: 900, source: "chrono" });
  const { id: recipeId } = await account.insertRow("recipes", { name: "Test load" });
  const { id: ladderTestId } = await account.insertRow("ladderTests", { recipeId, name: "Test ladder" });
  for (const chargeGr of [40, 40.3]) await account.insertRow("ladderSteps", { ladderTestId, chargeGr });
  await signIn(page, account, "/?fontScale=1.3");
  await pairDevice(page, "Scan for chronographs", /^Athlon Rangecraft/);
  await pressButton(page, "Back");
  await selectTab(page, "Reloading");
  await selectTab(page, "Ladders");
  await pressButton(page, /40\.0 gr to 40\.3 gr/);
  await pressButton(page, "40.0 gr, Start");
  await pressButton(page, "Keypad");
  await fireShot(page, 2600);
  await expect(page.getByRole("group", { name: "Average: 2600" })).toBeInViewport({ ratio: 1 });
  await pressButton(page, /^Next charge/);
  await expectValue(page, "Rounds", "0");

  await page.reload();
  await expect(getButton(page, "Unlock")).toBeVisible();
  await fireShot(page, 2620);
  await expect.poll(() => readControl(page, "hapticPatterns")).toContain("tick");
  await page.evaluate(() => (window.cloverleafDev.biometrics = "accepting"));
  await pressButton(page, "Unlock");
  await pressButton(page, "Resume string");
  await expectValue(page, "Average", "2620");
});
