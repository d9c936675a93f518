import type { PropsWithChildren, ReactNode } from "react";
import { SessionContext } from "../hooks";
import type { Session } from "../services/session";

type Props = PropsWithChildren<{ session: Session }>;

/** Provides everything that lives for as long as an account is signed in. */
export const SessionProvider = ({ session, children }: Props): ReactNode => (
  <SessionContext value={session}>{children}</SessionContext>
);
