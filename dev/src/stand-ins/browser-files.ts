import { sanitizeFileName } from "@cloverleaf/app/devices/file-name";
import type { FileExchange } from "@cloverleaf/app/services/platform";
import { getDocumentAsync } from "expo-document-picker";

const readBlob = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

/** Sharing a file downloads it. */
export const browserFiles: FileExchange = {
  pickFiles: async ({ isMultiple = false } = {}) => {
    const { output } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: () => readBlob(file),
      readChunk: (offset, byteCount) => readBlob(file.slice(offset, offset + byteCount)),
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
