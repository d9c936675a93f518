import { useCallback } from "react";
import type { KeyValueStorage } from "../services/platform/storage";
import { openStoredValue, type StoredValueDefinition } from "../services/stored-value";
import { attemptWrite } from "./useCommit";
import { useFocusedStore } from "./useFocusedStore";
import { useRuntime, useSession } from "./useRuntime";

type ValueState<Value> = [value: Value, setValue: (value: Value) => void];

const useStoredValue = <Value>(
  storage: KeyValueStorage,
  definition: StoredValueDefinition<Value>,
): ValueState<Value> => {
  const storedValue = openStoredValue(storage, definition);
  const setValue = useCallback((value: Value) => void attemptWrite(() => storedValue.setValue(value)), [storedValue]);
  return [useFocusedStore(storedValue, (value) => value), setValue];
};

/** State that persists on this device for every account. Not encrypted. */
export const useDeviceValue = <Value>(definition: StoredValueDefinition<Value>): ValueState<Value> =>
  useStoredValue(useRuntime().deviceStorage, definition);

/** State that persists on this device for the signed-in account, and never syncs. */
export const useAccountValue = <Value>(definition: StoredValueDefinition<Value>): ValueState<Value> =>
  useStoredValue(useSession().storage, definition);
