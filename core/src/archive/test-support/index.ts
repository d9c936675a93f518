export const createByteSource = (bytes: Uint8Array) => ({
  sizeBytes: bytes.length,
  readChunk: async (offset: number, byteCount: number) => bytes.slice(offset, offset + byteCount),
});

export const collectChunks = async (writeContent: (writeChunk: (bytes: Uint8Array) => void) => Promise<unknown>) => {
  const chunks: Uint8Array[] = [];
  await writeContent((bytes) => chunks.push(bytes));
  return new Uint8Array(Buffer.concat(chunks));
};
