import type { MediaDirectory, MediaFileSystem } from "@cloverleaf/app/services/platform";
import { clear, createStore, del, get, keys, set, type UseStore } from "idb-keyval";

const openStore = (directoryName: string): UseStore => createStore(`media.${directoryName}`, "files");

const openDirectory = (directoryName: string): MediaDirectory => {
  const store = openStore(directoryName);
  const objectUrls = new Map<string, string>();
  const readFile = async (mediaId: string) => (await get<Uint8Array<ArrayBuffer>>(mediaId, store)) ?? null;
  const readBlob = async (mediaId: string): Promise<Blob | null> => {
    const bytes = await readFile(mediaId);
    return bytes && new File([bytes], `${mediaId}.jpg`, { type: "image/jpeg" });
  };

  return {
    listMediaIds: () => keys<string>(store),
    writeFile: (mediaId, bytes) => {
      objectUrls.delete(mediaId);
      return set(mediaId, bytes.slice(), store);
    },
    readFile,
    getFileUri: async (mediaId) => {
      const blob = await readBlob(mediaId);
      if (!blob) return null;
      const url = objectUrls.get(mediaId) ?? URL.createObjectURL(blob);
      objectUrls.set(mediaId, url);
      return url;
    },
    getUploadPart: readBlob,
    deleteFile: (mediaId) => del(mediaId, store),
  };
};

export const browserMediaFileSystem: MediaFileSystem = {
  openDirectory,
  deleteDirectory: (directoryName) => clear(openStore(directoryName)),
};
