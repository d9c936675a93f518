import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { AppText, Button, ButtonRow, ProgressBar, RadioInput } from "../../../components";
import { useLogbookQuery } from "../../../hooks";
import { countExpectedHoles, deleteHole, duplicateHole, isSamePosition } from "../../../services/targets";
import { BulletDiameterInput } from "./SetupInputs";
import type { AnalysisEditor } from "./useAnalysisEditor";

const CALIBER_PRESETS = [
  { label: ".177", value: 0.177 },
  { label: ".22", value: 0.224 },
  { label: "6 mm", value: 0.243 },
  { label: "6.5 mm", value: 0.264 },
  { label: "7 mm", value: 0.284 },
  { label: ".30", value: 0.308 },
  { label: "9 mm", value: 0.355 },
  { label: ".45", value: 0.452 },
];

type Props = { editor: AnalysisEditor };

export const HolesPanel = ({ editor }: Props): ReactNode => {
  const { photo, draft, selectedHole, bulletDiameterIn, detection, editDraft } = editor;
  const { progress, message } = useStore(detection.status);
  const expectedCount = useLogbookQuery(
    (logbook) => countExpectedHoles(logbook, photo, draft.groups),
    [photo, draft.groups],
  );

  if (progress !== null) {
    return (
      <>
        <ProgressBar label="Finding holes" fraction={progress} />
        <Button label="Cancel" accessibleName="Cancel finding holes" onPress={detection.cancelDetection} />
      </>
    );
  }

  const applyCaliber = (diameterIn: number): void => {
    editor.setFields({ bulletDiameterIn: diameterIn });
    if (draft.holes.length === 0) void detection.startDetection({ ...draft, bulletDiameterIn: diameterIn });
  };
  const confirmedHoles = draft.holes.filter((hole) => hole.source !== "photo");
  const selectedShotCount = draft.holes.filter((hole) => selectedHole && isSamePosition(hole, selectedHole)).length;

  return (
    <>
      <AppText role="status" size="input">
        {joinMetadata([
          `${formatCount(draft.holes.length, "shot")} marked`,
          expectedCount !== undefined && `${expectedCount} fired`,
        ])}
      </AppText>
      {message !== null && !selectedHole && (
        <AppText role="alert" tone="secondary">
          {message}
        </AppText>
      )}
      {selectedHole ? (
        <ButtonRow>
          <Button
            variant="destructive"
            label={selectedShotCount > 1 ? "Remove a shot" : "Delete hole"}
            onPress={() => editDraft((latestDraft) => deleteHole(latestDraft, selectedHole))}
          />
          <Button
            label={`${selectedShotCount + 1} shots in this hole`}
            onPress={() => editDraft((latestDraft) => duplicateHole(latestDraft, selectedHole))}
          />
        </ButtonRow>
      ) : bulletDiameterIn === null ? (
        <RadioInput label="Caliber, to find the holes" options={CALIBER_PRESETS} value={null} onChange={applyCaliber} />
      ) : (
        <ButtonRow>
          <Button label="Find holes" onPress={() => detection.startDetection(draft)} />
          {confirmedHoles.length < draft.holes.length && (
            <Button
              variant="destructive"
              label="Clear found"
              accessibleName="Clear found holes"
              onPress={() => editDraft((latestDraft) => ({ ...latestDraft, holes: confirmedHoles }))}
            />
          )}
        </ButtonRow>
      )}
      <BulletDiameterInput editor={editor} />
    </>
  );
};
