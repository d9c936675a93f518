export * from "./export-csv";
export { SHEET_TITLES } from "./sheets";
