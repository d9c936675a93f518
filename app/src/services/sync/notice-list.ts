import { openPagedCollection } from "../store/paged-collection";
import type { RecordStorage } from "../store/record-storage";
import type { SyncNotice } from "./sync-engine";

/** A record without `notice` is closed. One that the user dismissed is never raised again. */
type NoticeRecord = { id: string; notice?: SyncNotice; isDismissed?: true; rejectedBaseId?: string | null };

export type NoticeDraft = Omit<SyncNotice, "createdAt">;

export type NoticeList = {
  listNotices(): readonly SyncNotice[];
  /** Ignores a draft whose id is open or dismissed, so that a repeated response raises nothing new. */
  raiseNotices(drafts: readonly NoticeDraft[]): void;
  /** Closes notices that no longer apply. */
  withdrawNotices(noticeIds: readonly string[]): void;
  dismissNotice(noticeId: string): void;
  /** Returns `changeId`, or its nearest ancestor that the server has not rejected. */
  skipRejectedChanges(changeId: string | null): string | null;
};

export const loadNoticeList = (storage: RecordStorage, getCurrentTime: () => number): NoticeList => {
  const { records, saveRecords } = openPagedCollection<NoticeRecord>(storage, {
    keyPrefix: "notices/",
    getId: ({ id }) => id,
    isRecord: ({ id, notice }) => typeof id === "string" && (!notice || notice.change?.payload != null),
  });
  let notices: readonly SyncNotice[] | undefined;

  const updateRecords = (updates: readonly NoticeRecord[]): void => {
    if (updates.length === 0) return;
    notices = undefined;
    saveRecords(new Map(updates.map((record) => [record.id, record])).values());
  };

  const isNew = ({ id }: NoticeDraft): boolean => !records.get(id)?.notice && !records.get(id)?.isDismissed;

  const getRejectedBaseId = (id: string): string | null | undefined => {
    const record = records.get(id);
    return record?.notice?.kind === "rejected" ? record.notice.change.baseChangeId : record?.rejectedBaseId;
  };

  const skipRejectedChanges = (changeId: string | null): string | null => {
    const baseId = changeId && getRejectedBaseId(changeId);
    return baseId ? skipRejectedChanges(baseId) : changeId;
  };

  return {
    skipRejectedChanges,
    listNotices: () =>
      (notices ??= [...records.values()]
        .flatMap(({ notice }) => notice ?? [])
        .sort((left, right) => right.createdAt - left.createdAt)),
    raiseNotices: (drafts) =>
      updateRecords(
        drafts.filter(isNew).map((draft) => ({ id: draft.id, notice: { ...draft, createdAt: getCurrentTime() } })),
      ),
    withdrawNotices: (noticeIds) => updateRecords(noticeIds.map((id) => ({ id }))),
    dismissNotice: (id) =>
      updateRecords(records.get(id)?.notice ? [{ id, isDismissed: true, rejectedBaseId: getRejectedBaseId(id) }] : []),
  };
};
