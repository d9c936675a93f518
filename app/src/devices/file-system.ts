import { File, type Directory } from "expo-file-system";
import type { TemporaryFiles } from "./normalize-photo";

export const deleteIfPresent = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

export const temporaryFiles: TemporaryFiles = {
  readFile: (uri) => new File(uri).bytes(),
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
};
