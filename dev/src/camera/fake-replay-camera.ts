import {
  type CameraHit,
  type FramePoint,
  INITIAL_CAMERA_STATE,
  type TargetCamera,
} from "@cloverleaf/app/services/camera";
import { createStore } from "zustand/vanilla";
import { FAKE_TARGET, getShotPosition } from "./fake-target";

type Options = {
  /** Returns a JPEG of the target with `holes`. */
  renderFrame(holes: readonly FramePoint[]): Promise<Uint8Array>;
  hits?: readonly FramePoint[];
  hitIntervalMs?: number;
};

const DEFAULT_HITS = [0, 1, 2, 3, 4].map(getShotPosition);

/** Replays `hits` at a fixed interval while it is connected and detecting. It uses no network and no detector. */
export const createFakeReplayCamera = ({
  renderFrame,
  hits = DEFAULT_HITS,
  hitIntervalMs = 3_000,
}: Options): TargetCamera => {
  const state = createStore(() => INITIAL_CAMERA_STATE);
  const hitListeners = new Set<(hit: CameraHit) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let isDetecting = false;
  let hitCount = 0;

  const publishFrame = async (): Promise<void> => {
    const bytes = await renderFrame(hits.slice(0, hitCount));
    const frame = { bytes, width: FAKE_TARGET.width, height: FAKE_TARGET.height, receivedAt: Date.now() };
    if (timer !== undefined) state.setState({ frame, connection: { status: "connected" } });
  };

  const replayNextHit = (): void => {
    const position = hits[hitCount];
    if (!isDetecting || !position) return;
    hitCount++;
    void publishFrame();
    const hit = { ...position, t: Date.now(), previousFrameAt: Date.now() };
    hitListeners.forEach((listener) => listener(hit));
  };

  return {
    state,
    connect: () => {
      if (timer !== undefined) return;
      timer = setInterval(replayNextHit, hitIntervalMs);
      state.setState({ connection: { status: "connecting" } });
      void publishFrame();
    },
    disconnect: () => {
      clearInterval(timer);
      timer = undefined;
      state.setState({ connection: { status: "disconnected" } });
    },
    startDetection: () => {
      isDetecting = true;
      hitCount = 0;
    },
    stopDetection: () => {
      isDetecting = false;
    },
    onHit: (listener) => {
      hitListeners.add(listener);
      return () => hitListeners.delete(listener);
    },
  };
};
