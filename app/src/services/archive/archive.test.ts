import { readFileSync } from "node:fs";
import { join } from "node:path";
import { collectChunks, createByteSource } from "@cloverleaf/core/archive/test-support";
import { CancellationError, runInTimeSlices } from "@cloverleaf/core/scheduling";
import { createId } from "@cloverleaf/core/schema";
import { strFromU8, unzipSync } from "fflate";
import { createTestReplica } from "../store/test-support";
import { addGun, addShot, addTrip, listVelocities, renameGun } from "../store/test-support/sample-rows";
import { exportArchive, importArchive, previewArchive, takeSnapshot } from ".";

const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 1, 2, 3]);
let currentTime = 1_800_000_000_000;

const createAccount = () => {
  const photos = new Map();
  const media = {
    addImage: async (bytes, fileRef) => (photos.set(fileRef, bytes), fileRef),
    createImageReader: () => async (fileRef) => photos.get(fileRef) ?? null,
  };
  return { ...createTestReplica({ getCurrentTime: () => ++currentTime }), media, photos };
};

const createFilledAccount = () => {
  const account = createAccount();
  const { store } = account;
  const rows = { ...addTrip(store), gun: addGun(store), unassignedShot: addShot(store, null, 1050) };
  const fileRef = createId();
  account.photos.set(fileRef, JPEG);
  store.commit("Seed", ({ insertRow, deleteRow }) => {
    deleteRow("guns", insertRow("guns", { name: "Sold", type: "pistol", laterField: { depth: 1 } }));
    const photo = insertRow("targetPhotos", { tripId: rows.trip.id, fileRef, widthPx: 1, heightPx: 1, takenAt: 1 });
    insertRow("impacts", { photoId: photo.id, stringId: rows.shotString.id, x: 0.5, y: 0.5, source: "camera" });
    insertRow("impacts", { stringId: rows.shotString.id, xIn: 1, yIn: 1, source: "manual" });
  });
  return { ...account, ...rows };
};

const exportBytes = (account, options) => collectChunks((writeChunk) => exportArchive(account, writeChunk, options));
const previewBytes = ({ store }, bytes) => previewArchive(store, createByteSource(bytes));
const importBytes = async (account, bytes, options) =>
  importArchive(account, (await previewBytes(account, bytes)).archive, options);

const readContent = async ({ store, photos }) => {
  const rowSets = await runInTimeSlices(takeSnapshot(store));
  const entries = rowSets.flatMap(({ rows, ...rowSet }) =>
    rows.map((row) => [row.id, { ...rowSet, row: { ...row, updatedAt: 0 } }]),
  );
  return { rows: Object.fromEntries(entries), photos };
};

test("an empty account gets the same rows and photos, and a second import queues nothing", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  const bytes = await exportBytes(source);
  expect((await previewBytes(target, bytes)).rowCounts).toEqual({ added: 11, updated: 0, kept: 0, deleted: 0 });
  expect(target.syncEngine.listPendingEntries()).toEqual([]);
  expect(await importBytes(target, bytes)).toBe(11);
  expect(await readContent(target)).toEqual(await readContent(source));
  expect(target.store.listArchivedRows("guns")).toMatchObject([{ name: "Sold", laterField: { depth: 1 } }]);
  expect(listVelocities(target.store, null)).toEqual([1050]);

  const entries = target.syncEngine.listPendingEntries();
  expect(await importBytes(target, bytes, { restoresDeletedRows: true })).toBe(0);
  expect(target.syncEngine.listPendingEntries()).toEqual(entries);
});

test("keeps a row that was edited or moved after the export", async () => {
  const account = createFilledAccount();
  const { store, gun, shotString, unassignedShot } = account;
  const bytes = await exportBytes(account);
  renameGun(store, gun.id, "Newer");
  store.commit("Assign", ({ updateRow }) => updateRow("shots", unassignedShot, { stringId: shotString.id }));
  expect(await importBytes(account, bytes)).toBe(0);
  expect(store.getRow("guns", gun.id).name).toBe("Newer");
  expect(listVelocities(store, null)).toEqual([]);
});

test("replaces an older row whole", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  await importBytes(target, await exportBytes(source));
  target.store.commit("Edit", ({ updateRow }) => updateRow("guns", source.gun, { notes: "Older" }));
  renameGun(source.store, source.gun.id, "Newer");
  expect(await importBytes(target, await exportBytes(source))).toBe(1);
  expect(await readContent(target)).toEqual(await readContent(source));
});

test("an import is no edit: a later archive replaces its rows, and its own export replaces none", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  const olderBytes = await exportBytes(source);
  renameGun(source.store, source.gun.id, "Newer");
  await importBytes(target, olderBytes);
  expect(await importBytes(source, await exportBytes(target))).toBe(0);
  expect(await importBytes(target, await exportBytes(source))).toBe(1);
  expect(target.store.getRow("guns", source.gun.id)).toEqual(source.store.getRow("guns", source.gun.id));
});

test("deleted rows stay deleted unless restored, and then keep their latest content", async () => {
  const account = createFilledAccount();
  const { store, trip, gun } = account;
  const bytes = await exportBytes(account);
  renameGun(store, gun.id, "Newer");
  const expectedContent = await readContent(account);
  store.commit("Delete", ({ deleteRow }) => (deleteRow("trips", trip), deleteRow("guns", gun)));
  expect((await previewBytes(account, bytes)).rowCounts).toEqual({ added: 0, updated: 0, kept: 2, deleted: 9 });
  expect(await importBytes(account, bytes)).toBe(0);
  expect(await importBytes(account, bytes, { restoresDeletedRows: true })).toBe(9);
  expect(await readContent(account)).toEqual(expectedContent);
});

test("a row edited after its deletion here stays deleted unless restored, and then has that edit", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  const { trip, gun } = source;
  await importBytes(target, await exportBytes(source));
  target.store.commit("Delete", ({ deleteRow }) => (deleteRow("trips", trip), deleteRow("guns", gun)));
  source.store.commit("Edit", ({ updateRow }) => updateRow("trips", trip, { notes: "Newer" }));
  renameGun(source.store, gun.id, "Newer");
  const bytes = await exportBytes(source);
  expect(await importBytes(target, bytes)).toBe(0);
  await importBytes(target, bytes, { restoresDeletedRows: true });
  expect(await readContent(target)).toEqual(await readContent(source));
});

test("does not hide an unassigned shot by moving it under a deleted trip", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  await importBytes(target, await exportBytes(source));
  target.store.commit("Delete", ({ deleteRow }) => deleteRow("trips", source.trip));
  source.store.commit("Assign", ({ updateRow }) =>
    updateRow("shots", source.unassignedShot, { stringId: source.shotString.id }),
  );
  await importBytes(target, await exportBytes(source));
  expect(listVelocities(target.store, null)).toEqual([1050]);
});

test("a corrupt photo file is left out of an archive, which imports with a count of missing photos", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  for (const fileRef of source.photos.keys()) source.photos.set(fileRef, new Uint8Array());
  expect(await exportArchive(source, () => {})).toMatchObject({ photoCount: 0, omittedPhotoCount: 1 });
  const bytes = await exportBytes(source);
  expect((await previewBytes(source, bytes)).missingPhotoCount).toBe(0);
  expect((await previewBytes(target, bytes)).missingPhotoCount).toBe(1);
  expect(await importBytes(target, bytes)).toBe(11);
});

test("adds no new descendant under a deleted trip", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  await importBytes(target, await exportBytes(source));
  target.store.commit("Delete", ({ deleteRow }) => deleteRow("trips", source.trip));
  const { result } = source.store.commit("Add", ({ insertRow }) =>
    insertRow("shotStrings", { tripId: source.trip.id, state: "ended", startedAt: 2 }),
  );
  addShot(source.store, result.id, 2800);
  expect(await importBytes(target, await exportBytes(source))).toBe(0);
});

test.each([1, 2, 3, 4, 5, 6])("a second import completes one that stopped after %i commits", async (commitCount) => {
  const [source, target] = [createFilledAccount(), createAccount()];
  const bytes = await exportBytes(source);
  const signal = {
    get aborted() {
      return target.syncEngine.listPendingEntries().length >= commitCount;
    },
  };
  await expect(importBytes(target, bytes, { signal })).rejects.toThrow(CancellationError);
  await importBytes(target, bytes);
  expect(await readContent(target)).toEqual(await readContent(source));
  expect(target.syncEngine.listPendingEntries().reduce((sum, entry) => sum + entry.changeCount, 0)).toBe(11);
});

test("counts omitted photos, and a later archive supplies them", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  await importBytes(target, await exportBytes(source, { hasPhotos: false }));
  expect(await exportArchive(target, () => {})).toEqual({ rowCount: 11, photoCount: 0, omittedPhotoCount: 1 });
  await importBytes(target, await exportBytes(source));
  expect(target.photos).toEqual(source.photos);
});

test("imports every row and photo of an archive of format 1", async () => {
  const bytes = new Uint8Array(readFileSync(join(__dirname, "format-1.fixture.zip")));
  const account = createAccount();
  await importBytes(account, bytes);
  const { rows, photos } = await readContent(account);
  expect(new Set(Object.values(rows).map(({ table }) => table)).size).toBe(22);
  expect(photos.size).toBe(2);
  expect(account.store.listArchivedRows("guns")).toMatchObject([{ name: "Sold pistol" }]);
  for (const [path, content] of Object.entries(unzipSync(bytes))) {
    if (path.startsWith("photos/")) expect(photos.get(path.slice("photos/".length, -".jpg".length))).toEqual(content);
    if (!path.startsWith("records/")) continue;
    for (const row of strFromU8(content)
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line)))
      expect(rows[row.id].row).toEqual({ ...row, updatedAt: 0 });
  }
});

test("a group keeps its own distance through an archive", async () => {
  const [source, target] = [createFilledAccount(), createAccount()];
  const [photo] = source.store.listRows("targetPhotos");
  const { result: group } = source.store.commit("Add", ({ insertRow }) =>
    insertRow("groups", { photoId: photo.id, index: 0, distanceYd: 300 }),
  );
  await importBytes(target, await exportBytes(source));
  expect(target.store.listRows("groups")).toEqual([{ ...group, distanceYd: 300 }]);
});
