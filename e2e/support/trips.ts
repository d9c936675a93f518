import type { Page } from "@playwright/test";
import { getField, pressButton } from "./actions";

/** From the Trips tab to a recording string. */
export const startTripAndString = async (page: Page) => {
  await pressButton(page, "New Trip");
  await pressButton(page, "Save trip");
  await pressButton(page, "Start string");
};

export const enterVelocities = async (page: Page, velocities: readonly (number | string)[]) => {
  for (const velocity of velocities) {
    await getField(page, "Velocity").fill(String(velocity));
    await pressButton(page, "Add shot");
  }
};
