/** Nothing is read until a method is called, so `sizeBytes` can be checked first. Valid until the next pick. */
export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Returns up to `byteCount` bytes from `offset`: fewer at the end of the file, and none past it. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
};

export type SharedFile = {
  /** Includes the extension. Characters that a file system refuses are replaced. */
  fileName: string;
  mimeType: string;
  /** Calls `writeChunk` for each part in order. If it rejects, nothing is shared and `shareFile` rejects too. */
  writeContent(writeChunk: (bytes: Uint8Array) => void): Promise<void> | void;
};

export type FileExchange = {
  /** Offers files of every type, since chronograph formats have no registered one. Returns none on cancellation. */
  pickFiles(options?: { isMultiple?: boolean }): Promise<PickedFile[]>;
  /** Writes the file and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
};
