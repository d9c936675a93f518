import { athlonDriver } from "./athlon";
import { bliprDriver } from "./blipr";
import { pocketProDriver, trueBallisticDriver } from "./fx";

/** The keys are stored with the paired device. */
export const DRIVERS = {
  "athlon-rangecraft": athlonDriver,
  blipr: bliprDriver,
  "fx-true-ballistic": trueBallisticDriver,
  "fx-pocket-pro": pocketProDriver,
};

export type ChronographModel = keyof typeof DRIVERS;

export const CHRONOGRAPH_MODELS = Object.keys(DRIVERS) as ChronographModel[];
