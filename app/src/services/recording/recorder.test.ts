import { assignShots, deleteHit, getHitOffset } from ".";
import { listStringGroups } from "../targets";
import { advanceTime, createRecorderFixture, createWatchedFixture } from "./test-support/recorder-fixture";

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 4, 1, 12) }));
afterEach(() => jest.clearAllTimers());

test("a reading joins the active string only while it records, and can be assigned later", async () => {
  const { store, write, fireShot, startString, endString, listRounds } = await createRecorderFixture();
  await fireShot(2600);
  const shotString = startString();
  await fireShot(2700);
  endString(shotString);
  await fireShot(2800);
  expect(listRounds(shotString)).toEqual([[2700, null]]);
  expect(listRounds(null).flat()).toEqual([2600, null, 2800, null]);

  const [firstShot, secondShot] = store.listChildRows("shots", null);
  expect(write((transaction) => assignShots(transaction, store, [firstShot], shotString.id)).state).toBe("ended");
  const newString = write((transaction) => assignShots(transaction, store, [secondShot], null));
  expect(newString.tripId).toBe(shotString.tripId);
  expect([shotString, newString, null].map((owner) => listRounds(owner).length)).toEqual([2, 1, 0]);
});

test.each([
  ["athlon-rangecraft", "the string that was active when it was fired", [1, 1, 0]],
  ["blipr", "no string when the active one changed", [0, 0, 2]],
])("a shot recovered from %s joins %s", async (model, _name, expectedCounts) => {
  const { bluetooth, fireShot, startString, listRounds } = await createRecorderFixture(model);
  const firstString = startString();
  bluetooth.dropLink();
  await fireShot(2700);
  const secondString = startString();
  await advanceTime(3000);
  await fireShot(2750);
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect([firstString, secondString, null].map((owner) => listRounds(owner).length)).toEqual(expectedCounts);
});

test.each([
  ["goes to no string when the active one changed during the outage", true, 1],
  ["joins the string that was active throughout", false, 0],
])("after a restart, a shot without a time %s", async (_name, isStringChanged, expectedCount) => {
  const { bluetooth, fireShot, startString, restartApp, listRounds } = await createRecorderFixture("blipr");
  const firstString = startString();
  await fireShot(2690);
  bluetooth.dropLink();
  await fireShot(2700);
  if (isStringChanged) startString();
  await advanceTime(1000);
  await restartApp();
  bluetooth.restoreLink();
  await advanceTime(15_000);
  expect([listRounds(firstString).length, listRounds(null).length]).toEqual([2 - expectedCount, expectedCount]);
});

test.each(["athlon-rangecraft", "blipr"])(
  "shots from %s that another phone recorded stay as they are",
  async (model) => {
    const { deviceStorage, bluetooth, fireShot, startString, endString, restartApp, listRounds } =
      await createRecorderFixture(model);
    const secondPhoneEntries = deviceStorage.getAllKeys().map((key) => [key, deviceStorage.getString(key)]);
    const shotString = startString();
    await fireShot(2700);
    await fireShot(2710);
    endString(shotString);
    bluetooth.dropLink();
    await fireShot(2720);
    for (const [key, value] of secondPhoneEntries) deviceStorage.set(key, value);
    bluetooth.restoreLink();
    await restartApp();
    expect(listRounds(shotString).flat()).toEqual([2700, null, 2710, null]);
    expect(listRounds(null)).toEqual([[2720, null]]);
  },
);

test("resuming reconnects both devices at once and pairs the missed shot", async () => {
  const { bluetooth, fireShot, setLifecycleState, listRounds, shotString } = await createWatchedFixture();
  setLifecycleState("background");
  bluetooth.dropLink();
  await fireShot(2700, 0.3, 17_000);
  expect(listRounds(shotString)).toEqual([]);
  bluetooth.restoreLink();
  setLifecycleState("active");
  await advanceTime(1000);
  expect(listRounds(shotString)).toEqual([[2700, 0.3]]);
});

test("a failed save is reported, and the shot is recovered", async () => {
  const { store, events, fireShot, startString, listRounds, restartApp } = await createRecorderFixture();
  const shotString = startString();
  jest.spyOn(store, "commit").mockImplementationOnce(() => {
    throw new Error("Storage is full");
  });
  await fireShot(2700);
  expect(events.map(({ kind }) => kind)).toEqual(["reading-failed"]);
  await restartApp();
  expect(listRounds(shotString)).toEqual([[2700, null]]);
});

test("a restart resumes the sheet without repeating its holes", async () => {
  const { range, fireShot, restartApp, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.3);
  range.isCameraLinkUp = false;
  await fireShot(2710, 0.31);
  range.isCameraLinkUp = true;
  await restartApp();
  expect(listRounds(shotString).flat()).toEqual([2700, 0.3, 2710, 0.31]);
});

test("a restart does not repeat a hole whose hit was deleted or moved", async () => {
  const { store, write, trip, fireShot, restartApp, listRounds, listHits, shotString } = await createWatchedFixture();
  await fireShot(undefined, 0.8);
  write((transaction) => deleteHit(transaction, store, trip.id, listHits()[0]));
  await fireShot(2700, 0.3);
  write((transaction) => transaction.updateRow("impacts", listHits()[0], { x: 0.35 }));
  await restartApp();
  expect(listRounds(shotString)).toEqual([[2700, 0.35]]);
});

test("after a restart on a fresh target, a hole beside the position of an old one is a hit", async () => {
  const { range, fireShot, restartApp, listRounds, shotString } = await createWatchedFixture();
  await fireShot(undefined, 0.3);
  range.holes = [];
  await restartApp();
  await fireShot(undefined, 0.31);
  expect(listRounds(shotString).flat()).toEqual([null, 0.3, null, 0.31]);
});

test("a fresh target that is hung before End string does not replace the picture of the holes", async () => {
  const { range, images, fireShot, endString, getPhoto, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.3, 60_000);
  await fireShot(undefined, 0.4, 60_000);
  range.holes = [];
  await advanceTime(60_000);
  endString(shotString);
  await advanceTime(1000);
  expect(images.get(getPhoto().fileRef)).toEqual(Uint8Array.of(2));
});

test("ending a string saves the last frame with its marks moved along, and the last string stops the camera", async () => {
  const fixture = await createWatchedFixture();
  const { store, range, images, fireShot, endString, getPhoto, listHits, shotString, recorder } = fixture;
  await fireShot(2700, 0.3);
  await fireShot(2710, 0.4);
  const secondString = fixture.startString();
  range.viewOffset = { x: 0.05, y: 0 };
  await advanceTime(1000);
  endString(shotString);
  await advanceTime(1000);
  expect(images.get(getPhoto().fileRef)).toEqual(Uint8Array.of(2));

  await fireShot(2720, 0.6);
  endString(secondString);
  await advanceTime(1000);
  expect(images.get(getPhoto().fileRef)).toEqual(Uint8Array.of(3));
  const hits = listHits().toSorted((first, second) => first.x - second.x);
  expect(hits.map(({ x }) => x)).toEqual([0.35, 0.45, 0.65].map((x) => expect.closeTo(x)));
  expect(hits.map((hit) => getHitOffset(store, hit).x)).toEqual([-2, -1, 1].map((xIn) => expect.closeTo(xIn)));
  expect(listStringGroups(store, shotString.id)[0].sizeIn).toBeCloseTo(1);
  expect(recorder.cameraLink.savedCamera.getState().camera.state.getState().connection.status).toBe("disconnected");
});

test("undoing a camera stop keeps the sheet and pairs the hole made meanwhile", async () => {
  const { store, trip, recorder, fireShot, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.3);
  const { undo } = recorder.cameraWatcher.stopWatching();
  await fireShot(2710, 0.4);
  undo();
  await advanceTime(3000);
  recorder.cameraWatcher.stopWatching().undo();
  await fireShot(2720, 0.5);
  expect(listRounds(shotString).flat()).toEqual([2700, 0.3, 2710, 0.4, 2720, 0.5]);
  expect(store.listChildRows("targetPhotos", trip.id)).toHaveLength(1);
});

test("undoing a camera stop leaves a newer sheet watched", async () => {
  const { recorder, startCamera, shotString } = await createWatchedFixture();
  const { undo } = recorder.cameraWatcher.stopWatching();
  await startCamera(shotString);
  const expectedWatch = recorder.cameraWatcher.watch.getState();
  undo();
  await advanceTime(1000);
  expect(recorder.cameraWatcher.watch.getState()).toBe(expectedWatch);
});

test.each([
  [60_000, [2700, 0.3, 2710, 0.4, 2720, 0.5]],
  [900_000, [2700, 0.3, 2710, null, 2720, null]],
])("reopening a string %d ms after its end gives the rounds %j on its sheet", async (delayMs, expectedRounds) => {
  const { store, write, fireShot, endString, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.3);
  endString(shotString);
  await fireShot(2710, 0.4, delayMs);
  write((transaction) => transaction.updateRow("shotStrings", shotString, { state: "recording" }));
  await advanceTime(6000);
  await fireShot(2720, 0.5);
  write((transaction) => assignShots(transaction, store, store.listChildRows("shots", null), shotString.id));
  expect(listRounds(shotString).flat()).toEqual(expectedRounds);
});

test.each(["trips", "shotStrings", "targetPhotos"])("undoing a deletion in %s resumes the sheet", async (table) => {
  const { store, fireShot, listRounds, shotString } = await createWatchedFixture();
  await fireShot(2700, 0.3);
  const { undo } = store.commit("Delete", (transaction) => transaction.deleteRow(table, store.listRows(table)[0]));
  await advanceTime(3000);
  undo();
  await advanceTime(3000);
  await fireShot(2710, 0.4);
  expect(listRounds(shotString).flat()).toEqual([2700, 0.3, 2710, 0.4]);
});

test("a reading that another phone deleted or discarded is not recovered", async () => {
  const { store, write, deviceStorage, fireShot, startString, restartApp, listRounds } = await createRecorderFixture();
  const secondPhoneEntries = deviceStorage.getAllKeys().map((key) => [key, deviceStorage.getString(key)]);
  await fireShot(900);
  const shotString = startString();
  await fireShot(1500);
  await fireShot(2700);
  for (const stringId of [null, shotString.id])
    write((transaction) => transaction.deleteRow("shots", store.listChildRows("shots", stringId)[0]));
  for (const [key, value] of secondPhoneEntries) deviceStorage.set(key, value);
  await restartApp();
  expect([listRounds(shotString), listRounds(null)]).toEqual([[[2700, null]], []]);
});
