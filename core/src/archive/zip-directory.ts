import { strFromU8 } from "fflate";
import { runInTimeSlices, type SlicedTask } from "../scheduling";
import { createDamageError, createLimitError, createUnknownFormatError } from "./errors";

// fflate's streaming reader finds the end of an entry by searching for a signature, which gigabytes of JPEG data contain
// by chance, and its other reader needs the whole file in memory. So entries are located through the central directory.

export type ByteSource = { sizeBytes: number; readChunk(offset: number, byteCount: number): Promise<Uint8Array> };

export type ZipEntry = {
  path: string;
  isCompressed: boolean;
  checksum: number;
  sizeBytes: number;
  storedSizeBytes: number;
  headerOffset: number;
};

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_ENTRY_COUNT = 200_000;
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 200;

export const readView = async (source: ByteSource, offset: number, byteCount: number): Promise<DataView> => {
  if (offset + byteCount > source.sizeBytes) throw createDamageError("a part of it is missing");
  const bytes = await source.readChunk(offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
};

const getUint64 = (view: DataView, offset: number): number =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

const createDirectoryError = (): Error => createDamageError("its list of files cannot be read");

const locateDirectory = async (source: ByteSource): Promise<{ offset: number; byteCount: number }> => {
  const tailBytes = Math.min(source.sizeBytes, ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.sizeBytes - tailBytes, tailBytes);
  let endOffset = tailBytes - END_RECORD_BYTES;
  while (endOffset >= ZIP64_LOCATOR_BYTES && tail.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset--;
  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0) throw createDamageError("its end is missing");
  if (tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE)
    return { byteCount: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };

  const record = await readView(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
  if (getUint64(record, 32) > MAX_ENTRY_COUNT) throw createLimitError(`${MAX_ENTRY_COUNT} files`);
  return { byteCount: getUint64(record, 40), offset: getUint64(record, 48) };
};

/** Replaces the fields of `entry` that hold `ZIP64_MARKER` with the values of its extra field. */
const applyZip64Field = (entry: ZipEntry, view: DataView, startOffset: number, endOffset: number): void => {
  let offset = startOffset;
  while (offset + 4 <= endOffset && view.getUint16(offset, true) !== ZIP64_FIELD_ID)
    offset += 4 + view.getUint16(offset + 2, true);
  offset += 4;
  for (const field of ["sizeBytes", "storedSizeBytes", "headerOffset"] as const) {
    if (entry[field] !== ZIP64_MARKER) continue;
    if (offset + 8 > endOffset) throw createDirectoryError();
    entry[field] = getUint64(view, offset);
    offset += 8;
  }
};

function* parseDirectory(view: DataView): SlicedTask<Map<string, ZipEntry>> {
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < view.byteLength;) {
    const pathOffset = offset + DIRECTORY_HEADER_BYTES;
    if (pathOffset > view.byteLength || view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE)
      throw createDirectoryError();
    const extraOffset = pathOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    if (commentOffset > view.byteLength) throw createDirectoryError();
    const path = strFromU8(new Uint8Array(view.buffer, view.byteOffset + pathOffset, extraOffset - pathOffset), true);
    const entry = {
      path,
      isCompressed: view.getUint16(offset + 10, true) !== 0,
      checksum: view.getInt32(offset + 16, true),
      storedSizeBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, view, extraOffset, commentOffset);
    entries.set(path, entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
    yield;
  }
  return entries;
}

/** Returns the entries by path. Rejects with `ArchiveError`. */
export const readZipDirectory = async (source: ByteSource): Promise<Map<string, ZipEntry>> => {
  if (source.sizeBytes < 4 || (await readView(source, 0, 4)).getUint32(0, true) !== LOCAL_HEADER_SIGNATURE)
    throw createUnknownFormatError();
  const { offset, byteCount } = await locateDirectory(source);
  if (byteCount > MAX_DIRECTORY_BYTES) throw createDirectoryError();
  return runInTimeSlices(parseDirectory(await readView(source, offset, byteCount)));
};
