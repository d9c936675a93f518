import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { RecorderContext, SessionContext, useRuntime } from "../hooks";
import { createRecorder } from "../services/recording/recorder";
import type { Session } from "../services/session";
import { Preloader } from "./Preloader";
import { useRecorderFeedback } from "./useRecorderFeedback";

type Props = PropsWithChildren<{ session: Session }>;

/** Provides everything that lives for as long as an account is signed in. */
export const SessionProvider = ({ session, children }: Props): ReactNode => {
  const { services, deviceStorage } = useRuntime();
  const recorder = useMemo(() => createRecorder(services, deviceStorage, session), [services, deviceStorage, session]);
  useRecorderFeedback(recorder);
  useEffect(() => recorder.startRecording(), [recorder]);
  return (
    <SessionContext value={session}>
      <RecorderContext value={recorder}>{children}</RecorderContext>
      <Preloader />
    </SessionContext>
  );
};
