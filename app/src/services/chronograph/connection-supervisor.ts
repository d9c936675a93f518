import type { BleConnection, BleTransport } from "../platform";
import { createRetryTimer } from "../retry-timer";
import type { ConnectionState } from "./chronograph";

const BACKOFF = { initialDelayMs: 500, maxDelayMs: 8_000 };
/** A connection that ends sooner counts as a failed attempt. */
const STABLE_CONNECTION_MS = 5_000;

type ConnectionTarget = { deviceId: string; startSession(connection: BleConnection): Promise<void> };

type ConnectionSupervisor = {
  /** Connects at once and again after each failure. Does nothing while an attempt or a connection is open. */
  maintainConnection(target: ConnectionTarget, shouldPrompt: boolean): void;
  endConnection(): void;
};

type Attempt = { connection?: BleConnection; connectedAt?: number };

export const createConnectionSupervisor = (
  transport: BleTransport,
  reportState: (state: ConnectionState) => void,
): ConnectionSupervisor => {
  let currentAttempt: Attempt | null = null;
  const retryTimer = createRetryTimer(BACKOFF);
  let pendingState: ConnectionState = "connecting";
  // Connections are addressed by device id, so an abandoned one must close before its successor opens.
  let operationQueue: Promise<void> = Promise.resolve();

  const abandonAttempt = (): void => {
    const attempt = currentAttempt;
    currentAttempt = null;
    retryTimer.cancelRetry();
    const closure = attempt?.connection?.closeConnection();
    operationQueue = operationQueue.then(() => closure ?? attempt?.connection?.closeConnection());
  };

  const startAttempt = (target: ConnectionTarget, shouldPrompt: boolean): void => {
    const attempt: Attempt = (currentAttempt = {});

    const scheduleRetry = (state = pendingState): void => {
      if (currentAttempt !== attempt) return;
      abandonAttempt();
      if (Date.now() - (attempt.connectedAt ?? Infinity) >= STABLE_CONNECTION_MS) retryTimer.resetDelay();
      retryTimer.scheduleRetry(() => startAttempt(target, false));
      reportState(state);
    };

    const openConnection = async (): Promise<void> => {
      const availability = await transport.checkAvailability({ shouldPrompt });
      if (currentAttempt !== attempt) return;
      if (availability === "powered-off") return scheduleRetry(availability);
      if (availability !== "ready") {
        abandonAttempt();
        return reportState(availability);
      }
      reportState(pendingState);
      attempt.connection = await transport.connectDevice(target.deviceId, () => scheduleRetry());
      if (currentAttempt !== attempt) return;
      attempt.connectedAt = Date.now();
      pendingState = "reconnecting";
      target.startSession(attempt.connection).catch(() => scheduleRetry());
      reportState("connected");
    };
    operationQueue = operationQueue.then(openConnection).catch(() => scheduleRetry());
  };

  return {
    maintainConnection: (target, shouldPrompt) => {
      if (currentAttempt) return;
      retryTimer.cancelRetry();
      retryTimer.resetDelay();
      startAttempt(target, shouldPrompt);
    },
    endConnection: () => {
      abandonAttempt();
      pendingState = "connecting";
      reportState("disconnected");
    },
  };
};
