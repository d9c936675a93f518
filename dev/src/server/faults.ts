import { ERROR_STATUSES } from "@cloverleaf/core/schema";
import express, { type Router } from "express";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";

const faultsSchema = z.strictObject({
  /** Added before every response. */
  delayMs: z.number().min(0).max(600_000).default(0),
  /** 500 fails every request. 401 fails every request that carries a token, so signing in still works. */
  status: z.literal([401, 500]).nullable().default(null),
});

export type Faults = z.input<typeof faultsSchema>;

/** `setFaults` and `POST /dev/faults` replace all switches, so `{}` clears them. */
export const createFaultInjector = (): { router: Router; setFaults(faults: Faults): void } => {
  let activeFaults = faultsSchema.parse({});
  const router = express.Router();

  router.get("/dev/faults", (_request, response) => void response.json(activeFaults));
  router.post("/dev/faults", express.json({ type: () => true }), (request, response) => {
    const { data, error } = faultsSchema.safeParse(request.body ?? {});
    if (error) response.status(400).json({ error: { code: "invalid_request", message: z.prettifyError(error) } });
    else response.json((activeFaults = data));
  });

  router.use(async (request, response, next) => {
    const { delayMs, status } = activeFaults;
    if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
    if (status === null || (status === 401 && !request.headers.authorization)) return next();
    const code = status === 401 ? "unauthorized" : "internal_error";
    response.status(ERROR_STATUSES[code]).json({ error: { code, message: "Injected fault." } });
  });

  return { router, setFaults: (faults) => void (activeFaults = faultsSchema.parse(faults)) };
};
