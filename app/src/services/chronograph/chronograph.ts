import type { ScanState } from "../bluetooth";
import type { Observable, Unsubscribe } from "../observable";
import type { BleUnavailableReason } from "../platform";
import type { ChronographModel } from "./drivers";

export type ChronographDevice = { deviceId: string; model: ChronographModel; name: string };

/** `connecting`, `reconnecting` and `powered-off` retry by themselves; the other failures wait for `connectDevice`. */
export type ConnectionState = "disconnected" | "connecting" | "connected" | "reconnecting" | BleUnavailableReason;

export type ChronographState = { pairedDevice: ChronographDevice | null; connectionState: ConnectionState };

export type ShotDetails = {
  /** A row id. Where the device identifies its shots, a shot always has the same one. */
  shotId: string;
  firedAt: number;
  /**
   * `live`: the arrival time. The others mark a recovered shot: `device-clock` is its real firing time, and `estimated`
   * only preserves the order, so it must not be paired with a hit.
   */
  timeSource: "live" | "device-clock" | "estimated";
};

/** `velocityFps` is null for a failed reading. A listener that throws gets the shot again at the next recovery. */
export type ShotListener = (velocityFps: number | null, details: ShotDetails) => void;

export type Chronograph = {
  /** Subscribe for connection-state events. */
  state: Observable<ChronographState>;
  onShot(listener: ShotListener): Unsubscribe;
  scanDevices(listener: (state: ScanState<ChronographDevice>) => void): Unsubscribe;
  /** Stores `device` in place of the paired one and connects. Throws if the storage fails. */
  pairDevice(device: ChronographDevice): void;
  forgetDevice(): void;
  /** Keeps the paired device connected, and skips any backoff delay. Call it on resume, without `shouldPrompt`. */
  connectDevice(options?: { shouldPrompt?: boolean }): void;
  disconnectDevice(): void;
};
