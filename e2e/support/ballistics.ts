import type { Page } from "@playwright/test";
import type { TestAccount } from "./account";
import { selectTab, signIn } from "./actions";

/** Adds a .308 match load and a trip in standard air with 10 mph of wind from the right. */
export const seedLoad = async (account: TestAccount, opticFields = {}) => {
  const optic = await account.insertRow("optics", { name: "Scope", clickValue: 0.1, clickUnit: "MIL", ...opticFields });
  const gun = await account.insertRow("guns", {
    name: "Tikka",
    type: "rifle",
    sightHeightIn: 1.75,
    zeroYd: 100,
    twistInPerTurn: 11.25,
    twistDir: "R",
    opticId: optic.id,
  });
  const ammo = await account.insertRow("ammo", {
    name: "175 Match",
    type: "rifle",
    bc: 0.243,
    bcModel: "G7",
    velocityFps: 2600,
    bulletGr: 175,
    bulletDiameterIn: 0.308,
    bulletLengthIn: 1.24,
  });
  const loadIds = { gunId: gun.id, ammoId: ammo.id };
  const weather = { tempF: 59, pressureInHg: 29.92, humidityPct: 0, windMph: 10, windDirDeg: 90 };
  await account.insertRow("trips", { date: "2026-05-01", ...loadIds, weather });
  return loadIds;
};

export const openBallistics = async (page: Page, account: TestAccount) => {
  await signIn(page, account);
  await selectTab(page, "Ballistics");
};
