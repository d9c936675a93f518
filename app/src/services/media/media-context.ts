import type { FileReferences } from "./file-references";
import type { LocalFiles } from "./local-files";
import type { MediaServiceOptions } from "./media-service";
import type { UploadRecords } from "./upload-records";

/** The state that the uploader, the downloader and the garbage collector share. */
export type MediaContext = MediaServiceOptions & {
  localFiles: LocalFiles;
  uploadRecords: UploadRecords;
  getReferences(): FileReferences;
  publishStatus(): void;
  /** Aborts when the service stops. */
  signal: AbortSignal;
};
