import { useState, type ReactNode } from "react";
import { Deferred } from "../../../components";
import { DistanceMismatchBanner } from "./DistanceMismatchBanner";
import { GroupResult } from "./GroupResult";
import { GroupStepper } from "./GroupStepper";
import { OverlayResult } from "./OverlayResult";
import { TargetDistanceInput } from "./SetupInputs";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

export const ResultPanel = ({ editor }: Props): ReactNode => {
  const { groups, selectedGroup } = editor;
  const isOverlayFirst = groups.every((group) => group.holeCount === 1);
  // Decided once, so that the input does not move while the user types in it.
  const [isDistanceFirst] = useState(selectedGroup?.distanceYd === null);
  return (
    <>
      {isDistanceFirst && <TargetDistanceInput editor={editor} />}
      {isOverlayFirst && <OverlayResult groups={groups} />}
      <GroupStepper editor={editor} />
      {selectedGroup && <GroupResult editor={editor} group={selectedGroup} />}
      <Deferred>
        {!isOverlayFirst && <OverlayResult groups={groups} />}
        {selectedGroup && !isDistanceFirst && <TargetDistanceInput editor={editor} />}
        {selectedGroup && <DistanceMismatchBanner editor={editor} group={selectedGroup} />}
      </Deferred>
    </>
  );
};
