import type { MediaDirectory, MediaFileSystem } from "@cloverleaf/app/services/platform";
import { clear, createStore, del, entries, set, type UseStore } from "idb-keyval";

const openStore = (directoryName: string): UseStore => createStore(`media.${directoryName}`, "files");

/** A phone looks a file up synchronously, so `listMediaIds`, which the app calls first, opens a handle to each. */
const openDirectory = (directoryName: string): MediaDirectory => {
  const store = openStore(directoryName);
  const handles = new Map<string, { file: File; uri: string }>();
  const openHandle = (mediaId: string, blob: Blob): string => {
    const file = new File([blob], `${mediaId}.jpg`, { type: "image/jpeg" });
    handles.set(mediaId, { file, uri: URL.createObjectURL(file) });
    return mediaId;
  };

  return {
    listMediaIds: async () => (await entries<string, Blob>(store)).map((entry) => openHandle(...entry)),
    writeFile: async (mediaId, bytes) => {
      const blob = new Blob([bytes.slice()]);
      await set(mediaId, blob, store);
      openHandle(mediaId, blob);
    },
    readFile: async (mediaId) => {
      const buffer = await handles.get(mediaId)?.file.arrayBuffer();
      return buffer ? new Uint8Array(buffer) : null;
    },
    getFileUri: (mediaId) => handles.get(mediaId)?.uri ?? null,
    getUploadPart: async (mediaId) => handles.get(mediaId)?.file ?? null,
    deleteFile: async (mediaId) => {
      await del(mediaId, store);
      handles.delete(mediaId);
    },
  };
};

export const browserMediaFileSystem: MediaFileSystem = {
  openDirectory,
  deleteDirectory: (directoryName) => clear(openStore(directoryName)),
};
