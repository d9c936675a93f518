import { loginRequestSchema } from "@cloverleaf/core/schema";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { normalizeEmail } from "../accounts/users";
import { ApiError } from "../api-error";
import { getMember } from "./authentication";

const WINDOW_MINUTES = 15;
/** The members of a club can share one address. */
const ADDRESS_LIMIT_FACTOR = 5;

const createFailureLimit = (limit: number, getKey: (request: Request, response: Response) => string): RequestHandler =>
  rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit,
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError("rate_limited", `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`)),
  });

const getAddressKey = (request: Request): string => ipKeyGenerator(request.ip ?? "");

/** No limit is keyed by the email alone, because it would let a stranger lock a member out. */
export const createLoginLimits = (maxFailureCount: number): RequestHandler[] => [
  createFailureLimit(maxFailureCount * ADDRESS_LIMIT_FACTOR, getAddressKey),
  createFailureLimit(
    maxFailureCount,
    (request) => `${getAddressKey(request)} ${normalizeEmail(loginRequestSchema.parse(request.body).email)}`,
  ),
];

/** Limits the password guesses of someone who holds a member's token. */
export const createPasswordCheckLimit = (maxFailureCount: number): RequestHandler =>
  createFailureLimit(maxFailureCount, (_request, response) => getMember(response).tokenHash);
