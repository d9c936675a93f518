import type { RequestHandler } from "express";
import type { Logger } from "pino";
import { findPrincipal } from "./authentication";

/** Logs the route pattern, never the URL, a header or a body. */
export const createRequestLogging =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startTime = performance.now();
    response.once("finish", () =>
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: findPrincipal(response)?.member?.user.id,
      }),
    );
    next();
  };
