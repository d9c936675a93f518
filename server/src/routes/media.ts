import { idSchema } from "@cloverleaf/core/schema";
import type { IRouter, RequestHandler } from "express";
import { z } from "zod";
import { ApiError } from "../api-error";
import { identifyImage } from "../media/media-upload";
import { getPrincipal } from "../middleware/authentication";
import { parseMediaUpload } from "../middleware/body-parsing";
import { createBufferLimit } from "../middleware/buffer-limit";

const mediaFieldsSchema = z.object({ id: idSchema });

const createNotFoundError = (): ApiError => new ApiError("not_found", "The photo is not on the server.");

export const addMediaRoutes = (router: IRouter, authenticate: RequestHandler): void => {
  router.post("/media", authenticate, createBufferLimit(), parseMediaUpload, async (request, response) => {
    if (!request.file) throw new ApiError("invalid_request", "The multipart field file is missing.");
    const { id } = mediaFieldsSchema.parse(request.body);
    await getPrincipal(response).logbook.saveMedia(id.toLowerCase(), await identifyImage(request.file.buffer));
    response.json({ fileRef: id });
  });

  // Express also routes HEAD here, for which the bytes are not read.
  router.get("/media/:id", authenticate, async (request, response) => {
    const { logbook } = getPrincipal(response);
    const mediaId = mediaFieldsSchema.safeParse(request.params).data?.id.toLowerCase();
    if (mediaId === undefined) throw createNotFoundError();
    const info = await logbook.findMediaInfo(mediaId);
    if (!info || info.releasedAt) throw createNotFoundError();
    const body = request.method === "HEAD" ? Buffer.alloc(0) : await logbook.readMediaBytes(mediaId);
    if (!body) throw createNotFoundError();
    response.type(info.contentType).set("Content-Length", String(info.byteCount)).end(body);
  });
};
