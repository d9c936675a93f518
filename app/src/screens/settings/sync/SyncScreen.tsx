import { formatCount, formatDateTime } from "@cloverleaf/core/units";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { AppText, Banner, Button, KeyNumber, ProgressBar, Screen, Section, ValueRow } from "../../../components";
import { attemptWrite, showDialog, useSession, useSyncSummary } from "../../../hooks";
import { NoticeCard } from "./NoticeCard";
import { describeSyncFailure } from "./sync-text";

const MAX_LISTED_COUNT = 20;

const Remainder = ({ totalCount }: { totalCount: number }): ReactNode =>
  totalCount > MAX_LISTED_COUNT && <AppText tone="secondary">And {totalCount - MAX_LISTED_COUNT} earlier.</AppText>;

export const SyncScreen = (): ReactNode => {
  const { syncEngine, media, account } = useSession();
  const { failure, isSyncing, lastSyncedAt, notices, pullProgress } = useStore(syncEngine.status);
  const { pendingUploadCount, pendingDownloadCount, refusals, failure: mediaFailure } = useStore(media.status);
  const { isOnline, pendingCount } = useSyncSummary();
  const entries = syncEngine.listPendingEntries();
  const shownFailure = failure ?? mediaFailure;

  const syncAll = (): Promise<void> => syncEngine.syncNow().then(media.syncNow);
  const dismissAllNotices = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: `Dismiss ${formatCount(notices.length, "notice")}?`,
      message: "The versions they hold can no longer be restored.",
      confirmLabel: "Dismiss",
      isDestructive: true,
    });
    if (isConfirmed) attemptWrite(() => notices.forEach((notice) => syncEngine.dismissNotice(notice.id)));
  };

  return (
    <Screen
      title="Sync"
      hasSyncBadge={false}
      footer={
        <Button
          variant="primary"
          label={isSyncing ? "Syncing..." : "Sync now"}
          isDisabled={isSyncing}
          onPress={syncAll}
        />
      }
    >
      {account.user.isGuest && (
        <Banner message="You are a guest. Your changes are not saved, and are gone when you sign out or close the app." />
      )}
      {shownFailure && <Banner isWarning message={describeSyncFailure(shownFailure)} />}
      {[...new Set(refusals.map((refusal) => refusal.message))].map((message) => (
        <Banner key={message} isWarning message={message} />
      ))}
      {pullProgress && (
        <ProgressBar
          label="Loading your logbook"
          fraction={pullProgress.receivedRowCount / pullProgress.totalRowCount}
        />
      )}
      <KeyNumber label="Changes to send" value={String(pendingCount)} />
      {notices.length > 0 && (
        <Section title="Notices">
          {notices.slice(0, MAX_LISTED_COUNT).map((notice) => (
            <NoticeCard key={notice.id} notice={notice} />
          ))}
          <Remainder totalCount={notices.length} />
          {notices.length > 1 && <Button variant="destructive" label="Dismiss all" onPress={dismissAllNotices} />}
        </Section>
      )}
      <Section title="Server" isCompact>
        <ValueRow label="Connection" value={isOnline ? "Online" : "Offline"} />
        <ValueRow label="Last sync" value={lastSyncedAt === null ? null : formatDateTime(lastSyncedAt)} />
        {pendingUploadCount > 0 && <ValueRow label="Photos to send" value={String(pendingUploadCount)} />}
        {pendingDownloadCount > 0 && <ValueRow label="Photos to fetch" value={String(pendingDownloadCount)} />}
      </Section>
      <Section title="Pending changes" isCompact>
        {entries.length === 0 && <AppText tone="secondary">No records are waiting.</AppText>}
        {entries
          .slice(-MAX_LISTED_COUNT)
          .reverse()
          .map((entry) => (
            <ValueRow key={entry.id} label={formatDateTime(entry.createdAt)} value={entry.description} />
          ))}
        <Remainder totalCount={entries.length} />
      </Section>
    </Screen>
  );
};
