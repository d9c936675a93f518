import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import { constants as zlibConstants } from "node:zlib";
import { ApiError } from "./api-error";
import { DEFAULT_CONFIG, type ServerConfig } from "./config";
import { createAuthentication } from "./middleware/authentication";
import { createErrorHandler } from "./middleware/error-handling";
import { createRequestLogging } from "./middleware/request-logging";
import { addAuthRoutes } from "./routes/auth";
import { addHealthRoute } from "./routes/health";
import { addMediaRoutes } from "./routes/media";
import { addSyncRoutes } from "./routes/sync";
import type { ServerStore } from "./store/server-store";

/** Most of a compressed page is random ids, which higher levels cannot shrink. */
const COMPRESSION_OPTIONS = {
  threshold: 4_096,
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

export const createServerApp = (store: ServerStore, overrides: Partial<ServerConfig> = {}): Express => {
  const config = { ...DEFAULT_CONFIG, ...overrides };
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);
  app.use(createRequestLogging(config.logger), helmet(), compression(COMPRESSION_OPTIONS));
  app.use((_request, response, next) => {
    // A phone's HTTP cache is not encrypted and outlives the session.
    response.set("Cache-Control", "no-store");
    next();
  });

  const authenticate = createAuthentication(store, config);
  addSyncRoutes(app, authenticate);
  addMediaRoutes(app, authenticate);
  addAuthRoutes(app, store, config);
  addHealthRoute(app, store, config);

  app.use((_request, _response, next) => next(new ApiError("not_found", "There is no such route.")));
  app.use(createErrorHandler(config.logger));
  return app;
};
