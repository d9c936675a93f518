import { pullResponseSchema, pushResponseSchema, type Change, type PushResult } from "@cloverleaf/core/schema";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import request from "supertest";
import { createUser } from "../accounts/users";
import type { AccountStore } from "../store/server-store";

export const PASSWORD = "correct horse battery";

export const createImage = (format: "jpeg" | "png" | "webp" | "gif" = "jpeg", background = "white") =>
  sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .toFormat(format)
    .toBuffer();

export const createApiClient = (url: string, token: string) => {
  const sendRequest = (method: "get" | "head" | "post", path: string) =>
    request(url)[method](path).auth(token, { type: "bearer" });
  const sendPush = (changes: readonly unknown[], cursor: string | null = null) =>
    sendRequest("post", "/sync").send({ cursor, changes });
  const sendPull = (since = "") => sendRequest("get", "/sync").query({ since });
  return {
    token,
    sendRequest,
    sendPush,
    sendPull,
    pushChanges: async (...changes: unknown[]): Promise<PushResult[]> => {
      const { body } = await sendPush(changes).expect(200);
      pushResponseSchema.parse(body);
      return body.results;
    },
    pullAll: async (cursor = "") => {
      const rows: Change[] = [];
      for (let pageCount = 1; ; pageCount++) {
        const { body } = await sendPull(cursor).expect(200);
        cursor = pullResponseSchema.parse(body).cursor;
        rows.push(...body.rows);
        if (!body.hasMore) return { rows, cursor, pageCount };
      }
    },
    uploadMedia: (id: string, bytes: Buffer) =>
      sendRequest("post", "/media").field("id", id).attach("file", bytes, "target.jpg"),
    downloadMedia: (id: string) => sendRequest("get", `/media/${id}`),
  };
};

export const sendLogin = (url: string, email: string, password = PASSWORD) =>
  request(url).post("/auth/login").send({ email, password });

export const signIn = async (url: string, email: string, password = PASSWORD) => {
  const { body } = await sendLogin(url, email, password).expect(200);
  return { ...createApiClient(url, body.token), email, userId: body.user.id as string };
};

export const createMember = async (store: AccountStore, url: string) =>
  signIn(url, (await createUser(store, `${randomUUID()}@example.com`, PASSWORD)).email);
