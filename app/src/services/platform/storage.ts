/** Synchronous storage in which each call is atomic. `set` throws when the device is full. */
export type KeyValueStorage = {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
};

export type KeyValueDatabase = {
  /** `encryptionKey` has 32 characters. */
  openStorage(storageId: string, encryptionKey?: string): Promise<KeyValueStorage>;
  deleteStorage(storageId: string): Promise<void>;
};

/** The platform keychain. Keys match `[\w.-]+`. */
export type SecretStore = {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
};

/** A flat directory of one account's JPEG files, by media id. */
export type MediaDirectory = {
  listMediaIds(): Promise<string[]>;
  /** Atomic: a crash leaves the whole file or none. */
  writeFile(mediaId: string, bytes: Uint8Array): Promise<void>;
  readFile(mediaId: string): Promise<Uint8Array | null>;
  /** Returns a URI for display. It changes between launches, so it must not be stored. */
  getFileUri(mediaId: string): string | null;
  /** Returns the value that this platform's `FormData` takes as a file part. */
  getUploadPart(mediaId: string): Promise<Blob | null>;
  deleteFile(mediaId: string): Promise<void>;
};

export type MediaFileSystem = {
  openDirectory(directoryName: string): MediaDirectory;
  deleteDirectory(directoryName: string): Promise<void>;
};
