import { randomUUID } from "node:crypto";
import { MEDIA_GRACE_PERIOD_MS } from "../media/media-retention";
import { createDeletion, createEdit, createPhotoChange } from "../test-support";
import { createImage } from "../test-support/api-client";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore((context) => {
  const purgeAfter = (elapsedMs) => context.store.purgeMedia(new Date(Date.now() + elapsedMs - MEDIA_GRACE_PERIOD_MS));

  test.each(["jpeg", "png", "webp"] as const)("a %s is served with the type of its bytes", async (format) => {
    const [member, id, bytes] = [await context.createMember(), randomUUID(), await createImage(format)];
    await member.downloadMedia(id).expect(404);
    await member.uploadMedia(id, bytes).expect(200, { fileRef: id });
    await member.downloadMedia(id).expect("Content-Type", `image/${format}`).expect(200, bytes);
  });

  test("HEAD reports the length without reading the bytes", async () => {
    const readMediaBytes = jest.fn();
    const member = await context.createMember(await context.startServer({}, { readMediaBytes }));
    const [id, bytes] = [randomUUID(), await createImage()];
    await member.sendRequest("head", `/media/${id}`).expect(404);
    await member.uploadMedia(id, bytes);
    await member.sendRequest("head", `/media/${id}`).expect(200).expect("Content-Length", String(bytes.length));
    expect(readMediaBytes).not.toHaveBeenCalled();
  });

  test("repeated and concurrent uploads succeed and keep the first bytes", async () => {
    const [member, id, bytes] = [await context.createMember(), randomUUID(), await createImage()];
    await Promise.all([1, 2, 3].map(() => member.uploadMedia(id, bytes).expect(200)));
    await member.uploadMedia(id, await createImage("png")).expect(200, { fileRef: id });
    await member.downloadMedia(id).expect(200, bytes);
  });

  test.each([
    ["upload expire insert", true],
    ["insert expire upload", true],
    ["upload insert delete", false],
    ["insert delete upload", false],
    ["insert upload replace", false],
    ["insert upload share delete", true],
    ["insert upload delete purge restore", true],
    ["insert upload upload delete purge restore", true],
    ["insert upload delete expire upload purge restore", true],
    ["insert upload delete expire restore upload", true],
  ])("after %s, the bytes are kept: %s", async (stepNames, isKept) => {
    const [member, id, bytes] = [await context.createMember(), randomUUID(), await createImage()];
    const insertion = createPhotoChange(id);
    const deletion = createDeletion(insertion);
    const steps = {
      upload: () => member.uploadMedia(id, bytes).expect(200),
      insert: () => member.pushChanges(insertion),
      delete: () => member.pushChanges(deletion),
      restore: () => member.pushChanges(createEdit(deletion)),
      replace: () => member.pushChanges(createEdit(insertion, { fileRef: randomUUID() })),
      share: () => member.pushChanges(createPhotoChange(id, "gunPhotos")),
      purge: () => purgeAfter(MEDIA_GRACE_PERIOD_MS / 2),
      expire: () => purgeAfter(MEDIA_GRACE_PERIOD_MS + 1),
    };
    for (const stepName of stepNames.split(" ")) await steps[stepName]();
    await member.downloadMedia(id).expect(isKept ? 200 : 404);
    await steps.expire();
    expect(await context.store.readMediaBytes(member.userId, id)).toEqual(isKept ? bytes : undefined);
  });
});
