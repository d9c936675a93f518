import type { ImagePoint } from "@cloverleaf/core/schema";
import { useIsFocused } from "@react-navigation/native";
import { usePhotoUri, type CanvasBackground } from "../../../components";
import { useUnits } from "../../../hooks";
import type { CameraWatch, LiveTarget, ShotString } from "../../../services/recording";
import { useCameraState } from "../useCameraState";
import { computeGridSize, createGridGeometry, createPhotoGeometry, type TargetGeometry } from "./target-geometry";

const ZERO_OFFSET: ImagePoint = { x: 0, y: 0 };

type TargetSurface = TargetGeometry & { background: CanvasBackground; frameOffset: ImagePoint; caption: string | null };

/** Returns what hits are drawn on: the newest frame of `watch`, else the stored photo, else a grid. */
export const useTargetSurface = (
  shotString: ShotString,
  { photo, hits }: LiveTarget,
  watch: CameraWatch | null,
): TargetSurface => {
  const units = useUnits();
  const isFocused = useIsFocused();
  const { frame } = useCameraState(isFocused ? watch?.camera : undefined, (state) => state);
  const uri = usePhotoUri(frame ? undefined : photo?.fileRef);

  if (!photo) {
    const { cellSizeIn, cellCount } = computeGridSize(shotString.distanceYd, units.preferences.length !== "in", hits);
    return {
      ...createGridGeometry(shotString.id, cellSizeIn * cellCount),
      background: { kind: "grid", cellCount },
      frameOffset: ZERO_OFFSET,
      caption: `1 square = ${units.formatQuantity("length", cellSizeIn, 0)}`,
    };
  }
  const frameOffset = frame && watch ? watch.getFrameOffset() : ZERO_OFFSET;
  const { widthPx, heightPx } = photo;
  return {
    ...createPhotoGeometry(photo.id, frameOffset),
    background: frame
      ? { kind: "frame", jpegBytes: frame.bytes, widthPx, heightPx }
      : { kind: "photo", uri, widthPx, heightPx },
    frameOffset,
    caption: null,
  };
};
