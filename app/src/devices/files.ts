import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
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

const movePickedFile = ({ uri, name }: DocumentPickerAsset, file: File): PickedFile => {
  new File(uri).moveSync(file);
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
    const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: true });
    if (!assets) return [];
    const directory = createEmptyDirectory("picked");
    return assets.map((asset, index) => movePickedFile(asset, new File(directory, String(index))));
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
