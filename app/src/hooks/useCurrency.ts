import { z } from "zod";
import { defineStoredValue } from "../services/stored-value";
import { useServices } from "./useRuntime";
import { useDeviceValue } from "./useStoredValue";

const CURRENCY_PREFERENCE = defineStoredValue("currency", z.string().length(3).nullable(), null);

/** Returns the ISO 4217 code that labels every amount. The device's region decides until the user chooses. */
export const useCurrency = (): [currencyCode: string, setCurrencyCode: (currencyCode: string | null) => void] => {
  const { locale } = useServices();
  const [currencyCode, setCurrencyCode] = useDeviceValue(CURRENCY_PREFERENCE);
  return [currencyCode ?? locale.currencyCode, setCurrencyCode];
};
