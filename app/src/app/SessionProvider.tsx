import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { RecorderContext, SessionContext, useRuntime } from "../hooks";
import type { SecretStore } from "../services/platform/storage";
import { createRecorder } from "../services/recording/recorder";
import type { Session } from "../services/session";
import { Preloader } from "./Preloader";
import { useRecorderFeedback } from "./useRecorderFeedback";

type Props = PropsWithChildren<{ session: Session }>;

const NULL_SECRET_STORE: SecretStore = {
  getSecret: async () => null,
  setSecret: async () => {},
  deleteSecret: async () => {},
};

/** Provides everything that lives for as long as an account is signed in. */
export const SessionProvider = ({ session, children }: Props): ReactNode => {
  const { services, deviceStorage } = useRuntime();
  const recorder = useMemo(
    () =>
      // With a member's devices, a guest would see the camera's password and consume the chronograph's missed shots.
      session.account.user.isGuest
        ? createRecorder({ ...services, secretStore: NULL_SECRET_STORE }, session.storage, session)
        : createRecorder(services, deviceStorage, session),
    [services, deviceStorage, session],
  );
  useRecorderFeedback(recorder);
  useEffect(() => recorder.startRecording(), [recorder]);
  return (
    <SessionContext value={session}>
      <RecorderContext value={recorder}>{children}</RecorderContext>
      <Preloader />
    </SessionContext>
  );
};
