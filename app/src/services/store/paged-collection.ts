import { groupValues } from "./maps";
import { attemptWrite, type RecordGuard, type RecordStorage } from "./record-storage";

/** Balances the native calls of a load against the bytes that MMKV appends for one changed record. */
const PAGE_SIZE = 32;

export type PagedCollection<Value> = {
  records: ReadonlyMap<string, Value>;
  /** Upserts `values`, whose ids are distinct. After a storage error, `records` holds exactly the pages that were written. */
  saveRecords(values: Iterable<Value>): void;
};

type CollectionOptions<Value> = {
  keyPrefix: string;
  getId(value: Value): string;
  isRecord: RecordGuard<Value>;
  /** Called before a page is rewritten without its corrupt records. */
  onCorruption?(): void;
};

/** Loads records that are assigned to pages in order of arrival, so that a bulk insert writes each page once. */
export const loadPagedCollection = <Value>(
  storage: RecordStorage,
  { keyPrefix, getId, isRecord, onCorruption }: CollectionOptions<Value>,
): PagedCollection<Value> => {
  const records = new Map<string, Value>();
  const pageIndexesById = new Map<string, number>();
  const pages = new Map<number, Value[]>();
  let lastPageIndex = 0;

  const cachePage = (pageIndex: number, page: Value[]): void => {
    pages.set(pageIndex, page);
    if (pageIndex > lastPageIndex) lastPageIndex = pageIndex;
    page.forEach((value) => {
      const id = getId(value);
      records.set(id, value);
      pageIndexesById.set(id, pageIndex);
    });
  };

  for (const suffix of storage.listInitialKeySuffixes(keyPrefix)) {
    const { records: page, isCorrupt } = storage.readRecords(keyPrefix + suffix, isRecord);
    cachePage(Number(suffix), page);
    if (!isCorrupt) continue;
    attemptWrite(() => {
      onCorruption?.();
      storage.writeRecords(keyPrefix + suffix, page);
    });
  }

  const saveRecords = (values: Iterable<Value>): void => {
    let nextPosition = lastPageIndex * PAGE_SIZE + (pages.get(lastPageIndex)?.length ?? 0);
    const assignPage = (value: Value): number =>
      pageIndexesById.get(getId(value)) ?? Math.floor(nextPosition++ / PAGE_SIZE);

    for (const [pageIndex, pageValues] of groupValues(values, assignPage)) {
      const candidates = [...(pages.get(pageIndex) ?? []), ...pageValues];
      const page = [...new Map(candidates.map((value) => [getId(value), value])).values()];
      storage.writeRecords(keyPrefix + pageIndex, page);
      cachePage(pageIndex, page);
    }
  };

  return { records, saveRecords };
};
