import type { ChronographFile, ImportedShotString, VelocityUnit } from "@cloverleaf/core/chronograph/files";
import { deriveId, type Row } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import type { LogbookReader } from "../store";

/** A trip's screen and report draw all of its strings at once. */
export const MAX_IMPORT_STRING_COUNT = 200;

const BRANDS_WITH_SECONDS = new Set<ChronographFile["brand"]>(["Garmin Xero", "LabRadar"]);

export type ImportSource = {
  id: string;
  /** Null for pasted text. */
  fileName: string | null;
  content: ChronographFile;
  /** The unit that the file or the user has named, if any. */
  unit: VelocityUnit | null;
};

export type ImportCandidate = ImportedShotString & {
  /** The id of the string's row. */
  id: string;
  /** Identifies the candidate in the user's choices. Unlike `id`, it survives a change of unit. */
  key: string;
  source: ImportSource;
  /** `YYYY-MM-DD`, or null when the file states no date. */
  date: string | null;
  /** The row of an earlier import. */
  existingString: Row<"shotStrings"> | undefined;
  /**
   * Another string starts in the same second. The fingerprint misses a session that was exported again in another unit,
   * or with shots added or removed.
   */
  isProbableDuplicate: boolean;
};

const createCandidate = (
  logbook: LogbookReader,
  tripId: string,
  source: ImportSource,
  index: number,
): ImportCandidate => {
  const shotString = source.content.shotStrings[index]!;
  const { fingerprint, startedAt, isDateAssumed } = shotString;
  // Bare pasted numbers can recur on another day, so they identify a string only within its trip.
  const isTripScoped = source.fileName === null && source.content.brand === null && startedAt === null;
  const scopedId = startedAt === null ? deriveId(fingerprint, tripId) : fingerprint;
  const existingString = [scopedId, fingerprint]
    .map((rowId) => logbook.getRow("shotStrings", rowId))
    .find((row) => row && (!isTripScoped || row.tripId === tripId));
  return {
    ...shotString,
    id: isTripScoped ? scopedId : fingerprint,
    key: `${source.id}/${index}`,
    source,
    date: startedAt === null || isDateAssumed ? null : getCalendarDate(startedAt),
    existingString,
    isProbableDuplicate: false,
  };
};

/** Returns each distinct string of `sources` once: those with times in firing order, then the others as listed. */
export const listImportCandidates = (
  logbook: LogbookReader,
  tripId: string,
  sources: readonly ImportSource[],
): ImportCandidate[] => {
  const candidates = new Map<string, ImportCandidate>();
  for (const source of sources) {
    source.content.shotStrings.forEach(({ fingerprint }, index) => {
      if (!candidates.has(fingerprint)) candidates.set(fingerprint, createCandidate(logbook, tripId, source, index));
    });
  }
  const getSortKey = ({ startedAt }: ImportCandidate): number => startedAt ?? Number.MAX_SAFE_INTEGER;
  const startTimes = new Set(logbook.listRows("shotStrings").map(({ startedAt }) => startedAt));
  return [...candidates.values()]
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map((candidate) => {
      const { startedAt, source } = candidate;
      if (startedAt === null || !BRANDS_WITH_SECONDS.has(source.content.brand)) return candidate;
      const isProbableDuplicate = startTimes.has(startedAt);
      startTimes.add(startedAt);
      return { ...candidate, isProbableDuplicate };
    });
};

/**
 * Returns the candidates to import. `choices` holds the user's, by key. An export often spans many outings, so when some
 * strings date from `tripDate`, those of other days are left out by default, as probable duplicates are.
 */
export const selectCandidates = (
  candidates: readonly ImportCandidate[],
  tripDate: string,
  choices: Readonly<Record<string, boolean>> = {},
): ImportCandidate[] => {
  const hasTripDate = candidates.some(({ date }) => date === tripDate);
  return candidates.filter(
    ({ key, date, existingString, isProbableDuplicate }) =>
      !existingString &&
      (choices[key] ?? (!isProbableDuplicate && (!hasTripDate || date === null || date === tripDate))),
  );
};
