import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { decodeJpeg, getImageSize } from "./image-decoder";

/** Returns a 128×64 black JPEG with `rectangles`, each `[color, x, y, width, height]`. */
const encodeJpeg = (rectangles) => {
  const surface = Skia.Surface.Make(128, 64);
  const paint = Skia.Paint();
  for (const [color, ...bounds] of [["black", 0, 0, 128, 64], ...rectangles]) {
    paint.setColor(Skia.Color(color));
    surface.getCanvas().drawRect(Skia.XYWHRect(...bounds), paint);
  }
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 100);
};

const expectPixel = ({ data, width }, x, y, expected) => {
  const pixel = [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
  expect(pixel).toEqual(expected.map((value) => expect.closeTo(value, -1)));
};

test("decodes to RGBA at the source size", async () => {
  const bytes = encodeJpeg([["red", 64, 32, 64, 32]]);
  const image = await decodeJpeg(bytes);
  expect(getImageSize(bytes)).toEqual({ width: 128, height: 64 });
  expect(image.data).toHaveLength(128 * 64 * 4);
  expectPixel(image, 10, 10, [0, 0, 0, 255]);
  expectPixel(image, 100, 50, [255, 0, 0, 255]);
});

test("crops and then resamples", async () => {
  const options = { crop: { x: 32, y: 16, width: 64, height: 32 }, size: { width: 32.4, height: 15.6 } };
  const image = await decodeJpeg(encodeJpeg([["white", 64, 32, 64, 32]]), options);
  expect(image).toMatchObject({ width: 32, height: 16 });
  expectPixel(image, 15, 7, [0, 0, 0, 255]);
  expectPixel(image, 16, 8, [255, 255, 255, 255]);
  expectPixel(image, 31, 15, [255, 255, 255, 255]);
});

test("averages thin lines instead of aliasing when it downscales", async () => {
  const lines = Array.from({ length: 32 }, (_, index) => ["white", index * 4 + 1, 0, 1, 64]);
  const image = await decodeJpeg(encodeJpeg(lines), { size: { width: 16, height: 8 } });
  expectPixel(image, 8, 4, [64, 64, 64, 255]);
});

test("returns null for bytes that are not an image", async () => {
  const bytes = Uint8Array.from(Buffer.from("<html>Sign in</html>"));
  expect(getImageSize(bytes)).toBeNull();
  expect(await decodeJpeg(bytes)).toBeNull();
});
