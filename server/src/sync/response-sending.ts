import compression from "compression";
import type { Response } from "express";
import { constants as zlibConstants } from "node:zlib";

const MIN_COMPRESSED_LENGTH = 4_096;

/** Most of a compressed page is random ids, which higher levels cannot shrink. */
const compressResponse = compression({
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** A short `json`, as in most syncs, skips the cost of the compression middleware. */
export const sendJsonText = (response: Response, json: string): void => {
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  if (json.length < MIN_COMPRESSED_LENGTH) response.end(json);
  else compressResponse(response.req, response, () => response.end(json));
};
