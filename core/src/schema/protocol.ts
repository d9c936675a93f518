import { z } from "zod";
import { idSchema, timestampSchema } from "./fields";

export const APP_MARKER = "cloverleaf";
export const PROTOCOL_VERSION = 1;

export const MAX_PUSH_CHANGE_COUNT = 1_000;
export const MAX_JSON_BODY_BYTES = 4 * 1024 * 1024;
/** Size of one change as JSON. The longest notes fit even when every character is escaped. */
export const MAX_CHANGE_BYTES = 128 * 1024;
export const MAX_MEDIA_BYTES = 15 * 1024 * 1024;
/** The longest time for which a deleted photo's file is kept because a device could still revive its row. */
export const MAX_MEDIA_HOLD_MS = 365 * 24 * 60 * 60 * 1000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 1_024;

/** `table` is any name, so that a client keeps the tables of a later release. */
export const changeSchema = z.object({
  id: idSchema,
  deviceId: z.string().min(1).max(64),
  table: z.string().min(1).max(64),
  rowId: idSchema,
  /** `delete` marks a tombstone. Every operation is an upsert of the whole row. */
  op: z.enum(["insert", "update", "delete"]),
  payload: z.record(z.string(), z.unknown()),
  updatedAt: timestampSchema,
  baseChangeId: idSchema.nullable(),
});

export const healthResponseSchema = z.object({
  app: z.literal(APP_MARKER),
  protocolVersion: z.number().int(),
  isDemo: z.boolean(),
});

export const userSchema = z.object({ id: z.string(), email: z.string(), isGuest: z.boolean() });
export const loginResponseSchema = z.object({ token: z.string(), user: userSchema });

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);
/** Body of `POST /auth/login`. */
export const loginRequestSchema = z.object({ email: z.string().max(320), password: passwordSchema });
/** Body of `POST /auth/password`. */
export const passwordChangeRequestSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: passwordSchema.min(MIN_PASSWORD_LENGTH),
});
/** Body of `POST /auth/delete-account`. */
export const accountDeletionRequestSchema = z.object({ password: passwordSchema });
/** Response of logout, password change and account deletion. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) });

export const pullResponseSchema = z.object({
  rows: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Upper bound of the rows after this page, for progress. */
  remainingRowCount: z.number().int().optional(),
});

/** Body of `POST /sync`. Each change is validated separately, so that an invalid one does not fail its batch. */
export const pushRequestSchema = z.object({
  cursor: z.string().nullish(),
  changes: z.array(z.unknown()),
  /** The client repeats a batch that is answered with a new cursor and no results. */
  confirmsOverwrites: z.boolean().optional(),
});

export const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(["applied", "conflict", "rejected"]),
  currentRow: changeSchema.nullable(),
  losingRow: changeSchema.optional(),
  message: z.string().optional(),
});
export const pushResponseSchema = z.object({
  cursor: z.string(),
  results: z.array(pushResultSchema),
  /** Set when `results` hold every row that a pull would return: the cursor after that pull. */
  pullCursor: z.string().optional(),
});

export const mediaUploadResponseSchema = z.object({ fileRef: idSchema });

export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** HTTP status of each `error.code`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  wrong_password: 403,
  guest_forbidden: 403,
  guest_mode_disabled: 404,
  not_found: 404,
  cursor_invalid: 409,
  payload_too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  quota_exceeded: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type Change = z.infer<typeof changeSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type User = z.infer<typeof userSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushRequest = { cursor: string | null; changes: readonly Change[]; confirmsOverwrites?: boolean };
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
