import fc from "fast-check";
import { createFrameExtractor, FrameTooLargeError } from "./frame-extractor";

const encodeText = (text) => [...Buffer.from(text)];
const createSegment = (marker, payload) => [0xff, marker, 0, payload.length + 2, ...payload];

/** Has an embedded thumbnail, a fill byte, stuffed bytes and a restart marker. */
const createJpeg = (scanBytes) => [
  ...[0xff, 0xd8],
  ...createSegment(0xe1, [0xff, 0xd8, ...createSegment(0xda, []), 7, 0xff, 0xd9]),
  0xff,
  ...createSegment(0xda, [1, 2]),
  ...scanBytes.flatMap((byte) => (byte === 0xff ? [0xff, 0] : [byte])),
  ...[0xff, 0xd0, 9, 0xff, 0xd9],
];

const extractFrames = (bytes, chunkSize) => {
  const extractor = createFrameExtractor();
  const frames = [];
  for (let index = 0; index < bytes.length; index += chunkSize) {
    frames.push(...extractor.appendChunk(Uint8Array.from(bytes.slice(index, index + chunkSize))));
  }
  return frames.map((frame) => [...frame]);
};

test("extracts each frame for any chunk size, with or without multipart boundaries", () => {
  const separators = ["", "\r\n--frame\r\ncontent-type: image/jpeg\r\n\r\n", "--x\nContent-Length: 1\n\n"];
  fc.assert(
    fc.property(
      fc.array(fc.array(fc.oneof(fc.nat(255), fc.constantFrom(0xff, 0xd8, 0xd9))), { minLength: 1 }),
      fc.constantFrom(...separators),
      fc.integer({ min: 1, max: 200 }),
      (scans, separator, chunkSize) => {
        const frames = scans.map(createJpeg);
        const stream = frames.flatMap((frame) => [...encodeText(separator), ...frame]);
        expect(extractFrames(stream, chunkSize)).toEqual(frames);
      },
    ),
    { seed: 5 },
  );
});

test("drops a truncated frame and a frame without image data", () => {
  const stream = [...createJpeg([1, 2]).slice(0, -3), 0xff, 0xd8, 0xff, 0xd9, ...createJpeg([3])];
  expect(extractFrames(stream, 7)).toEqual([createJpeg([3])]);
});

test("limits the bytes between frames, not the stream's length", () => {
  const extractor = createFrameExtractor(100);
  for (let index = 0; index < 20; index++)
    expect(extractor.appendChunk(Uint8Array.from(createJpeg([1])))).toHaveLength(1);
  expect(() => extractor.appendChunk(new Uint8Array(101))).toThrow(FrameTooLargeError);
});
