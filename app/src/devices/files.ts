import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { FileExchange, PickedFile } from "../services/platform";
import { sanitizeFileName } from "./file-name";
import { deleteIfPresent } from "./file-system";

const getExchangeDirectory = (): Directory => new Directory(Paths.cache, "exchange");

/**
 * Deletes the unencrypted copies of picked and shared files. An Android app may read a shared file after the share
 * sheet has closed, so a copy stays until the next exchange or launch.
 */
export const deleteExchangedFiles = (): void => deleteIfPresent(getExchangeDirectory());

const createEmptyDirectory = (name: "picked" | "shared"): Directory => {
  const directory = new Directory(getExchangeDirectory(), name);
  deleteIfPresent(directory);
  directory.create({ intermediates: true });
  return directory;
};

/** On iOS `uri` is the system's temporary copy. On Android it is the user's original, which may not be seekable. */
const storePickedFile = async ({ uri, name }: DocumentPickerAsset, file: File): Promise<PickedFile> => {
  if (Platform.OS === "ios") await new File(uri).move(file);
  // `File.copy` transfers the size of the descriptor, which is 0 when a cloud provider streams through a pipe.
  else await copyAsync({ from: uri, to: file.uri });
  return {
    name,
    sizeBytes: file.size,
    readBytes: () => file.bytes(),
    readChunk: async (offset, byteCount) => {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
  };
};

export const files: FileExchange = {
  pickFiles: async ({ isMultiple = false } = {}) => {
    // The picker's own copy runs on the UI thread, and on iOS leaves the system's copy behind.
    const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: false });
    if (!assets) return [];
    const directory = createEmptyDirectory("picked");
    try {
      const pickedFiles: PickedFile[] = [];
      for (const [index, asset] of assets.entries()) {
        pickedFiles.push(await storePickedFile(asset, new File(directory, String(index))));
      }
      return pickedFiles;
    } catch (error) {
      // A partial copy may be what filled the device.
      directory.delete();
      throw error;
    }
  },
  shareFile: async ({ fileName, mimeType, writeContent }) => {
    const file = new File(createEmptyDirectory("shared"), sanitizeFileName(fileName));
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((bytes) => handle.writeBytes(bytes));
    } catch (error) {
      // A partial archive may be what filled the device.
      file.delete();
      throw error;
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType });
  },
};
