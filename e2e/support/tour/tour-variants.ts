import type { Page } from "@playwright/test";
import type { TestAccount } from "../account";
import { selectRadio, selectTab, signIn } from "../actions";

export type TourVariant = {
  theme: "Phosphor" | "Daylight";
  viewport: { width: number; height: number };
  fontScale: number;
  hasLongNames: boolean;
};

export const TOUR_VARIANTS: Record<string, TourVariant> = {
  phone: { theme: "Phosphor", viewport: { width: 360, height: 740 }, fontScale: 1.3, hasLongNames: true },
  tablet: { theme: "Daylight", viewport: { width: 820, height: 1180 }, fontScale: 1, hasLongNames: false },
};

export const startTour = async (page: Page, account: TestAccount, { theme, viewport, fontScale }: TourVariant) => {
  await page.setViewportSize(viewport);
  await signIn(page, account, `/?fontScale=${fontScale}`);
  await selectTab(page, "Settings");
  await selectRadio(page, "Theme", theme);
  // axe cannot measure contrast under the canvas that draws the scanlines.
  await page.getByRole("checkbox", { name: "CRT effect" }).click();
};
