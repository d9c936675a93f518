import { APP_MARKER, PROTOCOL_VERSION, type HealthResponse } from "@cloverleaf/core/schema";
import type { IRouter } from "express";
import { ApiError } from "../api-error";
import type { ServerConfig } from "../config";
import type { ServerStore } from "../store/server-store";

export const addHealthRoute = (router: IRouter, store: ServerStore, { isDemo }: ServerConfig): void => {
  router.get("/health", async (_request, response) => {
    await store.checkConnection().catch(() => {
      throw new ApiError("unavailable", "The server cannot reach its database.");
    });
    response.json({ app: APP_MARKER, protocolVersion: PROTOCOL_VERSION, isDemo } satisfies HealthResponse);
  });
};
