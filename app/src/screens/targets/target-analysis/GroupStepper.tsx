import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, IconButton } from "../../../components";
import { useUnits } from "../../../hooks";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

/** Names the selected group, with buttons to the previous and the next when there are several. */
export const GroupStepper = ({ editor }: Props): ReactNode => {
  const units = useUnits();
  const { draft, groups, selectedGroup } = editor;
  if (!selectedGroup) {
    return (
      <AppText tone="secondary">
        {draft.holes.length === 0
          ? "Nothing to measure yet. Mark the shots under Holes."
          : "No hole is in a group. Lasso some under Groups."}
      </AppText>
    );
  }
  const index = groups.indexOf(selectedGroup);
  const hasSeveral = groups.length > 1;
  const selectAdjacent = (offset: number): void =>
    editor.setSelectedId(groups.at((index + offset) % groups.length)!.id);
  return (
    <View className="flex-row items-center gap-2">
      {hasSeveral && (
        <IconButton hasBorder icon="chevronLeft" label="Previous group" onPress={() => selectAdjacent(-1)} />
      )}
      <AppText role="status" className={`flex-1 ${hasSeveral ? "text-center" : ""}`}>
        {hasSeveral && `Group ${index + 1} of ${groups.length}\n`}
        {joinMetadata([
          formatCount(selectedGroup.holeCount, "shot"),
          selectedGroup.distanceYd !== null && units.formatQuantity("distance", selectedGroup.distanceYd),
        ])}
      </AppText>
      {hasSeveral && <IconButton hasBorder icon="chevronRight" label="Next group" onPress={() => selectAdjacent(1)} />}
    </View>
  );
};
