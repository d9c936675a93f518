import { v4 as createRandomUuid, v5 as createNameUuid } from "uuid";

/** Part of the stored format: a different namespace would change every derived id. */
const ID_NAMESPACE = "6f1d3c52-8a47-4b0e-9c35-d2e7a1b4f908";

/** Returns a random UUID. Requires `crypto.getRandomValues`. */
export const createId = (): string => createRandomUuid();

/** Returns the UUID v5 of `parts`, which is the same on every device. */
export const deriveId = (...parts: readonly string[]): string => createNameUuid(parts.join(":"), ID_NAMESPACE);
