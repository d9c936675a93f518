import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { CancellationError } from "../scheduling";
import { createId } from "../schema";
import { ArchiveError, getPhotoPath, MANIFEST_PATH, MAX_ARCHIVE_BYTES, verifyArchive, writeArchive } from ".";
import { collectChunks, createByteSource } from "./test-support";

// Contains the three zip signatures at which a streaming reader would end the entry.
const PHOTO = Uint8Array.from([0xff, 0xd8, 0xff, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 1, 2, 0xff, 0xd9]);
const gun = { id: createId(), updatedAt: 1, name: "Sako\n85 🎯", type: "rifle", laterField: { depth: [1] } };
const photo = { id: createId(), updatedAt: 1, gunId: gun.id, fileRef: createId(), widthPx: 1, heightPx: 1, takenAt: 1 };
const ROW_SETS = [
  { table: "guns", isArchived: true, rows: [gun] },
  { table: "gunPhotos", isArchived: false, rows: [photo] },
];
const GUN_PATH = "records/guns-archived-1.jsonl";

const createArchive = (rowSets = ROW_SETS, options = {}) =>
  collectChunks((writeChunk) =>
    writeArchive({ exportedAt: 5, rowSets, readPhoto: async () => PHOTO }, writeChunk, options),
  );

const verifySource = (source) =>
  verifyArchive(source, { isValidPhoto: (bytes) => bytes[0] === 0xff, onRowSet: () => {} });

const readContent = async (bytes) => {
  const archive = await verifySource(createByteSource(bytes));
  const rowSets = await Promise.all(archive.parts.map(archive.readPart));
  return {
    rowSets: rowSets.map(({ table, isArchived, rows }) => ({ table, isArchived, rows })),
    photos: await Promise.all([...archive.fileRefs].map(archive.readPhoto)),
  };
};

const editManifest = (fields) => (files) => {
  files[MANIFEST_PATH] = strToU8(JSON.stringify({ ...JSON.parse(strFromU8(files[MANIFEST_PATH])), ...fields }));
};

test("reads back rows with unknown fields, and a photo that contains zip signatures", async () => {
  expect(await readContent(await createArchive())).toEqual({ rowSets: ROW_SETS, photos: [PHOTO] });
});

test("reads an archive that was unpacked and compressed again inside a directory", async () => {
  const bytes = zipSync({ "__MACOSX/x/._cloverleaf.json": PHOTO, backup: { ...unzipSync(await createArchive()) } });
  expect(await readContent(bytes)).toEqual({ rowSets: ROW_SETS, photos: [PHOTO] });
});

test("bounds a part by row count and by size", async () => {
  const createNotes = (length, body) =>
    Array.from({ length }, () => ({ id: createId(), updatedAt: 1, title: "a", body }));
  const rows = [...createNotes(1_000, ""), ...createNotes(30, "x".repeat(20_000))];
  const { rowSets } = await readContent(await createArchive([{ table: "notes", isArchived: false, rows }]));
  expect(rowSets.map((rowSet) => rowSet.rows.length)).toEqual([1_000, 25, 5]);
});

test("an altered byte is refused or leaves the content intact, and every truncation is refused", async () => {
  const bytes = await createArchive();
  const property = fc.asyncProperty(
    fc.nat(bytes.length - 1),
    fc.integer({ min: 1, max: 255 }),
    async (offset, mask) => {
      const alteredBytes = bytes.slice();
      alteredBytes[offset] ^= mask;
      const result = await readContent(alteredBytes).catch((error) => error);
      if (!(result instanceof ArchiveError)) expect(result).toEqual({ rowSets: ROW_SETS, photos: [PHOTO] });
      await expect(readContent(bytes.slice(0, offset))).rejects.toThrow(ArchiveError);
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 400, unbiased: true });
});

test.each([
  ["not a Cloverleaf archive", (files) => delete files[MANIFEST_PATH]],
  [".jpg is missing", (files) => delete files[getPhotoPath(photo.fileRef)]],
  ["is not a photo", (files) => (files[getPhotoPath(photo.fileRef)] = strToU8("text"))],
  ["Line 1 of records/guns", (files) => (files[GUN_PATH] = strToU8(JSON.stringify({ ...gun, type: "bow" })))],
  ["not a valid record", (files) => (files[GUN_PATH] = strToU8(JSON.stringify({ ...gun, extra: "é".repeat(70_000) })))],
  ["has 2 of 1 records", (files) => (files[GUN_PATH] = strToU8("{}\n{}"))],
  ["15 MB for each file", (files) => (files[GUN_PATH] = new Uint8Array(16 * 2 ** 20))],
  ["newer version", editManifest({ formatVersion: 2, parts: null })],
  ["newer version", editManifest({ parts: [{ path: GUN_PATH, table: "bows", isArchived: false, rowCount: 1 }] })],
  ["cannot be read", editManifest({ fileRefs: ["../photo"] })],
])("refuses an edited archive: %s", async (message, editFiles) => {
  const files = unzipSync(await createArchive());
  editFiles(files);
  await expect(readContent(zipSync(files, { level: 0 }))).rejects.toThrow(message);
});

test("refuses an oversized file without reading it", async () => {
  const readChunk = jest.fn();
  await expect(verifySource({ sizeBytes: MAX_ARCHIVE_BYTES + 1, readChunk })).rejects.toThrow("the limit is 12 GB");
  expect(readChunk).not.toHaveBeenCalled();
});

test("the export rejects on cancellation and on a failed write", async () => {
  await expect(createArchive(ROW_SETS, { signal: { aborted: true } })).rejects.toThrow(CancellationError);
  const failWrite = () => {
    throw new Error("ENOSPC");
  };
  await expect(
    writeArchive({ exportedAt: 1, rowSets: ROW_SETS, readPhoto: async () => null }, failWrite),
  ).rejects.toThrow("ENOSPC");
});
