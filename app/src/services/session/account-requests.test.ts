import {
  addNote,
  addPhoto,
  createSignedInClient,
  failRequest,
  listNoteTitles,
  startTestServer,
  waitForState,
} from "./test-support/test-client";

const expectEmptyDevice = ({ storages, secrets, directories }) => {
  expect([...storages.values()].flatMap(({ storage }) => storage.getAllKeys())).toEqual([]);
  expect([secrets.size, directories.size]).toEqual([0, 0]);
};

describe("changePassword", () => {
  it("names the field at fault, keeps this device signed in and signs out the others", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const otherClient = await createSignedInClient(credentials);
    const changePassword = (currentPassword, newPassword) =>
      client.manager.changePassword({ currentPassword, newPassword });

    expect(await changePassword(credentials.password, "short")).toMatchObject({ field: "newPassword" });
    expect(await changePassword("incorrect", "new password")).toMatchObject({ field: "password" });
    expect(await changePassword(credentials.password, "new password")).toEqual({ isSuccess: true });

    await Promise.all([client.syncAll(), otherClient.syncAll()]);
    expect(client.session.syncEngine.status.getState().failure).toBeNull();
    await waitForState(otherClient.manager.state, ({ status }) => status === "signed-out");
    expect(await otherClient.manager.signIn({ ...credentials, password: "new password" })).toEqual({ isSuccess: true });
  });
});

describe("deleteAccount", () => {
  it("removes the account from the server and the device", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    await addPhoto(client.session);

    expect(await client.manager.deleteAccount(credentials.password)).toEqual({ isSuccess: true });

    expect(client.manager.state.getState()).toEqual({ status: "signed-out", lastAccount: null, isExpired: false });
    expect(await client.manager.signIn(credentials)).toMatchObject({ message: "Wrong email or password" });
    expectEmptyDevice(client.device);
  });

  it("is not undone by another device that signs in to a new account with the same email", async () => {
    const { server, credentials } = await startTestServer();
    const [client, otherClient] = [await createSignedInClient(credentials), await createSignedInClient(credentials)];
    addNote(otherClient.session, "Deleted");
    await addPhoto(otherClient.session);
    await otherClient.syncAll();
    await client.manager.deleteAccount(credentials.password);
    const { id } = await server.createUser(credentials.email, credentials.password);

    await otherClient.manager.signIn(credentials);
    await otherClient.syncAll();

    expect(listNoteTitles(otherClient.session)).toEqual([]);
    expect(await server.store.listUsers()).toContainEqual(
      expect.objectContaining({ id, rowByteCount: 0, mediaByteCount: 0 }),
    );
    expect(await otherClient.manager.listSignedOutAccounts()).toHaveLength(1);
  });

  it("changes nothing unless the server confirms", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    addNote(client.session, "Kept");

    expect(await client.manager.deleteAccount("incorrect")).toMatchObject({ message: "Wrong password" });
    client.interceptor = async () => ({ status: 200, data: "<html>Hotel Wi-Fi</html>" });
    expect(await client.manager.deleteAccount(credentials.password)).toMatchObject({ message: "Server not reachable" });

    await client.restartApp();
    expect(listNoteTitles(client.session)).toEqual(["Kept"]);
  });
});

describe("signed-out accounts", () => {
  it("are listed offline with their pending rows and photos, and can be removed", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const { account } = client.session;
    client.interceptor = failRequest;
    addNote(client.session, "Pending");
    await addPhoto(client.session);
    expect(await client.manager.listSignedOutAccounts()).toEqual([]);
    expect(await client.manager.removeAccountData(account)).toMatchObject({ isSuccess: false });

    await client.manager.signOut();
    await client.restartApp();
    expect(await client.manager.listSignedOutAccounts()).toEqual([{ ...account, pendingChangeCount: 3 }]);

    expect(await client.manager.removeAccountData(account)).toEqual({ isSuccess: true });
    expect(await client.manager.listSignedOutAccounts()).toEqual([]);
    expect(client.manager.state.getState()).toMatchObject({ lastAccount: null });
    expectEmptyDevice(client.device);
  });

  it("stay listed when their removal fails", async () => {
    const { manager, session, device } = await createSignedInClient((await startTestServer()).credentials);
    await manager.signOut();
    jest.spyOn(device.services.keyValueDatabase, "deleteStorage").mockRejectedValueOnce(new Error("EIO"));

    expect(await manager.removeAccountData(session.account)).toMatchObject({ isSuccess: false });
    expect(await manager.listSignedOutAccounts()).toHaveLength(1);
    expect(await manager.removeAccountData(session.account)).toEqual({ isSuccess: true });
  });
});
