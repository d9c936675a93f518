import {
  createSignedInClient,
  addPhoto,
  createJpeg,
  addNote,
  failRequest,
  startTestServer,
  waitForState,
} from "../session/test-support/test-client";

const createClient = async (config = {}) => {
  const testServer = await startTestServer(config);
  const client = await createSignedInClient(testServer.credentials);
  const { server, userId } = testServer;
  return {
    ...testServer,
    client,
    media: client.session.media,
    countUploads: () => client.requests.filter((request) => request === "post /media").length,
    isOnServer: async (fileRef) => Boolean(await server.store.findMediaInfo(userId, fileRef)),
    purgeReleasedFiles: () => server.store.purgeMedia(new Date(Date.now() + 1)),
    interceptUploads: (interceptor) => {
      client.interceptor = (config, send) => (config.url === "/media" ? interceptor(config, send) : send());
    },
  };
};

const waitForUploads = (media) => waitForState(media.status, ({ pendingUploadCount }) => pendingUploadCount === 0);
const deletePhoto = ({ store }, row) => store.commit("Delete", ({ deleteRow }) => deleteRow("targetPhotos", row));
const editPhoto = ({ store }, row) =>
  store.commit("Edit", ({ updateRow }) => updateRow("targetPhotos", row, { distanceYd: 200 }));

describe("uploads", () => {
  it("survive a restart offline, and start on reconnection", async () => {
    const { client, isOnServer } = await createClient();
    client.interceptor = failRequest;
    const { fileRef } = await addPhoto(client.session);

    await client.restartApp();
    expect(client.session.media.status.getState().pendingUploadCount).toBe(1);
    client.interceptor = null;
    client.device.events.emit("connection", true);

    await waitForUploads(client.session.media);
    expect(await isOnServer(fileRef)).toBe(true);
  });

  it("do not hold up rows", async () => {
    const { client, media, interceptUploads } = await createClient();
    const uploadStart = new Promise((resolve) => interceptUploads(() => new Promise(resolve)));
    await addPhoto(client.session);
    await uploadStart;

    addNote(client.session, "Later");
    await client.session.syncEngine.syncNow();

    expect(client.session.syncEngine.status.getState().pendingEntryCount).toBe(0);
    expect(media.status.getState().pendingUploadCount).toBe(1);
  });

  it("do not wait for a blocked row queue", async () => {
    const { client, isOnServer } = await createClient({ maxRowStorageBytes: 1 });
    const { fileRef } = await addPhoto(client.session);

    await client.syncAll();

    expect(client.session.syncEngine.status.getState().pendingEntryCount).toBe(1);
    expect(await isOnServer(fileRef)).toBe(true);
  });

  it("are repeated when the server lost the file before the next sync", async () => {
    const { client, media, interceptUploads, isOnServer } = await createClient();
    interceptUploads(failRequest);
    const { fileRef } = await addPhoto(client.session);
    await client.syncAll();
    // An upload that is acknowledged but not stored equals one that a restore erased.
    interceptUploads(async () => ({ status: 200, data: { fileRef } }));
    await media.syncNow();
    expect(media.status.getState().pendingUploadCount).toBe(0);

    client.interceptor = null;
    await client.restartApp();
    await client.syncAll();

    expect(await isOnServer(fileRef)).toBe(true);
  });

  it("cost one upload and one check", async () => {
    const { client } = await createClient();
    const { fileRef } = await addPhoto(client.session);

    for (let index = 0; index < 4; index++) await client.syncAll();

    const mediaRequests = client.requests.filter((request) => request.includes("/media"));
    expect(mediaRequests).toEqual(["post /media", `head /media/${fileRef}`]);
  });

  it.each([
    ["a lost request", failRequest, "unreachable"],
    ["a captive portal", async () => ({ status: 200, data: "<html>Wi-Fi</html>" }), "unexpected-response"],
    ["a proxy's 403", async () => ({ status: 403, data: "<html>Forbidden</html>" }), "unexpected-response"],
  ])("stay queued after %s", async (_fault, interceptor, expectedKind) => {
    const { client, media, interceptUploads, isOnServer } = await createClient();
    interceptUploads(interceptor);
    const { fileRef } = await addPhoto(client.session);

    await client.syncAll();
    expect(media.status.getState()).toMatchObject({ pendingUploadCount: 1, failure: { kind: expectedKind } });

    client.interceptor = null;
    await media.syncNow();
    expect(media.status.getState()).toMatchObject({ pendingUploadCount: 0, failure: null });
    expect(await isOnServer(fileRef)).toBe(true);
  });

  it.each([
    ["answers 413", async () => ({ status: 413, data: "<html>Too large</html>" }), 1],
    ["drops the connection", failRequest, 0],
  ])("pass a photo for which a proxy %s", async (_fault, interceptor, expectedRefusalCount) => {
    const { client, media, interceptUploads, isOnServer } = await createClient();
    const largePhoto = await addPhoto(client.session, 512);
    interceptUploads((config, send) => (config.data.get("id") === largePhoto.fileRef ? interceptor() : send()));
    const smallPhoto = await addPhoto(client.session);

    await client.syncAll();
    await media.syncNow();

    expect([await isOnServer(largePhoto.fileRef), await isOnServer(smallPhoto.fileRef)]).toEqual([false, true]);
    expect(media.status.getState().refusals).toHaveLength(expectedRefusalCount);
    expect(await media.readImage(largePhoto.fileRef)).toEqual(largePhoto.bytes);
  });

  it("wait on a full quota, and resume when another photo is deleted", async () => {
    const maxMediaStorageBytes = (await createJpeg()).length;
    const { client, media, countUploads, isOnServer } = await createClient({ maxMediaStorageBytes });
    const firstPhoto = await addPhoto(client.session);
    const { fileRef } = await addPhoto(client.session);
    await client.syncAll();
    expect(media.status.getState().refusals).toEqual([{ fileRef, message: expect.stringContaining("is full") }]);
    const uploadCount = countUploads();
    client.device.events.emit("lifecycle", "active");
    await client.session.syncEngine.syncNow();
    expect(countUploads()).toBe(uploadCount);

    deletePhoto(client.session, firstPhoto.row);

    await waitForUploads(media);
    expect([await isOnServer(fileRef), media.status.getState().refusals]).toEqual([true, []]);
  });

  it("are not repeated after a lost response", async () => {
    const { client, media, interceptUploads, countUploads } = await createClient();
    interceptUploads((_config, send) => send().then(failRequest));
    await addPhoto(client.session);

    await client.syncAll();
    await media.syncNow();

    expect([countUploads(), media.status.getState().pendingUploadCount]).toEqual([1, 0]);
  });

  it("are not repeated after an edit of the row or a restart", async () => {
    const { client, countUploads } = await createClient();
    const { row } = await addPhoto(client.session);
    await client.syncAll();

    editPhoto(client.session, row);
    expect(client.session.media.status.getState().pendingUploadCount).toBe(0);
    await client.syncAll();
    await client.restartApp();
    await client.syncAll();

    expect(countUploads()).toBe(1);
  });

  it("are repeated when a deletion is undone after the server freed the file", async () => {
    const { client, isOnServer, purgeReleasedFiles } = await createClient();
    const { row, fileRef } = await addPhoto(client.session);
    await client.syncAll();
    const deletion = deletePhoto(client.session, row);
    await client.syncAll();
    await purgeReleasedFiles();
    expect(await isOnServer(fileRef)).toBe(false);

    deletion.undo();
    await client.syncAll();

    expect(await isOnServer(fileRef)).toBe(true);
  });

  it("are repeated when an offline edit wins over a deletion that this device never saw", async () => {
    const { client, credentials, isOnServer, purgeReleasedFiles } = await createClient();
    const { row, fileRef } = await addPhoto(client.session);
    await client.syncAll();
    client.interceptor = failRequest;
    const otherClient = await createSignedInClient(credentials);
    deletePhoto(otherClient.session, row);
    await otherClient.syncAll();
    await purgeReleasedFiles();
    expect(await isOnServer(fileRef)).toBe(false);

    editPhoto(client.session, row);
    client.interceptor = null;
    await client.syncAll();

    expect(await isOnServer(fileRef)).toBe(true);
  });

  it("end the session on the server's 401", async () => {
    const { client, interceptUploads } = await createClient();
    interceptUploads(async () => ({ status: 401, data: { error: { code: "unauthorized", message: "Expired" } } }));
    await addPhoto(client.session);

    await waitForState(client.manager.state, ({ status }) => status === "signed-out");

    expect(await client.manager.listSignedOutAccounts()).toMatchObject([{ pendingChangeCount: 2 }]);
  });
});
