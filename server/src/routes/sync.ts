import { MAX_JSON_BODY_BYTES, MAX_PUSH_CHANGE_COUNT, pushRequestSchema } from "@cloverleaf/core/schema";
import type { IRouter, RequestHandler } from "express";
import { z } from "zod";
import { ApiError } from "../api-error";
import { getPrincipal } from "../middleware/authentication";
import { createJsonParser } from "../middleware/body-parsing";
import { createBufferLimit } from "../middleware/buffer-limit";
import { checkChange } from "../sync/change-validation";
import { decodeCursor } from "../sync/cursor";
import { serializePullResponse, serializePushResponse } from "../sync/response-serialization";

const pullQuerySchema = z.object({ since: z.string().optional() });
const parseBody = createJsonParser(MAX_JSON_BODY_BYTES);

export const addSyncRoutes = (router: IRouter, authenticate: RequestHandler): void => {
  router.get("/sync", authenticate, async (request, response) => {
    const { since } = pullQuerySchema.parse(request.query);
    const outcome = await getPrincipal(response).logbook.pullChanges(decodeCursor(since));
    response.type("json").send(serializePullResponse(outcome));
  });

  router.post("/sync", authenticate, createBufferLimit(), parseBody, async (request, response) => {
    const { cursor, changes } = pushRequestSchema.parse(request.body);
    if (changes.length > MAX_PUSH_CHANGE_COUNT) {
      throw new ApiError(
        "payload_too_large",
        `changes has ${changes.length} items; the limit is ${MAX_PUSH_CHANGE_COUNT}.`,
      );
    }
    const outcome = await getPrincipal(response).logbook.pushChanges(decodeCursor(cursor), changes.map(checkChange));
    response.type("json").send(serializePushResponse(outcome));
  });
};
