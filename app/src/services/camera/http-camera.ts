import { FrameTooLargeError } from "@cloverleaf/core/mjpeg";
import { waitForDelay } from "@cloverleaf/core/scheduling";
import { createStore } from "zustand/vanilla";
import type { FetchStream } from "../platform/fetch-stream";
import type { PhotoService } from "../platform/photos";
import { createRetryTimer, type BackoffOptions } from "../retry-timer";
import { createFrameAnalyzer } from "./frame-analyzer";
import { createNewestValueQueue } from "./newest-value-queue";
import { requestFrames, type RequestTimeouts } from "./request-frames";
import { type CameraFrame, type CameraSource, INITIAL_CAMERA_STATE, type TargetCamera } from "./target-camera";

export type CameraPlatform = { fetchStream: FetchStream; photos: Pick<PhotoService, "getImageSize" | "decodeJpeg"> };

export type CameraTiming = RequestTimeouts & {
  /** The least time between two snapshot requests, and between two frames taken from a stream. */
  frameIntervalMs: number;
  backoff: BackoffOptions;
};

const DEFAULT_TIMING: CameraTiming = {
  connectionTimeoutMs: 6_000,
  stallTimeoutMs: 6_000,
  frameTimeoutMs: 20_000,
  frameIntervalMs: 400,
  backoff: { initialDelayMs: 500, maxDelayMs: 5_000 },
};

/** Decoded, a frame of this size takes 80 MB. */
const MAX_FRAME_PIXELS = 20_000_000;

/** A snapshot is read as a stream that ends after one frame, so one loop serves both kinds of address. */
export const createHttpCamera = (
  { fetchStream, photos }: CameraPlatform,
  source: CameraSource,
  timingOverrides: Partial<CameraTiming> = {},
): TargetCamera => {
  const timing = { ...DEFAULT_TIMING, ...timingOverrides };
  const state = createStore(() => INITIAL_CAMERA_STATE);
  const hitListeners = new Set<Parameters<TargetCamera["onHit"]>[0]>();
  let link: AbortController | null = null;
  let analyzeFrame: ((frame: CameraFrame) => void) | null = null;

  const runLink = async (signal: AbortSignal): Promise<void> => {
    const retryTimer = createRetryTimer(timing.backoff);
    signal.addEventListener("abort", retryTimer.cancelRetry);
    const publishFrame = createNewestValueQueue(async (frame: CameraFrame) => {
      if (signal.aborted) return;
      analyzeFrame?.(frame);
      state.setState({ frame });
      await waitForDelay(timing.frameIntervalMs);
    });
    const acceptFrame = (bytes: Uint8Array): boolean => {
      const size = photos.getImageSize(bytes);
      if (!size) return false;
      if (size.width * size.height > MAX_FRAME_PIXELS) {
        throw new FrameTooLargeError(`frame of ${size.width}x${size.height} exceeds ${MAX_FRAME_PIXELS} pixels`);
      }
      retryTimer.resetDelay();
      publishFrame({ bytes, width: size.width, height: size.height, receivedAt: Date.now() });
      const isNewConnection = !signal.aborted && state.getState().connection.status !== "connected";
      if (isNewConnection) state.setState({ connection: { status: "connected" } });
      return true;
    };

    while (!signal.aborted) {
      const pollInterval = waitForDelay(timing.frameIntervalMs);
      const failure = await requestFrames({ fetchStream, source, timeouts: timing, signal, acceptFrame });
      if (signal.aborted) return;
      if (failure) {
        // Another network's sign-in page may answer for a camera that worked. Retried passwords lock some cameras.
        const isUnreadable = failure === "not-a-camera" || failure === "frame-too-large";
        const canRetry = failure === "unreachable" || (isUnreadable && state.getState().frame !== null);
        state.setState({ connection: { status: canRetry ? "reconnecting" : "failed", failure } });
        if (!canRetry) return;
        // An abort cancels the retry and leaves this promise pending, which ends the loop.
        await new Promise<void>((resolve) => retryTimer.scheduleRetry(resolve));
      }
      await pollInterval;
    }
  };

  return {
    state,
    connect: () => {
      const { status } = state.getState().connection;
      if (status === "connecting" || status === "connected") return;
      link?.abort();
      link = new AbortController();
      void runLink(link.signal);
      state.setState({ connection: { status: "connecting" } });
    },
    disconnect: () => {
      link?.abort();
      state.setState({ connection: { status: "disconnected" } });
    },
    startDetection: (options) => {
      const analyzer = createFrameAnalyzer(photos, options, ({ hits, viewOffset }) => {
        if (analyzeFrame !== analyzer) return;
        state.setState({ viewOffset });
        for (const hit of hits) hitListeners.forEach((listener) => listener(hit));
      });
      analyzeFrame = analyzer;
      state.setState({ viewOffset: INITIAL_CAMERA_STATE.viewOffset });
    },
    stopDetection: () => {
      analyzeFrame = null;
    },
    onHit: (listener) => {
      hitListeners.add(listener);
      return () => hitListeners.delete(listener);
    },
  };
};
