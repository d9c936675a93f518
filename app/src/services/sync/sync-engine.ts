import type { Change } from "@cloverleaf/core/schema";
import type { ApiFailure, SyncApi } from "../api/api-result";
import type { Observable } from "../observable";
import type { AppLifecycle, NetworkMonitor } from "../platform/lifecycle";
import type { KeyValueStorage } from "../platform/storage";
import type { Commit, LogbookStore } from "../store/logbook-store";

export type SyncNotice = {
  id: string;
  kind: "conflict" | "rejected" | "orphan";
  createdAt: number;
  /** The losing, rejected or hidden version. */
  change: Change;
  /** The server's reason for a rejection. */
  message?: string;
};

export type PendingEntrySummary = { id: string; description: string; createdAt: number; changeCount: number };

export type SyncStatus = {
  /** The failure of the latest request; null while the server answers. */
  failure: ApiFailure | { kind: "storage-error" } | null;
  isSyncing: boolean;
  pendingEntryCount: number;
  notices: readonly SyncNotice[];
  /** Null until the first pull completes. */
  lastSyncedAt: number | null;
  /** Set during a pull of more than one page. */
  pullProgress: { receivedRowCount: number; totalRowCount: number } | null;
};

export type SyncEngine = {
  status: Observable<SyncStatus>;
  /** Syncs now, after each commit, on reconnection and on foreground, with backoff after a failure. */
  start(): void;
  /** After this call the engine sends no request and writes nothing. */
  stop(): void;
  /** Resolves when a push and pull that started after the call have ended. Never rejects. */
  syncNow(): Promise<void>;
  listPendingEntries(): readonly PendingEntrySummary[];
  /** Commits the notice's version, or restores an orphan's deleted parents, and dismisses the notice. */
  restoreNotice(noticeId: string): Commit<void> | null;
  dismissNotice(noticeId: string): void;
};

export type ReplicaOptions = {
  storage: KeyValueStorage;
  api: SyncApi;
  /** A guest's replica pulls once, applies commits directly and has no queue. */
  isGuest: boolean;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** Called on the server's own 401. */
  onUnauthorized(): void;
  /** Called on `cursor_invalid`, before the cursor is reset, to queue the media files again. */
  onServerRestored(): Promise<void>;
  getCurrentTime?: () => number;
};

export type Replica = { store: LogbookStore; syncEngine: SyncEngine };
