import { MAX_JSON_BODY_BYTES, MAX_PUSH_CHANGE_COUNT, pushRequestSchema } from "@cloverleaf/core/schema";
import type { IRouter, Request, RequestHandler } from "express";
import { z } from "zod";
import { ApiError } from "../api-error";
import { getPrincipal } from "../middleware/authentication";
import { createJsonParser } from "../middleware/body-parsing";
import { createBufferLimit } from "../middleware/buffer-limit";
import { checkChange } from "../sync/change-validation";
import { decodeCursor } from "../sync/cursor";
import type { Push } from "../sync/push";
import { sendJsonText } from "../sync/response-sending";
import { serializePullResponse, serializePushResponse } from "../sync/response-serialization";

const pullQuerySchema = z.object({ since: z.string().optional() });
const parseBody = createJsonParser(MAX_JSON_BODY_BYTES);

/** Releases the parsed body, which can take 20 times its size as text, before the request waits for the store. */
const consumePushBody = (request: Request): Push => {
  const { body } = request;
  request.body = undefined;
  const { cursor, changes, confirmsOverwrites } = pushRequestSchema.parse(body);
  if (changes.length > MAX_PUSH_CHANGE_COUNT) {
    throw new ApiError("payload_too_large", `changes has more than ${MAX_PUSH_CHANGE_COUNT} items.`);
  }
  return { cursor: decodeCursor(cursor), changes: changes.map(checkChange), confirmsOverwrites };
};

export const addSyncRoutes = (router: IRouter, authenticate: RequestHandler): void => {
  router.get("/sync", authenticate, async (request, response) => {
    const { since } = pullQuerySchema.parse(request.query);
    const outcome = await getPrincipal(response).logbook.pullChanges(decodeCursor(since));
    sendJsonText(response, serializePullResponse(outcome));
  });

  router.post("/sync", authenticate, createBufferLimit(), parseBody, async (request, response) => {
    const outcome = await getPrincipal(response).logbook.pushChanges(consumePushBody(request));
    sendJsonText(response, serializePushResponse(outcome));
  });
};
