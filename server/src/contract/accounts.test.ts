import { randomUUID } from "node:crypto";
import { createUser } from "../accounts/users";
import { createPhotoChange } from "../test-support";
import { createImage, PASSWORD, sendLogin, signIn } from "../test-support/api-client";
import { describeEachStore } from "../test-support/store-contract";

describeEachStore((context) => {
  test("an email matches in any case, and a password in any Unicode form", async () => {
    const user = await createUser(context.store, " Zoë@Example.com", "caf\u00e9 au lait");
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    const { body } = await sendLogin(context.url, "ZOË@example.COM ", "cafe\u0301 au lait").expect(200);
    expect(body.user).toEqual({ id: user.id, email: "zoë@example.com", isGuest: false });
    await expect(createUser(context.store, "zoë@example.com", PASSWORD)).rejects.toThrow("already has an account");
  });

  test("an unknown email, a wrong password and a disabled account get the same response", async () => {
    const [member, disabledMember] = [await context.createMember(), await context.createMember()];
    await context.store.setUserDisabled(disabledMember.userId, true);
    const expectedBody = { error: { code: "invalid_credentials", message: "Wrong email or password" } };
    await sendLogin(context.url, member.email, "wrong").expect(401, expectedBody);
    for (const email of ["nobody@example.com", "nul\0@example.com", "", disabledMember.email]) {
      await sendLogin(context.url, email).expect(401, expectedBody);
    }
  });

  test("a logout revokes only its own token", async () => {
    const member = await context.createMember();
    const secondDevice = await signIn(context.url, member.email);
    await member.sendRequest("post", "/auth/logout").expect(200, { ok: true });
    await member.sendPull().expect(401);
    await secondDevice.sendPull().expect(200);
  });

  test("a password change needs the current password and revokes the other tokens", async () => {
    const member = await context.createMember();
    const secondDevice = await signIn(context.url, member.email);
    const changePassword = (currentPassword, newPassword) =>
      member.sendRequest("post", "/auth/password").send({ currentPassword, newPassword });
    await changePassword("wrong", "a new password").expect(403);
    await changePassword(PASSWORD, "short").expect(400);
    await secondDevice.sendPull().expect(200);

    await changePassword(PASSWORD, "a new password").expect(200, { ok: true });
    await member.sendPull().expect(200);
    await secondDevice.sendPull().expect(401);
    await sendLogin(context.url, member.email).expect(401);
    await sendLogin(context.url, member.email, "a new password").expect(200);
  });

  test("a login that verified the old password gets no session after a password change", async () => {
    const user = await createUser(context.store, "race@example.com", PASSWORD);
    await context.store.setPasswordHash(user.id, "another hash");
    expect(await context.store.insertSession(user, "token hash")).toBe(false);
    expect(await context.store.findUserBySession("token hash")).toBeUndefined();
  });

  test("enabling an account does not revive its tokens", async () => {
    const member = await context.createMember();
    await context.store.setUserDisabled(member.userId, true);
    await context.store.setUserDisabled(member.userId, false);
    await member.sendPull().expect(401);
    await sendLogin(context.url, member.email).expect(200);
  });

  test("an account never gets the id of a deleted one", async () => {
    const userIds = new Set();
    for (let index = 0; index < 3; index++) {
      const { id } = await createUser(context.store, "treasurer@example.com", PASSWORD);
      userIds.add(id);
      await context.store.deleteUser(id);
    }
    expect(userIds.size).toBe(3);
  });

  test("deleting an account needs the password and removes its rows, photos and tokens", async () => {
    const [member, mediaId, bytes] = [await context.createMember(), randomUUID(), await createImage()];
    const findSummary = async () => (await context.store.listUsers()).find((user) => user.id === member.userId);
    await member.pushChanges(createPhotoChange(mediaId));
    await member.uploadMedia(mediaId, bytes);
    await member.sendRequest("post", "/auth/delete-account").send({ password: "wrong" }).expect(403);
    expect(await findSummary()).toMatchObject({ email: member.email, mediaByteCount: bytes.length });

    await member.sendRequest("post", "/auth/delete-account").send({ password: PASSWORD }).expect(200, { ok: true });
    await member.sendPull().expect(401);
    expect(await findSummary()).toBeUndefined();
    expect(await context.store.readMediaBytes(member.userId, mediaId)).toBeUndefined();
    expect(await context.store.runTransaction(member.userId, async () => true)).toBeUndefined();
    await createUser(context.store, member.email, PASSWORD);
    expect((await (await signIn(context.url, member.email)).pullAll()).rows).toEqual([]);
  });
});
