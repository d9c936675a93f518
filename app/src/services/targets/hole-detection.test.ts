import { CancellationError } from "@cloverleaf/core/scheduling";
import { PREFERRED_HOLE_DIAMETER_PX } from "@cloverleaf/core/vision";
import { detectPhotoHoles } from ".";

const PHOTO = { widthPx: 400, heightPx: 600 };
const JPEG_BYTES = new Uint8Array(1);

const createDecoder = () => ({
  decodeJpeg: jest.fn(async (_bytes, { size }) => ({
    ...size,
    data: new Uint8Array(size.width * size.height * 4).fill(240),
  })),
});

test.each([
  [2, { width: 200, height: 300 }],
  [0.5, { width: 400, height: 600 }],
])("holes at %d times the preferred diameter are decoded at %o", async (factor, size) => {
  const decoder = createDecoder();
  await detectPhotoHoles(decoder, PHOTO, JPEG_BYTES, { holeDiameterPx: factor * PREFERRED_HOLE_DIAMETER_PX });
  expect(decoder.decodeJpeg).toHaveBeenCalledWith(JPEG_BYTES, { size });
});

test.each([
  ["holes-too-small", 2, JPEG_BYTES],
  ["holes-too-large", 300, JPEG_BYTES],
  ["photo-unreadable", 24, null],
])("reports %s", async (failure, holeDiameterPx, jpegBytes) => {
  expect(await detectPhotoHoles(createDecoder(), PHOTO, jpegBytes, { holeDiameterPx })).toEqual({
    points: null,
    failure,
  });
});

test("rejects once cancelled", async () => {
  const options = { holeDiameterPx: PREFERRED_HOLE_DIAMETER_PX, signal: { aborted: true } };
  await expect(detectPhotoHoles(createDecoder(), PHOTO, JPEG_BYTES, options)).rejects.toThrow(CancellationError);
});
