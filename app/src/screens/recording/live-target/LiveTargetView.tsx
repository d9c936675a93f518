import { joinMetadata } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, KeyNumber } from "../../../components";
import { useChildRows, useLogbookQuery, useUnits } from "../../../hooks";
import { getLiveTarget, type CameraWatch, type LiveTarget, type ShotString } from "../../../services/recording";
import { formatClickCorrection, formatGroupAngle, formatGroupOffset } from "../../../services/targets";
import { HitActions } from "./HitActions";
import { LiveTargetCanvas } from "./LiveTargetCanvas";

const getInstruction = ({ state, unmeasuredRoundCount }: ShotString, { hits }: LiveTarget): string => {
  if (hits.some((hit) => !hit.shotId || hit.isPairingUncertain))
    return "The order of the ? hits is unknown. Tap one to set its pairing.";
  if (state === "recording") return "Tap to mark a hit. Tap a hit to drag, pair or delete it.";
  if (hits.length > 0) return "Tap a hit to drag, pair or delete it.";
  // A marked hit would be a further round, on top of `unmeasuredRoundCount`.
  return unmeasuredRoundCount
    ? "Logged rounds are measured on the trip's photos."
    : "No hits were marked. Reopen the string to mark them.";
};

/** `watch` is null unless the camera is watching for `shotString`. */
type Props = { shotString: ShotString; watch: CameraWatch | null };

/** The numbered hits of a string and their running group. */
export const LiveTargetView = ({ shotString, watch }: Props): ReactNode => {
  const units = useUnits();
  const target = useLogbookQuery(
    (logbook) => getLiveTarget(logbook, shotString, watch?.photoId ?? null),
    [shotString, watch],
  );
  const lastShot = useChildRows("shots", shotString.id).at(-1);
  const [selectedHitId, setSelectedHitId] = useState<string | null>(null);
  const selectedHit = target.hits.find(({ id }) => id === selectedHitId);
  const { group } = target;

  return (
    <>
      <View className="px-4 py-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <KeyNumber
            size="title"
            label={`Last ${units.getUnit("velocity").symbol}`}
            value={units.formatValue("velocity", lastShot?.velocityFps)}
          />
          <KeyNumber size="title" label="Group size" value={units.formatQuantity("length", group?.sizeIn)} />
          <KeyNumber size="title" label="Mean radius" value={units.formatQuantity("length", group?.meanRadiusIn)} />
        </View>
        <AppText size="help" numberOfLines={2}>
          {group
            ? joinMetadata([
                formatGroupAngle(group, units),
                formatClickCorrection(group) ?? formatGroupOffset(group, units),
              ])
            : "No hits yet"}
        </AppText>
      </View>
      <LiveTargetCanvas {...{ shotString, target, watch, selectedHitId }} onSelectHit={setSelectedHitId} />
      <View className="min-h-14 justify-center px-4 py-1">
        {selectedHit ? (
          <HitActions shotString={shotString} hit={selectedHit} />
        ) : (
          <AppText size="help" tone="secondary" className="text-center">
            {getInstruction(shotString, target)}
          </AppText>
        )}
      </View>
    </>
  );
};
