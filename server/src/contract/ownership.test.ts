import { randomUUID } from "node:crypto";
import request from "supertest";
import { hashToken } from "../accounts/sessions";
import { createDeletion, createEdit, createPhotoChange } from "../test-support";
import { createApiClient, createImage, PASSWORD, sendLogin } from "../test-support/api-client";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore((context) => {
  const mediaId = randomUUID();
  const photo = createPhotoChange(mediaId);
  let owner, nonOwner, ownerBytes;

  beforeAll(async () => {
    [owner, ownerBytes] = [await context.createMember(), await createImage()];
    await owner.pushChanges(photo);
    await owner.uploadMedia(mediaId, ownerBytes);
  });
  beforeEach(async () => void (nonOwner = await context.createMember()));
  afterEach(async () => {
    await context.store.purgeMedia(new Date(Date.now() + 1));
    expect((await owner.pullAll()).rows).toEqual([photo]);
    await owner.downloadMedia(mediaId).expect(200, ownerBytes);
  });

  test("every private route refuses a missing, unknown or hashed token, and a guest's without guest mode", async () => {
    const routes = {
      get: ["/sync", `/media/${mediaId}`],
      head: [`/media/${mediaId}`],
      post: ["/sync", "/media", "/auth/logout", "/auth/password", "/auth/delete-account"],
    };
    for (const [method, paths] of Object.entries(routes)) {
      for (const path of paths) {
        await request(context.url)[method](path).expect(401);
        for (const token of ["unknown", hashToken(owner.token), "guest.token"]) {
          await createApiClient(context.url, token).sendRequest(method, path).expect(401);
        }
      }
    }
  });

  test("a pull shows nothing of the owner's, even with the owner's cursor", async () => {
    expect((await nonOwner.pullAll()).rows).toEqual([]);
    await nonOwner.sendPull((await owner.pullAll()).cursor).expect(409);
  });

  test("a push with the owner's row id, change id and user id creates a separate row", async () => {
    const copy = createEdit(photo, { widthPx: 99, userId: owner.userId }, { id: photo.id, updatedAt: 1 });
    expect(await nonOwner.pushChanges(copy)).toEqual([{ id: photo.id, status: "applied", currentRow: copy }]);
    expect((await nonOwner.pullAll()).rows).toEqual([copy]);
  });

  test("a rejected change does not return the owner's row, and a deletion does not release the owner's photo", async () => {
    const [rejection] = await nonOwner.pushChanges(createEdit(photo, { widthPx: -1 }), createDeletion(photo));
    expect(rejection).toMatchObject({ status: "rejected", currentRow: null });
  });

  test("the owner's media id is not found, and an upload under it creates a separate file", async () => {
    await nonOwner.downloadMedia(mediaId).expect(404);
    await nonOwner.sendRequest("head", `/media/${mediaId}`).expect(404);
    const bytes = await createImage("png");
    await nonOwner.uploadMedia(mediaId, bytes).expect(200);
    await nonOwner.downloadMedia(mediaId).expect(200, bytes);
  });

  test("a guest cannot read the owner's rows or media", async () => {
    const url = await context.startServer({ isDemo: true });
    const guest = createApiClient(url, (await request(url).post("/auth/guest")).body.token);
    expect((await guest.pullAll()).rows).not.toContainEqual(photo);
    await guest.downloadMedia(mediaId).expect(404);
    await guest.pushChanges(createDeletion(photo));
  });

  test.each(["/auth/logout", "/auth/password", "/auth/delete-account"])(
    "%s ignores an owner in the body",
    async (path) => {
      const passwords = { password: PASSWORD, currentPassword: PASSWORD, newPassword: "a new password" };
      await nonOwner
        .sendRequest("post", path)
        .send({ ...passwords, email: owner.email, userId: owner.userId, token: owner.token })
        .expect(200);
      await sendLogin(context.url, owner.email).expect(200);
    },
  );
});
