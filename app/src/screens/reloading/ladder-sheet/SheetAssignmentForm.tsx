import type { Row } from "@cloverleaf/core/schema";
import { formatCount, joinMetadata } from "@cloverleaf/core/units";
import { useState, type ReactNode } from "react";
import { Button, ButtonRow, HelpText, Screen, Section, SelectInput } from "../../../components";
import { useCommit, useDiscardGuard, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import { assignSheetGroup, linkSheetGroups, proposeSheetAssignment } from "../../../services/reloading";
import { listPhotoGroups } from "../../../services/targets";
import { useStepSummaries } from "../useStepSummaries";
import { SheetPreview } from "./SheetPreview";

type Props = { ladderTestId: string; photo: Row<"targetPhotos">; onChangePhoto(): void; onSaved(): void };

export const SheetAssignmentForm = ({ ladderTestId, photo, onChangePhoto, onSaved }: Props): ReactNode => {
  const photoId = photo.id;
  const { store } = useSession();
  const units = useUnits();
  const commit = useCommit();
  const groups = useLogbookQuery((logbook) => listPhotoGroups(logbook, photoId), [photoId]);
  const summaries = useStepSummaries(ladderTestId);
  const [proposedAssignment] = useState(() => proposeSheetAssignment(store, ladderTestId, photoId));
  const [assignment, setAssignment] = useState(proposedAssignment);
  const allowLeaving = useDiscardGuard(assignment !== proposedAssignment);

  const options = groups.map(({ id, sizeIn, holeCount }, index) => ({
    id,
    title: joinMetadata([`Group ${index + 1}`, sizeIn !== null && units.formatQuantity("length", sizeIn)]),
    metadata: [formatCount(holeCount, "hole")],
  }));
  const captions = groups.map(({ id }, index) => {
    const summary = summaries.find(({ step }) => assignment[step.id] === id);
    return { groupId: id, text: summary ? `${index + 1}: ${summary.chargeText}` : String(index + 1) };
  });
  const saveLinks = (): void => {
    const result = commit(
      "Link groups to ladder",
      (transaction) => linkSheetGroups(transaction, store, { ladderTestId, photoId, assignment }),
      {
        undoMessage: "Groups linked",
      },
    );
    if (!result) return;
    allowLeaving();
    onSaved();
  };

  const footer = (
    <ButtonRow>
      <Button label="Other sheet" onPress={onChangePhoto} />
      <Button variant="primary" label="Save links" onPress={saveLinks} />
    </ButtonRow>
  );
  return (
    <Screen title="Link groups" hasSyncBadge={false} footer={footer}>
      <SheetPreview photo={photo} captions={captions} />
      <Section title="Group of each charge">
        <HelpText>Groups are offered in order. Check each against the sheet.</HelpText>
        {summaries.map(({ step, chargeText }) => (
          <SelectInput
            key={step.id}
            label={chargeText}
            options={options}
            blankLabel="None on this sheet"
            value={assignment[step.id]}
            onChange={(groupId) => setAssignment(assignSheetGroup(assignment, step.id, groupId))}
          />
        ))}
      </Section>
    </Screen>
  );
};
