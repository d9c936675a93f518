import { createFrameExtractor, FrameTooLargeError } from "@cloverleaf/core/mjpeg";
import { fromByteArray } from "base64-js";
import type { FetchStream, StreamResponse } from "../platform/fetch-stream";
import type { CameraFailure, CameraSource } from "./target-camera";

export type RequestTimeouts = {
  /** Until the first chunk of the body arrives. */
  connectionTimeoutMs: number;
  /** Between two chunks of the body. */
  stallTimeoutMs: number;
  /** Between two complete frames. */
  frameTimeoutMs: number;
};

type FrameRequest = {
  fetchStream: FetchStream;
  source: CameraSource;
  timeouts: RequestTimeouts;
  signal: AbortSignal;
  /** Returns false when `bytes` is not a readable image. May throw `FrameTooLargeError`. */
  acceptFrame(bytes: Uint8Array): boolean;
};

const createHeaders = ({ credentials }: CameraSource): Record<string, string> => {
  // `no-cache` alone still lets the platform write every snapshot to its disk cache.
  const headers = { "Cache-Control": "no-cache, no-store" };
  if (!credentials) return headers;
  // `expo/fetch` answers no authentication challenge, so the header goes with the first request.
  const token = fromByteArray(new TextEncoder().encode(`${credentials.username}:${credentials.password}`));
  return { ...headers, Authorization: `Basic ${token}` };
};

const classifyRefusal = ({ status, headers }: StreamResponse): CameraFailure => {
  const challenge = headers.get("www-authenticate") ?? "";
  if (/\bdigest\s/i.test(challenge) && !/\bbasic\s/i.test(challenge)) return "digest-unsupported";
  if (status === 401 || status === 403) return "wrong-password";
  return status >= 500 || status === 408 || status === 429 ? "unreachable" : "not-a-camera";
};

/** Makes one request and reads its frames. Returns null when the response ends normally after at least one frame. */
export const requestFrames = async (request: FrameRequest): Promise<CameraFailure | null> => {
  const { fetchStream, source, timeouts, signal, acceptFrame } = request;
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener("abort", abortRequest);
  let progressTimer = setTimeout(abortRequest, timeouts.connectionTimeoutMs);
  let frameTimer = setTimeout(abortRequest, timeouts.frameTimeoutMs);
  let isCamera = true;
  const getEndFailure = (): CameraFailure => (isCamera ? "unreachable" : "not-a-camera");
  try {
    const response = await fetchStream(source.url, { headers: createHeaders(source), signal: controller.signal });
    if (response.status !== 200) return classifyRefusal(response);
    // Cameras mislabel their responses, so the type counts only until a frame arrives.
    isCamera = /jpe?g|multipart/i.test(response.headers.get("content-type") ?? "");
    if (!response.body) return getEndFailure();

    const reader = response.body.getReader();
    // A pending read must end on abort even where the platform only cancels the connection.
    controller.signal.addEventListener("abort", () => void reader.cancel().catch(() => {}));
    const extractor = createFrameExtractor();
    let hasFrame = false;
    for (let chunk = await reader.read(); !chunk.done && !controller.signal.aborted; chunk = await reader.read()) {
      clearTimeout(progressTimer);
      progressTimer = setTimeout(abortRequest, timeouts.stallTimeoutMs);
      if (!extractor.appendChunk(chunk.value).reverse().some(acceptFrame)) continue;
      hasFrame = isCamera = true;
      clearTimeout(frameTimer);
      frameTimer = setTimeout(abortRequest, timeouts.frameTimeoutMs);
    }
    return hasFrame && !controller.signal.aborted ? null : getEndFailure();
  } catch (error) {
    if (!(error instanceof FrameTooLargeError)) return "unreachable";
    return isCamera ? "frame-too-large" : "not-a-camera";
  } finally {
    clearTimeout(progressTimer);
    clearTimeout(frameTimer);
    signal.removeEventListener("abort", abortRequest);
    abortRequest();
  }
};
