import { formatDateTime } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, ButtonRow, HelpText } from "../../../components";
import { attemptWrite, offerUndo, showDialog, useLogbookQuery, useSession, useUnits } from "../../../hooks";
import type { SyncNotice } from "../../../services/sync";
import { describeNotice } from "./sync-text";

type Props = { notice: SyncNotice };

export const NoticeCard = ({ notice }: Props): ReactNode => {
  const { syncEngine } = useSession();
  const units = useUnits();
  const { title, explanation, differences, action } = useLogbookQuery(
    (logbook) => describeNotice(notice, logbook, units),
    [notice, units],
  );

  const restoreVersion = (undoMessage: string): void => {
    const commit = attemptWrite(() => syncEngine.restoreNotice(notice.id));
    if (commit) offerUndo(undoMessage, commit);
  };
  const confirmDeletion = async (): Promise<void> => {
    if (await showDialog({ title: "Delete this record?", message: title, confirmLabel: "Delete", isDestructive: true }))
      restoreVersion("Record deleted.");
  };

  return (
    <View role="group" aria-label={title} className="gap-2 border-2 border-foreground p-3">
      <View>
        <AppText size="input">{title}</AppText>
        <HelpText>{formatDateTime(notice.createdAt)}</HelpText>
      </View>
      <AppText>{explanation}</AppText>
      {differences.map(({ label, currentText, otherText }, index) => (
        <View key={index}>
          <AppText size="help" tone="secondary" className="uppercase">
            {label}
          </AppText>
          <AppText selectable>Kept: {currentText}</AppText>
          <AppText selectable>Other: {otherText}</AppText>
        </View>
      ))}
      <ButtonRow>
        <Button label="Dismiss" onPress={() => attemptWrite(() => syncEngine.dismissNotice(notice.id))} />
        {action === "restore" && <Button label="Restore" onPress={() => restoreVersion("Record restored.")} />}
        {action === "delete" && <Button variant="destructive" label="Delete" onPress={confirmDeletion} />}
      </ButtonRow>
    </View>
  );
};
