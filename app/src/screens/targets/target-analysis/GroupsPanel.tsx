import { formatCount } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { AppText, Button, ButtonRow, SelectInput } from "../../../components";
import { useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { linkGroupString, ungroupHoles } from "../../../services/targets";
import { listTripStrings } from "../../../services/trips";
import { describeString } from "../../trips/trip-text";
import { DistanceMismatchBanner } from "./DistanceMismatchBanner";
import { GroupStepper } from "./GroupStepper";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

export const GroupsPanel = ({ editor }: Props): ReactNode => {
  const { store } = useSession();
  const units = useUnits();
  const { photo, draft, groups, selectedGroup, isLassoActive, editDraft } = editor;
  const stringOptions = useLogbookQuery(
    (logbook) =>
      listTripStrings(logbook, photo.tripId).map((shotString) => ({
        ...describeString(logbook, shotString, units),
        id: shotString.id,
      })),
    [photo.tripId, units],
  );
  const ungroupedCount = groups.reduce((count, group) => count - group.holeCount, draft.holes.length);
  return (
    <>
      <GroupStepper editor={editor} />
      {selectedGroup && stringOptions.length > 0 && (
        <SelectInput
          label="String"
          blankLabel="No string"
          options={stringOptions}
          value={selectedGroup.stringId}
          onChange={(stringId) => {
            if (stringId !== selectedGroup.stringId)
              editDraft((latestDraft) =>
                linkGroupString(store, photo, latestDraft, { id: selectedGroup.id, stringId }),
              );
          }}
        />
      )}
      {selectedGroup && <DistanceMismatchBanner editor={editor} group={selectedGroup} />}
      <ButtonRow>
        <Button
          label={isLassoActive ? "Cancel lasso" : "Lasso a group"}
          isDisabled={draft.holes.length === 0}
          onPress={() => editor.setIsLassoActive(!isLassoActive)}
        />
        {selectedGroup && (
          <Button
            variant="destructive"
            label="Ungroup"
            onPress={() => editDraft((latestDraft) => ungroupHoles(latestDraft, selectedGroup.id))}
          />
        )}
      </ButtonRow>
      {selectedGroup && ungroupedCount > 0 && (
        <AppText tone="secondary">{`${formatCount(ungroupedCount, "shot")} in no group`}</AppText>
      )}
    </>
  );
};
