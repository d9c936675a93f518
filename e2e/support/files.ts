import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { pressButton } from "./actions";

export const chooseFiles = async (
  page: Page,
  buttonName: string,
  contentsByName: Record<string, string | Uint8Array>,
) => {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  }));
  await (await chooserPromise).setFiles(files);
};

/** Returns the content of the file that the button shares. */
export const receiveSharedFile = async (page: Page, buttonName: string) => {
  const downloadPromise = page.waitForEvent("download");
  await pressButton(page, buttonName);
  return readFile(await (await downloadPromise).path());
};
