import { createMMKV, deleteMMKV } from "react-native-mmkv";
import { createKeyValueDatabase } from "./key-value-database";

jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(() => ({ clearAll: jest.fn(), encrypt: jest.fn() })),
  deleteMMKV: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("opens a storage with AES-256 and recovery", async () => {
  await createKeyValueDatabase().openStorage("account", "first-key");
  expect(createMMKV.mock.calls).toEqual([
    [{ id: "account", encryptionKey: "first-key", encryptionType: "AES-256", recoveryStrategy: "recover-on-error" }],
  ]);
});

test("deletes the file of a storage that is not open", async () => {
  await createKeyValueDatabase().deleteStorage("account");
  expect(deleteMMKV).toHaveBeenCalledWith("account");
});

test("clears an open storage without freeing it, and applies the next key", async () => {
  const database = createKeyValueDatabase();
  await database.openStorage("account", "first-key");
  const instance = createMMKV.mock.results[0].value;
  await database.deleteStorage("account");
  expect(instance.clearAll).toHaveBeenCalled();
  expect(deleteMMKV).not.toHaveBeenCalled();

  await database.openStorage("account", "second-key");
  expect(instance.encrypt).toHaveBeenCalledWith("second-key", "AES-256");
});

test("reports a failed removal, but not the removal of an absent key", async () => {
  createMMKV.mockReturnValueOnce({ remove: () => false, contains: (key) => key === "present" });
  const storage = await createKeyValueDatabase().openStorage("account");
  expect(() => storage.remove("absent")).not.toThrow();
  expect(() => storage.remove("present")).toThrow('"present"');
});
