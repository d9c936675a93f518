import type { Point } from "@cloverleaf/core/groups";
import { expect, type Page } from "@playwright/test";
import sharp from "sharp";
import { computeLayout, convertToViewPoint, FULL_VIEWPORT } from "../../app/src/components/target-canvas/viewport";
import { convertSheetPoint, SAMPLE_IMAGE_SIZE } from "../../server/src/demo/sample-target-image";
import { pressButton, selectRadio } from "./actions";

const ZOOM_BUTTONS_HEIGHT = 110;

export const getTargetCanvas = (page: Page) => page.getByRole("img", { name: "Target photo with its marks" });

/** Returns the page position of `sheetPoint`, in inches from the top left of a sheet from `drawSampleTarget`. */
export const locateSheetPoint = async (page: Page, sheetPoint: Point, viewport = FULL_VIEWPORT) => {
  const box = await getTargetCanvas(page).boundingBox();
  const layout = computeLayout(box, SAMPLE_IMAGE_SIZE.widthPx / SAMPLE_IMAGE_SIZE.heightPx);
  const { x, y } = convertToViewPoint(layout, viewport, convertSheetPoint(sheetPoint));
  return { x: box.x + x, y: box.y + y };
};

/** Presses at the first of `sheetPoints`, moves through the others and releases. One point is a tap. */
export const tracePointerPath = async (page: Page, sheetPoints: readonly Point[], viewport = FULL_VIEWPORT) => {
  await getTargetCanvas(page).hover({ trial: true });
  const [start, ...path] = await Promise.all(sheetPoints.map((point) => locateSheetPoint(page, point, viewport)));
  if (path.length === 0) return page.mouse.click(start.x, start.y);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of path) await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
};

/** Returns the centre of the box around the canvas pixels that `isMatch` accepts, above the zoom buttons. */
export const locatePixels = async (page: Page, isMatch: (red: number, green: number, blue: number) => boolean) => {
  const screenshot = await getTargetCanvas(page).screenshot();
  const { data, info } = await sharp(screenshot).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const [xValues, yValues] = [new Set<number>(), new Set<number>()];
  for (let index = 0; index < info.width * (info.height - ZOOM_BUTTONS_HEIGHT); index++) {
    if (!isMatch(data[3 * index], data[3 * index + 1], data[3 * index + 2])) continue;
    xValues.add(index % info.width);
    yValues.add(Math.floor(index / info.width));
  }
  const [x, y] = [xValues, yValues].map((values) => (Math.min(...values) + Math.max(...values)) / 2);
  return { x, y };
};

export const chooseLibraryFile = async (page: Page, buffer: Buffer) => {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from library");
  await (await chooserPromise).setFiles({ name: "target.jpg", mimeType: "image/jpeg", buffer });
};

/** From a trip to the Scale step of a new photo. */
export const addTargetPhoto = async (page: Page, jpegBytes: Buffer) => {
  await pressButton(page, "Add photo");
  await chooseLibraryFile(page, jpegBytes);
  await expect(getTargetCanvas(page)).toBeVisible();
};

/** Drags the marks from their default positions to the edges of the Letter sheet. */
export const setLetterScale = async (page: Page) => {
  await tracePointerPath(page, [
    { x: 1.75, y: 5.5 },
    { x: 0, y: 5.5 },
  ]);
  await tracePointerPath(page, [
    { x: 6.75, y: 5.5 },
    { x: 8.5, y: 5.5 },
  ]);
  await selectRadio(page, "Paper side", "Letter short side");
};
