import type { StoreApi } from "zustand/vanilla";

/** The read side of a zustand store. Components read it with `useStore`. */
export type Observable<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">;

export type Unsubscribe = () => void;
