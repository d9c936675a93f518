import { computeGroupLayout, createTargetMapping } from "@cloverleaf/core/groups";
import type { ImagePoint } from "@cloverleaf/core/schema";
import { formatCount } from "@cloverleaf/core/units";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { HelpText, TargetCanvas, type CanvasMarker } from "../../../components";
import { useChildRows, useCommit, useSession } from "../../../hooks";
import {
  getHoleDiameterPx,
  listRegionCorners,
  moveAimPoint,
  recordManualHit,
  translatePoint,
  type CameraWatch,
  type LiveTarget,
  type ShotString,
} from "../../../services/recording";
import { expireUndoOnRoundChange } from "../undo-expiry";
import { useTargetSurface } from "./useTargetSurface";

const AIM_MARKER_ID = "aim";

const listFocusPoints = ({ photo, group }: LiveTarget, watch: CameraWatch | null): ImagePoint[] => {
  const mapping = photo && createTargetMapping(photo).mapping;
  if (group && mapping) return computeGroupLayout(group, mapping).closeUpCorners;
  return watch ? listRegionCorners(watch.region) : [];
};

type Props = {
  shotString: ShotString;
  target: LiveTarget;
  watch: CameraWatch | null;
  selectedHitId: string | null;
  onSelectHit(hitId: string | null): void;
};

export const LiveTargetCanvas = ({ shotString, target, watch, selectedHitId, onSelectHit }: Props): ReactNode => {
  const { store } = useSession();
  const commit = useCommit();
  const { photo, aimPoint, hits } = target;
  const surface = useTargetSurface(shotString, target, watch);
  const shots = useChildRows("shots", shotString.id);
  const shotNumbers = useMemo(() => new Map(shots.map(({ id }, index) => [id, index + 1])), [shots]);
  const diameter = useMemo(() => (photo ? (getHoleDiameterPx(photo) ?? 0) / photo.widthPx : 0), [photo]);
  const cameraHitCount = hits.filter(({ source }) => source === "camera").length;
  const focusPoints = useMemo(
    () => listFocusPoints(target, watch),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The view follows the camera, and stays still under a finger.
    [cameraHitCount, photo?.id, shotString.id],
  );
  const isRecording = shotString.state === "recording";

  const markers = hits.map((hit): CanvasMarker => {
    const shotNumber = shotNumbers.get(hit.shotId ?? "");
    const label = `${shotNumber ?? ""}${!shotNumber || hit.isPairingUncertain ? "?" : ""}`;
    const isSelected = hit.id === selectedHitId;
    // Only the selected hit moves, so that panning across a group cannot disturb it.
    return {
      ...surface.locateHit(hit),
      kind: "hole",
      id: hit.id,
      diameter,
      label,
      isSelected,
      isDraggable: isSelected,
    };
  });
  if (aimPoint)
    markers.unshift({
      ...translatePoint(aimPoint, surface.frameOffset),
      kind: "aim",
      id: AIM_MARKER_ID,
      isDraggable: true,
    });

  const handleTap = (point: ImagePoint, marker: CanvasMarker | null): void => {
    if (marker?.kind === "hole") return onSelectHit(marker.isSelected ? null : marker.id);
    if (!isRecording) return onSelectHit(null);
    const position = surface.convertToPosition(point);
    onSelectHit(
      commit("Mark hit", (transaction) => recordManualHit(transaction, store, shotString, position))?.result.id ?? null,
    );
  };
  const moveMarker = (markerId: string, point: ImagePoint): void => {
    const hit = hits.find(({ id }) => id === markerId);
    if (hit)
      commit("Move hit", (transaction) => transaction.updateRow("impacts", hit, surface.convertToPosition(point)));
    else if (photo && markerId === AIM_MARKER_ID) {
      const photoPoint = translatePoint(point, surface.frameOffset, -1);
      commit("Move aim point", (transaction) => moveAimPoint(transaction, store, photo, shotString.id, photoPoint), {
        undoMessage: "Moved the aim point",
      });
      expireUndoOnRoundChange(store);
    }
  };

  return (
    <View className="flex-1">
      <TargetCanvas
        label={`Target with ${formatCount(hits.length, "hit")}`}
        background={surface.background}
        markers={markers}
        focusPoints={focusPoints}
        onTap={handleTap}
        onMoveMarker={moveMarker}
      />
      {surface.caption !== null && (
        <View pointerEvents="none" className="absolute bottom-1 left-1 bg-background px-1">
          <HelpText>{surface.caption}</HelpText>
        </View>
      )}
    </View>
  );
};
