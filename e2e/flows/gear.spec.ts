import {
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
} from "../support";

test("acceptance 2: a gun is added with a 0.1 MIL optic", async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, "Gear");
  await pressButton(page, "Add gun");
  await fillFields(page, { Name: "Tikka T3x", Caliber: "6.5 c", "Round count": "1,250" });
  await selectRadio(page, "Suggestions", "6.5 Creedmoor");
  await pressButton(page, "New optic");
  await fillFields(page, { Name: "Mark 5" });
  await selectRadio(page, "Click unit", "MIL");
  await expect(getField(page, "Click value")).toHaveValue("0.1");
  await pressButton(page, "Save optic");
  await pressButton(page, "Save gun");

  await pressButton(page, /^Tikka T3x, 6.5 Creedmoor/);
  await expect(getButton(page, "Optic: Mark 5")).toBeVisible();
  await expectValue(page, "Click value", "0.1 MIL");
  await expectValue(page, "Rounds fired", "1250");
});

test("acceptance 3: a factory load becomes ammo with the catalogue's BC and velocity", async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, "Gear");
  await selectTab(page, "Ammo");
  await pressButton(page, "Factory loads");
  await getField(page, "Search factory loads").fill("6,5 creedmoor 143 hornady");
  await pressButton(page, /^Hornady Precision Hunter 143 gr/);
  await expect(page.getByRole("alertdialog")).toContainText("Test barrel: 24.0 in");
  await pressDialogButton(page, "Add to my ammo");

  await pressButton(page, /^Hornady Precision Hunter 143 gr/);
  await expectValue(page, "Velocity", "2700 fps");
  await expect
    .poll(() => account.listRows("ammo"))
    .toMatchObject([{ bc: 0.314, bcModel: "G7", velocityFps: 2700, bulletDiameterIn: 0.264 }]);
});

test("each kind of gear is added, edited, deleted and restored", async ({ page, account }) => {
  await signIn(page, account);
  await selectTab(page, "Gear");
  for (const tab of ["Optics", "Suppressors", "Magazines", "Ranges", "Notes"]) {
    const noun = tab.toLowerCase().slice(0, -1);
    const nameField = getField(page, noun === "note" ? "Title" : "Name");
    await selectTab(page, tab);
    await pressButton(page, `Add ${noun}`);
    await nameField.fill("First");
    await pressButton(page, `Save ${noun}`);
    await pressButton(page, /^First/);
    await nameField.fill("Second".repeat(10));
    await pressButton(page, `Save ${noun}`);
    await pressButton(page, /^Second/);
    await pressButton(page, `Delete ${noun}`);
    await pressDialogButton(page, "Delete");
    await expect(getText(page, `No ${noun}s yet`)).toBeVisible();
    await expect(getButton(page, "Undo")).toBeInViewport({ ratio: 1 });
    await pressButton(page, "Undo");
    await expect(getButton(page, /^Second/)).toBeVisible();
  }
});

test("a form keeps invalid text, asks before discarding, and leaves untouched values exact", async ({
  page,
  account,
}) => {
  await account.insertRow("guns", { name: "Sako", type: "rifle", sightHeightIn: 1.7654321, zeroYd: 100 });
  await signIn(page, account);
  await selectTab(page, "Settings");
  await selectRadio(page, "Unit preset", "Metric");
  await selectTab(page, "Gear");
  await pressButton(page, /^Sako/);
  await pressButton(page, "Edit gun");
  await fillFields(page, { "Zero distance": "200", "Barrel length": "60,96", "Round count": "many", Name: "Sako 85" });
  await pressButton(page, "Save gun");
  await expect(page.getByRole("alert")).toHaveText("Enter a number.");
  await expect(page.getByRole("alert")).toBeInViewport();

  await pressButton(page, "Back");
  await pressDialogButton(page, "Keep editing");
  await expect(getField(page, "Round count")).toHaveValue("many");
  await fillFields(page, { "Round count": "12" });
  await pressButton(page, "Save gun");
  await expectValue(page, "Zero distance", "200 m");
  await expect
    .poll(() => account.listRows("guns"))
    .toMatchObject([{ sightHeightIn: 1.7654321, barrelLengthIn: 24, initialRoundCount: 12 }]);
});
