import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { ignoreWriteFailure } from "../ignore-write-failure";
import { groupValues } from "./maps";
import type { RecordGuard, RecordStorage } from "./record-storage";

/** Balances the native calls of a load against the bytes that MMKV appends for one changed record. */
const PAGE_SIZE = 32;

export type PagedCollection<Value> = {
  /** The first access loads the pages that `preloadPages` has not reached. */
  readonly records: ReadonlyMap<string, Value>;
  preloadPages(): SlicedTask<void>;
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

/** Opens records that are assigned to pages in order of arrival, so that a bulk insert writes each page once. */
export const openPagedCollection = <Value>(
  storage: RecordStorage,
  { keyPrefix, getId, isRecord, onCorruption }: CollectionOptions<Value>,
): PagedCollection<Value> => {
  const records = new Map<string, Value>();
  /** Covers the pages that are not in `unindexedPages`. Only a write needs it. */
  const pageIndexesById = new Map<string, number>();
  const unindexedPages = new Map<number, Value[]>();
  const pages = new Map<number, Value[]>();
  let lastPageIndex = 0;

  const cachePage = (pageIndex: number, page: Value[]): void => {
    pages.set(pageIndex, page);
    if (pageIndex > lastPageIndex) lastPageIndex = pageIndex;
    unindexedPages.set(pageIndex, page);
    page.forEach((value) => records.set(getId(value), value));
  };

  const indexPages = (): void => {
    unindexedPages.forEach((page, pageIndex) => page.forEach((value) => pageIndexesById.set(getId(value), pageIndex)));
    unindexedPages.clear();
  };

  const unloadedSuffixes = storage.listInitialKeySuffixes(keyPrefix).reverse();

  const loadNextPage = (): void => {
    const suffix = unloadedSuffixes.at(-1)!;
    const { records: page, isCorrupt } = storage.readRecords(keyPrefix + suffix, isRecord);
    cachePage(Number(suffix), page);
    unloadedSuffixes.pop();
    if (!isCorrupt) return;
    ignoreWriteFailure(() => {
      onCorruption?.();
      storage.writeRecords(keyPrefix + suffix, page);
    });
  };

  const loadPages = (): void => {
    while (unloadedSuffixes.length > 0) loadNextPage();
  };

  const saveRecords = (values: Iterable<Value>): void => {
    loadPages();
    indexPages();
    let nextPosition = lastPageIndex * PAGE_SIZE + (pages.get(lastPageIndex)?.length ?? 0);
    const assignPage = (value: Value): number =>
      pageIndexesById.get(getId(value)) ?? Math.floor(nextPosition++ / PAGE_SIZE);

    for (const [pageIndex, pageValues] of groupValues([...values], assignPage)) {
      const candidates = [...(pages.get(pageIndex) ?? []), ...pageValues];
      const page = [...new Map(candidates.map((value) => [getId(value), value])).values()];
      storage.writeRecords(keyPrefix + pageIndex, page);
      cachePage(pageIndex, page);
    }
  };

  return {
    get records() {
      loadPages();
      return records;
    },
    *preloadPages() {
      while (unloadedSuffixes.length > 0) yield loadNextPage();
    },
    saveRecords,
  };
};
