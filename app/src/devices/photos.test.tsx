import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { createPhotoService } from "./photos";

jest.mock("expo-image-picker");
jest.mock("./normalize-photo", () => ({ normalizePhoto: async () => ({ kind: "ok" }) }));

test("on iOS, a picked photo is returned only after the picker has closed", async () => {
  jest.useFakeTimers();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.jpg" }] });
  const onResult = jest.fn();
  void createPhotoService({}).pickPhoto().then(onResult);
  await jest.advanceTimersByTimeAsync(600);
  expect(onResult).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  await jest.advanceTimersByTimeAsync(100);
  expect(onResult).toHaveBeenCalledWith({ kind: "ok" });
});
