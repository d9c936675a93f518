import type { ApiFailure, MediaApi } from "../api/api-result";
import type { Observable } from "../observable";
import type { AppLifecycle, NetworkMonitor } from "../platform/lifecycle";
import type { KeyValueStorage, MediaDirectory } from "../platform/storage";
import type { Replica } from "../sync/sync-engine";

/** `message` is user-facing text. */
export class MediaError extends Error {
  override name = "MediaError";
}

export type MediaFailure = ApiFailure | { kind: "storage-error" };

/** An upload that the server or its proxy declined. The file stays queued; `message` is user-facing text. */
export type UploadRefusal = { fileRef: string; message: string };

export type MediaStatus = {
  /** Files of live rows that the server lacks, refused ones included. Always 0 for a guest. */
  pendingUploadCount: number;
  /** Files of live rows that this device lacks. */
  pendingDownloadCount: number;
  /** The failure that holds up the pending uploads or downloads. */
  failure: MediaFailure | null;
  refusals: readonly UploadRefusal[];
  /** Incremented when a file arrives on the device: an image without a URI should request it again. */
  fileVersion: number;
};

export type MediaService = {
  status: Observable<MediaStatus>;
  /**
   * Stores a JPEG and returns the `fileRef` for its row; the upload starts once a row refers to it. An archive import
   * passes the original `fileRef`, and a file already stored under it is kept. Rejects with a `MediaError`.
   */
  addImage(jpegBytes: Uint8Array, fileRef?: string): Promise<string>;
  /** Returns null unless the file is on this device. */
  findLocalImageUri(fileRef: string): string | null;
  /** Downloads and keeps the file if necessary. Returns null when it is not available; never rejects. */
  getImageUri(fileRef: string): Promise<string | null>;
  /** Like `getImageUri`, for the JPEG bytes. */
  readImage(fileRef: string): Promise<Uint8Array | null>;
  /** Returns a `readImage` for a series of files, which stops downloading once the server is unreachable. */
  createImageReader(): MediaService["readImage"];
  /** Attempts the pending transfers, refused ones included, without waiting for the backoff. Never rejects. */
  syncNow(): Promise<void>;
};

export type ManagedMediaService = MediaService & {
  start(): void;
  /** Queues every local file again, after the server was restored from a backup. Throws when the device is full. */
  requeueUploads(): void;
  /** Resolves when no file operation is running. After that the service writes nothing. */
  stop(): Promise<void>;
};

export type MediaServiceOptions = Replica & {
  api: MediaApi;
  storage: KeyValueStorage;
  directory: MediaDirectory;
  /** A guest's service uploads nothing. */
  isGuest: boolean;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  /** Called on the server's own 401. */
  onUnauthorized(): void;
};
