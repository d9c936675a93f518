import type { PaperSize } from "./printer";

/** The phone's regional settings at launch. */
export type DeviceLocale = {
  decimalSeparator: "." | ",";
  isMetric: boolean;
  /** ISO 4217, such as `EUR`. */
  currencyCode: string;
  paperSize: PaperSize;
};
