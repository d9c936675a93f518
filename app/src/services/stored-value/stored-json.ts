import { parseJson } from "@cloverleaf/core/schema";
import type { z } from "zod";
import type { KeyValueStorage } from "../platform/storage";

/** Storage that stays on this phone, for values such as a Bluetooth device id, which means nothing on another. */
export type DeviceStorage = Pick<KeyValueStorage, "getString" | "set" | "remove">;

/** Returns the JSON value under `key`, or undefined if it is missing or fails `schema`. */
export const readStoredJson = <Value>(
  storage: DeviceStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined => schema.safeParse(parseJson(storage.getString(key))).data;
