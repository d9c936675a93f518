import { randomUUID } from "node:crypto";
import { createChange, createChanges, createDeletion, createEdit, createPhotoChange } from "../test-support";
import { createApiClient, createImage } from "../test-support/api-client";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore(({ createMember, startServer }) => {
  test("full photo storage refuses only new photos, and a deletion makes room at once", async () => {
    const bytes = await createImage();
    const member = await createMember(await startServer({ maxMediaStorageBytes: bytes.length }));
    const [firstId, secondId] = [randomUUID(), randomUUID()];
    const photo = createPhotoChange(firstId);
    await member.uploadMedia(firstId, bytes).expect(200);
    expect((await member.uploadMedia(secondId, bytes).expect(507)).body.error.code).toBe("quota_exceeded");
    await member.uploadMedia(firstId, bytes).expect(200);
    await member.pushChanges(photo, createChange(), createDeletion(photo));
    await member.uploadMedia(secondId, bytes).expect(200);
  });

  test("deleted photos in their grace period take at most the quota again", async () => {
    const bytes = await createImage();
    const member = await createMember(await startServer({ maxMediaStorageBytes: bytes.length }));
    for (const expectedStatus of [200, 200, 507]) {
      const id = randomUUID();
      await member.pushChanges(createDeletion(createPhotoChange(id)));
      await member.uploadMedia(id, bytes).expect(expectedStatus);
    }
  });

  test("full record storage applies deletions, and the refused batch later applies with no conflict", async () => {
    const member = await createMember();
    const fullMember = createApiClient(await startServer({ maxRowStorageBytes: 1 }), member.token);
    const [first, second, blocked] = createChanges(3);
    await member.pushChanges(first, second);
    const edit = createEdit(second, { title: "Edited" }, { deviceId: "second-device" });
    const [firstDeletion, secondDeletion] = [createDeletion(first), createDeletion(edit)];

    await fullMember.sendPush([second, firstDeletion]).expect(200);
    await fullMember.sendPush([blocked, edit, secondDeletion]).expect(507);
    expect((await fullMember.pullAll()).rows).toEqual([firstDeletion, secondDeletion]);

    const results = await member.pushChanges(blocked, edit, secondDeletion);
    expect(results.map((result) => result.status)).toEqual(["applied", "applied", "applied"]);
    expect((await member.pullAll()).rows).toEqual([firstDeletion, secondDeletion, blocked]);
  });
});
