import { joinMetadata } from "@cloverleaf/core/units";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, Button, ButtonRow, SwipeToDelete, Tag } from "../../../components";
import { useCommit, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { deleteRound, type Hit, type Shot } from "../../../services/recording";
import { formatHitOffset, formatShotVelocity } from "../../recording/recording-text";

type Props = {
  shot: Shot;
  hit: Hit | undefined;
  shotNumber: number;
  isOutlier: boolean;
  isExpanded: boolean;
  onToggle(shotId: string): void;
  /** Receives the height of the expanded row. */
  onExpandedLayout?(heightPx: number): void;
  onEditVelocity(shotId: string): void;
  onChangePairing(shotId: string): void;
};

export const ShotRow = memo((props: Props): ReactNode => {
  const { shot, hit, shotNumber, isOutlier, isExpanded, onToggle, onEditVelocity, onChangePairing } = props;
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const velocityText = formatShotVelocity(shot, units);
  const impactText = useLogbookQuery(
    (logbook) =>
      hit ? joinMetadata([formatHitOffset(logbook, hit, units), hit.isPairingUncertain && "check pairing"]) : null,
    [hit, units],
  );
  const details = joinMetadata([shot.isExcluded && "excluded", shot.source]);

  const deleteShot = (): unknown =>
    commit("Delete shot", (transaction) => deleteRound(transaction, store, shot), {
      undoMessage: `Deleted shot ${shotNumber}`,
    });
  const toggleExclusion = (): unknown =>
    commit(shot.isExcluded ? "Include shot" : "Exclude shot", (transaction) =>
      transaction.updateRow("shots", shot, { isExcluded: !shot.isExcluded }),
    );

  return (
    <View className="border-b border-surface">
      <SwipeToDelete onDelete={deleteShot}>
        <Pressable
          role="button"
          aria-label={[`Shot ${shotNumber}`, velocityText, details, isOutlier && "outlier", impactText]
            .filter(Boolean)
            .join(", ")}
          aria-expanded={isExpanded}
          onPress={() => onToggle(shot.id)}
          className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 bg-background px-4 py-0.5 active:bg-surface"
        >
          <AppText tone="secondary" className="min-w-7">
            {shotNumber}
          </AppText>
          <AppText size="input" className={shot.isExcluded ? "line-through" : ""}>
            {velocityText}
          </AppText>
          {isOutlier && (
            <View>
              <Tag label="Outlier" />
            </View>
          )}
          <AppText size="help" tone="secondary" className="grow text-right">
            {details}
          </AppText>
          {impactText !== null && (
            <AppText size="help" tone="secondary" className="w-full pl-9">
              {impactText}
            </AppText>
          )}
        </Pressable>
      </SwipeToDelete>
      {isExpanded && (
        <View
          className="px-4 pb-2 pt-1"
          onLayout={({ nativeEvent: { layout } }) => props.onExpandedLayout?.(layout.y + layout.height)}
        >
          <ButtonRow>
            {(shot.source === "manual" || shot.velocityFps === null) && (
              <Button label="Edit" accessibleName="Edit velocity" onPress={() => onEditVelocity(shot.id)} />
            )}
            {shot.velocityFps !== null && (
              <Button label={shot.isExcluded ? "Include in stats" : "Exclude from stats"} onPress={toggleExclusion} />
            )}
            {hit && <Button label="Pairing" accessibleName="Change pairing" onPress={() => onChangePairing(shot.id)} />}
            <Button variant="destructive" label="Delete shot" onPress={deleteShot} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
});
