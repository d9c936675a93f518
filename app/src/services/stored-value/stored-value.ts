import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Observable } from "../observable";
import type { KeyValueStorage } from "../platform/storage";
import { readStoredJson } from "./stored-json";

/** A small value that stays on this device. `key` is part of the stored format. */
export type StoredValueDefinition<Value> = { key: string; schema: z.ZodType<Value>; defaultValue: Value };

type StoredValue<Value> = Observable<Value> & {
  /** Throws, and keeps the previous value, when the storage fails. */
  setValue(value: Value): void;
};

export const defineStoredValue = <Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StoredValueDefinition<Value> => ({ key: `local/${key}`, schema, defaultValue });

const readValue = <Value>(
  storage: KeyValueStorage,
  { key, schema, defaultValue }: StoredValueDefinition<Value>,
): Value => {
  // An unreadable preference must not prevent the launch.
  const value = readStoredJson(storage, key, schema);
  return value === undefined ? defaultValue : value;
};

const openValues = new WeakMap<KeyValueStorage, Map<string, unknown>>();

/** Returns the one `StoredValue` of `definition` in `storage`, so that every reader sees every write. */
export const openStoredValue = <Value>(
  storage: KeyValueStorage,
  definition: StoredValueDefinition<Value>,
): StoredValue<Value> => {
  const valuesByKey = openValues.get(storage) ?? new Map<string, unknown>();
  openValues.set(storage, valuesByKey);
  if (!valuesByKey.has(definition.key)) {
    const state = createStore<Value>(() => readValue(storage, definition));
    const setValue = (value: Value): void => {
      storage.set(definition.key, JSON.stringify(value));
      state.setState(value, true);
    };
    valuesByKey.set(definition.key, { ...state, setValue });
  }
  return valuesByKey.get(definition.key) as StoredValue<Value>;
};
