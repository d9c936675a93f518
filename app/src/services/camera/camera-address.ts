import { type AddressProblem, parseServerAddress } from "../api/server-address";
import type { CameraSource } from "./target-camera";

export type CameraPreset = { id: string; name: string; port: number; path: string };

/** Snapshot routes, which load the link less than streams and leave a single-viewer stream free. */
export const CAMERA_PRESETS: readonly CameraPreset[] = [
  { id: "esp32-cam", name: "ESP32-CAM", port: 80, path: "/capture" },
  { id: "ip-webcam", name: "IP Webcam (Android)", port: 8080, path: "/shot.jpg" },
  { id: "mjpg-streamer", name: "mjpg-streamer", port: 8080, path: "/?action=snapshot" },
  { id: "ustreamer", name: "µStreamer", port: 8080, path: "/snapshot" },
  { id: "go2rtc", name: "go2rtc (stream named target)", port: 1984, path: "/api/frame.jpeg?src=target" },
];

export type CameraAddressProblem = AddressProblem | "rtsp-unsupported";
export type ParsedCameraAddress = { kind: "ok"; source: CameraSource } | { kind: CameraAddressProblem };

const MAX_ADDRESS_LENGTH = 1_000;
const RTSP_PORT = ":554";
/** Groups: scheme, user name, password, host, port, and path with query. */
const ADDRESS_PATTERN = /^([a-z]+:\/\/)?(?:([^:/?#]*)(?::([^/?#]*))?@)?([^/?#]*?)(:\d+)?([/?][^#]*)?(?:#.*)?$/i;

const decodeCredential = (text: string): string => {
  try {
    return decodeURIComponent(text);
  } catch {
    // A percent sign that starts no escape sequence is part of the password.
    return text;
  }
};

/**
 * Converts a typed address to a camera source. `preset` supplies the port and path that the address omits.
 * Credentials in the address move to `credentials`, so that `url` can be displayed.
 */
export const parseCameraAddress = (typedAddress: string, preset?: CameraPreset | null): ParsedCameraAddress => {
  const address = typedAddress.trim();
  if (address === "") return { kind: "empty" };
  const match = address.length <= MAX_ADDRESS_LENGTH ? ADDRESS_PATTERN.exec(address) : null;
  const [, scheme = "", username, password = "", host, port, path = "/"] = match ?? [];
  if (/^rtsp/i.test(scheme) || port === RTSP_PORT) return { kind: "rtsp-unsupported" };
  if (!host) return { kind: "malformed" };

  const origin = parseServerAddress(`${scheme}${host}${port ?? (preset ? `:${preset.port}` : "")}`);
  if (origin.kind !== "ok") return origin;
  const url = new URL(`${origin.serverUrl}${preset && path === "/" ? preset.path : path}`).href;
  const credentials = username ? { username: decodeCredential(username), password: decodeCredential(password) } : null;
  return { kind: "ok", source: { url, credentials } };
};
