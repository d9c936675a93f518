import { expect, type Page } from "@playwright/test";
import type { TestAccount } from "../account";
import { getButton, getText, scrollToRow } from "../actions";
import { chooseFiles, receiveSharedFile } from "../files";
import type { TourAction, TourStep } from "./tour-runner";

const waitForText =
  (text: string | RegExp): TourAction =>
  (page) =>
    expect(getText(page, text).first()).toBeVisible();

const setOffline =
  (isOffline: boolean): TourAction =>
  (page) =>
    page.context().setOffline(isOffline);

export const BALLISTICS_STATE_STEPS: TourStep[] = [
  { name: "Load switcher", title: "Switch load", open: [/^Switch load/] },
  {
    name: "Invalid conditions",
    open: [{ fields: { Distance: "9999", Wind: "gusty", "O'clock": "13", Incline: "99" } }, waitForText(/90/)],
    close: [{ fields: { Distance: "2000", Wind: "25", "O'clock": "9", Incline: "-30" } }],
  },
  { name: "Longest hold", open: [] },
  {
    name: "Range table rows",
    open: [
      { radio: ["Maximum range (yd)", "2000"] },
      { radio: ["Table unit", "in"] },
      (page) => scrollToRow(page, page.getByRole("group", { name: /^2000 yd: drop/ }), 5_000),
    ],
  },
  {
    name: "DopeCard longest rows",
    title: "Dope card",
    open: [
      "Dope card",
      /^Card options/,
      { radio: ["Rows", "My list"] },
      { fields: { "Distances (yd)": "25 100 999.5 1250.4 2000", "Wind columns (mph)": "5 12.5 30" } },
      /^Card options/,
    ],
    children: [
      { name: "Reticle beyond its marks", title: "Reticle", open: [/^Range 2000/, { radio: ["Pattern", "Tree"] }] },
    ],
  },
];

export const RELOADING_STATE_STEPS: TourStep[] = [
  {
    name: "RecipeEditor errors",
    title: "New recipe",
    open: ["Add recipe", { fields: { Charge: "much" } }, "Save recipe", waitForText("Name is required.")],
    children: [{ name: "Discard dialog", open: ["Back"] }],
    close: ["Discard"],
  },
  {
    name: "LadderDetail SD",
    title: "Ladder",
    open: [{ tab: "Ladders" }, /^Sample ladder/, { radio: ["Chart", "SD"] }],
    children: [
      { name: "Charge picker", title: "Use in recipe", open: [/^Use in recipe/] },
      {
        name: "Ladder string picker",
        title: /^String for/,
        open: ["Link strings", /^30.0 gr/],
        close: ["Back", "Back"],
      },
    ],
  },
];

/** The states that need a file, another device's edit of `account`, or a new launch. */
export const createSettingsStateSteps = (account: TestAccount): TourStep[] => {
  let archive: Buffer;
  const exportArchive = async (page: Page) => (archive = await receiveSharedFile(page, "Export archive"));
  const editNoteElsewhere = async () => {
    for (const note of await account.listRows("notes"))
      await account.insertRow("notes", { ...note, body: "Later edit" }, note.id);
  };
  const launchLocked = async (page: Page) => {
    await page.addInitScript(() => {
      window.cloverleafDev = { ...window.cloverleafDev, biometrics: "rejecting" };
    });
    await page.reload();
    await expect(getButton(page, "Unlock")).toBeVisible();
  };
  return [
    { name: "Export result", title: "Export", open: [{ tab: "Settings" }, /^Export/, exportArchive] },
    {
      name: "ArchiveImport error",
      title: /^Import/,
      open: [
        "Import archive",
        (page) => chooseFiles(page, "Choose archive", { "notes.txt": "text" }),
        waitForText(/Nothing was changed/),
      ],
      children: [
        {
          name: "ArchiveImport preview",
          open: [
            (page) => chooseFiles(page, "Choose archive", { "cloverleaf-archive-2026-10-03.zip": archive }),
            waitForText("Already here"),
          ],
        },
        { name: "ArchiveImport result", open: ["Import", waitForText("Import finished")] },
      ],
    },
    {
      name: "Sync offline",
      title: "Sync",
      open: [
        setOffline(true),
        { tab: "Gear" },
        { tab: "Notes" },
        /^About these samples/,
        { fields: { Text: "Earlier edit" } },
        "Save note",
        "Sync: 1 pending",
      ],
      children: [
        {
          name: "Sync notice",
          open: [
            editNoteElsewhere,
            setOffline(false),
            waitForText("Other: Earlier edit"),
            (page) => expect(getButton(page, "Review")).toHaveCount(0, { timeout: 1_000 }),
          ],
        },
      ],
    },
    { name: "App lock", open: [launchLocked] },
  ];
};
