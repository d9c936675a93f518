import { Zip } from "fflate";
import { readZipDirectory } from "./zip-directory";
import { readZipEntry } from "./zip-entry";

test("locates an entry beyond 4 GB", async () => {
  const padding = new Uint8Array(2 ** 24);
  // A sparse file: the padding is not kept.
  const bytesByOffset = new Map();
  let sizeBytes = 0;
  const zip = new Zip((_, chunk) => {
    if (chunk !== padding) chunk.forEach((byte, index) => bytesByOffset.set(sizeBytes + index, byte));
    sizeBytes += chunk.length;
  });
  for (const [index, content] of [...Array(257).fill(padding), Uint8Array.of(1, 2, 3)].entries()) {
    const file = { filename: String(index), compression: 0, crc: 0, size: content.length };
    zip.add(file);
    file.ondata(null, content, true);
  }
  zip.end();

  const source = {
    sizeBytes,
    readChunk: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => bytesByOffset.get(offset + index) ?? 0),
  };
  const entry = (await readZipDirectory(source)).get("257");
  expect(entry.headerOffset).toBeGreaterThan(2 ** 32);
  expect(await readZipEntry(source, entry)).toEqual(Uint8Array.of(1, 2, 3));
});
