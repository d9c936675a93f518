import { createZipWriter, type ChunkWriter } from "@cloverleaf/core/archive";
import { runInTimeSlices, type SlicedTask, type SliceOptions } from "@cloverleaf/core/scheduling";
import type { SheetContext } from "./field-columns";
import type { Sheet } from "./sheet";
import { SHEET_FACTORIES } from "./sheets";

export const getSheetFileStem = (title: string): string => title.toLowerCase().replaceAll(" ", "-");

function* writeSheet({ parentCount, encode }: Sheet, writeChunk: ChunkWriter): SlicedTask<void> {
  let completedCount = 0;
  for (const chunk of encode(() => completedCount++)) {
    writeChunk(chunk);
    yield completedCount / Math.max(parentCount, 1);
  }
}

/** Writes one CSV file. `title` is one of `SHEET_TITLES`. */
export const exportSheet = (
  context: SheetContext,
  title: string,
  writeChunk: ChunkWriter,
  options?: SliceOptions,
): Promise<void> => runInTimeSlices(writeSheet(SHEET_FACTORIES[title]!(context), writeChunk), options);

function* createSheets(context: SheetContext): SlicedTask<(Sheet & { title: string })[]> {
  const sheets = [];
  for (const [title, createSheet] of Object.entries(SHEET_FACTORIES)) {
    sheets.push({ title, ...createSheet(context) });
    yield;
  }
  return sheets;
}

/** Writes a zip file with one CSV file for each sheet. */
export const exportAllSheets = async (
  context: SheetContext,
  writeChunk: ChunkWriter,
  { signal, onProgress }: SliceOptions = {},
): Promise<void> => {
  const sheets = await runInTimeSlices(createSheets(context), { signal });
  const totalCount = sheets.reduce((sum, { parentCount }) => sum + parentCount, 0);
  const zip = createZipWriter(writeChunk, signal);
  let completedCount = 0;
  for (const { title, encode } of sheets) {
    await zip.addEntry(
      `${getSheetFileStem(title)}.csv`,
      encode(() => onProgress?.(++completedCount / totalCount)),
    );
  }
  zip.close();
};
