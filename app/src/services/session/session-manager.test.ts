import axios from "axios";
import { loadCameraSource, saveCameraSource } from "../camera/saved-camera";
import {
  addNote,
  addPhoto,
  createSignedInClient,
  failRequest,
  listNoteTitles,
  startTestServer,
  waitForState,
} from "./test-support/test-client";

/** Returns a signed-in client that is offline, with one note in its queue. */
const createClientWithPendingNote = async () => {
  const testServer = await startTestServer();
  const client = await createSignedInClient(testServer.credentials);
  client.interceptor = failRequest;
  addNote(client.session, "Pending");
  return { ...testServer, client };
};

describe("a member's session", () => {
  it("is restored without a network, and its queue then reaches a second device", async () => {
    const { client, credentials } = await createClientWithPendingNote();

    await client.restartApp();
    expect(listNoteTitles(client.session)).toEqual(["Pending"]);
    expect(client.session.wasStorageReset).toBe(false);

    client.interceptor = null;
    await client.syncAll();
    expect(listNoteTitles((await createSignedInClient(credentials)).session)).toEqual(["Pending"]);
  });

  it("has its own storage and 32-character key", async () => {
    const { client, server, credentials } = await createClientWithPendingNote();
    await server.createUser("bob@example.org", credentials.password);
    await client.manager.signOut();
    client.interceptor = null;

    await client.manager.signIn({ ...credentials, email: "bob@example.org" });
    await client.syncAll();

    expect(listNoteTitles(client.session)).toEqual([]);
    const encryptionKeys = [...client.device.storages.values()].flatMap(({ encryptionKey }) => encryptionKey ?? []);
    expect([...new Set(encryptionKeys)].map((key) => key.length)).toEqual([32, 32]);
    expect([...client.device.secrets.values()]).toEqual(expect.arrayContaining(encryptionKeys));
  });

  it("keeps its saved camera until another member signs in or its data is removed", async () => {
    const { server, credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const { secretStore } = client.device.services;
    const source = { url: "http://127.0.0.1/snapshot", credentials: { username: "ann", password: "secret" } };
    await saveCameraSource(secretStore, source);
    await client.manager.signOut();
    await client.manager.signIn(credentials);
    expect(await loadCameraSource(secretStore)).toEqual(source);

    await server.createUser("bob@example.org", credentials.password);
    await client.manager.signIn({ ...credentials, email: "bob@example.org" });
    expect(await loadCameraSource(secretStore)).toBeNull();

    const { account } = client.session;
    await saveCameraSource(secretStore, source);
    await client.manager.removeAccountData((await client.manager.listSignedOutAccounts())[0]);
    expect(await loadCameraSource(secretStore)).toEqual(source);
    await client.manager.signOut();
    await client.manager.removeAccountData(account);
    expect(await loadCameraSource(secretStore)).toBeNull();
  });

  it("ends on a 401 and keeps its queue for the next sign-in", async () => {
    const { client, server, credentials } = await createClientWithPendingNote();
    const { account, syncEngine } = client.session;
    server.setFaults({ status: 401 });
    client.interceptor = null;

    await syncEngine.syncNow();
    await waitForState(client.manager.state, ({ status }) => status === "signed-out");
    expect(client.manager.state.getState()).toEqual({ status: "signed-out", lastAccount: account, isExpired: true });

    server.setFaults({});
    await client.manager.signIn(credentials);
    await client.syncAll();
    expect(listNoteTitles((await createSignedInClient(credentials)).session)).toEqual(["Pending"]);
  });

  it("survives a 401 from a proxy", async () => {
    const { client } = await createClientWithPendingNote();
    client.interceptor = async () => ({ status: 401, data: "<html>Proxy login</html>" });

    await client.syncAll();
    await client.restartApp();

    expect(client.session.syncEngine.status.getState().pendingEntryCount).toBe(1);
  });

  it("stays signed out after a restart, with its token revoked and no listener left", async () => {
    const { server, credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    const { account } = client.session;
    const headers = { Authorization: `Bearer ${client.device.secrets.get("session-token")}` };
    const logout = new Promise((resolve) => (client.interceptor = (_config, send) => send().finally(resolve)));
    expect((await fetch(`${server.url}/sync`, { headers })).status).toBe(200);

    await client.manager.signOut();
    await logout;
    expect(client.device.events.eventNames()).toEqual([]);
    await client.restartApp();

    expect(client.manager.state.getState()).toEqual({ status: "signed-out", lastAccount: account, isExpired: false });
    expect((await fetch(`${server.url}/sync`, { headers })).status).toBe(401);
  });

  it("keeps its queue when the server's address starts to redirect", async () => {
    const { client, server, credentials } = await createClientWithPendingNote();
    await client.manager.signOut();
    client.interceptor = async (config) => ({
      ...(await axios.getAdapter("http")({ ...config, baseURL: server.url })),
      request: { responseURL: `${server.url}/moved/health` },
    });

    await client.manager.signIn(credentials);

    expect(client.session.account.serverUrl).toBe(`${server.url}/moved`);
    expect(listNoteTitles(client.session)).toEqual(["Pending"]);
    expect(await client.manager.listSignedOutAccounts()).toEqual([]);
  });
});

describe("the keychain", () => {
  it("does not sign in a reinstalled app with the token that outlived it", async () => {
    const { client, credentials } = await createClientWithPendingNote();
    client.device.storages.clear();

    await client.restartApp();

    expect(client.manager.state.getState()).toEqual({ status: "signed-out", lastAccount: null, isExpired: false });
    expect(client.device.secrets.has("session-token")).toBe(false);
    client.interceptor = null;
    expect(await client.manager.signIn(credentials)).toEqual({ isSuccess: true });
  });

  it("replaces a storage whose key is gone, and still uploads its photos", async () => {
    const { credentials } = await startTestServer();
    const client = await createSignedInClient(credentials);
    client.interceptor = (config, send) => (config.url === "/media" ? failRequest(config, send) : send());
    const { fileRef, bytes } = await addPhoto(client.session);
    await client.syncAll();
    client.device.secrets.clear();
    await client.restartApp();
    client.interceptor = null;
    expect(await client.manager.listSignedOutAccounts()).toMatchObject([{ pendingChangeCount: null }]);

    await client.manager.signIn(credentials);
    await client.syncAll();

    expect(client.session.wasStorageReset).toBe(true);
    expect(await (await createSignedInClient(credentials)).session.media.readImage(fileRef)).toEqual(bytes);
  });

  it("loses nothing while it is unavailable", async () => {
    const { client, credentials } = await createClientWithPendingNote();
    const getSecret = jest
      .spyOn(client.device.services.secretStore, "getSecret")
      .mockRejectedValue(new Error("Locked"));

    await client.restartApp();
    client.interceptor = null;
    expect(await client.manager.signIn(credentials)).toMatchObject({ message: expect.stringMatching(/not be opened/) });
    getSecret.mockRestore();
    await client.restartApp();

    expect(listNoteTitles(client.session)).toEqual(["Pending"]);
  });
});
