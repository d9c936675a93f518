const MAX_FRAME_BYTES = 16_000_000;

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

export class FrameTooLargeError extends Error {
  override readonly name = "FrameTooLargeError";
}

type FrameExtractor = {
  /** Returns the JPEG files that `chunk` completes. Throws `FrameTooLargeError` after `maxFrameBytes` without one. */
  appendChunk(chunk: Uint8Array): Uint8Array[];
};

/** False for stuffed zeros, restart markers and reserved codes, which have no length field. */
const hasSegmentLength = (marker: number): boolean => marker >= 0xc0 && (marker < 0xd0 || marker > END_OF_IMAGE);

/**
 * Splits a snapshot or an MJPEG stream into JPEG files. It follows the JPEG structure and ignores multipart boundaries,
 * which cameras declare inconsistently and iOS removes. Segments are skipped by length, since they may hold a thumbnail.
 */
export const createFrameExtractor = (maxFrameBytes = MAX_FRAME_BYTES): FrameExtractor => {
  let buffer = new Uint8Array(0);
  let byteCount = 0;
  let scanIndex = 0;
  let frameStartIndex: number | null = null;
  let hasScan = false;
  let bytesSinceFrame = 0;

  const appendToBuffer = (chunk: Uint8Array): void => {
    if (byteCount + chunk.length > buffer.length) {
      const grownBuffer = new Uint8Array(2 * (byteCount + chunk.length));
      grownBuffer.set(buffer.subarray(0, byteCount));
      buffer = grownBuffer;
    }
    buffer.set(chunk, byteCount);
    byteCount += chunk.length;
    bytesSinceFrame += chunk.length;
  };

  const scanFrames = (): Uint8Array[] => {
    const frames: Uint8Array[] = [];
    const bytes = buffer.subarray(0, byteCount);
    while (scanIndex < byteCount) {
      const markerIndex = bytes.indexOf(MARKER_PREFIX, scanIndex);
      scanIndex = markerIndex < 0 ? byteCount : markerIndex;
      const marker = bytes[scanIndex + 1];
      if (marker === undefined) break;
      if (marker === START_OF_IMAGE) {
        // Inside a frame, this marker means that the frame was truncated.
        frameStartIndex = scanIndex++;
        hasScan = false;
      } else if (frameStartIndex === null || marker === MARKER_PREFIX) {
        scanIndex++;
      } else if (marker === END_OF_IMAGE) {
        scanIndex += 2;
        if (hasScan) {
          frames.push(bytes.slice(frameStartIndex, scanIndex));
          bytesSinceFrame = byteCount - scanIndex;
        }
        frameStartIndex = null;
      } else if (hasSegmentLength(marker)) {
        if (scanIndex + 4 > byteCount) break;
        hasScan ||= marker === START_OF_SCAN;
        scanIndex += 2 + ((bytes[scanIndex + 2]! << 8) | bytes[scanIndex + 3]!);
      } else {
        scanIndex += 2;
      }
    }
    return frames;
  };

  const discardScannedBytes = (): void => {
    const discardCount = frameStartIndex ?? scanIndex;
    if (discardCount === 0) return;
    buffer.copyWithin(0, discardCount, byteCount);
    byteCount -= discardCount;
    scanIndex -= discardCount;
    if (frameStartIndex !== null) frameStartIndex = 0;
  };

  return {
    appendChunk: (chunk) => {
      appendToBuffer(chunk);
      const frames = scanFrames();
      discardScannedBytes();
      if (bytesSinceFrame > maxFrameBytes) {
        throw new FrameTooLargeError(`no JPEG frame ended within maxFrameBytes (${maxFrameBytes})`);
      }
      return frames;
    },
  };
};
