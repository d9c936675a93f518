import { randomUUID } from "node:crypto";
import { createChange, createDeletion, createEdit, createPhotoChange, runStatement } from "../test-support";
import { createImage, signIn } from "../test-support/api-client";
import { setUpServer } from "../test-support/store-contract";
import { purgeExpiredMedia } from "./media-retention";

const context = setUpServer("PostgreSQL");

/** Moves every stored time `dayCount` days into the past, and purges. */
const purgeAfter = async (dayCount) => {
  for (const [table, column] of [
    ["media", "released_at"],
    ["sessions", "synced_at"],
  ])
    await runStatement(context.databaseUrl, `UPDATE ${table} SET ${column} = ${column} - interval '${dayCount} days'`);
  await purgeExpiredMedia(context.store);
};

const syncDevice = async (device) => device.pullAll((await device.pullAll()).cursor);

/** One device deletes a photo, and syncs again two days later, while the other is offline. */
const deletePhoto = async () => {
  const [device, mediaId, bytes] = [await context.createMember(), randomUUID(), await createImage()];
  const offlineDevice = await signIn(context.url, device.email);
  const photo = createPhotoChange(mediaId);
  await device.uploadMedia(mediaId, bytes);
  await device.pushChanges(photo, createDeletion(photo));
  await purgeAfter(2);
  await syncDevice(device);
  const isStored = async () => (await context.store.findMediaInfo(device.userId, mediaId)) !== undefined;
  return { offlineDevice, photo, mediaId, bytes, isStored };
};

test("a device that was offline for months revives a deleted photo with its picture", async () => {
  const { offlineDevice, photo, mediaId, bytes } = await deletePhoto();
  await purgeAfter(200);
  await offlineDevice.downloadMedia(mediaId).expect(404);
  await offlineDevice.pushChanges(createEdit(photo, {}, { deviceId: "second-device", updatedAt: photo.updatedAt + 9 }));
  await offlineDevice.downloadMedia(mediaId).expect(200, bytes);
});

test.each([
  ["every device has synced", syncDevice],
  ["the other device has signed out", (device) => device.sendRequest("post", "/auth/logout")],
  ["a year has passed", () => purgeAfter(364)],
])("a deleted photo is erased once %s", async (_title, endHold) => {
  const { offlineDevice, isStored } = await deletePhoto();
  await purgeAfter(0);
  expect(await isStored()).toBe(true);
  await endHold(offlineDevice);
  await purgeAfter(0);
  expect(await isStored()).toBe(false);
});

test.each([
  ["conflict", (photo) => createEdit(photo, { distanceYd: 200 }, { deviceId: "second-device" })],
  ["orphan", (photo) => createChange("groups", { photoId: photo.rowId })],
])("a deleted photo is kept for the Restore of a notice of kind %s", async (_kind, createOfflineChange) => {
  const { offlineDevice, photo, isStored } = await deletePhoto();
  await offlineDevice.pushChanges(createOfflineChange(photo));
  await syncDevice(offlineDevice);
  await purgeAfter(200);
  expect(await isStored()).toBe(true);
});
