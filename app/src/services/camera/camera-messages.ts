import type { CameraAddressProblem } from "./camera-address";
import type { CameraFailure } from "./target-camera";

export const CAMERA_PROBLEM_MESSAGES: Record<CameraAddressProblem | CameraFailure, string> = {
  empty: "Enter the camera's address.",
  malformed: "Enter an address such as 192.168.4.1/capture.",
  "public-http": "That address is outside your local network, so it must start with https://.",
  "rtsp-unsupported": "RTSP video is not supported. Use the camera's JPEG snapshot or MJPEG address.",
  unreachable: "Camera not reachable. Check that the phone is on the camera's Wi-Fi.",
  "wrong-password": "Wrong camera user name or password.",
  "digest-unsupported": "This camera asks for Digest sign-in. Switch it to Basic in the camera's settings.",
  "not-a-camera": "That address sends no camera pictures. Check its port and path.",
  "frame-too-large": "The camera's pictures are too large. Lower its resolution.",
};
