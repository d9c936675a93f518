import { createId } from "@cloverleaf/core/schema";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { createDownloader } from "./downloader";
import { getFileReferences, type FileReferences } from "./file-references";
import { createGarbageCollector } from "./garbage-collector";
import { openLocalFiles } from "./local-files";
import {
  MediaError,
  type ManagedMediaService,
  type MediaFailure,
  type MediaService,
  type MediaServiceOptions,
  type MediaStatus,
} from "./media-service";
import { subscribeToTriggers } from "./transfer-triggers";
import { createUploadRecords } from "./upload-records";
import { createUploader } from "./uploader";
import { isValidFileRef, validateImage } from "./validate-image";

/** A proxy in front of a server that hangs or is down answers with a 5xx page of its own. */
const isOutage = (failure: MediaFailure | null): boolean =>
  failure?.kind === "unreachable" || (failure?.kind === "unexpected-response" && failure.status >= 500);

export const createMediaService = async (options: MediaServiceOptions): Promise<ManagedMediaService> => {
  const { directory, isGuest } = options;
  const status = createStore<MediaStatus>(() => ({
    pendingUploadCount: 0,
    pendingDownloadCount: 0,
    failure: null,
    refusals: [],
    fileVersion: 0,
  }));
  const controller = new AbortController();
  const { signal } = controller;
  let fileVersion = 0;

  const publishStatus = () => {
    if (signal.aborted) return;
    const previousStatus = status.getState();
    const uploads = uploader?.getStatus() ?? { pendingCount: 0, failure: null, refusals: [] };
    const downloads = downloader.getStatus();
    const nextStatus = {
      pendingUploadCount: uploads.pendingCount,
      pendingDownloadCount: downloads.pendingCount,
      failure: uploads.failure ?? downloads.failure,
      refusals: shallow(previousStatus.refusals, uploads.refusals) ? previousStatus.refusals : uploads.refusals,
      fileVersion,
    };
    if (!shallow(previousStatus, nextStatus)) status.setState(nextStatus);
  };

  const publishSavedFile = () => {
    fileVersion++;
    publishStatus();
  };

  const localFiles = await openLocalFiles(directory);
  const uploadRecords = createUploadRecords(options.storage);
  const getReferences = (): FileReferences => getFileReferences(options.store);
  const context = { ...options, localFiles, uploadRecords, getReferences, publishStatus, signal };
  const uploader = isGuest ? null : createUploader(context);
  const collector = isGuest ? null : createGarbageCollector(context);
  const downloader = createDownloader(context, publishSavedFile);
  publishStatus();

  const readOrDownload = async <Value>(
    fileRef: string,
    readLocalFile: () => Value | null | Promise<Value | null>,
    downloadFile: (fileRef: string) => Promise<unknown> = downloader.downloadFile,
  ) => {
    if (signal.aborted || !isValidFileRef(fileRef)) return null;
    const wasIndexed = localFiles.fileRefs.has(fileRef);
    const localValue = await readLocalFile();
    if (localValue !== null) return localValue;
    if (wasIndexed) localFiles.markMissing(fileRef);
    if (!localFiles.fileRefs.has(fileRef)) await downloadFile(fileRef);
    return readLocalFile();
  };

  const createImageReader: MediaService["createImageReader"] = () => {
    let isUnreachable = false;
    const downloadFile = async (fileRef: string) =>
      (isUnreachable ||= isOutage(await downloader.downloadFile(fileRef)));
    return (fileRef) => readOrDownload(fileRef, () => directory.readFile(fileRef), downloadFile).catch(() => null);
  };

  return {
    status,
    createImageReader,
    addImage: async (jpegBytes, fileRef = createId()) => {
      validateImage(jpegBytes, fileRef);
      collector?.markUncommitted(fileRef);
      await localFiles.saveFile(fileRef, jpegBytes).catch((cause: unknown) => {
        throw new MediaError("The photo could not be saved. Free some space on this device and try again.", { cause });
      });
      publishSavedFile();
      uploader?.requestRun();
      return fileRef;
    },
    findLocalImageUri: (fileRef) => (localFiles.fileRefs.has(fileRef) ? directory.getFileUri(fileRef) : null),
    getImageUri: (fileRef) => readOrDownload(fileRef, () => directory.getFileUri(fileRef)).catch(() => null),
    readImage: (fileRef) => createImageReader()(fileRef),
    syncNow: async () => {
      uploader?.expireRefusals();
      await Promise.all([uploader?.runNow(), downloader.runNow()]);
    },
    requeueUploads: () => {
      for (const fileRef of localFiles.fileRefs) uploadRecords.setState(fileRef, "requeued");
      publishStatus();
      uploader?.requestRun();
    },
    start: () => subscribeToTriggers(context, { uploader, downloader, collector }),
    stop: () => {
      controller.abort();
      return localFiles.close();
    },
  };
};
