import { loginResponseSchema } from "@cloverleaf/core/schema";
import { randomUUID } from "node:crypto";
import request from "supertest";
import { getSampleId } from "../demo/sample-builder";
import { loadSampleLogbook } from "../demo/sample-logbook";
import { createChange, createDeletion } from "../test-support";
import { createApiClient, createImage as mockCreateImage } from "../test-support/api-client";
import { setUpServer } from "../test-support/store-contract";

jest.mock("../demo/sample-features", () => ({
  SAMPLE_FEATURES: [
    ...jest.requireActual("../demo/sample-features").SAMPLE_FEATURES,
    async ({ addMedia }) => addMedia("test", await mockCreateImage("png")),
  ],
}));

const context = setUpServer("in-memory");

const signInAsGuest = async (url) => {
  const { token, user } = loginResponseSchema.parse((await request(url).post("/auth/guest").expect(200)).body);
  expect(user.isGuest).toBe(true);
  return createApiClient(url, token);
};

test("guest mode is off by default", async () => {
  expect((await request(context.url).get("/health")).body.isDemo).toBe(false);
  expect((await request(context.url).post("/auth/guest").expect(404)).body.error.code).toBe("guest_mode_disabled");
});

test("a guest pulls the sample rows once and downloads the sample media", async () => {
  const guest = await signInAsGuest(await context.startServer({ isDemo: true }));
  const { rows, cursor } = await guest.pullAll();
  expect(rows).toEqual((await loadSampleLogbook()).changes);
  expect((await guest.pullAll(cursor)).rows).toEqual([]);
  await guest.downloadMedia(getSampleId("media", "test")).expect(200, await mockCreateImage("png"));
});

test("a guest's writes and uploads succeed and are discarded", async () => {
  const url = await context.startServer({ isDemo: true });
  const [guest, mediaId] = [await signInAsGuest(url), randomUUID()];
  const { rows } = await guest.pullAll();
  const changes = [createChange("guns", { name: "Mine", type: "rifle" }), createDeletion(rows[0])];
  expect(await guest.pushChanges(...changes)).toEqual(
    changes.map((change) => ({ id: change.id, status: "applied", currentRow: change })),
  );
  await guest.uploadMedia(mediaId, await mockCreateImage()).expect(200, { fileRef: mediaId });
  await guest.downloadMedia(mediaId).expect(404);
  await guest.sendRequest("post", "/auth/logout").expect(200);
  expect((await (await signInAsGuest(url)).pullAll()).rows).toEqual(rows);
  expect(await context.store.listUsers()).toEqual([]);
});

test.each(["/auth/password", "/auth/delete-account"])("a guest is refused at %s", async (path) => {
  const guest = await signInAsGuest(await context.startServer({ isDemo: true }));
  expect((await guest.sendRequest("post", path).expect(403)).body.error.code).toBe("guest_forbidden");
});
