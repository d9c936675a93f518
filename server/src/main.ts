import { pino } from "pino";
import { BYTES_PER_MEBIBYTE } from "./config";
import { parseEnvironment } from "./environment";
import { reportFatalError } from "./fatal-error";
import { startHttpListener } from "./http-listener";
import { startMediaPurge } from "./media/media-retention";
import { createServerApp } from "./server-app";
import { openPostgresStore } from "./store/postgres/postgres-store";

const DRAIN_TIMEOUT_MS = 20_000;

/** The listeners stay, because a terminal and npm each deliver the same signal. */
const waitForStopSignal = (): Promise<NodeJS.Signals> =>
  new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));

const runServer = async (): Promise<void> => {
  const environment = parseEnvironment(process.env);
  const logger = pino({ level: environment.LOG_LEVEL, base: { pid: process.pid } });
  const store = await openPostgresStore(environment.DATABASE_URL, logger);
  try {
    const app = createServerApp(store, {
      logger,
      isDemo: environment.DEMO_MODE,
      trustProxy: environment.TRUST_PROXY,
      maxRowStorageBytes: environment.RECORD_QUOTA_MB * BYTES_PER_MEBIBYTE,
      maxMediaStorageBytes: environment.PHOTO_QUOTA_MB * BYTES_PER_MEBIBYTE,
    });
    const listener = await startHttpListener(app, environment.PORT, environment.HOST);
    const stopMediaPurge = startMediaPurge(store, logger);
    const stopSignal = waitForStopSignal();
    logger.info({ port: listener.port, isDemo: environment.DEMO_MODE }, "listening");

    logger.info({ signal: await stopSignal }, "stopping");
    stopMediaPurge();
    await listener.close(DRAIN_TIMEOUT_MS);
  } finally {
    await store.close();
  }
  logger.info({ peakMemoryMb: Math.round(process.resourceUsage().maxRSS / 1024) }, "stopped");
};

runServer().catch(reportFatalError);
