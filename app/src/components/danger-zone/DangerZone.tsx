import type { ReactNode } from "react";
import { showDialog, useCommit } from "../../hooks";
import type { Transaction } from "../../services/store/logbook-store";
import { Button } from "../button/Button";
import { Section } from "../section/Section";

export type DangerZoneProps = {
  /** Lower case, for example "gun". */
  noun: string;
  recordName: string;
  /** What else the deletion changes, for the confirmation dialog. */
  consequence?: string;
  deleteRecord(transaction: Transaction): void;
  onDeleted(): void;
};

/** Deletes a record after a confirmation, and offers Undo. */
export const DangerZone = ({ noun, recordName, consequence, deleteRecord, onDeleted }: DangerZoneProps): ReactNode => {
  const commit = useCommit();
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Delete ${recordName}?`,
      message: consequence,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed && commit(`Delete ${noun}: ${recordName}`, deleteRecord, { undoMessage: `Deleted ${recordName}` }))
      onDeleted();
  };
  return (
    <Section title="Danger zone">
      <Button variant="destructive" label={`Delete ${noun}`} onPress={confirmDeletion} />
    </Section>
  );
};
