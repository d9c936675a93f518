import type { UnitPreferences } from "../../units";

export type VelocityUnit = UnitPreferences["velocity"];

export type ChronographBrand = "Garmin Xero" | "Athlon Rangecraft" | "LabRadar" | "MagnetoSpeed";

export type ImportedShot = {
  /** Null for a failed reading. */
  velocityFps: number | null;
  /** Strictly increasing within a string, or null throughout it. */
  firedAt: number | null;
};

export type ImportedShotString = {
  name: string;
  /** A UUID that is equal for the same string in a renamed, re-saved or converted file. It can serve as the row id. */
  fingerprint: string;
  startedAt: number | null;
  endedAt: number | null;
  /** The times are on `assumedDate`, because the file has no unambiguous date. */
  isDateAssumed: boolean;
  shots: ImportedShot[];
};

export type ChronographFile = {
  /** Null for a list or a table of the user's own. */
  brand: ChronographBrand | null;
  /** Null when the file names none; its velocities are then read in `assumedUnit`. */
  unit: VelocityUnit | null;
  /** The device's own SD divides by n, so it is lower than the app's. */
  printsPopulationSd: boolean;
  shotStrings: ImportedShotString[];
  /** Sheets that have content but no shot table. The preview names them, so that no string is lost unnoticed. */
  skippedSheetNames: string[];
};

export type ChronographFileOptions = {
  /** Applies where the file names no unit. The default is fps. */
  assumedUnit?: VelocityUnit;
  /** `YYYY-MM-DD`. Applies where the file has times of day but no unambiguous date. */
  assumedDate?: string;
};
