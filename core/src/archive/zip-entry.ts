import { Inflate } from "fflate";
import { runInTimeSlices, type SlicedTask, type SliceOptions } from "../scheduling";
import { computeChecksum } from "./checksum";
import { createDamageError } from "./errors";
import { readView, type ByteSource, type ZipEntry } from "./zip-directory";

const LOCAL_HEADER_BYTES = 30;
/** Deflate expands at most 1,032 times, so one step yields at most 8 MB. */
const INFLATE_STEP_BYTES = 8 * 1024;

const createEntryError = ({ path }: ZipEntry): Error => createDamageError(`${path} is corrupt`);

function* inflateEntry(entry: ZipEntry, storedBytes: Uint8Array): SlicedTask<Uint8Array> {
  const bytes = new Uint8Array(entry.sizeBytes);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // Throws once the output exceeds the declared size.
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < storedBytes.length; offset += INFLATE_STEP_BYTES) {
    const endOffset = offset + INFLATE_STEP_BYTES;
    try {
      inflater.push(storedBytes.subarray(offset, endOffset), endOffset >= storedBytes.length);
    } catch {
      throw createEntryError(entry);
    }
    yield;
  }
  return bytes;
}

/** Returns the content of `entry`, unverified. The caller bounds its sizes. */
export const readZipEntry = async (source: ByteSource, entry: ZipEntry): Promise<Uint8Array> => {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const offset = entry.headerOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const storedBytes = await source.readChunk(offset, entry.storedSizeBytes);
  return entry.isCompressed ? runInTimeSlices(inflateEntry(entry, storedBytes)) : storedBytes;
};

export const readVerifiedZipEntry = async (
  source: ByteSource,
  entry: ZipEntry,
  signal: SliceOptions["signal"],
): Promise<Uint8Array> => {
  const bytes = await readZipEntry(source, entry);
  if ((await runInTimeSlices(computeChecksum(bytes), { signal })) !== entry.checksum) throw createEntryError(entry);
  return bytes;
};
