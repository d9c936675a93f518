import { idSchema, type Row } from "@cloverleaf/core/schema";
import { z } from "zod";
import type { Unsubscribe } from "../observable";
import type { KeyValueStorage } from "../platform";
import type { LogbookReader } from "../store";
import { ignoreWriteFailure } from "../ignore-write-failure";
import { defineStoredValue, openStoredValue } from "../stored-value";
import { ACTIVE_STRING_ID } from "../trips";

const MAX_ENTRY_COUNT = 200;

const ACTIVATIONS = defineStoredValue(
  "activeStringHistory",
  z.array(z.object({ stringId: idSchema.nullable(), activatedAt: z.number() })),
  [],
);

const LAST_CONNECTED_AT = defineStoredValue("chronographConnectedAt", z.number(), 0);

/** Remembers when each string was active, so that a shot reported late joins the string that it was fired in. */
type ActiveStringHistory = {
  startTracking(): Unsubscribe;
  /** Returns the string that was active at `time`, by default the current one, provided that it is recording. */
  findRecordingString(time?: number): Row<"shotStrings"> | undefined;
  /** Records that the chronograph was connected until now. */
  recordConnection(): void;
  hasChangedSinceConnection(): boolean;
};

export const createActiveStringHistory = (logbook: LogbookReader, storage: KeyValueStorage): ActiveStringHistory => {
  const activeStringId = openStoredValue(storage, ACTIVE_STRING_ID);
  const storedActivations = openStoredValue(storage, ACTIVATIONS);
  const storedConnectedAt = openStoredValue(storage, LAST_CONNECTED_AT);
  let connectedAt = storedConnectedAt.getState();
  // Newest first.
  let activations = storedActivations.getState();

  const recordActivation = (stringId: string | null): void => {
    if (stringId === (activations[0]?.stringId ?? null)) return;
    activations = [{ stringId, activatedAt: Date.now() }, ...activations].slice(0, MAX_ENTRY_COUNT);
    ignoreWriteFailure(() => storedActivations.setValue(activations));
  };

  return {
    startTracking: () => {
      recordActivation(activeStringId.getState());
      return activeStringId.subscribe(recordActivation);
    },
    findRecordingString: (time = Infinity) => {
      const activation = activations.find(({ activatedAt }) => activatedAt <= time);
      const shotString = logbook.getRow("shotStrings", activation?.stringId);
      return shotString?.state === "recording" ? shotString : undefined;
    },
    recordConnection: () => {
      connectedAt = Date.now();
      ignoreWriteFailure(() => storedConnectedAt.setValue(connectedAt));
    },
    hasChangedSinceConnection: () => (activations[0]?.activatedAt ?? 0) > connectedAt,
  };
};
