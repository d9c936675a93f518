import { loginRequestSchema } from "@cloverleaf/core/schema";
import type { Request, RequestHandler, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { normalizeEmail } from "../accounts/users";
import { ApiError } from "../api-error";
import { getMember } from "./authentication";

const WINDOW_MINUTES = 15;
/** A club can share one address, and no single address should be able to lock an email out. */
const SHARED_KEY_FACTOR = 5;

const createFailureLimit = (limit: number, getKey: (request: Request, response: Response) => string): RequestHandler =>
  rateLimit({
    windowMs: WINDOW_MINUTES * 60_000,
    limit,
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, { statusCode }) => statusCode !== 401 && statusCode !== 403,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError("rate_limited", `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`)),
  });

const getAddressKey = (request: Request): string => ipKeyGenerator(request.ip ?? "");
const getEmailKey = (request: Request): string => normalizeEmail(loginRequestSchema.parse(request.body).email);

/** An attempt that one limit refuses does not count against the later ones. */
export const createLoginLimits = (maxFailureCount: number): RequestHandler[] => [
  createFailureLimit(maxFailureCount * SHARED_KEY_FACTOR, getAddressKey),
  createFailureLimit(maxFailureCount, (request) => `${getAddressKey(request)} ${getEmailKey(request)}`),
  createFailureLimit(maxFailureCount * SHARED_KEY_FACTOR, getEmailKey),
];

/** Limits the password guesses of someone who holds a member's token. */
export const createPasswordCheckLimit = (maxFailureCount: number): RequestHandler =>
  createFailureLimit(maxFailureCount, (_request, response) => getMember(response).tokenHash);
