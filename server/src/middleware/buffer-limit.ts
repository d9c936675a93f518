import { MAX_MEDIA_BYTES } from "@cloverleaf/core/schema";
import type { RequestHandler } from "express";
import { finished } from "node:stream";
import { ApiError } from "../api-error";
import { getPrincipal } from "./authentication";

const MAX_BUFFERED_BYTES = 4 * MAX_MEDIA_BYTES;

/** Bounds the memory held by one member's concurrent request bodies. All guests count as one member. */
export const createBufferLimit = (): RequestHandler => {
  const bufferedByteCounts = new Map<string | undefined, number>();
  return (request, response, next) => {
    const userId = getPrincipal(response).member?.user.id;
    const getByteCount = (): number => bufferedByteCounts.get(userId) ?? 0;
    if (getByteCount() >= MAX_BUFFERED_BYTES) throw new ApiError("rate_limited", "Too many uploads at once.");
    const declaredLength = request.headers["content-encoding"] ? undefined : request.headers["content-length"];
    const bodyByteCount = Math.min(Number(declaredLength ?? Infinity), MAX_MEDIA_BYTES);
    bufferedByteCounts.set(userId, getByteCount() + bodyByteCount);
    finished(response, () => bufferedByteCounts.set(userId, getByteCount() - bodyByteCount));
    next();
  };
};
