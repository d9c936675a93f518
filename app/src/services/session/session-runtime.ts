import { createApiClient, type AccountApi, type TransportOptions } from "../api";
import { createMediaService } from "../media";
import { createReplica } from "../sync";
import type { AccountData } from "./account-data";
import type { Login } from "./authentication";
import type { Session, SessionServices } from "./session";

export type RuntimeDependencies = {
  services: SessionServices;
  transport: TransportOptions;
  onUnauthorized(session: Session): void;
};

/** A session with the controls that only the session manager uses. */
export type SessionRuntime = {
  session: Session;
  /** Keeps working after `stop`, for the logout request. */
  accountApi: AccountApi;
  reportUnauthorized(): void;
  start(): void;
  stop(): Promise<void>;
};

/** Sends no request before `start`. */
export const createSessionRuntime = async (
  { services: { network, lifecycle }, transport, onUnauthorized }: RuntimeDependencies,
  { account, token }: Login,
  { storage, directory }: AccountData,
  wasStorageReset = false,
): Promise<SessionRuntime> => {
  const controller = new AbortController();
  const clientOptions = { ...transport, serverUrl: account.serverUrl, token };
  const sharedOptions = {
    api: createApiClient({ ...clientOptions, signal: controller.signal }),
    storage,
    network,
    lifecycle,
    isGuest: account.user.isGuest,
    onUnauthorized: () => onUnauthorized(session),
  };
  const replica = createReplica({ ...sharedOptions, onServerRestored: async () => media.requeueUploads() });
  const media = await createMediaService({ ...sharedOptions, ...replica, directory });
  const session: Session = { ...replica, account, storage, media, wasStorageReset };

  return {
    session,
    accountApi: createApiClient(clientOptions),
    reportUnauthorized: sharedOptions.onUnauthorized,
    start: () => {
      media.start();
      replica.syncEngine.start();
    },
    stop: async () => {
      replica.syncEngine.stop();
      const mediaShutdown = media.stop();
      controller.abort();
      await mediaShutdown;
    },
  };
};
