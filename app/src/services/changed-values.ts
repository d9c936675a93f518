type Values = Record<string, unknown>;

const isObject = (value: unknown): value is Values => typeof value === "object" && value !== null;

/** Null, undefined and an object of only those are all the same blank value. */
export const isSameValue = (first: unknown, second: unknown): boolean => {
  if (!isObject(first) && !isObject(second)) return Object.is(first ?? null, second ?? null);
  const [firstObject, secondObject] = [Object(first), Object(second)] as [Values, Values];
  return Object.keys({ ...firstObject, ...secondObject }).every((key) =>
    isSameValue(firstObject[key], secondObject[key]),
  );
};

/**
 * Returns the fields of `values` that differ from `initialValues`. A changed nested object is returned whole, with its
 * unchanged keys from `latestValues`.
 */
export const pickChangedValues = <FormValues extends Values>(
  values: FormValues,
  initialValues: Values,
  latestValues: Values = initialValues,
): Partial<FormValues> =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([key, value]) => !isSameValue(value, initialValues[key]))
      .map(([key, value]) => [
        key,
        isObject(value) && !Array.isArray(value)
          ? { ...value, ...Object(latestValues[key]), ...pickChangedValues(value, Object(initialValues[key])) }
          : value,
      ]),
  ) as Partial<FormValues>;
