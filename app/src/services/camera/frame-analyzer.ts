import { createHitDetector, type PixelPoint } from "@cloverleaf/core/vision";
import type { PhotoService } from "../platform/photos";
import { createNewestValueQueue } from "./newest-value-queue";
import type { CameraFrame, CameraHit, DetectionOptions, FramePoint } from "./target-camera";

export type FrameAnalysis = { hits: CameraHit[]; viewOffset: FramePoint };

/** Returns a function that queues a frame for hit detection. Frames that arrive during an analysis replace each other. */
export const createFrameAnalyzer = (
  photos: Pick<PhotoService, "decodeJpeg">,
  { referenceFrame, holeDiameterPx, region }: DetectionOptions,
  onAnalysis: (analysis: FrameAnalysis) => void,
): ((frame: CameraFrame) => void) => {
  const { width, height } = referenceFrame;
  const detector = createHitDetector({
    holeDiameterPx,
    isVideo: true,
    region: region && {
      x: region.x * width,
      y: region.y * height,
      width: region.width * width,
      height: region.height * height,
    },
  });
  const convertToFractions = ({ x, y }: PixelPoint): FramePoint => ({ x: x / width, y: y / height });
  let lastReceivedAt = referenceFrame.receivedAt;
  /** The last frame that left no hole unconfirmed. */
  let previousFrameAt = lastReceivedAt;

  const queueFrame = createNewestValueQueue(async ({ bytes, receivedAt }: CameraFrame) => {
    // Decoding at the reference's size keeps detection going when the camera changes its resolution.
    const image = await photos.decodeJpeg(bytes, { size: { width, height } });
    if (!image) return;
    const holes = await detector.processFrame(image);
    const times = { t: lastReceivedAt, previousFrameAt };
    lastReceivedAt = receivedAt;
    if (!detector.hasUnconfirmedHoles()) previousFrameAt = receivedAt;
    onAnalysis({
      hits: holes.map(({ referencePoint }) => ({ ...convertToFractions(referencePoint), ...times })),
      viewOffset: convertToFractions(detector.getViewOffset()),
    });
  });
  queueFrame(referenceFrame);
  return queueFrame;
};
