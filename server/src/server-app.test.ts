import { MAX_JSON_BODY_BYTES, MAX_MEDIA_BYTES, MAX_PUSH_CHANGE_COUNT } from "@cloverleaf/core/schema";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { gzipSync } from "node:zlib";
import { pino } from "pino";
import request from "supertest";
import { createChange, createChanges } from "./test-support";
import { createImage, PASSWORD } from "./test-support/api-client";
import { setUpServer } from "./test-support/store-contract";
import { waitUntil } from "./test-support/wait-until";

const context = setUpServer("in-memory");
const mediaId = randomUUID();
let member, image;
beforeAll(async () => void ([member, image] = [await context.createMember(), await createImage()]));

const postJson = (path) => member.sendRequest("post", path).type("json");
const padImage = (byteCount) => Buffer.concat([image], byteCount);

/** Sends the headers of an upload and none of its body. */
const openUpload = (byteCount) => {
  const headers = {
    Authorization: `Bearer ${member.token}`,
    "Content-Type": "multipart/form-data; boundary=x",
    "Content-Length": byteCount,
  };
  const upload = http.request(`${context.url}/media`, { method: "POST", headers }).on("error", () => {});
  upload.flushHeaders();
  return upload;
};

test.each([
  ["malformed JSON", "invalid_request", () => postJson("/sync").send("{")],
  ["a missing body", "invalid_request", () => postJson("/auth/login")],
  ["changes that are not a list", "invalid_request", () => postJson("/sync").send({ changes: {} })],
  ["a repeated cursor", "invalid_request", () => member.sendRequest("get", "/sync?since=a&since=b")],
  ["a wrongly encoded path", "invalid_request", () => member.downloadMedia("%E0")],
  ["an upload with no file", "invalid_request", () => member.sendRequest("post", "/media").field("id", mediaId)],
  ["an upload whose id is a path", "invalid_request", () => member.uploadMedia("../photo", image)],
  [
    "truncated multipart data",
    "invalid_request",
    () => postJson("/media").type("multipart/form-data; boundary=x").send("--x\r\n"),
  ],
  ["an unknown route", "not_found", () => member.sendRequest("get", "/users")],
  ["a media id that is not a UUID", "not_found", () => member.downloadMedia("photo")],
  ["too many changes", "payload_too_large", () => member.sendPush(createChanges(MAX_PUSH_CHANGE_COUNT + 1))],
  ["a large body", "payload_too_large", () => member.sendPush(["x".repeat(MAX_JSON_BODY_BYTES)])],
  [
    "a body that inflates past the limit",
    "payload_too_large",
    () =>
      postJson("/sync")
        .set("Content-Encoding", "gzip")
        .serialize((body) => body)
        .send(gzipSync(" ".repeat(MAX_JSON_BODY_BYTES + 1))),
  ],
  ["a large photo", "payload_too_large", () => member.uploadMedia(mediaId, padImage(MAX_MEDIA_BYTES + 1))],
  ["an empty file", "unsupported_media", () => member.uploadMedia(mediaId, Buffer.alloc(0))],
  ["an SVG", "unsupported_media", () => member.uploadMedia(mediaId, Buffer.from('<svg width="8" height="8"/>'))],
  ["a GIF", "unsupported_media", async () => member.uploadMedia(mediaId, await createImage("gif"))],
  ["a JPEG signature alone", "unsupported_media", () => member.uploadMedia(mediaId, image.subarray(0, 12))],
])("%s is refused as %s and changes nothing", async (_name, code, sendRequest) => {
  expect((await sendRequest()).body).toEqual({ error: { code, message: expect.any(String) } });
  expect((await member.pullAll()).rows).toEqual([]);
  await member.downloadMedia(mediaId).expect(404);
});

test("a JSON body is read under any content type", async () => {
  await request(context.url)
    .post("/auth/login")
    .send(JSON.stringify({ email: member.email, password: PASSWORD }))
    .expect(200);
});

test("a photo of exactly the size limit is accepted", async () => {
  await member.uploadMedia(randomUUID(), padImage(MAX_MEDIA_BYTES)).expect(200);
});

test("a declared length over the limit is refused before the body is sent", async () => {
  const upload = openUpload(2 * MAX_MEDIA_BYTES);
  expect((await once(upload, "response"))[0].statusCode).toBe(413);
  upload.destroy();
});

test("one member's concurrent uploads are bounded, and aborted ones stop counting", async () => {
  const getUploadStatus = async (client) => (await client.uploadMedia(randomUUID(), image)).status;
  const uploads = [1, 2, 3, 4].map(() => openUpload(MAX_MEDIA_BYTES));
  await waitUntil(async () => (await getUploadStatus(member)) === 429);
  expect(await getUploadStatus(await context.createMember())).toBe(200);
  await member.sendPush([]).expect(200);
  for (const upload of uploads) upload.destroy();
  await waitUntil(async () => (await getUploadStatus(member)) === 200);
});

test("responses forbid caching and type sniffing", async () => {
  await member.sendPull().expect("Cache-Control", "no-store").expect("X-Content-Type-Options", "nosniff");
});

test("responses set no HTTPS policy for the rest of their site", async () => {
  expect((await member.sendPull()).headers).not.toHaveProperty("strict-transport-security");
});

test("only a long sync response is compressed", async () => {
  const client = await context.createMember();
  expect((await client.sendPush(createChanges(1))).headers).not.toHaveProperty("content-encoding");
  await client.sendPush(createChanges(50)).expect("Content-Encoding", "gzip");
  await client.sendPull().expect("Content-Encoding", "gzip");
});

test("health reports an unreachable store", async () => {
  const url = await context.startServer({}, { checkConnection: () => Promise.reject(new Error("refused")) });
  expect((await request(url).get("/health").expect(503)).body.error.code).toBe("unavailable");
});

test("logs and error responses hold no token, password, email or payload", async () => {
  const secret = "serial number 4711";
  let output = "";
  const logger = pino({}, { write: (line) => (output += line) });
  const runTransaction = () =>
    Promise.reject(Object.assign(new Error(`bad value\n    at ${secret}`), { detail: secret }));
  const client = await context.createMember(await context.startServer({ logger }, { runTransaction }));
  const responses = [
    await client.sendPush([createChange("notes", { title: secret })]).expect(500),
    await client.sendRequest("post", "/sync").type("json").send(`{${secret}`).expect(400),
    await client.sendRequest("get", `/${client.token}?token=${client.token}`).expect(404),
  ];
  expect(output).toContain('"route":"/sync","status":500');
  expect(output).toContain("server-app.test.ts");
  output += responses.map((response) => response.text).join();
  for (const text of [secret, client.token, client.email, PASSWORD]) expect(output).not.toContain(text);
});
