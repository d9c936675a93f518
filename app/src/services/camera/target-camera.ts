import type { Observable, Unsubscribe } from "../observable";

export type CameraCredentials = { username: string; password: string };

/** `url` serves either one JPEG for each request or an MJPEG stream. */
export type CameraSource = { url: string; credentials: CameraCredentials | null };

export type CameraFailure =
  "unreachable" | "wrong-password" | "digest-unsupported" | "not-a-camera" | "frame-too-large";

/** `reconnecting` retries with backoff, also when the first attempt failed. `failed` lasts until `connect` is called. */
export type CameraConnection =
  | { status: "disconnected" | "connecting" | "connected" }
  | { status: "reconnecting" | "failed"; failure: CameraFailure };

/** A JPEG file. `receivedAt` is its arrival time on the phone, in epoch milliseconds. */
export type CameraFrame = { bytes: Uint8Array; width: number; height: number; receivedAt: number };

/** Fractions of a frame's width and height, from its top-left corner. */
export type FramePoint = { x: number; y: number };
export type FrameRegion = FramePoint & { width: number; height: number };

/** The position is on the reference frame, so camera shake does not spread a group. */
export type CameraHit = FramePoint & {
  /** `receivedAt` of the frame that showed the hole, which is the one before the frame that confirmed it. */
  t: number;
  /** `receivedAt` of the last frame without the hole. After a dropped link, the shot fell between this time and `t`. */
  previousFrameAt: number;
};

export type DetectionOptions = {
  /** The frame on which the scale and aim point were set. Holes that it shows are never reported. */
  referenceFrame: CameraFrame;
  /** The bullet's diameter in pixels of `referenceFrame`. */
  holeDiameterPx: number;
  region?: FrameRegion | null;
};

export type TargetCameraState = {
  connection: CameraConnection;
  /** The newest frame. It is kept while the link is down. */
  frame: CameraFrame | null;
  /** How far the view has moved: add it to a position on the reference frame to draw that position on `frame`. */
  viewOffset: FramePoint;
};

export type TargetCamera = {
  state: Observable<TargetCameraState>;
  /** Starts receiving frames. While reconnecting or failed, it retries at once. */
  connect(): void;
  /** Closes the link. Detection resumes on `connect`, and finds the holes made in between. */
  disconnect(): void;
  /** Replaces any detection in progress. Throws `RangeError` for a diameter or region without a positive size. */
  startDetection(options: DetectionOptions): void;
  stopDetection(): void;
  onHit(listener: (hit: CameraHit) => void): Unsubscribe;
};

export type TargetCameraFactory = (source: CameraSource) => TargetCamera;

export const INITIAL_CAMERA_STATE: TargetCameraState = {
  connection: { status: "disconnected" },
  frame: null,
  viewOffset: { x: 0, y: 0 },
};
