import type { SlicedTask } from "@cloverleaf/core/scheduling";
import { ignoreWriteFailure } from "../ignore-write-failure";
import { getOrInsert, groupValues } from "./maps";
import type { RecordGuard, RecordStorage } from "./record-storage";

/** Balances the native calls of a load against the bytes that MMKV appends for one changed record. */
const PAGE_SIZE = 32;
/** With fewer pages left to load, parsing them all costs less than scanning their text. */
const MIN_SCANNED_PAGE_COUNT = 8;

export type PagedCollection<Value> = {
  /** The first access loads the pages that `preloadPages` has not reached. */
  readonly records: ReadonlyMap<string, Value>;
  preloadPages(): SlicedTask<void>;
  /**
   * Returns the records of each page that has `id` as the value of a key named `field`, and parses no other page.
   * Returns undefined once `records` is as cheap, and when it has a page to repair.
   */
  findCandidates(field: string, id: string): Value[] | undefined;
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

  const initialSuffixes = storage.listInitialKeySuffixes(keyPrefix);
  const unloadedSuffixes = [...initialSuffixes].reverse();
  /** These two serve until every page is loaded, which precedes any write. */
  const suffixIndexesByField = new Map<string, Map<string, string[]>>();
  const parsedPages = new Map<string, { records: Value[]; isCorrupt: boolean }>();

  const parsePage = (suffix: string): { records: Value[]; isCorrupt: boolean } =>
    getOrInsert(parsedPages, suffix, () => storage.readRecords(keyPrefix + suffix, isRecord));

  const loadNextPage = (): void => {
    const suffix = unloadedSuffixes.at(-1)!;
    const { records: page, isCorrupt } = parsePage(suffix);
    cachePage(Number(suffix), page);
    unloadedSuffixes.pop();
    if (unloadedSuffixes.length === 0) [suffixIndexesByField, parsedPages].forEach((map) => map.clear());
    if (!isCorrupt) return;
    ignoreWriteFailure(() => {
      onCorruption?.();
      storage.writeRecords(keyPrefix + suffix, page);
    });
  };

  const loadPages = (): void => {
    while (unloadedSuffixes.length > 0) loadNextPage();
  };

  const scanField = (field: string): Map<string, string[]> => {
    const suffixesById = new Map<string, string[]>();
    for (const suffix of initialSuffixes) {
      for (const id of storage.scanValues(keyPrefix + suffix, field))
        getOrInsert(suffixesById, id, () => []).push(suffix);
    }
    return suffixesById;
  };

  const findCandidates = (field: string, id: string): Value[] | undefined => {
    if (unloadedSuffixes.length < MIN_SCANNED_PAGE_COUNT) return undefined;
    const suffixes = getOrInsert(suffixIndexesByField, field, scanField).get(id) ?? [];
    const matchingPages = suffixes.map(parsePage);
    return matchingPages.some((page) => page.isCorrupt) ? undefined : matchingPages.flatMap((page) => page.records);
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
    findCandidates,
    saveRecords,
  };
};
