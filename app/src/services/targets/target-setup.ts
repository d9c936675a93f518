import { estimateBulletDiameterIn } from "@cloverleaf/core/calibers";
import type { Row } from "@cloverleaf/core/schema";
import { countStringRounds } from "../round-counts";
import type { LogbookReader } from "../store";
import { listCandidateStrings, listLinkedStrings } from "../trips";

type OptionalId = string | null | undefined;
type StringLink = Pick<Row<"groups">, "stringId">;
type PhotoGear = Pick<Row<"targetPhotos">, "tripId" | "gunId" | "ammoId">;
type PhotoIds = PhotoGear & { id: string };
export type GroupClickSize = Pick<Row<"groups">, "clickValue" | "clickUnit">;

export const getGunOptic = (logbook: LogbookReader, gunId: OptionalId): Row<"optics"> | undefined =>
  logbook.getRow("optics", logbook.getRow("guns", gunId)?.opticId);

/** Returns the gun and ammo of the string, each falling back to the photo's and then the trip's. */
export const getGroupGear = (
  logbook: LogbookReader,
  photo: PhotoGear,
  stringId: OptionalId,
): { gun?: Row<"guns">; ammo?: Row<"ammo"> } => {
  const [shotString, trip] = [logbook.getRow("shotStrings", stringId), logbook.getRow("trips", photo.tripId)];
  return {
    gun: logbook.getRow("guns", shotString?.gunId ?? photo.gunId ?? trip?.gunId),
    ammo: logbook.getRow("ammo", shotString?.ammoId ?? photo.ammoId ?? trip?.ammoId),
  };
};

/** Returns the group's snapshot of the click size, else that of its gun's current optic. */
export const getClickSize = (
  logbook: LogbookReader,
  photo: PhotoGear,
  group: StringLink & GroupClickSize,
): GroupClickSize => {
  const source =
    group.clickValue == null ? getGunOptic(logbook, getGroupGear(logbook, photo, group.stringId).gun?.id) : group;
  return { clickValue: source?.clickValue ?? null, clickUnit: source?.clickUnit ?? null };
};

/** Returns the photo's own distance, else the first that one of `groups` or its string has, else the trip's. */
export const getPhotoDistanceYd = (
  logbook: LogbookReader,
  photo: Pick<Row<"targetPhotos">, "tripId" | "distanceYd">,
  groups: readonly Pick<Row<"groups">, "stringId" | "distanceYd">[],
): number | null =>
  photo.distanceYd ??
  groups.map((group) => group.distanceYd ?? logbook.getRow("shotStrings", group.stringId)?.distanceYd).find(Boolean) ??
  logbook.getRow("trips", photo.tripId)?.distanceYd ??
  null;

/** Returns the likely string of each proposed group, given their `holeCounts`, or null where there is no good guess. */
export const proposeStringIds = (
  logbook: LogbookReader,
  photo: PhotoIds,
  holeCounts: readonly number[],
): (string | null)[] => {
  const candidates = listCandidateStrings(logbook, photo);
  if (candidates.length === holeCounts.length) return candidates.map(({ id }) => id);
  if (holeCounts.length > 1) return holeCounts.map(() => (candidates.length === 1 ? candidates[0]!.id : null));
  const matches = candidates.filter((shotString) => countStringRounds(logbook, shotString) === holeCounts[0]);
  return [(matches.at(-1) ?? candidates.at(-1))?.id ?? null];
};

/** Returns the linked strings, or the candidates while the photo has no groups. */
const listSourceStrings = (
  logbook: LogbookReader,
  photo: PhotoIds,
  groups: readonly StringLink[],
): Row<"shotStrings">[] =>
  groups.length > 0 ? listLinkedStrings(logbook, groups) : listCandidateStrings(logbook, photo);

/** Returns the photo's own bullet diameter, else the ammo's, else that of the ammo's or gun's caliber. */
export const getPhotoBulletDiameterIn = (
  logbook: LogbookReader,
  photo: PhotoIds & Pick<Row<"targetPhotos">, "bulletDiameterIn">,
  groups: readonly StringLink[],
): number | null => {
  const { gun, ammo } = getGroupGear(logbook, photo, listSourceStrings(logbook, photo, groups).at(-1)?.id);
  const caliber = ammo?.caliber || gun?.caliber;
  return photo.bulletDiameterIn ?? ammo?.bulletDiameterIn ?? (caliber ? estimateBulletDiameterIn(caliber) : null);
};

/** Returns the rounds fired at the sheet, or undefined when its strings are uncertain. */
export const countExpectedHoles = (
  logbook: LogbookReader,
  photo: PhotoIds,
  groups: readonly StringLink[],
): number | undefined => {
  const shotStrings = listSourceStrings(logbook, photo, groups);
  if (groups.length === 0 ? shotStrings.length > 1 : groups.some((group) => group.stringId == null)) return undefined;
  return shotStrings.reduce((total, shotString) => total + countStringRounds(logbook, shotString), 0) || undefined;
};
