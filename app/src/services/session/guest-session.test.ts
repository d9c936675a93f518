import { createFakeDevice } from "./test-support/fake-device";
import { addNote, addPhoto, createTestClient, listNoteTitles, startTestServer } from "./test-support/test-client";

describe("a guest's session", () => {
  it("shows the sample logbook, writes nothing to the device, and is discarded at sign-out", async () => {
    const { server } = await startTestServer();
    const client = await createTestClient(createFakeDevice(server.url));
    const { storages, secrets, directories } = client.device;

    expect(await client.manager.signInAsGuest("ignored@example.org")).toEqual({ isSuccess: true });
    await client.syncAll();
    addNote(client.session, "Guest note");
    const { fileRef, bytes } = await addPhoto(client.session);
    await client.syncAll();

    expect(client.session.store.listRows("guns").length).toBeGreaterThan(0);
    expect(await client.session.media.getImageUri(fileRef)).toBe(
      `data:image/jpeg;base64,${Buffer.from(bytes).toString("base64")}`,
    );
    expect(client.session.media.status.getState()).toMatchObject({ pendingUploadCount: 0, pendingDownloadCount: 0 });
    expect(client.requests).not.toContain("post /media");
    expect([...storages.values()].flatMap(({ storage }) => storage.getAllKeys())).toEqual([]);
    expect([secrets.size, directories.size]).toEqual([0, 0]);

    await client.manager.signOut();
    await client.manager.signInAsGuest("");
    await client.syncAll();
    expect(listNoteTitles(client.session)).not.toContain("Guest note");
    expect(await client.session.media.getImageUri(fileRef)).toBeNull();
  });

  it("uses the typed address when the build names no demo server, and is not restored", async () => {
    const { server } = await startTestServer();
    const client = await createTestClient();

    await client.manager.signInAsGuest(server.url);
    expect(client.session.account).toMatchObject({ serverUrl: server.url, user: { isGuest: true } });

    await client.restartApp();
    expect(client.manager.state.getState()).toEqual({ status: "signed-out", lastAccount: null, isExpired: false });
  });

  it("says when the server has no guest mode", async () => {
    const { server } = await startTestServer({ isDemo: false });
    const client = await createTestClient();

    expect(await client.manager.signInAsGuest(server.url)).toEqual({
      isSuccess: false,
      message: expect.stringMatching(/^This server has no guest mode/),
      field: "address",
    });
  });
});
