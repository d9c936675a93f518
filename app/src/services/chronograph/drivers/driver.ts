import type { z } from "zod";
import type { AdvertisementFilter } from "../../bluetooth";
import type { BleConnection } from "../../platform";
import type { ShotDetails } from "../chronograph";

/** `shotKey` identifies the shot within its device, where the protocol allows that. */
export type DriverShot = Omit<ShotDetails, "shotId"> & { velocityFps: number | null; shotKey?: string };

export type DriverContext = {
  connection: BleConnection;
  /** Returns false if no listener accepted `shot`, which the driver then leaves unacknowledged. */
  emitShot(shot: DriverShot): boolean;
  /** Returns the last value of `saveState`, also after a restart, or null on the first connection. */
  loadState<State>(schema: z.ZodType<State>): State | null;
  saveState(state: unknown): void;
};

export type ChronographDriver = AdvertisementFilter & {
  modelName: string;
  /** Subscribes and requests missed shots, once for each connection. A rejection causes a reconnection. */
  startSession(context: DriverContext): Promise<void>;
};
