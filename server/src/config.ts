import { pino, type Logger } from "pino";

export const BYTES_PER_MEBIBYTE = 1024 * 1024;

export type StorageQuotas = {
  /** Per user. Separate from the media quota, so that photos never block a change. */
  maxRowStorageBytes: number;
  /** Per user. */
  maxMediaStorageBytes: number;
};

export type ServerConfig = StorageQuotas & {
  isDemo: boolean;
  /** Express's `trust proxy` setting: a hop count, or comma-separated addresses and subnets. */
  trustProxy: string | number;
  /** Wrong passwords allowed for one email from one address in each rate limit window. */
  maxLoginFailureCount: number;
  logger: Logger;
};

export const DEFAULT_CONFIG: ServerConfig = {
  isDemo: false,
  trustProxy: "loopback",
  maxLoginFailureCount: 10,
  maxRowStorageBytes: 1_024 * BYTES_PER_MEBIBYTE,
  maxMediaStorageBytes: 10_240 * BYTES_PER_MEBIBYTE,
  logger: pino({ level: "error" }),
};
