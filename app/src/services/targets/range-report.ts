import type { RangeReport, ReportTarget } from "@cloverleaf/core/reports";
import type { Row } from "@cloverleaf/core/schema";
import { fromByteArray } from "base64-js";
import type { MediaService } from "../media/media-service";
import type { LogbookReader } from "../store";
import { getStringName, listTripStrings } from "../trips";
import { listPhotoGroups, listStringGroups, listTripPhotos } from "./logged-groups";
import { getGroupGear, getGunOptic, getPhotoBulletDiameterIn, getPhotoDistanceYd } from "./target-setup";

/** Reads everything that the range report of `trip` prints. A photo that cannot be read is reported without its picture. */
export const collectRangeReport = async (
  logbook: LogbookReader,
  media: Pick<MediaService, "readImage">,
  trip: Row<"trips">,
): Promise<RangeReport> => {
  const shotStrings = listTripStrings(logbook, trip.id).map((shotString) => ({
    ...shotString,
    name: getStringName(logbook, shotString),
    gunName: logbook.getRow("guns", shotString.gunId)?.name,
    ammoName: logbook.getRow("ammo", shotString.ammoId)?.name,
    shots: logbook.listChildRows("shots", shotString.id),
    groups: listStringGroups(logbook, shotString.id),
  }));
  const shotNumbers = new Map(shotStrings.flatMap(({ shots }) => shots.map((shot, index) => [shot.id, index + 1])));

  const collectTarget = async (photo: Row<"targetPhotos">): Promise<ReportTarget> => {
    const jpegBytes = await media.readImage(photo.fileRef);
    return {
      photo,
      imageUri: jpegBytes && `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`,
      bulletDiameterIn: getPhotoBulletDiameterIn(logbook, photo, logbook.listChildRows("groups", photo.id)),
      holes: logbook
        .listChildRows("impacts", photo.id)
        .flatMap(({ x, y, shotId }) =>
          x == null || y == null ? [] : { x, y, shotNumber: shotNumbers.get(shotId ?? "") },
        ),
      groups: listPhotoGroups(logbook, photo.id).map((group) => ({
        ...group,
        stringName: shotStrings.find(({ id }) => id === group.stringId)?.name,
      })),
    };
  };

  const photos = listTripPhotos(logbook, trip.id);
  const photoSetups = photos.map((photo) => {
    const groups = logbook.listChildRows("groups", photo.id);
    const { gun, ammo } = getGroupGear(logbook, photo, groups[0]?.stringId);
    return { gunId: gun?.id, ammoId: ammo?.id, distanceYd: getPhotoDistanceYd(logbook, photo, groups) };
  });
  const firedSetups = [...shotStrings, ...photoSetups];

  return {
    trip,
    rangeName: logbook.getRow("ranges", trip.rangeId)?.name,
    setups: (firedSetups.length > 0 ? firedSetups : [trip]).map(({ gunId, ammoId, distanceYd }) => ({
      gun: logbook.getRow("guns", gunId),
      opticName: getGunOptic(logbook, gunId)?.name,
      ammoName: logbook.getRow("ammo", ammoId)?.name,
      distanceYd,
    })),
    shotStrings,
    targets: await Promise.all(photos.map(collectTarget)),
  };
};
