import { createTargetMapping } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import type { CameraFrame, FrameRegion } from "../../../services/camera";
import { getAimPoint, listRegionCorners, type SheetSetup, type ShotString } from "../../../services/recording";
import type { LogbookReader } from "../../../services/store";
import { getPhotoBulletDiameterIn } from "../../../services/targets";
import { isSetupCompatible, listPhotoStrings } from "../../../services/trips";

/** Smaller holes are indistinguishable from JPEG noise. */
const MIN_HOLE_DIAMETER_PX = 3;
const MIN_REGION_SIDE_HOLE_COUNT = 4;
const DEFAULT_SCALE_START: ImagePoint = { x: 0.3, y: 0.5 };
const DEFAULT_SCALE_END: ImagePoint = { x: 0.7, y: 0.5 };
const DEFAULT_REGION: FrameRegion = { x: 0.03, y: 0.03, width: 0.94, height: 0.94 };

export const SETUP_STEPS = ["Scale", "Aim", "Region"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
export type MarkId = "scaleStart" | "scaleEnd" | "aimPoint" | "regionStart" | "regionEnd";

export type SetupDraft = Record<MarkId, ImagePoint> & {
  lengthIn: number | null;
  bulletDiameterIn: number | null;
  /** The marks come from the trip's previous sheet, which hung at the same distance and so has the same scale. */
  isInherited: boolean;
};

export const createSetupDraft = (
  logbook: LogbookReader,
  { id: stringId, tripId, distanceYd }: ShotString,
  previousSheet: { photoId: string; region: FrameRegion } | null,
): SetupDraft => {
  const photo = logbook.listChildRows("targetPhotos", tripId).find(({ id }) => id === previousSheet?.photoId);
  const [topLeft, bottomRight] = listRegionCorners((photo && previousSheet?.region) ?? DEFAULT_REGION);
  return {
    isInherited:
      photo?.scale != null &&
      listPhotoStrings(logbook, photo).every((previous) => isSetupCompatible(previous, { distanceYd })),
    scaleStart: photo?.scale?.start ?? DEFAULT_SCALE_START,
    scaleEnd: photo?.scale?.end ?? DEFAULT_SCALE_END,
    lengthIn: photo?.scale?.lengthIn ?? null,
    aimPoint: (photo && getAimPoint(logbook, photo.id, stringId)) ?? { x: 0.5, y: 0.5 },
    // The zoom buttons cover the bottom right corner.
    regionStart: { x: topLeft.x, y: bottomRight.y },
    regionEnd: { x: bottomRight.x, y: topLeft.y },
    bulletDiameterIn:
      getPhotoBulletDiameterIn(logbook, { id: "", tripId }, [{ stringId }]) ?? photo?.bulletDiameterIn ?? null,
  };
};

type SetupProblem = { step: SetupStep; message: string };

export const validateSetup = (
  draft: SetupDraft,
  frame: Pick<CameraFrame, "width" | "height">,
): { setup: SheetSetup } | SetupProblem => {
  const { lengthIn, bulletDiameterIn, aimPoint, regionStart, regionEnd } = draft;
  if (draft.scaleStart === DEFAULT_SCALE_START && draft.scaleEnd === DEFAULT_SCALE_END)
    return { step: "Scale", message: "First drag the two marks." };
  if (lengthIn === null) return { step: "Scale", message: "Enter the distance between the marks." };
  if (bulletDiameterIn === null) return { step: "Scale", message: "Enter the bullet diameter." };
  const scale = { start: draft.scaleStart, end: draft.scaleEnd, lengthIn };
  const { mapping } = createTargetMapping({ widthPx: frame.width, heightPx: frame.height, scale });
  if (!mapping) return { step: "Scale", message: "Move the two marks further apart." };
  const holeDiameterPx = mapping.computeHoleDiameterPx(bulletDiameterIn);
  if (holeDiameterPx < MIN_HOLE_DIAMETER_PX)
    return { step: "Scale", message: "Holes would be too small to see. Zoom the camera in, or check the distance." };

  const region = {
    x: Math.min(regionStart.x, regionEnd.x),
    y: Math.min(regionStart.y, regionEnd.y),
    width: Math.abs(regionEnd.x - regionStart.x),
    height: Math.abs(regionEnd.y - regionStart.y),
  };
  if (Math.min(region.width * frame.width, region.height * frame.height) < MIN_REGION_SIDE_HOLE_COUNT * holeDiameterPx)
    return { step: "Region", message: "The region is only a few holes wide. Enlarge it, or check the scale." };
  return { setup: { scale, bulletDiameterIn, aimPoint, region } };
};
