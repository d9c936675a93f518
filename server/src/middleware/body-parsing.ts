import { MAX_MEDIA_BYTES } from "@cloverleaf/core/schema";
import express, { type RequestHandler } from "express";
import multer from "multer";
import { ApiError } from "../api-error";
import { BYTES_PER_MEBIBYTE } from "../config";

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Refuses a declared length over `maxByteCount` before reading, and converts the errors of `parser` to refusals. */
const guardParser =
  (parser: RequestHandler, maxByteCount: number, messages: { tooLarge: string; malformed: string }): RequestHandler =>
  (request, response, next) => {
    const refuseSize = (): void => next(new ApiError("payload_too_large", messages.tooLarge));
    if (Number(request.headers["content-length"]) > maxByteCount) return refuseSize();
    parser(request, response, (error?: unknown) => {
      if (!error) return next();
      const { code, status } = error as { code?: string; status?: number };
      if (status === 413 || code === "LIMIT_FILE_SIZE") return refuseSize();
      next(new ApiError("invalid_request", messages.malformed));
    });
  };

/** Ignores the content type, which `curl -d` and `fetch` do not set to JSON. No route relies on a cookie. */
export const createJsonParser = (maxByteCount: number): RequestHandler =>
  guardParser(express.json({ limit: maxByteCount, type: () => true }), maxByteCount, {
    tooLarge: `The request body is larger than ${maxByteCount} bytes.`,
    malformed: "The request body is not valid JSON.",
  });

export const parseMediaUpload = guardParser(
  multer({ limits: { fileSize: MAX_MEDIA_BYTES, files: 1, fields: 4, fieldSize: 256 } }).single("file"),
  MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES,
  {
    tooLarge: `The photo is larger than ${MAX_MEDIA_BYTES / BYTES_PER_MEBIBYTE} MB.`,
    malformed: "The request body must be multipart/form-data with the fields id and file.",
  },
);
