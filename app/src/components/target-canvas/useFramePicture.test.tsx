import { renderHook } from "@testing-library/react-native";
import { useFramePicture } from "./useFramePicture";

const mockLiveObjects = new Set();

jest.mock("@shopify/react-native-skia", () => {
  const createObject = (methods = {}) => {
    const object = { ...methods, dispose: () => mockLiveObjects.delete(object) };
    mockLiveObjects.add(object);
    return object;
  };
  const canvas = { scale: jest.fn(), drawImageOptions: jest.fn() };
  return {
    FilterMode: {},
    MipmapMode: {},
    Skia: {
      Data: { fromBytes: () => createObject() },
      Image: { MakeImageFromEncoded: () => createObject({ width: () => 4, height: () => 3 }) },
      PictureRecorder: () =>
        createObject({ beginRecording: () => canvas, finishRecordingAsPicture: () => createObject() }),
    },
  };
});

test("a stream of frames leaves only the displayed picture allocated, and none after unmounting", () => {
  jest.useFakeTimers();
  const { result, rerender, unmount } = renderHook(useFramePicture, { initialProps: Uint8Array.of(0) });
  for (let frameIndex = 1; frameIndex <= 50; frameIndex++) rerender(Uint8Array.of(frameIndex));
  jest.runAllTimers();
  expect([...mockLiveObjects]).toEqual([result.current]);
  unmount();
  jest.runAllTimers();
  expect(mockLiveObjects.size).toBe(0);
});

test("a replaced picture stays allocated for as long as no frame is drawn", () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, "requestAnimationFrame").mockReturnValue(0);
  const { result, rerender } = renderHook(useFramePicture, { initialProps: Uint8Array.of(0) });
  const replacedPicture = result.current;
  rerender(Uint8Array.of(1));
  jest.advanceTimersByTime(60_000);
  expect(mockLiveObjects.has(replacedPicture)).toBe(true);
});
