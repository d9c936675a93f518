import { useState, type ReactNode } from "react";
import { GroupResult } from "./GroupResult";
import { GroupStepper } from "./GroupStepper";
import { TargetDistanceInput } from "./SetupInputs";
import type { AnalysisEditor } from "./useAnalysisEditor";

type Props = { editor: AnalysisEditor };

export const ResultPanel = ({ editor }: Props): ReactNode => {
  const { selectedGroup } = editor;
  // Decided once, so that the input does not move while the user types in it.
  const [isDistanceFirst] = useState(selectedGroup?.distanceYd === null);
  return (
    <>
      {isDistanceFirst && <TargetDistanceInput editor={editor} />}
      <GroupStepper editor={editor} />
      {selectedGroup && <GroupResult editor={editor} group={selectedGroup} />}
      {selectedGroup && !isDistanceFirst && <TargetDistanceInput editor={editor} />}
    </>
  );
};
