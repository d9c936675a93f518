import { createId, MAX_MEDIA_BYTES } from "@cloverleaf/core/schema";
import fc from "fast-check";
import {
  addPhoto,
  addPhotoRow,
  createJpeg,
  createSignedInClient,
  failRequest,
  startTestServer,
} from "../session/test-support/test-client";

describe("addImage", () => {
  it("stores a file under a given fileRef once, and uploads it for a row that lacked it", async () => {
    const { server, credentials, userId } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const { fileRef } = addPhotoRow(client.session);
    const bytes = await createJpeg();
    await client.syncAll();

    expect(await client.session.media.addImage(bytes, fileRef)).toBe(fileRef);
    await client.session.media.addImage(await createJpeg(64), fileRef);
    await client.syncAll();

    expect(new Uint8Array(await server.store.readMediaBytes(userId, fileRef))).toEqual(bytes);
  });

  it("refuses bad input and a full device with a message, and stores nothing", async () => {
    const { session, device } = await createSignedInClient((await startTestServer()).credentials);
    const bytes = await createJpeg();
    const oversizedBytes = new Uint8Array(MAX_MEDIA_BYTES + 1);
    oversizedBytes.set(bytes);

    await expect(session.media.addImage(new Uint8Array())).rejects.toThrow("not a JPEG");
    await expect(session.media.addImage(Buffer.from("%PDF-1.7"))).rejects.toThrow("not a JPEG");
    await expect(session.media.addImage(oversizedBytes)).rejects.toThrow("larger than 15 MB");
    await expect(session.media.addImage(bytes, `../${createId()}`)).rejects.toThrow("file name");
    jest.spyOn([...device.directories.values()][0], "writeFile").mockRejectedValue(new Error("ENOSPC"));
    await expect(session.media.addImage(bytes)).rejects.toThrow("Free some space");

    expect(await device.listMediaIds()).toEqual([]);
  });
});

describe("the media service", () => {
  it("uploads the files that a restored server lacks, and only those", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const keptPhoto = await addPhoto(client.session);
    await client.syncAll();
    // An upload that is acknowledged but not stored equals one that came after the backup.
    client.interceptor = async (config, send) =>
      config.url === "/media" ? { status: 200, data: { fileRef: config.data.get("id") } } : send();
    const lostPhoto = await addPhoto(client.session, 32);
    await client.syncAll();
    client.requests.length = 0;

    client.interceptor = async () => {
      client.interceptor = null;
      return { status: 409, data: { error: { code: "cursor_invalid", message: "Restored" } } };
    };
    await client.syncAll();

    const { media } = (await createSignedInClient(credentials)).session;
    for (const { fileRef, bytes } of [keptPhoto, lostPhoto]) expect(await media.readImage(fileRef)).toEqual(bytes);
    expect(client.requests.filter((request) => request === "post /media")).toHaveLength(1);
  });

  it("brings the file of every live row to the server and both devices after any schedule of faults", async () => {
    const { server, credentials: firstCredentials } = await startTestServer();
    const stepArbitrary = fc.tuple(
      fc.nat(1),
      fc.constantFrom("add", "add", "edit", "delete", "undo", "sync", "sync", "sync", "restart", "purge"),
    );
    const faultArbitrary = fc.constantFrom("none", "none", "none", "none", "lost-request", "lost-response", "portal");

    const runSchedule = async (steps, faults) => {
      const credentials = { ...firstCredentials, email: `${createId()}@example.org` };
      const user = await server.createUser(credentials.email, credentials.password);
      const clients = [await createSignedInClient(credentials), await createSignedInClient(credentials)];
      const deletions = [[], []];
      const expectedFiles = new Map();
      const deletedFileRefs = new Set();
      let requestCount = 0;
      for (const client of clients) {
        client.interceptor = async (config, send) => {
          const fault = faults[requestCount++] ?? "none";
          if (fault === "portal") return { status: 200, data: "<html>Wi-Fi</html>" };
          if (fault === "lost-response") await send();
          return fault === "none" ? send() : failRequest(config, send);
        };
      }

      for (const [clientIndex, action] of steps) {
        const client = clients[clientIndex];
        const { store } = client.session;
        const row = store.listRows("targetPhotos")[0];
        if (action === "add") {
          const { fileRef, bytes } = await addPhoto(client.session, 8 + expectedFiles.size);
          expectedFiles.set(fileRef, bytes);
        }
        if (action === "edit" && row) {
          store.commit("Edit", ({ updateRow }) => updateRow("targetPhotos", row, { takenAt: row.takenAt + 1 }));
        }
        if (action === "delete" && row) {
          deletedFileRefs.add(row.fileRef);
          deletions[clientIndex].push(store.commit("Delete", ({ deleteRow }) => deleteRow("targetPhotos", row)));
        }
        if (action === "undo") deletions[clientIndex].pop()?.undo();
        if (action === "sync") await client.syncAll();
        if (action === "purge") await server.store.purgeMedia(new Date(Date.now() + 1));
        if (action === "restart") {
          deletions[clientIndex] = [];
          await client.restartApp();
        }
      }

      for (const client of clients) client.interceptor = null;
      for (const client of [...clients, ...clients, ...clients]) await client.syncAll();
      for (const { session } of clients) {
        expect(session.media.status.getState().pendingUploadCount).toBe(0);
        for (const { fileRef } of session.store.listRows("targetPhotos")) {
          const copies = await Promise.all([
            server.store.readMediaBytes(user.id, fileRef).then((bytes) => (bytes ? new Uint8Array(bytes) : null)),
            ...clients.map(({ device }) => [...device.directories.values()][0].readFile(fileRef)),
          ]);
          // A device that never had the file can revive its row after the deletion has freed every copy.
          if (deletedFileRefs.has(fileRef) && copies.every((bytes) => bytes === null)) continue;
          expect(copies).toEqual(Array(3).fill(expectedFiles.get(fileRef)));
        }
      }
      for (const { manager } of clients) await manager.signOut();
    };

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
      fc.array(faultArbitrary, { minLength: 80, maxLength: 80 }),
      runSchedule,
    );
    await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
  });
});
