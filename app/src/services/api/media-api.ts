import { mediaUploadResponseSchema, parseJson } from "@cloverleaf/core/schema";
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import type { MediaApi } from "./api-result";
import { classifyFailure, classifyResponse } from "./classify-response";
import { hasJpegSignature } from "./jpeg-signature";

const getMediaPath = (mediaId: string): string => `/media/${encodeURIComponent(mediaId)}`;

/** The app makes JPEG files, but the server also stores the PNG and WebP files of other clients. */
const hasImageType = ({ headers }: AxiosResponse): boolean =>
  /^image\/(jpeg|png|webp)$/.test(String(headers["content-type"]));

export const createMediaApi = (httpClient: AxiosInstance, stallTimeoutMs: number, signal?: AbortSignal): MediaApi => {
  /** Returns null without a response. Only a stall times out, so a slow link still completes the transfer. */
  const sendTransfer = async <Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body> | null> => {
    if (signal?.aborted) return null;
    const controller = new AbortController();
    const abortTransfer = () => controller.abort();
    let stallTimer = setTimeout(abortTransfer, stallTimeoutMs);
    let isSettled = false;
    const restartStallTimer = () => {
      clearTimeout(stallTimer);
      // axios throttles progress events, so one can arrive after the response.
      if (!isSettled) stallTimer = setTimeout(abortTransfer, stallTimeoutMs);
    };

    signal?.addEventListener("abort", abortTransfer);
    try {
      return await httpClient.request<Body>({
        ...config,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: restartStallTimer,
        onDownloadProgress: restartStallTimer,
      });
    } catch {
      return null;
    } finally {
      isSettled = true;
      clearTimeout(stallTimer);
      signal?.removeEventListener("abort", abortTransfer);
    }
  };

  return {
    uploadMedia: async (mediaId, filePart) => {
      const form = new FormData();
      form.append("id", mediaId);
      form.append("file", filePart, `${mediaId}.jpg`);
      const response = await sendTransfer({ method: "post", url: "/media", data: form });
      if (!response) return { kind: "unreachable" };
      return classifyResponse(response.status, response.data, mediaUploadResponseSchema);
    },

    downloadMedia: async (mediaId) => {
      const response = await sendTransfer<ArrayBuffer>({ url: getMediaPath(mediaId), responseType: "arraybuffer" });
      if (!response) return { kind: "unreachable" };
      const bytes = new Uint8Array(response.data);
      return response.status === 200 && (hasJpegSignature(bytes) || hasImageType(response))
        ? { kind: "ok", value: bytes }
        : classifyFailure(response.status, parseJson(new TextDecoder().decode(bytes)));
    },

    hasMedia: async (mediaId) => {
      const response = await sendTransfer({ method: "head", url: getMediaPath(mediaId) });
      if (!response) return { kind: "unreachable" };
      const { status } = response;
      if (status === 404) return { kind: "ok", value: false };
      return status === 200 && hasImageType(response) ? { kind: "ok", value: true } : classifyFailure(status, null);
    },
  };
};
