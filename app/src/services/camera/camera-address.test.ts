import fc from "fast-check";
import { CAMERA_PRESETS, parseCameraAddress } from "./camera-address";

const findPreset = (id) => CAMERA_PRESETS.find((preset) => preset.id === id);

test.each([
  [" 192.168.4.1 ", "esp32-cam", "http://192.168.4.1/capture"],
  ["192. 168. 1. 20/", "ip-webcam", "http://192.168.1.20:8080/shot.jpg"],
  ["Pi.local:9000", "mjpg-streamer", "http://pi.local:9000/?action=snapshot"],
  ["10.0.0.2/api/stream.mjpeg?src=Hawk", "go2rtc", "http://10.0.0.2:1984/api/stream.mjpeg?src=Hawk"],
  ["HTTP://192.168.4.1:81/stream#top", undefined, "http://192.168.4.1:81/stream"],
  ["pi:8080?action=stream", undefined, "http://pi:8080/?action=stream"],
  ["[fd00::1]", "ustreamer", "http://[fd00::1]:8080/snapshot"],
])("parses %j with preset %s", (address, presetId, url) => {
  expect(parseCameraAddress(address, findPreset(presetId))).toEqual({ kind: "ok", source: { url, credentials: null } });
});

test.each([
  ["p%40ss", "p@ss"],
  ["p@s:s", "p@s:s"],
  ["100%", "100%"],
])("moves the password %s out of the address", (typedPassword, password) => {
  expect(parseCameraAddress(`http://admin:${typedPassword}@10.0.0.2/a.jpg`).source).toEqual({
    url: "http://10.0.0.2/a.jpg",
    credentials: { username: "admin", password },
  });
});

test.each([
  ["  ", "empty"],
  ["rtsp://10.0.5.1/h264/ch1/main/av_stream", "rtsp-unsupported"],
  ["10.0.5.1:554/h264", "rtsp-unsupported"],
  ["ftp://10.0.0.2/a.jpg", "malformed"],
  ["/capture", "malformed"],
  ["10.0.0.2:99999", "malformed"],
  ["http://example.org/a.jpg", "public-http"],
])("refuses %j as %s", (address, kind) => {
  expect(parseCameraAddress(address)).toEqual({ kind });
});

test("an accepted address parses to itself", () => {
  const fragment = fc.constantFrom("http://", "10.0.0.2", "pi", ":", "80", "/", "?", "@", "#", "%", " ", "é", ".");
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const result = parseCameraAddress(fragments.join(""));
      if (result.kind === "ok") expect(parseCameraAddress(result.source.url).source.url).toBe(result.source.url);
    }),
    { seed: 5, numRuns: 1000 },
  );
});
