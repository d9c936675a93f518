import { sanitizeFileName } from "@cloverleaf/app/devices/file-name";
import type { TemporaryFiles } from "@cloverleaf/app/devices/normalize-photo";
import type { FileExchange } from "@cloverleaf/app/services/platform";
import { getDocumentAsync } from "expo-document-picker";

const readBody = async (body: Blob | Response): Promise<Uint8Array> => new Uint8Array(await body.arrayBuffer());

export const browserTemporaryFiles: TemporaryFiles = {
  readFile: async (uri) => readBody(await fetch(uri)),
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

/** Sharing a file downloads it. */
export const browserFiles: FileExchange = {
  pickFiles: async ({ isMultiple = false } = {}) => {
    const { output } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: () => readBody(file),
      readChunk: (offset, byteCount) => readBody(file.slice(offset, offset + byteCount)),
    }));
  },
  shareFile: async ({ fileName, mimeType, writeContent }) => {
    const chunks: BlobPart[] = [];
    await writeContent((bytes) => chunks.push(bytes.slice()));
    const href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: sanitizeFileName(fileName) }).click();
    URL.revokeObjectURL(href);
  },
};
