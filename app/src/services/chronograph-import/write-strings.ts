import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { deriveId, type Row } from "@cloverleaf/core/schema";
import { getRecipeAmmoId, linkLadderString } from "../reloading";
import type { LogbookReader, Transaction } from "../store";
import { getNewStringFields } from "../trips";
import type { ImportCandidate } from "./candidates";
import type { StepAssignment } from "./ladder-proposal";

type ShotString = Row<"shotStrings">;

type StringImport = {
  trip: Row<"trips">;
  candidates: readonly ImportCandidate[];
  setup: Pick<ShotString, "gunId" | "ammoId" | "distanceYd">;
  stepAssignment: StepAssignment;
};

const writeLinks = (
  transaction: Transaction,
  logbook: LogbookReader,
  shotStrings: readonly ShotString[],
  { trip, candidates, stepAssignment }: StringImport,
): void => {
  const stringIdsByStepId = new Map<string, string>();
  for (const [index, shotString] of shotStrings.entries()) {
    const step = logbook.getRow("ladderSteps", stepAssignment[candidates[index]!.key]);
    const ladderTest = logbook.getRow("ladderTests", step?.ladderTestId);
    if (!step || !ladderTest) continue;
    linkLadderString(transaction, logbook, { step, shotString, ammoId: getRecipeAmmoId(logbook, ladderTest.recipeId) });
    stringIdsByStepId.set(step.id, shotString.id);
  }

  // Steps and groups keep the id of a deleted string, and importing it again would revive those links.
  const stringIds = new Set<unknown>(shotStrings.map(({ id }) => id));
  for (const step of logbook.listRows("ladderSteps")) {
    if (stringIds.has(step.stringId))
      transaction.updateRow("ladderSteps", step, { stringId: stringIdsByStepId.get(step.id) ?? null });
  }
  for (const group of logbook.listRows("groups")) {
    if (stringIds.has(group.stringId) && logbook.getRow("targetPhotos", group.photoId)?.tripId !== trip.id)
      transaction.updateRow("groups", group, { stringId: null });
  }
};

/** Adds `candidates` to `trip` as ended strings. Every id is derived, so two devices import a file to the same rows. */
export function* writeImportedStrings(
  transaction: Transaction,
  logbook: LogbookReader,
  stringImport: StringImport,
): SlicedTask<void> {
  const { trip, candidates, setup } = stringImport;
  // `insertRow` merges with the tombstone of a deleted import, so the optional fields are reset.
  const commonFields = getNewStringFields(logbook, trip, { ...setup, unmeasuredRoundCount: null, notes: null });
  const importedAt = Date.now();
  const shotStrings: ShotString[] = [];
  for (const { id, name, shots, source, startedAt, endedAt } of candidates) {
    const defaultTime = commonFields.startedAt + shotStrings.length;
    // A chronograph's clock can be ahead, which would put the string after the next count or cleaning.
    const latestTime = importedAt - candidates.length + shotStrings.length;
    const fields = {
      ...commonFields,
      name,
      startedAt: startedAt ?? defaultTime,
      endedAt: endedAt === null ? defaultTime : Math.min(endedAt, latestTime),
    };
    shotStrings.push(transaction.insertRow("shotStrings", { ...fields, state: "ended" }, id));
    for (const [index, { velocityFps, firedAt }] of shots.entries()) {
      transaction.insertRow(
        "shots",
        {
          stringId: id,
          velocityFps,
          firedAt: firedAt ?? fields.startedAt + index,
          isTimeEstimated: firedAt === null,
          isExcluded: false,
          source: source.content.brand ? "chrono" : "manual",
        },
        deriveId(id, String(index)),
      );
      yield;
    }
  }
  writeLinks(transaction, logbook, shotStrings, stringImport);
}
