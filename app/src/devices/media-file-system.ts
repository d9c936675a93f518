import { Directory, File, Paths } from "expo-file-system";
import type { MediaDirectory, MediaFileSystem } from "../services/platform";
import { deleteIfPresent } from "./file-system";

const EXTENSION = ".jpg";

/** Media ids also come from servers and archives, so one must not name a path outside its directory. */
const validatePathSegment = (segment: string): string => {
  if (!/^[\w-][\w.-]*$/.test(segment)) throw new RangeError(`segment must be a plain file name, received ${segment}`);
  return segment;
};

// iOS moves the container on an app update, so every path is derived from `Paths.document` and none is stored.
const getDirectory = (directoryName: string): Directory =>
  new Directory(Paths.document, "media", validatePathSegment(directoryName));

const openDirectory = (directoryName: string): MediaDirectory => {
  const directory = getDirectory(directoryName);
  const getFile = (mediaId: string): File => new File(directory, validatePathSegment(mediaId) + EXTENSION);
  const findFile = (mediaId: string): File | null => {
    const file = getFile(mediaId);
    return file.exists ? file : null;
  };

  return {
    listMediaIds: async () =>
      (directory.exists ? directory.list() : [])
        .filter(({ name }) => name.endsWith(EXTENSION))
        .map(({ name }) => name.slice(0, -EXTENSION.length)),
    writeFile: async (mediaId, bytes) => {
      const targetFile = getFile(mediaId);
      // The calls are synchronous, so one staging file serves every write, and the next write replaces a crashed one.
      const stagingFile = new File(directory, "staging");
      stagingFile.create({ intermediates: true, overwrite: true });
      stagingFile.write(bytes);
      stagingFile.moveSync(targetFile, { overwrite: true });
    },
    readFile: async (mediaId) => findFile(mediaId)?.bytes() ?? null,
    getFileUri: (mediaId) => findFile(mediaId)?.uri ?? null,
    getUploadPart: async (mediaId) => {
      const file = findFile(mediaId);
      // axios sends through XMLHttpRequest, for which React Native copies a part's own properties. `File` has only getters.
      return file && ({ uri: file.uri, name: file.name, type: "image/jpeg" } as unknown as Blob);
    },
    deleteFile: async (mediaId) => deleteIfPresent(getFile(mediaId)),
  };
};

export const mediaFileSystem: MediaFileSystem = {
  openDirectory,
  deleteDirectory: async (directoryName) => deleteIfPresent(getDirectory(directoryName)),
};
