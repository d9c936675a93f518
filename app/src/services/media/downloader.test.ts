import {
  addPhoto,
  addPhotoRow,
  createSignedInClient,
  failRequest,
  startTestServer,
  waitForState,
} from "../session/test-support/test-client";

const createClientPair = async () => {
  const { credentials } = await startTestServer();
  const sender = await createSignedInClient(credentials);
  const receiver = await createSignedInClient(credentials);
  return { sender, receiver, media: receiver.session.media };
};

describe("downloads", () => {
  it("keep another device's photo for offline use, with one request and no upload", async () => {
    const { sender, receiver, media } = await createClientPair();
    const { fileRef, bytes } = await addPhoto(sender.session);
    await sender.syncAll();

    await receiver.session.syncEngine.syncNow();
    await Promise.all([media.getImageUri(fileRef), media.readImage(fileRef), media.syncNow()]);
    receiver.interceptor = failRequest;
    await receiver.restartApp();

    expect(await receiver.session.media.readImage(fileRef)).toEqual(bytes);
    expect(receiver.requests.filter((request) => request.includes("/media"))).toEqual([`get /media/${fileRef}`]);
  });

  it("are retried until the other device has uploaded, and then increment fileVersion", async () => {
    const { sender, receiver, media } = await createClientPair();
    sender.interceptor = (config, send) => (config.url === "/media" ? failRequest(config, send) : send());
    const { fileRef } = await addPhoto(sender.session);
    await sender.syncAll();
    await receiver.syncAll();
    expect(await media.getImageUri(fileRef)).toBeNull();
    expect(media.findLocalImageUri(fileRef)).toBeNull();
    expect(media.status.getState()).toMatchObject({ pendingDownloadCount: 1, failure: null, fileVersion: 0 });

    sender.interceptor = null;
    await sender.syncAll();

    await waitForState(media.status, ({ fileVersion }) => fileVersion === 1);
    expect(await receiver.device.listMediaIds()).toEqual([fileRef]);
    expect(media.findLocalImageUri(fileRef)).toMatch(/^data:image\/jpeg/);
  });

  it("stop polling for a file that never arrives, and ask again on return to the app", async () => {
    const { receiver, media } = await createClientPair();
    addPhotoRow(receiver.session);
    await receiver.syncAll();
    const data = Buffer.from(JSON.stringify({ error: { code: "not_found", message: "Missing" } }));
    receiver.interceptor = async () => ({ status: 404, data });
    receiver.session.syncEngine.stop();
    jest.useFakeTimers();
    try {
      await media.syncNow();
      await jest.advanceTimersByTimeAsync(600_000);
      receiver.requests.length = 0;
      receiver.device.events.emit("lifecycle", "active");
      await jest.advanceTimersByTimeAsync(3_600_000);
      expect(receiver.requests).toHaveLength(1);
    } finally {
      jest.useRealTimers();
    }
  });

  it("save nothing from a captive portal, and report a full device", async () => {
    const { sender, receiver, media } = await createClientPair();
    const { fileRef, bytes } = await addPhoto(sender.session);
    await sender.syncAll();
    receiver.interceptor = async (config, send) =>
      config.url.startsWith("/media") ? { status: 200, data: Buffer.from("<html>Wi-Fi</html>") } : send();
    await receiver.syncAll();
    expect(await receiver.device.listMediaIds()).toEqual([]);

    const [directory] = receiver.device.directories.values();
    const writeFile = jest.spyOn(directory, "writeFile").mockRejectedValue(new Error("ENOSPC"));
    receiver.interceptor = null;
    await media.syncNow();
    expect(media.status.getState().failure).toEqual({ kind: "storage-error" });

    writeFile.mockRestore();
    expect(await media.readImage(fileRef)).toEqual(bytes);
    expect(media.status.getState().failure).toBeNull();
  });

  it("replace a file that disappeared from the device", async () => {
    const { sender } = await createClientPair();
    const { fileRef, bytes } = await addPhoto(sender.session);
    await sender.syncAll();
    const [directory] = sender.device.directories.values();
    await directory.deleteFile(fileRef);

    expect(await sender.session.media.readImage(fileRef)).toEqual(bytes);
  });
});
