import { createContext, use } from "react";
import type { AppLock } from "../services/app-lock";
import type { PlatformServices } from "../services/platform";
import type { KeyValueStorage } from "../services/platform/storage";
import type { Session, SessionManager } from "../services/session/session";

export type Runtime = {
  services: PlatformServices;
  sessionManager: SessionManager;
  appLock: AppLock;
  /** Preferences shared by every account on the device. */
  deviceStorage: KeyValueStorage;
};

export const RuntimeContext = createContext<Runtime | null>(null);
export const SessionContext = createContext<Session | null>(null);

export const useRuntime = (): Runtime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
};

export const useServices = (): PlatformServices => useRuntime().services;

export const useSession = (): Session => {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext provider");
  return session;
};
