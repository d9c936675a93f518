import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deleteExchangedFiles, files } from "./files";
import { printer } from "./printer";

jest.mock("expo-document-picker");
jest.mock("expo-print");
jest.mock("expo-sharing");

const writeCacheFile = (name, bytes) => {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  return file.uri;
};
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

copyAsync.mockImplementation(({ from, to }) => new File(from).copy(new File(to)));
beforeEach(() => shareAsync.mockClear());

test("reads a picked file whole and in chunks", async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: "Série 1.csv", uri: writeCacheFile("copy", [1, 2, 3, 4, 5]) }],
  });
  const [file] = await files.pickFiles();
  expect(file).toMatchObject({ name: "Série 1.csv", sizeBytes: 5 });
  expect([...(await file.readBytes())]).toEqual([1, 2, 3, 4, 5]);
  expect([...(await file.readChunk(3, 10))]).toEqual([4, 5]);
  expect([...(await file.readChunk(5, 10))]).toEqual([]);
});

test("keeps the picked original on Android and removes the system's copy on iOS", async () => {
  const uri = writeCacheFile("source", [1]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "a.zip", uri }] });
  await files.pickFiles();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  expect(new File(uri).exists).toBe(Platform.OS === "android");
});

test("keeps no copy when one picked file cannot be read", async () => {
  const uris = [writeCacheFile("readable", [1]), new File(Paths.cache, "absent").uri];
  getDocumentAsync.mockResolvedValue({ assets: uris.map((uri) => ({ name: "a.csv", uri })) });
  await expect(files.pickFiles({ isMultiple: true })).rejects.toThrow("does not exist");
  expect(new File(Paths.cache, "exchange", "picked", "0").exists).toBe(false);
});

test("returns no file when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFiles()).toEqual([]);
});

test("shares the concatenated chunks and deletes the copy at the next launch", async () => {
  const writeContent = (writeChunk) => [Uint8Array.of(1, 2), Uint8Array.of(3)].forEach(writeChunk);
  await files.shareFile({ fileName: "a/b.zip", mimeType: "application/zip", writeContent });
  expect(getSharedFile().name).toBe("a-b.zip");
  expect([...(await getSharedFile().bytes())]).toEqual([1, 2, 3]);
  deleteExchangedFiles();
  expect(getSharedFile().exists).toBe(false);
});

test("shares nothing when writing fails", async () => {
  const writeContent = () => Promise.reject(new Error("ENOSPC"));
  await expect(files.shareFile({ fileName: "a.zip", mimeType: "", writeContent })).rejects.toThrow("ENOSPC");
  expect(shareAsync).not.toHaveBeenCalled();
});

test("shares a PDF of the paper size under its file name", async () => {
  const uri = writeCacheFile("rendered.pdf", [37, 80]);
  printToFileAsync.mockResolvedValue({ uri });
  await printer.sharePdf({ html: "<p>Card</p>", paperSize: "a4", fileName: "card.pdf" });
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
  expect(getSharedFile().name).toBe("card.pdf");
  expect([...(await getSharedFile().bytes())]).toEqual([37, 80]);
  expect(new File(uri).exists).toBe(false);
});

test("treats a dismissed print sheet as success and reports other failures", async () => {
  const job = { html: "<p>Card</p>", paperSize: "letter" };
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printer.printHtml(job)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce({ code: "ERR_PDF_NOT_RENDERED" });
  await expect(printer.printHtml(job)).rejects.toEqual({ code: "ERR_PDF_NOT_RENDERED" });
});
