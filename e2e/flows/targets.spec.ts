import sharp from "sharp";
import { drawSampleTarget } from "../../server/src/demo/sample-target-image";
import {
  chooseOption,
  expect,
  expectValue,
  fillFields,
  getButton,
  getField,
  getText,
  pressButton,
  pressDialogButton,
  selectRadio,
  selectTab,
  signIn,
  test,
  waitForSync,
} from "../support";
import {
  addTargetPhoto,
  chooseLibraryFile,
  getTargetCanvas,
  locatePixels,
  locateSheetPoint,
  setLetterScale,
  tracePointerPath,
} from "../support/targets";

const AIM_POINT = { x: 4.25, y: 5.5 };

const createRectangle = (left, top, right, bottom) => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

const openTrip = async (page, account) => {
  await signIn(page, account);
  await pressButton(page, /1 May 2026/);
};

/** Opens the Holes step of a scaled photo at 100 yd. The gun has 0.25 MOA clicks and no caliber, so no detection runs. */
const openScaledTarget = async (page, account, holes) => {
  const optic = await account.insertRow("optics", { name: "Scope", clickValue: 0.25, clickUnit: "MOA" });
  const gun = await account.insertRow("guns", { name: "Rifle", type: "rifle", opticId: optic.id });
  await account.insertRow("trips", { date: "2026-05-01", distanceYd: 100, gunId: gun.id });
  await openTrip(page, account);
  await addTargetPhoto(page, await drawSampleTarget([AIM_POINT], holes, 0.308));
  await setLetterScale(page);
  await pressButton(page, "Next: Holes");
};

test("acceptance 6: two holes 1.0 in apart at 100 yd measure 1.00 in and 0.95 MOA", async ({ page, account }) => {
  const holes = [
    { x: 3, y: 4 },
    { x: 4, y: 4 },
    { x: 7, y: 8 },
  ];
  await openScaledTarget(page, account, holes);
  const misplacedHole = { x: 6, y: 2 };
  for (const hole of [holes[0], misplacedHole, holes[2]]) await tracePointerPath(page, [hole]);
  await expect(getText(page, "3 shots marked")).toBeVisible();
  await tracePointerPath(page, [misplacedHole, holes[1]]);
  await pressButton(page, "Next: Groups");
  await pressButton(page, "Lasso a group");
  await tracePointerPath(page, createRectangle(2, 3, 5, 5));
  await expect(getText(page, "1 shot in no group")).toBeVisible();
  await pressButton(page, "Next: Result");
  await expectValue(page, "Group size", "1.00 in");
  await expectValue(page, "Angle", "0.95 MOA");
  await expectValue(page, "Mean radius", "0.50 in");
  await pressButton(page, "Save analysis");

  await pressButton(page, /^Target 1: 1\.00 in \(0\.95 MOA\)/);
  await selectTab(page, "Holes");
  await tracePointerPath(page, [holes[0]]);
  await pressButton(page, "Delete hole");
  await expect(getText(page, "2 shots marked")).toBeVisible();
  await pressButton(page, "Undo edit");
  await pressButton(page, "2 shots in this hole");
  await selectTab(page, "Result");
  await expectValue(page, "Mean radius", "0.44 in");
  await pressButton(page, "Back");
  await pressDialogButton(page, "Discard");
  await expect(getButton(page, /^Target 1: .*2 shots/)).toBeVisible();

  await addTargetPhoto(page, await drawSampleTarget([], [], 0.308));
  await expect(getField(page, "Distance between marks")).toHaveValue("8.5");
  await pressButton(page, "Next: Holes");
  await expect(getText(page, /First drag the two marks/)).toBeVisible();
});

test("acceptance 7: a group 1 in low at 100 yd on 0.25 MOA clicks needs Up 4", async ({ page, account }) => {
  const holes = [
    { x: 3.75, y: 10.5 },
    { x: 4.75, y: 10.5 },
  ];
  const aimPoint = { x: 4.25, y: 9.5 };
  await openScaledTarget(page, account, holes);
  for (const hole of holes) await tracePointerPath(page, [hole]);
  await pressButton(page, "Next: Groups");
  await tracePointerPath(page, [aimPoint]);
  await pressButton(page, "Next: Result");
  await expectValue(page, "Offset", "1.00 in low");
  await expectValue(page, "Clicks to the aim point", "Up 4");
  await expect(getText(page, /within the group's own scatter/)).toBeVisible();

  await selectTab(page, "Groups");
  await tracePointerPath(page, [aimPoint, { x: 4.25, y: 0.5 }]);
  await selectTab(page, "Result");
  await expectValue(page, "Clicks to the aim point", "Up 38");
  await expect(getText(page, /within the group's own scatter/)).toHaveCount(0);

  // A symmetric pinch that starts on a scale mark, and ends one finger at a time, must not move the mark.
  await selectTab(page, "Scale");
  await getTargetCanvas(page).hover({ trial: true });
  const { x, y } = await locateSheetPoint(page, { x: 0, y: 5.5 });
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouches = (type, offsetsPx) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsetsPx.map((offsetPx, id) => ({ id, x: x + offsetPx, y })),
    });
  await dispatchTouches("touchStart", [0]);
  await dispatchTouches("touchStart", [0, 80]);
  for (let spreadPx = 4; spreadPx <= 32; spreadPx += 4) await dispatchTouches("touchMove", [-spreadPx, 80 + spreadPx]);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [{ id: 1, x: x + 112, y }] });
  for (const offsetPx of [-10, 10, 30]) await dispatchTouches("touchMove", [offsetPx]);
  await dispatchTouches("touchEnd", []);
  await selectTab(page, "Result");
  await expectValue(page, "Clicks to the aim point", "Up 38");
});

test("typed rounds stay with their photo, whose clicks follow a corrected gun", async ({ page, account }) => {
  const optic = await account.insertRow("optics", { name: "Mil scope", clickValue: 0.1, clickUnit: "MIL" });
  await account.insertRow("guns", { name: "Carbine", type: "rifle", opticId: optic.id });
  const hole = { x: AIM_POINT.x, y: AIM_POINT.y + 2 };
  const measureHole = async () => {
    await tracePointerPath(page, [hole]);
    await pressButton(page, "Next: Groups");
    await tracePointerPath(page, [AIM_POINT]);
    for (const name of ["Next: Result", "Save analysis"]) await pressButton(page, name);
  };
  await openScaledTarget(page, account, [hole]);
  await measureHole();
  await pressButton(page, "Log rounds");
  await fillFields(page, { "Rounds fired": "2" });
  for (const name of ["Save rounds", "Edit trip"]) await pressButton(page, name);
  await fillFields(page, { Distance: "200" });
  for (const name of ["Save trip", /^Dismiss/]) await pressButton(page, name);
  await addTargetPhoto(page, await drawSampleTarget([AIM_POINT], [hole], 0.308));
  await setLetterScale(page);
  await pressButton(page, "Next: Holes");
  await measureHole();
  await expect(getButton(page, /^Target \d/)).toHaveText([/Up 8$/, /Up 4$/]);
  await pressButton(page, "Log 1 round");
  await expectValue(page, "Rounds fired", "3");

  await pressButton(page, /^String 1/);
  await selectTab(page, /^Target/);
  await expect(getText(page, "Logged rounds are measured on the trip's photos.")).toBeVisible();
  await pressButton(page, "Edit string");
  await chooseOption(page, "Gun", "Carbine");
  for (const name of ["Save string", "Done"]) await pressButton(page, name);
  await expect(getButton(page, /^Target \d/)).toHaveText([/Up 6$/, /Up 4$/]);

  await pressButton(page, /^Target 2/);
  await fillFields(page, { "Target distance": "50" });
  await expectValue(page, "Clicks to the aim point", "Up 15");
  await selectTab(page, "Groups");
  await expect(getText(page, "This photo is set to 50 yd, but the string to 200 yd.")).toBeInViewport();
  await pressButton(page, "Use 200 yd");
  await selectTab(page, "Result");
  await expectValue(page, "Clicks to the aim point", "Up 4");
});

test("a mark is drawn on its hole when zoomed in", async ({ page, account }) => {
  const hole = { x: 4.6, y: 5.2 };
  await openScaledTarget(page, account, [hole]);
  await tracePointerPath(page, [hole]);
  await pressButton(page, "Next: Groups");
  await selectTab(page, "Holes");
  for (let count = 0; count < 3; count++) await pressButton(page, "Zoom in");
  await expect(async () => {
    const mark = await locatePixels(page, (red, green) => green - red > 100);
    const photoHole = await locatePixels(page, (red, _green, blue) => red < 130 && red > blue);
    expect(Math.hypot(mark.x - photoHole.x, mark.y - photoHole.y)).toBeLessThan(2);
    expect(mark.x).toBeGreaterThan(240);
  }).toPass({ timeout: 15_000 });
});

test("an upside-down photo of two bulls gives the clicks of the target as it hung", async ({ page, account }) => {
  const optic = await account.insertRow("optics", { name: "Scope", clickValue: 0.1, clickUnit: "MIL" });
  const gun = await account.insertRow("guns", { name: "Rifle", type: "rifle", opticId: optic.id });
  await account.insertRow("trips", { date: "2026-05-01", distanceYd: 100, gunId: gun.id });
  const aimPoints = [
    { x: 2.25, y: 2.5 },
    { x: 6.25, y: 7.5 },
  ];
  // Each group's centre is 1.8 in low and 0.72 in right, which is 0.5 and 0.2 MIL.
  const holes = aimPoints.flatMap(({ x, y }) =>
    [0.12, 0.72, 1.32].map((offsetIn) => ({ x: x + offsetIn, y: y + 1.8 })),
  );
  const rotatePoint = ({ x, y }) => ({ x: 8.5 - x, y: 11 - y });
  await openTrip(page, account);
  await addTargetPhoto(
    page,
    await sharp(await drawSampleTarget(aimPoints, holes, 0.308))
      .rotate(180)
      .toBuffer(),
  );
  await selectRadio(page, "Scale method", "Turned");
  await tracePointerPath(page, [{ x: 1.75, y: 5.5 }, rotatePoint({ x: 0, y: 0 })]);
  await tracePointerPath(page, [{ x: 6.75, y: 5.5 }, rotatePoint({ x: 8.5, y: 0 })]);
  await selectRadio(page, "Paper side", "Letter short side");
  // The Holes step must show the whole photo again.
  await pressButton(page, "Zoom in");
  await pressButton(page, "Next: Holes");
  for (const hole of holes) await tracePointerPath(page, [rotatePoint(hole)]);
  await pressButton(page, "Next: Groups");
  for (const aimPoint of aimPoints) await tracePointerPath(page, [rotatePoint(aimPoint)]);
  await pressButton(page, "Next: Result");
  await pressButton(page, "Save analysis");

  await pressButton(page, /^Target 1: 1: 1\.20 in/);
  await expectValue(page, "Clicks to the aim point", "Up 5, Left 2");
  await expectValue(page, "Correction", "Up 0.50, Left 0.20 MIL");
  await expect(getText(page, "All 6 shots overlaid")).toBeVisible();
  await expectValue(page, "Size", "1.20 in (1.15 MOA)");
});

test("a photo measured and printed offline reaches a second device", async ({
  page,
  context,
  account,
  openSecondDevice,
}) => {
  const gun = await account.insertRow("guns", { name: "Irons <b>", type: "rifle" });
  const trip = await account.insertRow("trips", { date: "2026-05-01", gunId: gun.id });
  await account.insertRow("shotStrings", { tripId: trip.id, state: "ended", startedAt: 1, unmeasuredRoundCount: 3 });
  await openTrip(page, account);
  await context.setOffline(true);

  await pressButton(page, "Add photo");
  await chooseLibraryFile(page, Buffer.from("shot,velocity"));
  await expect(getText(page, /That file is not a photo/)).toBeVisible();
  const holes = [
    { x: 2.75, y: 8 },
    { x: 3.7, y: 8.9 },
    { x: 4.8, y: 8 },
  ];
  await chooseLibraryFile(page, await drawSampleTarget([AIM_POINT], holes, 0.308));
  await selectRadio(page, "Scale method", "Angled");
  const sheetCorners = createRectangle(0, 0, 8.5, 11);
  for (const [index, mark] of createRectangle(1.25, 1.75, 7.25, 9.25).entries())
    await tracePointerPath(page, [mark, sheetCorners[index]]);
  await selectRadio(page, "Paper size", "Letter");
  await pressButton(page, "Next: Holes");
  await selectRadio(page, "Caliber, to find the holes", ".30");
  await expect(getText(page, "3 shots marked • 3 fired")).toBeVisible();
  await pressButton(page, "Next: Groups");
  await expect(getButton(page, /^String: String 1/)).toBeVisible();
  await tracePointerPath(page, [AIM_POINT]);
  await pressButton(page, "Next: Result");
  await fillFields(page, { "Target distance": "50.." });
  await pressButton(page, "Save analysis");
  await expect(getText(page, "Correct or clear the target distance first.")).toBeVisible();
  await fillFields(page, { "Target distance": "50" });
  await expect(getText(page, "Irons <b> has no optic, so there are no clicks.")).toBeVisible();
  await pressButton(page, "Save analysis");
  const cardName = /^Target 1: 2\.0\d in \(3\.\d\d MOA\)/;
  await expect(getButton(page, cardName)).toBeVisible();

  await pressButton(page, "Print report");
  const report = page.getByTitle("Printed document").contentFrame();
  await expect(report.getByText("Irons <b>")).toBeVisible();
  await expect(report.locator("image")).toHaveAttribute("href", /^data:image\/jpeg;base64,\/9j\//);
  await pressButton(page, "Close");

  await context.setOffline(false);
  await waitForSync(page);
  const secondPage = await openSecondDevice();
  await openTrip(secondPage, account);
  const thumbnail = getButton(secondPage, cardName).locator("img");
  await thumbnail.scrollIntoViewIfNeeded();
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 1200);
  await pressButton(secondPage, cardName);
  await pressButton(secondPage, "Delete photo");
  await pressDialogButton(secondPage, "Delete");
  await expect(getText(secondPage, /No photos yet/)).toBeVisible();
  await expect.poll(() => account.listRows("impacts")).toEqual([]);
});
