import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { printAsync } from "expo-print";
import { Platform } from "react-native";
import { downscaleEmbeddedPhotos } from "./embedded-photos";
import { printer } from "./printer";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: {} }));
jest.mock("expo-print");

const savedFile = new File(Paths.cache, "saved.jpg");
/** The length of a fake JPEG falls only linearly with its width, so one pass does not reach a limit. */
const LENGTH_PER_COLUMN = 500;
const createPhotoUri = (width) => `data:image/jpeg;base64,${"A".repeat(width * LENGTH_PER_COLUMN)}`;
const renderPhotos = (widths) => widths.map((width) => `<image width="${width}" href="${createPhotoUri(width)}" />`);
const removePhotoData = (html) => html.replace(/base64,A+/g, "");

ImageManipulator.manipulate = (uri) => {
  let width = uri.split(",")[1].length / LENGTH_PER_COLUMN;
  const saveAsync = async () => {
    savedFile.write(new Uint8Array((width * LENGTH_PER_COLUMN * 3) / 4));
    return { uri: savedFile.uri, width, height: width };
  };
  const context = {
    release: () => {},
    renderAsync: async () => ({ width, height: width, saveAsync, release: () => {} }),
    resize: (size) => {
      width = size.width;
      return context;
    },
  };
  return context;
};

test("a report of 20 photos fits Android's data URL, and is unchanged on iOS", async () => {
  const elements = renderPhotos([100, ...Array(19).fill(2400)]);
  const html = elements.join("");
  printAsync.mockResolvedValue();
  await printer.printHtml({ html, paperSize: "a4" });

  const printedHtml = printAsync.mock.lastCall[0].html;
  // Android's base64 writes 57 bytes as a line of 77 characters.
  expect((printedHtml.length / 57) * 77 < 20 * 2 ** 20).toBe(Platform.OS === "android");
  expect(printedHtml === html).toBe(Platform.OS === "ios");
  expect(removePhotoData(printedHtml)).toBe(removePhotoData(html));
  expect(printedHtml.startsWith(elements[0])).toBe(true);
  expect(savedFile.exists).toBe(false);
});

test("rejects a document whose markup leaves no room for its photo", async () => {
  await expect(downscaleEmbeddedPhotos(renderPhotos([10])[0], 10)).rejects.toThrow(RangeError);
});
