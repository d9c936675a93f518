import { parseJson } from "@cloverleaf/core/schema";
import type { z } from "zod";
import type { KeyValueStorage } from "../platform";

/** Storage that stays on this phone: a Bluetooth device id means nothing on another. */
export type DeviceStorage = Pick<KeyValueStorage, "getString" | "set" | "remove">;

/** Returns the JSON value under `key`, or null if it is missing or fails `schema`. */
export const readStoredValue = <Value>(storage: DeviceStorage, key: string, schema: z.ZodType<Value>): Value | null =>
  schema.safeParse(parseJson(storage.getString(key))).data ?? null;
