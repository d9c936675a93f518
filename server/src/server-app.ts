import express, { type Express } from "express";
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

/** There is no Strict-Transport-Security, because it would also bind the site under whose path the server runs. */
const RESPONSE_HEADERS = new Map([
  // A phone's HTTP cache is not encrypted and outlives the session.
  ["Cache-Control", "no-store"],
  ["Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'"],
  ["X-Content-Type-Options", "nosniff"],
]);

export const createServerApp = (store: ServerStore, overrides: Partial<ServerConfig> = {}): Express => {
  const config = { ...DEFAULT_CONFIG, ...overrides };
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);
  app.disable("x-powered-by");
  app.use(createRequestLogging(config.logger), (_request, response, next) => {
    response.setHeaders(RESPONSE_HEADERS);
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
