import { formatDateTime } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { AppText, Button, KeyNumber, Screen, Section, ValueRow } from "../../../components";
import { useSession, useSyncSummary } from "../../../hooks";

export const SyncScreen = (): ReactNode => {
  const { syncEngine } = useSession();
  const { isSyncing, lastSyncedAt } = useStore(syncEngine.status);
  const { isOnline, pendingCount } = useSyncSummary();
  return (
    <Screen
      title="Sync"
      hasSyncBadge={false}
      footer={<Button variant="primary" label="Sync now" isDisabled={isSyncing} onPress={syncEngine.syncNow} />}
    >
      <KeyNumber label="Changes to send" value={String(pendingCount)} />
      <Section title="Server" isCompact>
        <ValueRow label="Connection" value={isOnline ? "Online" : "Offline"} />
        <ValueRow label="Last sync" value={lastSyncedAt === null ? null : formatDateTime(lastSyncedAt)} />
      </Section>
      <Section title="Pending changes" isCompact>
        {syncEngine.listPendingEntries().map((entry) => (
          <AppText key={entry.id}>{entry.description}</AppText>
        ))}
      </Section>
    </Screen>
  );
};
