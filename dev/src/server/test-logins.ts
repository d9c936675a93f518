export const TEST_LOGINS = {
  empty: { email: "empty@example.com", password: "cloverleaf" },
  /** Holds the sample logbook. */
  sample: { email: "sample@example.com", password: "cloverleaf" },
} as const;
