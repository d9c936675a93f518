const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export const hasJpegSignature = (bytes: Uint8Array): boolean =>
  JPEG_SIGNATURE.every((signatureByte, index) => bytes[index] === signatureByte);
