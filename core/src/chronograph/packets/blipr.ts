import { z } from "zod";
import { parseJson } from "../../schema";
import { decodeText } from "../text";

export type BliprShot = { bootId: string; shotNumber: number; velocityFps: number | null; isSimulated: boolean };
export type BliprStatus = { bootId: string; lastShotNumber: number };

const shotSchema = z
  .object({
    b: z.string().min(1),
    n: z.int().min(1),
    ok: z.literal([0, 1]),
    v: z.number().nullish(),
    test: z.number().nullish(),
  })
  .transform(({ b, n, ok, v, test }) => ({
    bootId: b,
    shotNumber: n,
    velocityFps: ok ? (v ?? null) : null,
    isSimulated: test === 1,
  }));

const statusSchema = z
  .object({ b: z.string().min(1), shots: z.int().min(0) })
  .transform(({ b, shots }) => ({ bootId: b, lastShotNumber: shots }));

const decodeJson = <Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value | null =>
  schema.safeParse(parseJson(decodeText(bytes))).data ?? null;

export const decodeBliprShot = (bytes: Uint8Array): BliprShot | null => decodeJson(shotSchema, bytes);

export const decodeBliprStatus = (bytes: Uint8Array): BliprStatus | null => decodeJson(statusSchema, bytes);
