import type { Row } from "@cloverleaf/core/schema";
import { joinMetadata } from "@cloverleaf/core/units";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText, Button, ButtonRow, SwipeToDelete } from "../../../components";
import { useCommit, useUnits } from "../../../hooks";

type Props = { shot: Row<"shots">; shotNumber: number; isExpanded: boolean; onToggle(shotId: string): void };

export const ShotRow = memo(({ shot, shotNumber, isExpanded, onToggle }: Props): ReactNode => {
  const units = useUnits();
  const commit = useCommit();
  const velocityText = shot.velocityFps === null ? "No reading" : units.formatQuantity("velocity", shot.velocityFps);
  const details = joinMetadata([shot.isExcluded && "excluded", shot.source]);

  const deleteShot = (): unknown =>
    commit("Delete shot", (transaction) => transaction.deleteRow("shots", shot), {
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
          aria-label={`Shot ${shotNumber}, ${velocityText}, ${details}`}
          aria-expanded={isExpanded}
          onPress={() => onToggle(shot.id)}
          className="min-h-12 flex-row items-center gap-3 bg-background px-4 active:bg-surface"
        >
          <AppText tone="secondary" className="min-w-6">
            {shotNumber}
          </AppText>
          <AppText size="input" className={shot.isExcluded ? "line-through" : ""}>
            {velocityText}
          </AppText>
          <AppText size="help" tone="secondary" className="flex-1 text-right">
            {details}
          </AppText>
        </Pressable>
      </SwipeToDelete>
      {isExpanded && (
        <View className="px-4 pb-2">
          <ButtonRow>
            {shot.velocityFps !== null && (
              <Button label={shot.isExcluded ? "Include in stats" : "Exclude from stats"} onPress={toggleExclusion} />
            )}
            <Button variant="destructive" label="Delete shot" onPress={deleteShot} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
});
