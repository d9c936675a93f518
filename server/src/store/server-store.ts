export type UserRecord = { id: string; email: string; passwordHash: string; isDisabled: boolean };
export type UserSummary = Omit<UserRecord, "passwordHash"> & { rowByteCount: number; mediaByteCount: number };

/** Identifies one committed push or upload. `number` is the last sequence value it used, and 0 before the first. */
export type WriteMarker = { number: number; token: string };
export const INITIAL_WRITE_MARKER: WriteMarker = { number: 0, token: "" };

/** `syncedAt` is the value of the session's last `recordSessionSync`. */
export type SessionUser = UserRecord & { latestMarker: WriteMarker; syncedAt?: Date };

/** Every id that is passed to a store is in lower case. */
export type RowKey = { table: string; rowId: string };

export type StoredRow = RowKey & {
  /** The winning change as JSON text, in which NUL characters and lone surrogates are escaped. */
  changeJson: string;
  isDeleted: boolean;
  /** The `fileRef` of a row of `MEDIA_TABLES`. */
  mediaId: string | null;
};

export type SequencedRow = StoredRow & { sequence: number };

/** The first outcome of a change, which a repeat of its id returns. */
export type ChangeReceipt = {
  changeId: string;
  /** Null unless the change caused a conflict. */
  losingChangeJson: string | null;
};

export type Write = {
  /** The number of the latest marker when the changes were resolved. */
  baseNumber: number;
  marker: WriteMarker;
  rows: readonly SequencedRow[];
  receipts: readonly ChangeReceipt[];
  /** The user's total after this write. */
  rowByteCount: number;
};

export type PushQuery = {
  marker: WriteMarker;
  rowKeys: readonly RowKey[];
  changeIds: readonly string[];
  maxByteCount: number;
};
export type PushContext = {
  hasMarker: boolean;
  latestMarker: WriteMarker;
  rowByteCount: number;
  /** The stored rows and losing versions exceed `maxByteCount`, so `rows` and `receipts` must not be used. */
  isTooLarge: boolean;
  rows: SequencedRow[];
  receipts: ChangeReceipt[];
};

/** `maxByteCount` is at least `MAX_CHANGE_BYTES`, so that every row fits a page. */
export type PageQuery = { marker: WriteMarker; position: number; maxRowCount: number; maxByteCount: number };
export type Page = {
  hasMarker: boolean;
  latestMarker: WriteMarker;
  /** The greatest sequence value of the user's rows, or 0. */
  lastSequence: number;
  changeJsons: string[];
  /** The sequence value of the last of `changeJsons`, or the position of the query when there are none. */
  position: number;
};

export type MediaFile = { contentType: string; bytes: Buffer };
export type MediaInfo = {
  contentType: string;
  byteCount: number;
  /** When the file lost its last live row. A released file is hidden, and purged after a grace period. */
  releasedAt: Date | null;
};
export type MediaUsage = { activeByteCount: number; releasedByteCount: number };

/** Isolated access to one user's data. A caller raises its refusals before its first write. */
export type UserTransaction = {
  readPushContext(query: PushQuery): Promise<PushContext>;
  saveWrite(write: Write): Promise<void>;
  /** Maps each of `mediaIds` that a row references to whether one of those rows is live. */
  findMediaReferences(mediaIds: readonly string[]): Promise<Map<string, boolean>>;
  /** Returns the number of `mediaIds` that are stored. */
  setMediaReleasedAt(mediaIds: readonly string[], releasedAt: Date | null): Promise<number>;
  measureMediaUsage(): Promise<MediaUsage>;
  insertMedia(mediaId: string, file: MediaFile, releasedAt: Date | null): Promise<void>;
};

export type AccountStore = {
  /** Returns false when the email is taken. */
  insertUser(user: UserRecord): Promise<boolean>;
  findUserByEmail(email: string): Promise<UserRecord | undefined>;
  findUserBySession(tokenHash: string): Promise<SessionUser | undefined>;
  /** Ordered by email. */
  listUsers(): Promise<UserSummary[]>;
  /** Also deletes the user's sessions, except `keptTokenHash`. */
  setPasswordHash(userId: string, passwordHash: string, keptTokenHash?: string): Promise<void>;
  /** Disabling also deletes the user's sessions. */
  setUserDisabled(userId: string, isDisabled: boolean): Promise<void>;
  /** Also deletes all of the user's data. Only the id is kept. */
  deleteUser(userId: string): Promise<void>;
  wasUserDeleted(userId: string): Promise<boolean>;
  /** Returns false when the user is disabled or deleted, or `user.passwordHash` is no longer current. */
  insertSession(user: UserRecord, tokenHash: string): Promise<boolean>;
  /** Records when the session's device had every row. A store that holds no media for offline devices omits it. */
  recordSessionSync?(tokenHash: string, syncedAt: Date): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
};

export type DataStore = {
  /**
   * Transactions of one user take effect in series. Resolves to undefined when the user does not exist.
   * `isSingleWrite` promises that `action` is repeatable and calls only `readPushContext` and then `saveWrite`.
   */
  runTransaction<Result>(
    userId: string,
    action: (transaction: UserTransaction) => Promise<Result>,
    hints?: { isSingleWrite: boolean },
  ): Promise<Result | undefined>;
  /** Reads the rows after `query.position` in sequence order, from one snapshot. */
  readPage(userId: string, query: PageQuery): Promise<Page | undefined>;
  findMediaInfo(userId: string, mediaId: string): Promise<MediaInfo | undefined>;
  readMediaBytes(userId: string, mediaId: string): Promise<Buffer | undefined>;
  /**
   * Deletes every user's files that were released before `cutoff`. One released since `holdCutoff` is held while a
   * session has not synced since its release, or while a sync notice can restore its row.
   */
  purgeMedia(cutoff: Date, holdCutoff?: Date): Promise<void>;
};

/** Storage only: the conflict, quota and media rules are implemented once, above this interface. */
export type ServerStore = AccountStore &
  DataStore & {
    /** Rejects when the storage is unreachable. */
    checkConnection(): Promise<void>;
    close(): Promise<void>;
  };
