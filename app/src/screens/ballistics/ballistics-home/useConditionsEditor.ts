import type { Weather } from "@cloverleaf/core/schema";
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useAccountValue, useEditor, type Editor } from "../../../hooks";
import {
  conditionsSchema,
  ENTERED_CONDITIONS,
  getEnteredConditions,
  type BallisticsSetup,
  type Conditions,
} from "../../../services/ballistics";
import { pickChangedValues } from "../../../services/changed-values";

export type ConditionsEditor = {
  editor: Editor<Conditions>;
  /** False while any field holds invalid text. */
  isValid: boolean;
  followLatestTrip(): void;
};

/** A field that is reset to undefined would show its first value again. */
const BLANK_WEATHER: Weather = { tempF: null, pressureInHg: null, humidityPct: null, windMph: null, windDirDeg: null };

const copyConditions = ({ weather, inclineDeg = null }: Conditions): Conditions => ({
  weather: { ...BLANK_WEATHER, ...weather },
  inclineDeg,
});

const haveSameValues = (first: Conditions, second: Conditions): boolean =>
  Object.keys(pickChangedValues(first, second)).length === 0;

/** One form for the quick hold and the Conditions section. Each valid edit is stored at once. */
export const useConditionsEditor = ({ conditions, latestTrip }: BallisticsSetup): ConditionsEditor => {
  const [, setEnteredConditions] = useAccountValue(ENTERED_CONDITIONS);
  const editor = useEditor(conditionsSchema, copyConditions(conditions));
  const { form } = editor;
  const [isValid, setIsValid] = useState(true);
  // The form mutates its values in place, and also notifies when nothing changed.
  const previousValues = useRef(copyConditions(conditions));

  const storeValues = useEffectEvent(() => {
    const values = copyConditions(form.getValues());
    if (haveSameValues(values, previousValues.current)) return;
    previousValues.current = values;
    const { success, data } = conditionsSchema.safeParse(values);
    if (success) setEnteredConditions(getEnteredConditions({ conditions, latestTrip }, data, Date.now()));
    setIsValid(success);
  });
  useEffect(() => form.subscribe({ formState: { values: true }, callback: () => storeValues() }), [form]);

  const showConditions = useCallback(
    (nextConditions: Conditions) => {
      const values = copyConditions(nextConditions);
      if (haveSameValues(values, previousValues.current)) return;
      previousValues.current = values;
      form.reset(values);
      setIsValid(true);
    },
    [form],
  );
  const tripWeather = latestTrip?.weather;
  const showCurrentConditions = useEffectEvent(() => showConditions(conditions));
  useEffect(() => showCurrentConditions(), [tripWeather]);
  const followLatestTrip = useCallback(() => {
    showConditions({ weather: tripWeather });
    setEnteredConditions(null);
  }, [setEnteredConditions, showConditions, tripWeather]);

  return useMemo(() => ({ editor, isValid, followLatestTrip }), [editor, isValid, followLatestTrip]);
};
