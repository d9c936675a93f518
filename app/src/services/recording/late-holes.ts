import { PAIRING_WINDOW_MS } from "@cloverleaf/core/chronograph/pairing";
import type { Row } from "@cloverleaf/core/schema";
import { getFlightTimeMs } from "./flight-time";
import type { RoundEditor } from "./round-editor";
import { findSheetGroup } from "./sheet-groups";
import { findTrailingRunIndex, type Hit, type Shot, type ShotString } from "./trip-rounds";

/** With frames further apart than this, a frame's arrival time no longer dates its holes. */
export const MAX_FRAME_INTERVAL_MS = 1_500;
/** Up to this delay after its impact, a hole is only a few frames late. Beyond it, it could be another shot's. */
export const MAX_CERTAIN_DELAY_MS = 5_000;
/** A single hole this long after the latest shot is more likely a shot that the chronograph missed. */
export const MAX_HOLE_DELAY_MS = 60_000;
/** A hole found in time shows that the target is in view. Holes that were hidden follow within this time. */
const MAX_REVEAL_DURATION_MS = 10_000;

export const isAfterOutage = ({ detectedAt, previousFrameAt }: Pick<Hit, "detectedAt" | "previousFrameAt">): boolean =>
  detectedAt - (previousFrameAt ?? detectedAt) > MAX_FRAME_INTERVAL_MS;

/** Returns the time from the expected impact of `shot` to the detection of `hit`. */
export const getHoleDelayMs = ({ logbook }: RoundEditor, hit: Hit, shot: Shot): number => {
  const shotString = logbook.getRow("shotStrings", shot.stringId);
  return hit.detectedAt - shot.firedAt - (shotString ? getFlightTimeMs(logbook, shotString) : 0);
};

/** True when `hit` joined an earlier shot as a late hole, unconfirmed, so that a reading of its own still takes it. */
export const isPairedProvisionally = (editor: RoundEditor, hit: Hit): boolean => {
  const shot = editor.getShot(hit);
  if (!shot || hit.source !== "camera" || isAfterOutage(hit)) return false;
  const delayMs = getHoleDelayMs(editor, hit, shot);
  return delayMs > PAIRING_WINDOW_MS && (hit.isPairingUncertain === true || delayMs <= MAX_CERTAIN_DELAY_MS);
};

/** Returns the shots fired at `photo` while the camera watched it and before `detectedAt`, in firing order. */
export const listSheetShots = (
  editor: RoundEditor,
  photo: Row<"targetPhotos">,
  detectedAt: number,
  activeString: ShotString | undefined,
): Shot[] => {
  // `takenAt` advances whenever a string ends, so the first hit also bounds the start.
  const hitTimes = editor.listHits(({ photoId }) => photoId === photo.id).map((hit) => hit.detectedAt);
  const watchedSince = Math.min(photo.takenAt, ...hitTimes);
  return editor.listShots(
    ({ firedAt, stringId }) =>
      firedAt >= watchedSince &&
      firedAt < detectedAt &&
      (stringId === activeString?.id || findSheetGroup(editor.logbook, photo.id, stringId)),
  );
};

/** Returns those of `sheetShots` that may have made the `holeCount` holes which the camera found at `detectedAt`. */
export const selectHiddenShots = (
  editor: RoundEditor,
  sheetShots: readonly Shot[],
  detectedAt: number,
  holeCount: number,
): Shot[] => {
  if (holeCount === 1 && detectedAt - (sheetShots.at(-1)?.firedAt ?? 0) > MAX_HOLE_DELAY_MS) return [];
  const showsClearView = (shot: Shot): boolean => {
    const hit = editor.getHit(shot);
    return hit?.source === "camera" && !hit.isPairingUncertain && detectedAt - hit.detectedAt > MAX_REVEAL_DURATION_MS;
  };
  return sheetShots.slice(findTrailingRunIndex(sheetShots, (shot) => !showsClearView(shot)));
};
