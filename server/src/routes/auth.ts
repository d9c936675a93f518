import { accountDeletionRequestSchema, loginRequestSchema, passwordChangeRequestSchema } from "@cloverleaf/core/schema";
import type { IRouter } from "express";
import { hashPassword, verifyPassword } from "../accounts/passwords";
import { createGuestSession, createSession } from "../accounts/sessions";
import { ApiError } from "../api-error";
import type { ServerConfig } from "../config";
import { createAuthentication, getMember, getPrincipal } from "../middleware/authentication";
import { createJsonParser } from "../middleware/body-parsing";
import { createLoginLimits, createPasswordCheckLimit } from "../middleware/rate-limits";
import type { ServerStore, UserRecord } from "../store/server-store";

const MAX_BODY_BYTES = 16 * 1024;
const ACKNOWLEDGEMENT = { ok: true };

/** The status is 403, because a client treats 401 as the end of its session. */
const assertPassword = async (user: UserRecord, password: string): Promise<void> => {
  if (!(await verifyPassword(user.passwordHash, password))) throw new ApiError("wrong_password", "Wrong password");
};

export const addAuthRoutes = (router: IRouter, store: ServerStore, config: ServerConfig): void => {
  const authenticate = createAuthentication(store, config);
  const parseBody = createJsonParser(MAX_BODY_BYTES);
  const limitPasswordChecks = createPasswordCheckLimit(config.maxLoginFailureCount);

  router.post(
    "/auth/login",
    parseBody,
    ...createLoginLimits(config.maxLoginFailureCount),
    async (request, response) => {
      const { email, password } = loginRequestSchema.parse(request.body);
      response.json(await createSession(store, email, password));
    },
  );

  router.post("/auth/guest", (_request, response) => {
    if (!config.isDemo) throw new ApiError("guest_mode_disabled", "This server has no guest mode.");
    response.json(createGuestSession());
  });

  router.post("/auth/logout", authenticate, async (_request, response) => {
    const { member } = getPrincipal(response);
    if (member) await store.deleteSession(member.tokenHash);
    response.json(ACKNOWLEDGEMENT);
  });

  router.post("/auth/password", authenticate, limitPasswordChecks, parseBody, async (request, response) => {
    const { user, tokenHash } = getMember(response);
    const { currentPassword, newPassword } = passwordChangeRequestSchema.parse(request.body);
    await assertPassword(user, currentPassword);
    await store.setPasswordHash(user.id, await hashPassword(newPassword), tokenHash);
    response.json(ACKNOWLEDGEMENT);
  });

  router.post("/auth/delete-account", authenticate, limitPasswordChecks, parseBody, async (request, response) => {
    const { user } = getMember(response);
    await assertPassword(user, accountDeletionRequestSchema.parse(request.body).password);
    await store.deleteUser(user.id);
    response.json(ACKNOWLEDGEMENT);
  });
};
