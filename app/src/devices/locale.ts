import { getLocales } from "expo-localization";
import type { DeviceLocale } from "../services/platform";

/** From the measurement data of Unicode CLDR. */
const LETTER_PAPER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];
const NON_METRIC_REGIONS = ["GB", "LR", "MM", "US"];

export const readDeviceLocale = (): DeviceLocale => {
  const [{ decimalSeparator, measurementSystem, currencyCode, regionCode }] = getLocales();
  const region = regionCode ?? "US";
  return {
    decimalSeparator: decimalSeparator === "," ? "," : ".",
    isMetric: measurementSystem ? measurementSystem === "metric" : !NON_METRIC_REGIONS.includes(region),
    currencyCode: currencyCode ?? "USD",
    paperSize: LETTER_PAPER_REGIONS.includes(region) ? "letter" : "a4",
  };
};
