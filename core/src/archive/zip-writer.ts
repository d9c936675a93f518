import { Zip, type ZipInputFile } from "fflate";
import { runInTimeSlices, type SliceOptions } from "../scheduling";
import { computeChecksum } from "./checksum";

export type ChunkWriter = (bytes: Uint8Array) => void;

type ZipWriter = {
  addEntry(path: string, chunks: Iterable<Uint8Array>): Promise<void>;
  /** Writes the central directory. */
  close(): void;
};

const EMPTY_BYTES = new Uint8Array();

/** Entries are stored: JPEG data does not compress, and deflating text without a JIT would dominate the export. */
export const createZipWriter = (writeChunk: ChunkWriter, signal?: SliceOptions["signal"]): ZipWriter => {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    if (bytes.length > 0) writeChunk(bytes);
  });

  function* writeEntry(path: string, chunks: Iterable<Uint8Array>) {
    const file: ZipInputFile = { filename: path, compression: 0, size: 0, crc: 0 };
    zip.add(file);
    for (const chunk of chunks) {
      file.crc = yield* computeChecksum(chunk, file.crc);
      file.size += chunk.length;
      file.ondata!(null, chunk as Uint8Array<ArrayBuffer>, false);
    }
    file.ondata!(null, EMPTY_BYTES, true);
  }

  return {
    addEntry: (path, chunks) => runInTimeSlices(writeEntry(path, chunks), { signal }),
    close: () => zip.end(),
  };
};
