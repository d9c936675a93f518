import { data as currencies } from "currency-codes";
import type { ReactNode } from "react";
import { HelpText, SelectInput } from "../../../components";
import { useCurrency } from "../../../hooks";

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({ id: code, title: code, metadata: [currency] }));

export const CurrencyInput = (): ReactNode => {
  const [currencyCode, setCurrencyCode] = useCurrency();
  // The region's currency may be newer than the bundled list.
  const chosenOption = CURRENCY_OPTIONS.find(({ id }) => id === currencyCode) ?? {
    id: currencyCode,
    title: currencyCode,
  };
  const options = [chosenOption, ...CURRENCY_OPTIONS.filter(({ id }) => id !== currencyCode)];
  return (
    <>
      <SelectInput label="Currency" options={options} value={currencyCode} onChange={setCurrencyCode} />
      <HelpText>Labels your prices. Amounts are not converted.</HelpText>
    </>
  );
};
