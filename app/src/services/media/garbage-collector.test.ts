import {
  addPhoto,
  addPhotoRow,
  createJpeg,
  createSignedInClient,
  failRequest,
  startTestServer,
} from "../session/test-support/test-client";
import { RETENTION_MS } from "./garbage-collector";

const getSystemTime = Date.now;
let clockOffsetMs = 0;

beforeEach(() => void jest.spyOn(Date, "now").mockImplementation(() => getSystemTime() + clockOffsetMs));
afterEach(() => void jest.restoreAllMocks());

/** Syncs once the retention time has passed, and returns the files that are left. */
const listFilesAfterRetention = async (client) => {
  clockOffsetMs += RETENTION_MS;
  await client.syncAll();
  await client.syncAll();
  return client.device.listMediaIds();
};

const createClientWithPhoto = async () => {
  const { server, credentials } = await startTestServer();
  const client = await createSignedInClient(credentials);
  const photo = await addPhoto(client.session);
  await client.syncAll();
  return { server, credentials, client, ...photo };
};

const deleteTrip = ({ store }, { tripId }) =>
  store.commit("Delete trip", ({ deleteRow }) => deleteRow("trips", store.getRow("trips", tripId)));

describe("garbage collection", () => {
  it("frees a deleted photo after the retention time", async () => {
    const { client, row, fileRef } = await createClientWithPhoto();

    deleteTrip(client.session, row);
    await client.syncAll();

    expect(await client.device.listMediaIds()).toEqual([fileRef]);
    expect(await listFilesAfterRetention(client)).toEqual([]);
    expect(client.session.storage.getAllKeys().filter((key) => key.startsWith("media/"))).toEqual([]);
  });

  it("keeps a file whose deletion was undone, or that a second row refers to", async () => {
    const { client, row, fileRef } = await createClientWithPhoto();

    deleteTrip(client.session, row).undo();
    expect(await listFilesAfterRetention(client)).toEqual([fileRef]);

    addPhotoRow(client.session, fileRef);
    deleteTrip(client.session, row);
    expect(await listFilesAfterRetention(client)).toEqual([fileRef]);
  });

  it("keeps a file that has no row yet until the next launch, without uploading it", async () => {
    const client = await createSignedInClient((await startTestServer()).credentials);
    const fileRef = await client.session.media.addImage(await createJpeg());

    expect(await listFilesAfterRetention(client)).toEqual([fileRef]);
    expect(client.requests).not.toContain("post /media");

    await client.restartApp();
    expect(await listFilesAfterRetention(client)).toEqual([]);
  });

  it("keeps the only copy of a deleted photo whose row another device can revive", async () => {
    const { credentials } = await startTestServer();
    const [client, otherClient] = [await createSignedInClient(credentials), await createSignedInClient(credentials)];
    client.interceptor = (config, send) => (config.url === "/media" ? failRequest(config, send) : send());
    const { row, fileRef, bytes } = await addPhoto(client.session);
    await client.syncAll();
    await otherClient.syncAll();
    deleteTrip(client.session, row);
    await client.restartApp();
    expect(await listFilesAfterRetention(client)).toEqual([fileRef]);

    client.interceptor = null;
    otherClient.session.store.commit("Offline edit", ({ updateRow }) => {
      updateRow("trips", otherClient.session.store.getRow("trips", row.tripId), { distanceYd: 200 });
      updateRow("targetPhotos", row, { distanceYd: 200 });
    });
    await otherClient.syncAll();
    await client.syncAll();
    expect(await otherClient.session.media.readImage(fileRef)).toEqual(bytes);

    deleteTrip(client.session, row);
    expect(await listFilesAfterRetention(client)).toEqual([]);
    expect(client.session.storage.getAllKeys().filter((key) => key.startsWith("media/"))).toEqual([]);
  });

  it("frees a photo that was added and deleted offline", async () => {
    const client = await createSignedInClient((await startTestServer()).credentials);
    client.interceptor = failRequest;
    const { row } = await addPhoto(client.session);
    await client.syncAll();
    deleteTrip(client.session, row);
    client.interceptor = null;
    expect(await listFilesAfterRetention(client)).toEqual([]);
  });

  it.each([
    ["conflict", ({ updateRow }, row) => updateRow("targetPhotos", row, { distanceYd: 200 })],
    ["orphan", ({ insertRow }, row) => insertRow("groups", { photoId: row.id, index: 0 })],
  ])("keeps a file that a notice of kind %s can restore", async (expectedKind, writeOffline) => {
    const { server, credentials, client, row, fileRef, bytes } = await createClientWithPhoto();
    const otherClient = await createSignedInClient(credentials);
    client.interceptor = failRequest;
    client.session.store.commit("Offline change", (transaction) => writeOffline(transaction, row));
    clockOffsetMs += 1_000;
    deleteTrip(otherClient.session, row);
    expect(await listFilesAfterRetention(otherClient)).toEqual([]);
    await server.store.purgeMedia(new Date(Date.now()));
    client.interceptor = null;
    await client.syncAll();
    await client.restartApp();
    expect(await listFilesAfterRetention(client)).toEqual([fileRef]);

    const [notice] = client.session.syncEngine.status.getState().notices;
    expect(notice.kind).toBe(expectedKind);
    client.session.syncEngine.restoreNotice(notice.id);
    await client.syncAll();
    await otherClient.syncAll();

    expect(await otherClient.session.media.readImage(fileRef)).toEqual(bytes);
  });
});
