import { createId } from "@cloverleaf/core/schema";
import { getCalendarDate } from "@cloverleaf/core/units";
import { createStore } from "zustand/vanilla";
import { createRecorder, indexHitsByShotId, listTripHits, recordManualHit, recordTypedVelocity } from "..";
import { createFakeBluetooth } from "../../../../../dev/src/bluetooth";
import { INITIAL_CAMERA_STATE } from "../../camera/target-camera";
import { advanceTime } from "../../chronograph/test-support/chronograph-fixture";
import { createInMemoryKeyValueStorage } from "../../store";
import { createTestStore } from "../../store/test-support";
import { openStoredValue } from "../../stored-value";
import { ACTIVE_STRING_ID, getNewStringFields } from "../../trips";

export { advanceTime };

const FRAME_INTERVAL_MS = 400;
/** The frame is 10 in square, so a hole at x = 0.3 is 3 in from its left edge. */
const SETUP = {
  scale: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 }, lengthIn: 10 },
  bulletDiameterIn: 0.2,
  aimPoint: { x: 0.5, y: 0.5 },
  region: { x: 0, y: 0, width: 1, height: 1 },
};

/** A camera with an ideal detector. The single byte of a frame is the number of holes that it shows. */
const createFakeCamera = (range) => {
  const state = createStore(() => INITIAL_CAMERA_STATE);
  const listeners = new Set();
  let timer, detection;
  const captureFrame = () => {
    if (!range.isCameraLinkUp) return;
    const frame = { bytes: Uint8Array.of(range.holes.length), width: 1000, height: 1000, receivedAt: Date.now() };
    state.setState({ frame, viewOffset: range.viewOffset, connection: { status: "connected" } });
    if (!detection) return;
    const times = { t: frame.receivedAt, previousFrameAt: detection.receivedAt };
    range.holes
      .slice(detection.bytes[0])
      .forEach((hole) => listeners.forEach((listener) => listener({ ...hole, ...times })));
    detection = frame;
  };
  return {
    state,
    connect: () => (timer ??= setInterval(captureFrame, FRAME_INTERVAL_MS)),
    disconnect: () => {
      timer = void clearInterval(timer);
      state.setState({ connection: { status: "disconnected" } });
    },
    startDetection: ({ referenceFrame }) => (detection = referenceFrame),
    stopDetection: () => (detection = null),
    onHit: (listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
};

/** A recorder over the real drivers and store, with one trip. Requires fake timers. */
export const createRecorderFixture = async (model = "athlon-rangecraft", distanceYd = 100) => {
  const [store, storage, deviceStorage] = [
    createTestStore(),
    createInMemoryKeyValueStorage(),
    createInMemoryKeyValueStorage(),
  ];
  const { transport, controls: bluetooth } = createFakeBluetooth();
  const range = { holes: [], isCameraLinkUp: true, viewOffset: { x: 0, y: 0 } };
  const [images, events, lifecycle] = [new Map(), [], createStore(() => "active")];
  const media = {
    addImage: async (bytes, fileRef = createId()) => images.set(fileRef, bytes) && fileRef,
    readImage: async (fileRef) => images.get(fileRef),
  };
  const services = {
    bleTransport: transport,
    lifecycle: { onStateChange: lifecycle.subscribe },
    secretStore: { getSecret: async () => JSON.stringify({ url: "http://localhost/", credentials: null }) },
    createTargetCamera: () => createFakeCamera(range),
  };
  const write = (action) => store.commit("Test", action).result;
  const trip = write((transaction) =>
    transaction.insertRow("trips", { date: getCalendarDate(Date.now()), distanceYd }),
  );
  let stopRecording;

  const fixture = {
    ...{ store, deviceStorage, bluetooth, range, images, events, trip, write },
    recorder: null,
    restartApp: async () => {
      stopRecording?.();
      fixture.recorder = createRecorder(services, deviceStorage, { store, storage, media });
      fixture.recorder.onEvent((event) => events.push(event));
      stopRecording = fixture.recorder.startRecording();
      await advanceTime(3000);
    },
    setLifecycleState: (state) => lifecycle.setState(state, true),
    activateString: ({ id }) => openStoredValue(storage, ACTIVE_STRING_ID).setValue(id),
    startString: () => {
      const shotString = write((transaction) => transaction.insertRow("shotStrings", getNewStringFields(store, trip)));
      fixture.activateString(shotString);
      return shotString;
    },
    endString: (shotString) =>
      write((transaction) => transaction.updateRow("shotStrings", shotString, { state: "ended" })),
    startCamera: async (shotString) => {
      const frame = { bytes: Uint8Array.of(range.holes.length), width: 1000, height: 1000, receivedAt: Date.now() };
      await fixture.recorder.cameraWatcher.startWatching(shotString, frame, SETUP);
      await advanceTime(3000);
    },
    getPhoto: () => store.listChildRows("targetPhotos", trip.id)[0],
    /** An undefined `velocityFps` bypasses the chronograph, and an undefined `x` misses the paper. */
    fireShot: async (velocityFps, x, pauseMs = 6000) => {
      if (velocityFps !== undefined) bluetooth.fireShot(velocityFps);
      if (x !== undefined) range.holes.push({ x, y: 0.5 });
      await advanceTime(pauseMs);
    },
    typeVelocity: ({ id }, velocityFps) =>
      write((transaction) => recordTypedVelocity(transaction, store, id, velocityFps)),
    markHit: (shotString, x) =>
      write((transaction) =>
        recordManualHit(transaction, store, shotString, { photoId: fixture.getPhoto().id, x, y: 0.5 }),
      ),
    listHits: () => listTripHits(store, trip.id),
    /** Returns `[velocityFps, x]` for each round. */
    listRounds: (shotString) => {
      const hitsByShotId = indexHitsByShotId(fixture.listHits());
      return store
        .listChildRows("shots", shotString?.id ?? null)
        .map(({ id, velocityFps }) => [velocityFps && Math.round(velocityFps), hitsByShotId.get(id)?.x ?? null]);
    },
  };
  await fixture.restartApp();
  fixture.recorder.chronograph.pairDevice({ deviceId: model, model, name: model });
  await advanceTime(3000);
  return fixture;
};

/** Adds a recording string that the camera watches. */
export const createWatchedFixture = async (...options) => {
  const fixture = await createRecorderFixture(...options);
  const shotString = fixture.startString();
  await fixture.startCamera(shotString);
  return Object.assign(fixture, { shotString });
};
