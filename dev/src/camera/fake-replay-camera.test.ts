import { createFakeReplayCamera } from "./fake-replay-camera";

afterEach(() => jest.useRealTimers());

test("replays its hits only while connected and detecting", async () => {
  jest.useFakeTimers({ now: 0 });
  const positions = [
    { x: 0.1, y: 0.2 },
    { x: 0.3, y: 0.4 },
  ];
  const renderFrame = async (holes) => Uint8Array.of(holes.length);
  const camera = createFakeReplayCamera({ renderFrame, hits: positions, hitIntervalMs: 100 });
  const hits = [];
  camera.onHit((hit) => hits.push(hit));

  camera.connect();
  await jest.advanceTimersByTimeAsync(100);
  camera.startDetection({ referenceFrame: camera.state.getState().frame, holeDiameterPx: 10 });
  await jest.advanceTimersByTimeAsync(100);
  camera.disconnect();
  await jest.advanceTimersByTimeAsync(300);
  camera.connect();
  await jest.advanceTimersByTimeAsync(300);

  expect(hits).toMatchObject([
    { ...positions[0], t: 200 },
    { ...positions[1], t: 600 },
  ]);
  expect(camera.state.getState()).toMatchObject({
    connection: { status: "connected" },
    frame: { bytes: Uint8Array.of(2) },
  });
});
