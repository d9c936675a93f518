import express from "express";
import { z } from "zod";
import { describeValidationError } from "./api-error";
import { BYTES_PER_MEBIBYTE, DEFAULT_CONFIG } from "./config";

const DATABASE_URL_MESSAGE = "Expected a PostgreSQL address, such as postgresql://user:password@localhost/cloverleaf";

/** The driver would take part of such a password for the host or the database, and print it in its error. */
const UNESCAPED_PASSWORD_PATTERN = /^\w+:\/\/[^:/?#@]*:[^/?#@]*[/?#][^@=]*@/;

const isProxyList = (text: string): boolean => {
  try {
    express().set("trust proxy", text);
    return true;
  } catch {
    return false;
  }
};

const createQuotaSchema = (defaultByteCount: number): z.ZodType<number> =>
  z.coerce
    .number()
    .positive()
    .default(defaultByteCount / BYTES_PER_MEBIBYTE);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_URL_MESSAGE)
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE)
    .refine((url) => !UNESCAPED_PASSWORD_PATTERN.test(url), "In a password, write # as %23, / as %2F and ? as %3F"),
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4_000),
  DEMO_MODE: z.stringbool().default(DEFAULT_CONFIG.isDemo),
  TRUST_PROXY: z
    .union([z.coerce.number().int().min(0), z.string()])
    .refine((value) => typeof value === "number" || isProxyList(value), "Expected addresses, subnets or a hop count")
    .default(DEFAULT_CONFIG.trustProxy),
  RECORD_QUOTA_MB: createQuotaSchema(DEFAULT_CONFIG.maxRowStorageBytes),
  PHOTO_QUOTA_MB: createQuotaSchema(DEFAULT_CONFIG.maxMediaStorageBytes),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
});

type Environment = z.infer<typeof environmentSchema>;

/** Treats a blank value in `variables` as unset. Raises an error that names the first invalid variable. */
export const parseEnvironment = (variables: Record<string, string | undefined>): Environment => {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) throw new Error(describeValidationError(error));
  return data;
};
