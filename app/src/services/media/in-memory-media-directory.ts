import { fromByteArray } from "base64-js";
import type { MediaDirectory } from "../platform/storage";

/** Holds a guest's files, which must not reach the device's storage. Its URIs are data URIs. */
export const createInMemoryMediaDirectory = (): MediaDirectory => {
  const files = new Map<string, { bytes: Uint8Array<ArrayBuffer>; dataUri?: string }>();
  return {
    listMediaIds: async () => [...files.keys()],
    writeFile: async (mediaId, bytes) => void files.set(mediaId, { bytes: new Uint8Array(bytes) }),
    readFile: async (mediaId) => files.get(mediaId)?.bytes.slice() ?? null,
    getFileUri: (mediaId) => {
      const file = files.get(mediaId);
      return file ? (file.dataUri ??= `data:image/jpeg;base64,${fromByteArray(file.bytes)}`) : null;
    },
    getUploadPart: async (mediaId) => {
      const file = files.get(mediaId);
      return file ? new Blob([file.bytes], { type: "image/jpeg" }) : null;
    },
    deleteFile: async (mediaId) => void files.delete(mediaId),
  };
};
