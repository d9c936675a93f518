import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Mounts its children in a low-priority render after the first frame. `isUrgent` mounts them at once. */
export const Deferred = ({ isUrgent = false, children }: PropsWithChildren<{ isUrgent?: boolean }>): ReactNode =>
  useDeferredValue(true, isUrgent) || isUrgent ? children : null;
