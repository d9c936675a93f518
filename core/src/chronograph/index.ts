// The app imports from the subdirectories, so that a Bluetooth packet does not load the workbook reader.
export { ChronographFileError, parseChronographFile, parseChronographText, type ImportedShotString } from "./files";
export { pairHitsWithShots } from "./pairing";
