import type { Row, RowFields } from "@cloverleaf/core/schema";
import type { TestAccount } from "./account";

type StringSeed = Partial<RowFields<"shotStrings">> & { velocitiesFps?: readonly number[]; time?: string };

/** Adds an ended string with the setup of `trip`, at the local `time` of its date. */
export const insertEndedString = async (
  account: TestAccount,
  trip: Row<"trips">,
  { velocitiesFps = [], time = "12:00", ...fields }: StringSeed,
) => {
  const { id: tripId, gunId, ammoId, distanceYd } = trip;
  const startedAt = Date.parse(`${trip.date}T${time}`);
  const shotString = await account.insertRow("shotStrings", {
    tripId,
    gunId,
    ammoId,
    distanceYd,
    state: "ended",
    startedAt,
    endedAt: startedAt,
    ...fields,
  });
  for (const velocityFps of velocitiesFps)
    await account.insertRow("shots", { stringId: shotString.id, firedAt: startedAt, velocityFps, source: "manual" });
  return shotString;
};
