import type { RequestHandler, Response } from "express";
import { hashToken, isGuestToken } from "../accounts/sessions";
import { ApiError, createUnauthorizedError } from "../api-error";
import type { ServerConfig } from "../config";
import { guestLogbook } from "../logbook/guest-logbook";
import type { Logbook } from "../logbook/logbook";
import { createMemberLogbook } from "../logbook/member-logbook";
import type { ServerStore, UserRecord } from "../store/server-store";

type Member = { user: UserRecord; tokenHash: string };
/** `member` is null for a guest. */
type Principal = { logbook: Logbook; member: Member | null };

/** Precedes the body parsers, so that the body of an anonymous request is never buffered. */
export const createAuthentication =
  (store: ServerStore, config: ServerConfig): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    if (token === undefined) throw createUnauthorizedError();
    if (config.isDemo && isGuestToken(token)) {
      response.locals.principal = { logbook: guestLogbook, member: null } satisfies Principal;
      return next();
    }
    const tokenHash = hashToken(token);
    const user = await store.findUserBySession(tokenHash);
    if (!user) throw createUnauthorizedError();
    const logbook = createMemberLogbook(store, user, tokenHash, config);
    response.locals.principal = { logbook, member: { user, tokenHash } } satisfies Principal;
    next();
  };

export const findPrincipal = (response: Response): Principal | undefined => response.locals.principal;

export const getPrincipal = (response: Response): Principal => {
  const principal = findPrincipal(response);
  if (!principal) throw createUnauthorizedError();
  return principal;
};

export const getMember = (response: Response): Member => {
  const { member } = getPrincipal(response);
  if (!member) throw new ApiError("guest_forbidden", "A guest has no account to change.");
  return member;
};
