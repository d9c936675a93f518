import { File } from "expo-file-system";
import { mediaFileSystem } from "./media-file-system";

const directory = mediaFileSystem.openDirectory("account-a");
const BYTES = Uint8Array.of(0xff, 0xd8, 1, 2);

afterEach(async () => {
  jest.restoreAllMocks();
  await mediaFileSystem.deleteDirectory("account-a");
});

test("writes, lists, reads and deletes a file of one account", async () => {
  await directory.writeFile("photo-1", BYTES);
  expect(await directory.listMediaIds()).toEqual(["photo-1"]);
  expect(await directory.readFile("photo-1")).toEqual(BYTES);
  expect(await mediaFileSystem.openDirectory("account-b").listMediaIds()).toEqual([]);

  await directory.deleteFile("photo-1");
  await directory.deleteFile("photo-1");
  expect(await directory.readFile("photo-1")).toBeNull();
  expect(directory.getFileUri("photo-1")).toBeNull();
  expect(await directory.getUploadPart("photo-1")).toBeNull();
});

test("keeps the stored file and lists no other when a write fails", async () => {
  await directory.writeFile("photo-1", BYTES);
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("ENOSPC");
  });
  await expect(directory.writeFile("photo-1", Uint8Array.of(9))).rejects.toThrow("ENOSPC");
  expect(await directory.readFile("photo-1")).toEqual(BYTES);
  expect(await directory.listMediaIds()).toEqual(["photo-1"]);
});

test("returns an upload part whose own properties describe the file", async () => {
  await directory.writeFile("photo-1", BYTES);
  const expected = { uri: directory.getFileUri("photo-1"), name: "photo-1.jpg", type: "image/jpeg" };
  expect({ ...(await directory.getUploadPart("photo-1")) }).toEqual(expected);
});

test.each(["../account-b/photo-1", "..", "a/b", ""])("rejects the media id %j", async (mediaId) => {
  await expect(directory.writeFile(mediaId, BYTES)).rejects.toThrow(RangeError);
});
