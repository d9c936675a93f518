import { createId } from "@cloverleaf/core/schema";
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import sharp from "sharp";
import { startDevelopmentServer, type DevelopmentServer } from "../../../../../dev/src/server";
import type { ManagedMediaService } from "../../media";
import type { Observable } from "../../observable";
import type { Session, SessionManager } from "../session";
import { createSessionManager } from "../session-manager";
import { createFakeDevice } from "./fake-device";

type Credentials = Parameters<SessionManager["signIn"]>[0];
type Interceptor = (
  config: InternalAxiosRequestConfig,
  sendRequest: () => Promise<AxiosResponse>,
) => Promise<Partial<AxiosResponse>>;

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Starts the real routes on loopback, with one member. */
export const startTestServer = async (
  config = {},
): Promise<{ server: DevelopmentServer; credentials: Credentials; userId: string }> => {
  const server = await startDevelopmentServer({ port: 0, config });
  cleanups.push(server.close);
  const credentials = { address: server.url, email: "ann@example.org", password: "correct horse" };
  const { id: userId } = await server.createUser(credentials.email, credentials.password);
  return { server, credentials, userId };
};

export const failRequest: Interceptor = () => Promise.reject(new Error("Network Error"));

/** A session manager on a fake device. `interceptor` sits between it and the HTTP stack. */
export const createTestClient = async (device = createFakeDevice()) => {
  const adapter = async (config: InternalAxiosRequestConfig) => {
    client.requests.push(`${config.method} ${config.url}`);
    const sendRequest = () => axios.getAdapter("http")(config);
    return (await (client.interceptor?.(config, sendRequest) ?? sendRequest())) as AxiosResponse;
  };

  const terminateApp = async () => {
    const state = client.manager.state.getState();
    if (state.status !== "signed-in") return;
    state.session.syncEngine.stop();
    await (state.session.media as ManagedMediaService).stop();
  };

  const client = {
    device,
    manager: undefined as unknown as SessionManager,
    interceptor: null as Interceptor | null,
    requests: [] as string[],
    get session(): Session {
      const state = client.manager.state.getState();
      if (state.status !== "signed-in") throw new Error("The client is signed out");
      return state.session;
    },
    restartApp: async () => {
      await terminateApp();
      client.manager = await createSessionManager(device.services, { adapter });
    },
    syncAll: async () => {
      const { syncEngine, media } = client.session;
      await syncEngine.syncNow();
      await media.syncNow();
    },
  };
  client.manager = await createSessionManager(device.services, { adapter });
  cleanups.push(terminateApp);
  return client;
};

export const createSignedInClient = async (credentials: Credentials) => {
  const client = await createTestClient();
  expect(await client.manager.signIn(credentials)).toEqual({ isSuccess: true });
  await client.syncAll();
  return client;
};

export const waitForState = <State>(observable: Observable<State>, isExpected: (state: State) => boolean) =>
  new Promise<void>((resolve) => {
    if (isExpected(observable.getState())) resolve();
    else observable.subscribe((state) => isExpected(state) && resolve());
  });

export const addNote = ({ store }: Session, title: string) =>
  store.commit("Add note", (transaction) => transaction.insertRow("notes", { title, body: "" })).result;

export const listNoteTitles = ({ store }: Session) => store.listRows("notes").map(({ title }) => title);

export const createJpeg = async (sizePx = 16) =>
  new Uint8Array(
    await sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: "green" } })
      .jpeg()
      .toBuffer(),
  );

/** Commits a trip with a photo row that refers to `fileRef`. */
export const addPhotoRow = ({ store }: Session, fileRef = createId()) =>
  store.commit("Add photo", (transaction) => {
    const trip = transaction.insertRow("trips", { date: "2027-01-02", distanceYd: 100, isClosed: false });
    return transaction.insertRow("targetPhotos", { tripId: trip.id, fileRef, widthPx: 16, heightPx: 16, takenAt: 1 });
  }).result;

export const addPhoto = async (session: Session, sizePx?: number) => {
  const bytes = await createJpeg(sizePx);
  const row = addPhotoRow(session, await session.media.addImage(bytes));
  return { row, bytes, fileRef: row.fileRef };
};
