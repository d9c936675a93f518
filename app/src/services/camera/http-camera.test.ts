import { once } from "node:events";
import { createServer } from "node:http";
import { startFakeHttpCamera } from "../../../../dev/src/camera/fake-http-camera";
import { FAKE_TARGET } from "../../../../dev/src/camera/fake-target";
import { waitUntil } from "../../../../server/src/test-support/wait-until";
import { createHttpCamera } from "./http-camera";
import { nodeCameraPlatform } from "./test-support/node-camera-platform";

const FAST_TIMING = { frameIntervalMs: 10, backoff: { initialDelayMs: 10, maxDelayMs: 40 } };
const CREDENTIALS = { username: "range", password: "pä:ss" };

const cleanups = [];
afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

const startFakeCamera = async (options = {}) => {
  const fakeCamera = await startFakeHttpCamera({ port: 0, frameIntervalMs: 30, ...options });
  cleanups.push(fakeCamera.close);
  return fakeCamera;
};

const startServer = async (handleRequest) => {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  cleanups.push(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/`;
};

const connectCamera = (url, credentials = null, timing = {}) => {
  const camera = createHttpCamera(nodeCameraPlatform, { url, credentials }, { ...FAST_TIMING, ...timing });
  const hits = [];
  camera.onHit((hit) => hits.push(hit));
  camera.connect();
  cleanups.push(camera.disconnect);
  const waitForStatus = async (status) => {
    await waitUntil(() => camera.state.getState().connection.status === status);
    return camera.state.getState();
  };
  const startDetection = async (region = null) => {
    const { frame } = await waitForStatus("connected");
    camera.startDetection({ referenceFrame: frame, holeDiameterPx: FAKE_TARGET.holeDiameterPx, region });
  };
  return { camera, hits, waitForStatus, startDetection };
};

const matchPoint = ({ x, y }) => expect.objectContaining({ x: expect.closeTo(x, 1.7), y: expect.closeTo(y, 1.7) });

describe.each(["snapshotUrl", "streamUrl"])("over %s", (route) => {
  test("finds five hits, two of them made while the link was down", async () => {
    const fakeCamera = await startFakeCamera({ credentials: CREDENTIALS });
    const { hits, waitForStatus, startDetection } = connectCamera(fakeCamera[route], CREDENTIALS);
    await startDetection();
    const holes = [];
    const fireAndWait = async () => {
      const firedAt = Date.now();
      holes.push(fakeCamera.fireShot());
      await waitUntil(() => hits.length >= holes.length);
      expect(hits.at(-1).t).toBeGreaterThanOrEqual(firedAt);
    };
    await fireAndWait();
    await fireAndWait();

    fakeCamera.setLinkUp(false);
    expect(await waitForStatus("reconnecting")).toMatchObject({
      connection: { failure: "unreachable" },
      frame: { width: FAKE_TARGET.width, height: FAKE_TARGET.height },
    });
    const offlineFiredAt = Date.now();
    holes.push(fakeCamera.fireShot(), fakeCamera.fireShot());
    fakeCamera.setLinkUp(true);
    await waitUntil(() => hits.length >= 4);
    expect(hits[3].previousFrameAt).toBeLessThanOrEqual(offlineFiredAt);

    await fireAndWait();
    expect(hits).toHaveLength(5);
    expect(hits).toEqual(expect.arrayContaining(holes.map(matchPoint)));
  });

  test.each([null, { ...CREDENTIALS, password: "other" }])("fails with credentials %j", async (credentials) => {
    const fakeCamera = await startFakeCamera({ credentials: CREDENTIALS });
    const { connection } = await connectCamera(fakeCamera[route], credentials).waitForStatus("failed");
    expect(connection.failure).toBe("wrong-password");
  });
});

test("keeps the reference and the region across a disconnect", async () => {
  const fakeCamera = await startFakeCamera();
  const { camera, hits, startDetection } = connectCamera(fakeCamera.snapshotUrl);
  await startDetection({ x: 0.5, y: 0.2, width: 0.3, height: 0.6 });
  camera.disconnect();
  expect(camera.state.getState().connection).toEqual({ status: "disconnected" });
  fakeCamera.fireShot({ x: 0.45, y: 0.5 });
  fakeCamera.fireShot({ x: 0.7, y: 0.5 });
  camera.connect();
  await waitUntil(() => hits.length > 0);
  expect(hits).toEqual([matchPoint({ x: 0.7, y: 0.5 })]);
});

test.each([
  [200, { "content-type": "text/html" }, "failed", "not-a-camera"],
  [404, {}, "failed", "not-a-camera"],
  [401, { "www-authenticate": 'Digest realm="camera"' }, "failed", "digest-unsupported"],
  [503, {}, "reconnecting", "unreachable"],
  [200, { "content-type": "image/jpeg" }, "reconnecting", "unreachable"],
])("treats status %i with %j and no image as %s: %s", async (statusCode, headers, status, failure) => {
  const url = await startServer((_request, response) => response.writeHead(statusCode, headers).end("<html>"));
  expect((await connectCamera(url).waitForStatus(status)).connection).toEqual({ status, failure });
});

test.each([
  ["connectionTimeoutMs", () => {}],
  ["stallTimeoutMs", (response) => response.writeHead(200, { "content-type": "image/jpeg" }).write("-")],
  ["frameTimeoutMs", (response) => response.writeHead(200, { "content-type": "image/jpeg" }).write("-")],
])("closes the request and retries after %s", async (timeoutName, respond) => {
  let closedCount = 0;
  const url = await startServer((_request, response) => respond(response.on("close", () => closedCount++)));
  const timeouts = { connectionTimeoutMs: 1e6, stallTimeoutMs: 1e6, frameTimeoutMs: 1e6, [timeoutName]: 100 };
  const { camera } = connectCamera(url, null, timeouts);
  await waitUntil(() => closedCount >= 2);
  expect(camera.state.getState().connection).toEqual({ status: "reconnecting", failure: "unreachable" });
});

test("doubles the retry delay up to its limit, and stops on disconnect", async () => {
  jest.useFakeTimers({ now: 0 });
  cleanups.push(jest.useRealTimers);
  const requestTimes = [];
  const fetchStream = async () => {
    requestTimes.push(Date.now());
    throw new TypeError("Network request failed");
  };
  const camera = createHttpCamera(
    { ...nodeCameraPlatform, fetchStream },
    { url: "http://127.0.0.1/", credentials: null },
  );
  camera.connect();
  await jest.advanceTimersByTimeAsync(18_000);
  camera.disconnect();
  expect(requestTimes).toEqual([0, 500, 1_500, 3_500, 7_500, 12_500, 17_500]);
  expect(jest.getTimerCount()).toBe(0);
});

test("fails, naming the cause, when frames are over the pixel limit", async () => {
  const { streamUrl } = await startFakeCamera();
  const photos = { ...nodeCameraPlatform.photos, getImageSize: () => ({ width: 8000, height: 6000 }) };
  const camera = createHttpCamera(
    { ...nodeCameraPlatform, photos },
    { url: streamUrl, credentials: null },
    { frameTimeoutMs: 2000 },
  );
  cleanups.push(camera.disconnect);
  camera.connect();
  await waitUntil(() => camera.state.getState().connection.failure);
  expect(camera.state.getState().connection).toEqual({ status: "failed", failure: "frame-too-large" });
});

test("retries when a response of unknown type breaks off before its first frame", async () => {
  const url = await startServer((_request, response) => {
    response.writeHead(200, { "content-type": "application/octet-stream" }).write("-", () => response.destroy());
  });
  const { camera } = connectCamera(url);
  await waitUntil(() => camera.state.getState().connection.failure);
  expect(camera.state.getState().connection).toEqual({ status: "reconnecting", failure: "unreachable" });
});
