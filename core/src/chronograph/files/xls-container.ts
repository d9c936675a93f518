import { CFB } from "@e965/xlsx";
import { createDataView } from "../data-view";
import { createTruncationError, createUnknownFormatError } from "./errors";

// Offsets and lengths of the Compound File Binary format.
const SECTOR_LENGTH = 512;
/** Version 4 of the format has sectors of 2 ** 12 bytes. */
const LARGE_SECTOR_SHIFT = 12;
const SECTOR_SHIFT_OFFSET = 30;
const DIRECTORY_START_OFFSET = 48;
/** The header lists 109 allocation table sectors, which cover more than the size limit of a workbook. */
const TABLE_SECTORS_OFFSET = 76;
const ENTRY_LENGTH = 128;
const ENTRY_TYPE_OFFSET = 66;
/** Left sibling, right sibling and child. */
const ENTRY_LINK_OFFSETS = [68, 72, 76];

const createIndexError = (): Error => createTruncationError("its index is corrupt");

/**
 * Throws for a cycle or a node with two predecessors. `links` holds the successors of each node, and a negative or
 * absent node ends a path.
 */
const checkForest = (links: readonly (readonly number[])[]): void => {
  const successors = links.map((nodes) => nodes.filter((node) => node >= 0 && node < links.length));
  const linkedNodes = successors.flat();
  const distinctNodes = new Set(linkedNodes);
  const reachedNodes = new Set([...links.keys()].filter((node) => !distinctNodes.has(node)));
  for (const node of reachedNodes) successors[node]!.forEach((successor) => reachedNodes.add(successor));
  if (distinctNodes.size < linkedNodes.length || reachedNodes.size < links.length) throw createIndexError();
};

/** SheetJS follows a cycle of sectors or of directory entries without end, so `container` must have neither. */
const checkContainerLinks = (container: Uint8Array): void => {
  const view = createDataView(container);
  const readIndex = (offset: number): number => view.getInt32(offset, true);
  const hasLargeSectors = view.getUint16(SECTOR_SHIFT_OFFSET, true) === LARGE_SECTOR_SHIFT;
  const sectorLength = hasLargeSectors ? 2 ** LARGE_SECTOR_SHIFT : SECTOR_LENGTH;
  const getSectorOffset = (sector: number): number => (sector + 1) * sectorLength;
  const nextSectors = Array.from({ length: Math.floor(container.length / sectorLength) - 1 }, (_, sector) => {
    const tableSector = readIndex(TABLE_SECTORS_OFFSET + 4 * Math.floor((4 * sector) / sectorLength));
    return tableSector < 0 ? -1 : readIndex(getSectorOffset(tableSector) + ((4 * sector) % sectorLength));
  });
  checkForest(nextSectors.map((sector) => [sector]));

  // Null marks an unused entry, whose links are arbitrary.
  const entryLinks: (number[] | null)[] = [];
  for (let sector = readIndex(DIRECTORY_START_OFFSET); sector in nextSectors; sector = nextSectors[sector]!) {
    for (let offset = getSectorOffset(sector); offset < getSectorOffset(sector + 1); offset += ENTRY_LENGTH) {
      const isUsed = container[offset + ENTRY_TYPE_OFFSET] !== 0;
      entryLinks.push(isUsed ? ENTRY_LINK_OFFSETS.map((linkOffset) => readIndex(offset + linkOffset)) : null);
    }
  }
  if (entryLinks.some((links) => links?.some((index) => entryLinks[index] === null))) throw createIndexError();
  checkForest(entryLinks.map((links) => links ?? []));
};

/** SheetJS reads a truncated XLS file as one with fewer sheets, so the lengths are checked here. */
export const readWorkbookStream = (container: Uint8Array): Uint8Array => {
  if (container.length % SECTOR_LENGTH !== 0) throw createTruncationError("its end is missing");
  checkContainerLinks(container);
  const stream: { size: number; content: number[] } | null = CFB.find(CFB.parse(container), "Workbook");
  if (!stream) throw createUnknownFormatError();
  if (stream.content.length < stream.size) throw createTruncationError("its end is missing");
  return new Uint8Array(stream.content);
};
