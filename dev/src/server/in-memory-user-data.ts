import {
  formatRowKey,
  INITIAL_WRITE_MARKER,
  type ChangeReceipt,
  type MediaFile,
  type MediaUsage,
  type Page,
  type PageQuery,
  type StoredRow,
  type UserTransaction,
  type WriteMarker,
} from "@cloverleaf/server";

export type UserData = {
  latestMarker: WriteMarker;
  rowByteCount: number;
  writeTokens: Map<number, string>;
  /** In sequence order. */
  rows: Map<string, StoredRow & { sequence: number }>;
  receipts: Map<string, ChangeReceipt>;
  mediaFiles: Map<string, MediaFile & { releasedAt: Date | null }>;
  /** Resolves when the user's last queued transaction ends. */
  transactionQueue: Promise<unknown>;
};

export const createUserData = (): UserData => ({
  latestMarker: INITIAL_WRITE_MARKER,
  rowByteCount: 0,
  writeTokens: new Map(),
  rows: new Map(),
  receipts: new Map(),
  mediaFiles: new Map(),
  transactionQueue: Promise.resolve(),
});

const hasMarker = (data: UserData, { number, token }: WriteMarker): boolean => data.writeTokens.get(number) === token;

export const measureMediaUsage = (data: UserData): MediaUsage => {
  const usage = { activeByteCount: 0, releasedByteCount: 0 };
  for (const { bytes, releasedAt } of data.mediaFiles.values()) {
    usage[releasedAt ? "releasedByteCount" : "activeByteCount"] += bytes.length;
  }
  return usage;
};

export const readPage = (data: UserData, { marker, position, maxRowCount, maxByteCount }: PageQuery): Page => {
  const allRows = [...data.rows.values()];
  let byteCount = 0;
  const rows = allRows
    .filter((row) => row.sequence > position)
    .slice(0, maxRowCount)
    .filter((row) => (byteCount += Buffer.byteLength(row.changeJson)) <= maxByteCount);
  return {
    hasMarker: hasMarker(data, marker),
    latestMarker: data.latestMarker,
    lastSequence: allRows.at(-1)?.sequence ?? 0,
    changeJsons: rows.map((row) => row.changeJson),
    position: rows.at(-1)?.sequence ?? position,
  };
};

export const createTransaction = (data: UserData): UserTransaction => ({
  readPushContext: async ({ marker, rowKeys, changeIds, maxByteCount }) => {
    const rows = rowKeys.flatMap((rowKey) => data.rows.get(formatRowKey(rowKey)) ?? []);
    const receipts = changeIds.flatMap((changeId) => data.receipts.get(changeId) ?? []);
    const versions = [...rows.map((row) => row.changeJson), ...receipts.map((receipt) => receipt.losingChangeJson)];
    const isTooLarge = Buffer.byteLength(versions.join("")) > maxByteCount;
    const { latestMarker, rowByteCount } = data;
    return { hasMarker: hasMarker(data, marker), latestMarker, rowByteCount, isTooLarge, rows, receipts };
  },
  saveWrite: async ({ marker, rows, receipts, rowByteCount }) => {
    data.latestMarker = marker;
    data.rowByteCount = rowByteCount;
    data.writeTokens.set(marker.number, marker.token);
    for (const receipt of receipts) data.receipts.set(receipt.changeId, receipt);
    for (const row of rows) {
      data.rows.delete(formatRowKey(row));
      data.rows.set(formatRowKey(row), row);
    }
  },
  findMediaReferences: async (mediaIds) => {
    const references = new Map<string, boolean>();
    for (const { mediaId, isDeleted } of data.rows.values()) {
      if (mediaId && mediaIds.includes(mediaId)) references.set(mediaId, references.get(mediaId) || !isDeleted);
    }
    return references;
  },
  setMediaReleasedAt: async (mediaIds, releasedAt) => {
    const files = mediaIds.flatMap((mediaId) => data.mediaFiles.get(mediaId) ?? []);
    for (const file of files) file.releasedAt = releasedAt;
    return files.length;
  },
  measureMediaUsage: async () => measureMediaUsage(data),
  insertMedia: async (mediaId, file, releasedAt) => void data.mediaFiles.set(mediaId, { ...file, releasedAt }),
});
