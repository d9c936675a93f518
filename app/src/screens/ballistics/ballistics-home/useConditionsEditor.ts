import type { Weather } from "@cloverleaf/core/schema";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useAccountValue, useEditor, type Editor } from "../../../hooks";
import {
  conditionsSchema,
  ENTERED_CONDITIONS,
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

/** One form for the quick hold and the Conditions section. Each valid edit is stored at once. */
export const useConditionsEditor = ({ conditions, latestTrip }: BallisticsSetup): ConditionsEditor => {
  const [, setEnteredConditions] = useAccountValue(ENTERED_CONDITIONS);
  const editor = useEditor(conditionsSchema, copyConditions(conditions));
  const { form } = editor;
  const [isValid, setIsValid] = useState(true);
  // The form mutates its values in place, and also notifies when nothing changed.
  const previousValues = useRef(copyConditions(conditions));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: () => {
          const values = copyConditions(form.getValues());
          if (Object.keys(pickChangedValues(values, previousValues.current)).length === 0) return;
          previousValues.current = values;
          const { success, data } = conditionsSchema.safeParse(values);
          if (success) setEnteredConditions({ ...data, enteredAt: Date.now() });
          setIsValid(success);
        },
      }),
    [form, setEnteredConditions],
  );

  const tripWeather = latestTrip?.weather;
  const followLatestTrip = useCallback(() => {
    previousValues.current = copyConditions({ weather: tripWeather });
    form.reset(previousValues.current);
    setEnteredConditions(null);
    setIsValid(true);
  }, [form, setEnteredConditions, tripWeather]);
  const isFollowingTrip = conditions.enteredAt === undefined;
  useEffect(() => {
    if (isFollowingTrip) followLatestTrip();
  }, [followLatestTrip, isFollowingTrip]);

  return useMemo(() => ({ editor, isValid, followLatestTrip }), [editor, isValid, followLatestTrip]);
};
